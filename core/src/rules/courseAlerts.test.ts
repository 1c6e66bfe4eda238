import { expect, test } from "vitest";
import { alertKey, courseAlerts } from "./courseAlerts";

const at = (korean) => Date.parse(`2027-01-${korean.replace(" ", "T")}+09:00`);
const iso = (korean) => new Date(at(korean)).toISOString();
const NOW = at("06 14:40");
const course = (overrides) => ({
  id: "c1",
  title: "도예",
  applyStart: iso("11 10:00"),
  applyStartHasTime: true,
  applyEnd: iso("15 18:00"),
  applyEndHasTime: true,
  rounds: [],
  sourceState: null,
  closedAt: null,
  removedAt: null,
  ...overrides,
});
const alertOf = (kind, overrides) =>
  courseAlerts(course(overrides), NOW).find(({ notice }) => notice.kind === kind);

test.each([
  ["11 10:00", true, "11 10:00"],
  ["11 00:00", true, "11 00:00"],
  ["11 00:00", false, "11 09:00"],
])("an opening at %s (time stated: %s) alerts at %s", (opens, hasTime, expected) => {
  const alert = alertOf("courseOpen", { applyStart: iso(opens), applyStartHasTime: hasTime });
  expect(alert).toMatchObject({ at: at(expected), notice: { hasTime } });
});

test.each([
  ["15 18:00", "15 09:00"],
  ["15 23:59:59.999", "15 09:00"],
  ["15 09:01", "15 09:00"],
  ["15 09:00", "14 09:00"],
  ["15 00:30", "14 09:00"],
])("a deadline at %s alerts at %s", (closes, expected) => {
  expect(alertOf("courseClose", { applyEnd: iso(closes) }).at).toBe(at(expected));
});

test("a removed or closed course has no alerts", () => {
  expect(courseAlerts(course({ removedAt: iso("05 10:00") }), NOW)).toEqual([]);
  expect(courseAlerts(course({}), at("15 18:00") + 1)).toEqual([]);
});

test("a course with no dates alerts only once its source calls it open", () => {
  const undated = { applyStart: null, applyEnd: null };
  expect(courseAlerts(course({ ...undated, sourceState: "upcoming" }), NOW)).toEqual([]);
  expect(courseAlerts(course({ ...undated, sourceState: "open" }), NOW)).toMatchObject([
    { at: null, notice: { kind: "courseOpen" } },
  ]);
});

test("a deadline is a new alert only when it moves to another Korean day", () => {
  const keyOf = (closes) => alertKey(alertOf("courseClose", { applyEnd: iso(closes) }).notice);
  expect(keyOf("15 08:00")).toBe(keyOf("15 23:00"));
  expect(keyOf("15 23:00")).not.toBe(keyOf("16 01:00"));
});
