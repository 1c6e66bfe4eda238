import { expect, test } from "vitest";
import { at, isoAt, listedCourse, TEST_NOW } from "../testing/courses";
import { arrangeMyCourses, mostPressing } from "./myCourses";

const course = (id, facts) => listedCourse({ id, ...facts });
const ids = (entries) => entries.map((entry) => entry.course.id);
const classOn = (...dates) => ({
  sessions: dates.map((date) => ({ date, start: "10:00", end: null })),
});

test("followed courses go by their next moment, whichever kind it is, and the undated last", () => {
  const { registering } = arrangeMyCourses(
    [
      course("undated", { applyEnd: null }),
      course("closes Friday", { applyEnd: isoAt("2027-01-08 18:00") }),
      course("opens Thursday", { applyStart: isoAt("2027-01-07 10:00") }),
    ],
    {},
    TEST_NOW,
  );
  expect(registering.map(({ course: { id }, next }) => [id, next.kind])).toEqual([
    ["opens Thursday", "opening"],
    ["closes Friday", "deadline"],
    ["undated", "deadline"],
  ]);
});

test("an applied course outlasts its deadline, until its last class or a cancellation", () => {
  const closed = { applyEnd: isoAt("2026-11-01 18:00") };
  const courses = [
    course("later", { ...closed, ...classOn("2026-12-30", "2027-01-13") }),
    course("today", { ...closed, ...classOn("2027-01-06") }),
    course("undated", { ...closed, sessions: [], classStart: null, classEnd: null }),
    course("finished", { ...closed, ...classOn("2027-01-05") }),
    course("cancelled", { sourceState: "cancelled" }),
  ];
  const applications = Object.fromEntries(courses.map(({ id }) => [id, "applied"]));
  const { applied, ended } = arrangeMyCourses(
    [...courses, course("missed", closed)],
    applications,
    TEST_NOW,
  );
  expect(ids(applied)).toEqual(["today", "later", "undated"]);
  expect(applied[1].next.date).toBe("2027-01-13");
  expect(ids(ended)).toEqual(["finished", "cancelled"]);
});

test.each([
  ["2027-01-06 09:59", undefined],
  ["2027-01-06 10:01", "opening"],
  ["2027-01-07 10:29", "opening"],
  ["2027-01-07 10:30", undefined],
  ["2027-01-19 18:01", "deadline"],
])("at %s the pressing moment is the %s", (now, kind) => {
  const courses = [course("a", { applyStart: isoAt("2027-01-07 10:00") })];
  expect(mostPressing(arrangeMyCourses(courses, {}, at(now)), at(now))?.next.kind).toBe(kind);
  expect(
    mostPressing(arrangeMyCourses(courses, { a: "waiting" }, at(now)), at(now)),
  ).toBeUndefined();
});

test.each([
  ["2027-01-07 09:00", "closes at noon"],
  ["2027-01-07 13:00", "no hour"],
  ["2027-01-08 09:00", undefined],
])("an opening that the site has yet to make hides no other moment: at %s, %s", (now, id) => {
  const awaited = { applyStartHasTime: false, sourceState: "upcoming" };
  const courses = [
    course("no hour", { applyStart: isoAt("2027-01-07 00:00"), ...awaited }),
    course("closes at noon", { applyEnd: isoAt("2027-01-07 12:00") }),
  ];
  expect(mostPressing(arrangeMyCourses(courses, {}, at(now)), at(now))?.course.id).toBe(id);
});
