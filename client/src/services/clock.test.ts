import { useClockOffset } from "../stores/clockOffset";
import { correctClock } from "./clock";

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
