import { expect, test } from "vitest";
import { at, isoAt, listedCourse } from "../testing/courses";
import { buildSections } from "./courseSections";
import { weekOutlook } from "./weekOutlook";

const COURSES = [
  "2027-01-08 18:00",
  "2027-01-10 23:59:59.999",
  "2027-01-11 18:00",
  "2027-01-11 09:00",
  "2027-01-12 00:00",
].map((deadline) => listedCourse({ title: deadline, applyEnd: isoAt(deadline) }));
const outlookAt = (now) => weekOutlook(buildSections(COURSES, at(now)), at(now));

test("counts each day from Monday to Sunday", () => {
  const { days } = outlookAt("2027-01-06 14:40");
  expect([days[0].day, days[6].day]).toEqual(["2027-01-04", "2027-01-10"]);
  expect(days.map(({ courses }) => courses.length)).toEqual([0, 0, 0, 0, 1, 0, 1]);
});

test("points to Monday's deadlines from Friday on", () => {
  expect(outlookAt("2027-01-07 23:59:59.999").closingMonday).toEqual([]);
  expect(outlookAt("2027-01-08 00:00").closingMonday.map(({ title }) => title)).toEqual([
    "2027-01-11 09:00",
    "2027-01-11 18:00",
  ]);
});

test("names the first deadline after the week", () => {
  expect(outlookAt("2027-01-06 14:40").nextToClose.title).toBe("2027-01-11 09:00");
  expect(outlookAt("2027-01-11 00:00").nextToClose).toBeUndefined();
});
