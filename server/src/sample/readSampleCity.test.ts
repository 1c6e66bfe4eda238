import { DAY, HOUR, koreaDay, SECOND, startOfKoreaDay } from "@local-courses/core/rules/koreaTime";
import { AUDIENCES } from "@local-courses/core/rules/courseTags";
import type { Course } from "@local-courses/core/schemas/course";
import type { NewsItem } from "@local-courses/core/schemas/news";
import { expect, test } from "vitest";
import { listCourses } from "../controllers/courses/courseList";
import { sweep } from "../controllers/sources/sweep";
import { at } from "../testing/fixedRecords";
import { serverForTest } from "../testing/serverForTest";
import type { TestServer } from "../testing/testServer";
import { readSamplePast } from "./readSamplePast";

async function readCleanly(server: TestServer) {
  await readSamplePast(server.context);
  const runs = await sweep(server.context, { force: true });
  expect(runs.flatMap((run) => [run.reason ?? [], run.warnings].flat())).toEqual([]);
  expect(runs).toHaveLength(18);
  return { runs, courses: (await listCourses(server.context)).courses };
}

function missingKinds(courses: Course[], now: number): string[] {
  const sinceMonday = (new Date(koreaDay(now)).getUTCDay() + 6) % 7;
  const monday = startOfKoreaDay(now) + (7 - sinceMonday) * DAY;
  const end = (course: Course) => Date.parse(course.applyEnd ?? "");
  const pinned = (course: Course) => end(course) >= now && end(course) < monday;
  const open = (test: (course: Course) => unknown) => (course: Course) =>
    course.status === "open" && test(course);
  const kinds: Record<string, (course: Course) => unknown> = {
    countdown: open((c) => c.applyEndHasTime && koreaDay(end(c) || 0) === koreaDay(now)),
    dateOnly: (c) => pinned(c) && !c.applyEndHasTime,
    opensThisWeek: (c) => pinned(c) && (c.status === "upcoming" || monday - now <= 3 * HOUR),
    waitingList: open((c) => c.sourceState === "waitlist"),
    full: open((c) => c.sourceState === "open" && c.capacity && c.applied === c.capacity),
    closedByInstitution: open((c) => c.sourceState === "closed"),
    cancelled: (c) => c.sourceState === "cancelled",
    firstRound: open((c) => c.rounds.length === 2 && c.applyEnd === c.rounds[0]!.applyEnd),
    laterRound: (c) => c.rounds.length === 2 && c.applyEnd === c.rounds[1]!.applyEnd,
    saturdayForSmallChildren: open(
      (c) => c.audiences[0] === "toddler" && c.birthYears && c.scheduleText?.includes("토"),
    ),
    lottery: (c) => pinned(c) && c.selection === "lottery",
    noDeadline: open((c) => !c.applyEnd),
    openingSoon: (c) => c.status === "upcoming" && !pinned(c),
    recentlyClosed: (c) => c.status === "closed",
    mondayDeadline: (c) => end(c) >= monday && end(c) < monday + DAY,
    extended: open((c) => Date.parse(c.previousApplyEnd ?? "") < end(c)),
    closesEarlier: open((c) => Date.parse(c.previousApplyEnd ?? "") > end(c)),
    free: (c) => c.fee === 0,
    paid: (c) => c.fee,
    feeNotStated: (c) => c.fee === null,
  };
  for (const audience of AUDIENCES) kinds[audience] = open((c) => c.audiences.includes(audience));
  return Object.keys(kinds).filter((kind) => !courses.some(kinds[kind]!));
}

test.each([
  "2027-01-11 00:00",
  "2027-02-16 03:10",
  "2027-01-06 14:40",
  "2027-04-22 09:00",
  "2027-07-30 18:00",
  "2027-10-09 21:15",
  "2027-01-10 23:30",
  "2026-12-31 23:59",
  "2028-01-01 00:00",
])("at %s every site reads cleanly, and every section and badge has a course", async (time) => {
  const now = at(time);
  const { courses } = await readCleanly(await serverForTest({ city: "sample", now }));
  expect(missingKinds(courses, now)).toEqual([]);
  expect(courses.length).toBeGreaterThan(135);
  expect(courses.length).toBeLessThan(165);
  expect(new Set(courses.map((course) => course.institutionId)).size).toBe(14);
  const titles = courses.filter(({ status }) => status !== "closed").map(({ title }) => title);
  expect(new Set(titles).size).toBe(titles.length);
  const incomplete = courses.filter((c) => !c.sessions[0]?.start || !c.audiences[0] || !c.capacity);
  expect(incomplete).toEqual([]);
});

test("a second read changes nothing, and a restart days or months later loses nothing", async () => {
  const server = await serverForTest({ city: "sample" });
  const before = await readCleanly(server);
  server.clock.now += 5 * SECOND;
  const forChildren = before.courses.find((c) => c.status === "open" && c.audienceText === "5~7세");
  expect((await server.call("GET", `/api/courses/${forChildren!.id}`)).body).toMatchObject({
    description: expect.stringContaining("유아 수업"),
    phone: expect.stringMatching(/^031-000-\d{4}$/),
    materials: expect.stringContaining("물통"),
    eligibility: expect.stringContaining("도서관 회원"),
  });
  const again = await readCleanly(server);
  expect(again.courses).toEqual(before.courses);
  expect(again.runs.filter((run) => run.added + run.changed + run.removed > 0)).toEqual([]);

  for (const days of [3, 100]) {
    server.clock.now += days * DAY;
    const { courses } = await readCleanly(server);
    expect(missingKinds(courses, server.clock.now)).toEqual([]);
    expect(courses.filter((course) => course.status === "removed")).toEqual([]);
    const { body } = await server.call("GET", "/api/city");
    expect(body.sources).not.toContainEqual(expect.objectContaining({ stale: true }));
  }
});

test("the news has pages, reprints and stories on courses, and every link opens", async () => {
  const server = await serverForTest({ city: "sample" });
  const { courses } = await readCleanly(server);
  const items: NewsItem[] = [];
  for (let cursor = ""; cursor !== null;) {
    const { body } = await server.call(
      "GET",
      `/api/news?limit=100${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
    );
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  expect(items.length).toBeGreaterThan(150);
  expect(new Set(items.map((item) => item.publisherId)).size).toBe(4);
  expect(items.filter(({ summary }) => !summary || /[{�]|&\w+;|푸른내|달뫼/.test(summary))).toEqual(
    [],
  );
  expect(items.some((item) => courses.some(({ title }) => item.headline.includes(title)))).toBe(
    true,
  );

  const openingsByStory = new Map<string, Set<string>>();
  for (const { storyId, summary } of items) {
    openingsByStory.set(
      storyId,
      (openingsByStory.get(storyId) ?? new Set()).add(summary!.split("다.")[0]!),
    );
  }
  expect(items.length - openingsByStory.size).toBeGreaterThan(30);
  expect([...openingsByStory.values()].filter((openings) => openings.size > 1)).toEqual([]);

  for (const link of new Set([...courses.map((c) => c.applyUrl), ...items.map((i) => i.url)])) {
    expect(link.startsWith(`${server.url}/sample/`), link).toBe(true);
    const reply = await fetch(link);
    const text = await reply.text();
    expect([reply.status, text.includes("샘플 페이지"), text.includes("<script")]).toEqual([
      200,
      true,
      false,
    ]);
  }
});
