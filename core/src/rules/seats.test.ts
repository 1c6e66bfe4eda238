import { expect, test } from "vitest";
import { listedCourse } from "../testing/courses";
import { seatWarning } from "./seats";

test.each([
  [{ applied: 19 }, null],
  [{ applied: 20 }, "full"],
  [{ applied: 35, selection: "lottery" }, null],
  [{ applied: 20, sourceState: "waitlist" }, "waitlist"],

  [{ applied: 0, capacity: 0 }, null],
  [{ applied: null }, null],
])("%j of 20 seats warns %s", (course, warning) => {
  expect(seatWarning(listedCourse(course))).toBe(warning);
});
