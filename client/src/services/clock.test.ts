import { useClockOffset } from "../stores/clockOffset";
import { correctClock, trueNow } from "./clock";

const HOUR = 3_600_000;

test.each([
  ["a right clock is left alone", 0, [1000, 900, 1200], 0],
  ["a slow reply is not taken for a wrong clock", 0, [1000, 900, 14_000], 0],
  ["a clock that is behind is corrected", 0, [HOUR + 1000, 900, 1100], HOUR],
  ["a clock that is ahead is corrected", 0, [1000, HOUR + 900, HOUR + 1100], -HOUR],
  ["a correction that still holds is kept", HOUR, [HOUR + 1500, 900, 1100], HOUR],
  ["a clock that was put right loses its correction", HOUR, [1000, 900, 1200], 0],
])("%s", (_what, before, reply, after) => {
  useClockOffset.setState({ offset: before });
  correctClock(...reply);
  expect(useClockOffset.getState().offset).toBe(after);
});

describe.each([
  ["slow", -24 * HOUR],
  ["fast", 24 * HOUR],
])("offline, a device clock that is a day %s", (_what, error) => {
  const NOON = Date.parse("2027-01-06T03:00:00Z");
  beforeEach(() => {
    jest.useFakeTimers({ now: NOON + error });
    correctClock(NOON, Date.now(), Date.now());
  });
  afterEach(() => jest.useRealTimers());

  test("stays corrected while it runs on, and through an hour's sleep", () => {
    jest.setSystemTime(NOON + error + HOUR);
    expect(trueNow()).toBe(NOON + HOUR);
    correctClock(NOON + HOUR, Date.now(), Date.now());
    jest.advanceTimersByTime(48 * HOUR);
    expect(trueNow()).toBe(NOON + 49 * HOUR);
  });

  test("loses its correction once it is put right", () => {
    jest.setSystemTime(NOON + HOUR);
    expect(trueNow()).toBe(NOON + HOUR);
  });
});
