import { expect, test } from "vitest";
import { isoAt, listedCourse, TEST_NOW } from "../testing/courses";
import { buildSections } from "./courseSections";
import { courseStatus } from "./courseStatus";
import { shownStatus } from "./shownStatus";

const friday = { applyEnd: isoAt("2027-01-08 18:00") };
const today = { applyStart: isoAt("2027-01-06 00:00"), applyStartHasTime: false };

test.each([
  [{ ...friday, sourceState: "closed" }, "open", "closedEarly", "recentlyClosed"],
  [{ ...friday, sourceState: "cancelled" }, "open", "cancelled", "recentlyClosed"],
  [
    { applyStart: isoAt("2027-01-12 10:00"), sourceState: "cancelled" },
    "upcoming",
    "cancelled",
    "recentlyClosed",
  ],
  [{ ...friday, sourceState: "waitlist", applied: 20 }, "open", "open", "closingThisWeek"],
  [{ ...today, sourceState: "upcoming" }, "open", "upcoming", "openingSoon"],
  [{ ...today, sourceState: "open" }, "open", "open", "open"],
  [{ applyStart: isoAt("2027-01-06 14:00"), sourceState: "upcoming" }, "open", "open", "open"],
])("%j is %s by its dates, and shown as %s under %s", (facts, byDates, shown, section) => {
  const course = listedCourse(facts);
  expect([courseStatus(course, TEST_NOW), shownStatus(course, TEST_NOW)]).toEqual([byDates, shown]);
  expect(buildSections([course], TEST_NOW)[section]).toEqual([course]);
});
