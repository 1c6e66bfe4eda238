import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { at, isoAt, listedCourse } from "../testing/courses";
import { buildSections, nextBoundary } from "./courseSections";
import { DAY, HOUR, toIso } from "./koreaTime";

function sectionOf(course, now) {
  const sections = buildSections([listedCourse({ applyStart: null, ...course })], at(now));
  return Object.keys(sections).find((name) => sections[name].length > 0) ?? "hidden";
}
const titles = (courses) => courses.map(({ title }) => title);

describe.each(["Asia/Seoul", "America/Los_Angeles", "Pacific/Auckland", "UTC"])(
  "on a device in %s",
  (zone) => {
    beforeEach(() => void vi.stubEnv("TZ", zone));
    afterEach(() => void vi.unstubAllEnvs());

    test.each([
      // now, deadline, section
      ["2027-01-06 14:40", "2027-01-08 18:00", "closingThisWeek"],
      ["2027-01-06 14:40", "2027-01-10 23:59:59.999", "closingThisWeek"],
      ["2027-01-06 14:40", "2027-01-11 00:00", "open"],
      ["2027-01-10 00:00", "2027-01-11 09:00", "open"],
      ["2027-01-10 23:59:30", "2027-01-10 23:59:59.999", "closingThisWeek"],
      ["2027-01-10 23:59:30", "2027-01-11 09:00", "open"],
      ["2027-01-10 23:59:59.999", "2027-01-17 12:00", "open"],
      ["2027-01-11 00:00", "2027-01-17 23:59:59.999", "closingThisWeek"],
      ["2027-01-11 00:00", "2027-01-10 23:59:59.999", "recentlyClosed"],
      ["2027-01-08 18:00:00.000", "2027-01-08 18:00", "closingThisWeek"],
      ["2027-01-08 18:00:00.001", "2027-01-08 18:00", "recentlyClosed"],
      ["2027-01-09 17:59:59.999", "2027-01-08 18:00", "recentlyClosed"],
      ["2027-01-09 18:00", "2027-01-08 18:00", "hidden"],
      // A week across New Year
      ["2026-12-28 00:00", "2027-01-03 23:59", "closingThisWeek"],
      ["2026-12-31 23:59", "2027-01-04 00:00", "open"],
      ["2027-01-01 00:00", "2027-01-03 12:00", "closingThisWeek"],
      // The weeks in which Los Angeles and Auckland change their clocks
      ["2027-03-14 02:30", "2027-03-14 23:59:59.999", "closingThisWeek"],
      ["2027-03-14 23:30", "2027-03-15 00:00", "open"],
      ["2027-04-04 02:30", "2027-04-04 23:59:59.999", "closingThisWeek"],
      ["2027-04-05 00:00", "2027-04-11 23:59:59.999", "closingThisWeek"],
    ])("at %s a deadline of %s is in %s", (now, deadline, section) => {
      expect(sectionOf({ applyEnd: isoAt(deadline) }, now)).toBe(section);
    });
  },
);

test.each([
  [
    "opens and closes this week",
    { applyStart: isoAt("2027-01-07 10:00"), applyEnd: isoAt("2027-01-09 10:00") },
    "closingThisWeek",
  ],
  ["opens this week and closes later", { applyStart: isoAt("2027-01-07 10:00") }, "openingSoon"],
  [
    "is closed early by its source",
    { applyEnd: isoAt("2027-01-08 18:00"), sourceState: "closed" },
    "recentlyClosed",
  ],
  [
    "was just removed",
    { applyEnd: isoAt("2027-01-08 18:00"), removedAt: isoAt("2027-01-06 12:00") },
    "recentlyClosed",
  ],
  ["was removed a day ago", { removedAt: isoAt("2027-01-05 14:40") }, "hidden"],
  [
    "closed long before it was removed",
    { applyEnd: isoAt("2027-01-01 18:00"), removedAt: isoAt("2027-01-06 12:00") },
    "hidden",
  ],
  ["has no deadline", { applyEnd: null }, "open"],
  ["has no deadline and no state", { applyEnd: null, sourceState: null }, "open"],
  [
    "has no dates and is upcoming at its source",
    { applyEnd: null, sourceState: "upcoming" },
    "openingSoon",
  ],
  [
    "has no deadline and was seen to close",
    { applyEnd: null, sourceState: "closed", closedAt: isoAt("2027-01-06 12:00") },
    "recentlyClosed",
  ],
  ["has no deadline and was never seen open", { applyEnd: null, sourceState: "closed" }, "hidden"],
])("a course that %s", (_what, course, section) => {
  expect(sectionOf(course, "2027-01-06 14:40")).toBe(section);
});

describe("order", () => {
  const now = at("2027-01-06 14:40");
  const friday = isoAt("2027-01-08 18:00");

  test("pinned: by deadline, then Korean title order, then id", () => {
    const expected = [
      "[특강] 요가",
      "3D 펜",
      "가죽 공예",
      "나무 공예",
      "하모니카",
      "ai 교실",
      "Book Club",
    ];
    const courses = [
      ...expected.map((title) => listedCourse({ title, applyEnd: friday })).reverse(),
      listedCourse({ title: "힙합", applyEnd: isoAt("2027-01-07 09:00") }),
    ];
    expect(titles(buildSections(courses, now).closingThisWeek)).toEqual(["힙합", ...expected]);
    expect([...expected].sort(new Intl.Collator("ko").compare)).toEqual(expected);

    const twins = ["b", "a"].map((id) => listedCourse({ id, applyEnd: friday }));
    expect(buildSections(twins, now).closingThisWeek.map(({ id }) => id)).toEqual(["a", "b"]);
  });

  test("open: newest first; opening soon: by opening, undated last", () => {
    const { open, openingSoon } = buildSections(
      [
        listedCourse({ title: "old", firstSeenAt: isoAt("2027-01-01 06:00") }),
        listedCourse({ title: "new", firstSeenAt: isoAt("2027-01-06 06:00") }),
        listedCourse({ title: "undated", applyStart: null, sourceState: "upcoming" }),
        listedCourse({ title: "later", applyStart: isoAt("2027-01-14 10:00") }),
        listedCourse({ title: "sooner", applyStart: isoAt("2027-01-12 10:00") }),
      ],
      now,
    );
    expect(titles(open)).toEqual(["new", "old"]);
    expect(titles(openingSoon)).toEqual(["sooner", "later", "undated"]);
  });
});

describe("for any list", () => {
  const origin = at("2026-12-28 00:00");
  // Few distinct values, each on or beside a boundary, so that ties are common.
  const time = fc
    .tuple(fc.integer({ min: 0, max: 60 }), fc.constantFrom(-1, 0, 1))
    .map(([step, nudge]) => origin + step * 6 * HOUR + nudge);
  const instant = time.map(toIso);
  const courses = fc.uniqueArray(
    fc
      .record({
        id: fc.uuid(),
        title: fc.constantFrom("가", "나", "A", "a", "[가]"),
        applyStart: fc.option(instant),
        applyEnd: fc.option(instant),
        firstSeenAt: instant,
        sourceState: fc.constantFrom("upcoming", "open", "waitlist", "closed", null),
        closedAt: fc.option(instant),
        removedAt: fc.option(instant, { freq: 2 }),
      })
      .map(listedCourse),
    { selector: ({ id }) => id, maxLength: 40, size: "max" },
  );
  const seeded = { seed: 20270106, numRuns: 300 };
  const ids = (list) => list.map(({ id }) => id).sort();

  test("the sections partition it, leaving out only courses that ended a day ago", () => {
    fc.assert(
      fc.property(courses, time, (list, now) => {
        const longAgo = (moment) => moment !== null && Date.parse(moment) + DAY <= now;
        const gone = ({ applyEnd, removedAt, sourceState, closedAt }) =>
          longAgo(applyEnd) ||
          longAgo(removedAt) ||
          (!applyEnd && sourceState === "closed" && (!closedAt || longAgo(closedAt)));
        expect(ids(Object.values(buildSections(list, now)).flat())).toEqual(
          ids(list.filter((course) => !gone(course))),
        );
      }),
      seeded,
    );
  });

  test("the order of the input never matters", () => {
    const withShuffle = courses.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    fc.assert(
      fc.property(withShuffle, time, ([list, shuffled], now) => {
        expect(buildSections(shuffled, now)).toEqual(buildSections(list, now));
      }),
      seeded,
    );
  });

  test("nothing changes before the next boundary", () => {
    fc.assert(
      fc.property(courses, time, (list, now) => {
        const boundary = nextBoundary(list, now);
        expect(boundary).toBeGreaterThan(now);
        expect(buildSections(list, boundary - 1)).toEqual(buildSections(list, now));
      }),
      seeded,
    );
  });
});
