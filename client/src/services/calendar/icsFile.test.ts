import { isoAt, storedCourse } from "../../../../server/src/testing/fixedRecords";
import "../../translations";
import { deadlineEvents, sessionEvents } from "./courseEvents";
import { icsFile } from "./icsFile";

const linesOf = (set) => icsFile(set).replaceAll("\r\n ", "").split("\r\n");

test("a source's text stays text", () => {
  const title = "도예; 초급,\r\nEND:VEVENT\r\nBEGIN:VEVENT";
  const lines = linesOf(sessionEvents(storedCourse({ title, venue: "1층\rATTENDEE:x" })));
  expect(lines.filter((line) => line === "BEGIN:VEVENT")).toHaveLength(2);
  expect(lines).toContain(String.raw`SUMMARY:도예\; 초급\,\nEND:VEVENT\nBEGIN:VEVENT`);
  expect(lines.join("")).not.toMatch(/[\r\n]/);
});

test("a deadline with no time is its Korean day", () => {
  const course = storedCourse({
    applyEnd: isoAt("2027-01-08 23:59:59.999"),
    applyEndHasTime: false,
  });
  expect(linesOf(deadlineEvents(course))).toContain("DTSTART;VALUE=DATE:20270108");
});

test("a deadline with a time is a moment with a reminder", () => {
  const lines = linesOf(deadlineEvents(storedCourse({ applyEnd: isoAt("2027-01-08 18:00") })));
  expect(lines).toEqual(expect.arrayContaining(["DTSTART:20270108T090000Z", "TRIGGER:-PT1H"]));
  expect(lines.join()).not.toContain("DTEND");
});

test("a class keeps its id when an earlier one is dropped, in a later revision", () => {
  const course = storedCourse();
  const [, second] = course.sessions;
  const fields = (changes, name) =>
    linesOf(sessionEvents({ ...course, ...changes })).filter((line) => line.startsWith(name));
  const later = { sessions: [{ ...second, start: "11:00" }], updatedAt: isoAt("2027-01-04 06:01") };
  expect(fields(later, "UID")).toEqual([fields({}, "UID")[1]]);
  expect([fields({}, "SEQUENCE")[1], ...fields(later, "SEQUENCE")]).toEqual([
    "SEQUENCE:0",
    "SEQUENCE:60",
  ]);
  expect(new Set(fields({ sessions: [second, { ...second, start: "14:00" }] }, "UID")).size).toBe(
    2,
  );
});
