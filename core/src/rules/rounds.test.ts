import { expect, test } from "vitest";
import { at, inRounds, isoAt, listedCourse, round } from "../testing/courses";
import { buildSections } from "./courseSections";
import { courseStatus, isListed, nextStatusChange } from "./courseStatus";
import { deadlineMove } from "./deadline";
import { inCurrentRound } from "./rounds";

const FIRST = round("1차", "2027-01-04 10:00", "2027-01-08 18:00");
const SECOND = round("2차", "2027-01-18 10:00", "2027-01-22 18:00");
const course = listedCourse(inRounds(FIRST, SECOND));

test("a course without rounds is the same object", () => {
  const plain = listedCourse();
  expect(inCurrentRound(plain, at("2027-01-06 12:00"))).toBe(plain);
});

test.each([
  ["2027-01-01 12:00", FIRST, "upcoming", "openingSoon", at("2027-01-04 10:00")],
  ["2027-01-08 18:00", FIRST, "open", "closingThisWeek", at("2027-01-08 18:00") + 1],
  ["2027-01-08 18:01", SECOND, "upcoming", "openingSoon", at("2027-01-18 10:00")],
  ["2027-01-19 09:00", SECOND, "open", "closingThisWeek", at("2027-01-22 18:00") + 1],
  ["2027-01-23 09:00", SECOND, "closed", "recentlyClosed", at("2027-01-23 18:00")],
])("at %s", (time, { applyStart, applyEnd }, status, section, changesAt) => {
  const now = at(time);
  // The server may have sent the course in any earlier round.
  for (const sent of [course, inCurrentRound(course, at("2027-01-01 00:00"))]) {
    expect(courseStatus(sent, now)).toBe(status);
    expect(isListed(sent, now)).toBe(true);
    expect(nextStatusChange(sent, now)).toBe(changesAt);
    expect(buildSections([sent], now)[section]).toMatchObject([{ applyStart, applyEnd }]);
  }
});

test("of overlapping rounds, the one in progress that closes first is current", () => {
  const short = round("방문", "2027-01-05 09:00", "2027-01-06 17:00");
  const both = listedCourse(inRounds(FIRST, short));
  const deadlineAt = (time) => inCurrentRound(both, at(time)).applyEnd;
  expect(["2027-01-04 12:00", "2027-01-05 09:00", "2027-01-06 17:01"].map(deadlineAt)).toEqual([
    FIRST.applyEnd,
    short.applyEnd,
    FIRST.applyEnd,
  ]);
  expect(nextStatusChange(both, at("2027-01-04 12:00"))).toBe(at("2027-01-05 09:00"));
});

test("a moved deadline and an early close belong to their own round", () => {
  const moved = listedCourse({
    ...inRounds({ ...FIRST, previousApplyEnd: isoAt("2027-01-07 18:00") }, SECOND),
    sourceState: "closed",
    closedAt: isoAt("2027-01-05 12:00"),
  });
  const [during, after] = ["2027-01-06 12:00", "2027-01-19 12:00"].map((time) =>
    inCurrentRound(moved, at(time)),
  );
  expect([deadlineMove(during), during.sourceState]).toEqual(["extended", "closed"]);
  expect([deadlineMove(after), after.sourceState]).toEqual([null, null]);
});
