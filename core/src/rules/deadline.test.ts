import { expect, test } from "vitest";
import { at, isoAt } from "../testing/courses";
import { deadlineMove, nextTimeLeftChange, timeLeft } from "./deadline";

const timed = { applyEnd: isoAt("2027-01-08 18:00"), applyEndHasTime: true };
const dateOnly = { applyEnd: isoAt("2027-01-08 23:59:59.999"), applyEndHasTime: false };

test.each([
  [timed, "2027-01-06 23:59", { days: 2 }],
  [timed, "2027-01-07 18:00", { days: 1 }],
  [timed, "2027-01-07 18:00:00.001", { minutes: 24 * 60 - 1 }],
  [timed, "2027-01-08 14:40", { minutes: 200 }],
  [timed, "2027-01-08 17:59:30", { minutes: 0 }],
  [dateOnly, "2027-01-07 23:59", { days: 1 }],
  [dateOnly, "2027-01-08 23:00", { days: 0 }],
])("%j at %s leaves %j, until the next change", (deadline, now, left) => {
  expect(timeLeft(deadline, at(now))).toEqual(left);
  const change = nextTimeLeftChange(deadline, at(now));
  expect(timeLeft(deadline, change - 1)).toEqual(left);
  expect(timeLeft(deadline, change)).not.toEqual(left);
});

test("no time is left of a passed or missing deadline", () => {
  expect(timeLeft(timed, at("2027-01-08 18:00:00.001"))).toBeNull();
  expect(timeLeft({ applyEnd: null, applyEndHasTime: false }, at("2027-01-08 12:00"))).toBeNull();
});

test.each([
  [isoAt("2027-01-07 18:00"), "extended"],
  [isoAt("2027-01-09 18:00"), "earlier"],
  [null, null],
])("a former deadline of %s is %s", (previousApplyEnd, move) => {
  expect(deadlineMove({ ...timed, previousApplyEnd })).toBe(move);
});
