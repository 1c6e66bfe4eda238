import { expect, test } from "vitest";
import { at, isoAt } from "../testing/courses";
import { deadlineMove, minutesUntil, nextCountdownChange } from "./deadline";

const timed = { applyEnd: isoAt("2027-01-08 18:00"), applyEndHasTime: true };

test.each([
  ["2027-01-07 18:00", null],
  ["2027-01-07 18:00:00.001", 24 * 60 - 1],
  ["2027-01-08 14:40", 200],
  ["2027-01-08 17:59:30", 0],
])("at %s the countdown shows %s minutes, until its next change", (now, left) => {
  const moment = Date.parse(timed.applyEnd);
  expect(minutesUntil(moment, at(now))).toBe(left);
  const change = nextCountdownChange(moment, at(now));
  expect(minutesUntil(moment, change - 1)).toBe(left);
  expect(minutesUntil(moment, change)).not.toBe(left);
});

test.each([
  [isoAt("2027-01-07 18:00"), "extended"],
  [isoAt("2027-01-09 18:00"), "earlier"],
  [null, null],
])("a former deadline of %s is %s", (previousApplyEnd, move) => {
  expect(deadlineMove({ ...timed, previousApplyEnd })).toBe(move);
});
