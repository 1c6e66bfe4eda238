import { HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { listedCourses } from "../../testing/courseSite";
import { isoAt } from "../../testing/fixedRecords";
import { libraryForTest } from "../../testing/libraryForTest";
import { POSTGRES_URL } from "../../testing/testDatabase";
import { SWEEP_INTERVAL } from "./readSchedule";

test("an unchanged list writes no course row", async () => {
  const { server, readAfter, stored } = await libraryForTest(12);
  const before = await stored();
  expect(before).toHaveLength(12);
  const { db } = server.context;
  await (
    POSTGRES_URL
      ? sql`alter table courses add constraint untouched check (false) not valid`
      : sql`create trigger untouched before update on courses begin select raise(abort, 'written'); end`
  ).execute(db);

  const run = await readAfter(SWEEP_INTERVAL);
  expect(run).toMatchObject({ status: "ok", found: 12, added: 0, changed: 0, removed: 0 });
  expect(await stored()).toEqual(before);
});

test("a read adds, changes and removes just the courses that differ", async () => {
  const { site, server, readAfter, stored } = await libraryForTest(3);
  const [kept, changed, removed] = await stored();
  site.courses = listedCourses(4)
    .filter(({ id }) => id !== 3)
    .map((course) => (course.id === 2 ? { ...course, title: "새 이름", applied: 9 } : course))
    .reverse();

  expect(await readAfter(SWEEP_INTERVAL)).toMatchObject({ added: 1, changed: 1, removed: 1 });
  const updatedAt = toIso(server.clock.now);
  expect(await stored()).toEqual([
    kept,
    { ...changed, title: "새 이름", field: "other", applied: 9, updatedAt },
    { ...removed, removedAt: updatedAt, updatedAt },
    expect.objectContaining({ title: "독서 교실 4반", firstSeenAt: updatedAt }),
  ]);
});

test("a course that returns is the same record", async () => {
  const { site, server, readAfter, stored } = await libraryForTest(1);
  const [before] = await stored();
  site.courses = [];
  expect(await readAfter(SWEEP_INTERVAL)).toMatchObject({ status: "ok", removed: 1 });
  expect(await readAfter(SWEEP_INTERVAL)).toMatchObject({ status: "ok", removed: 0 });
  site.courses = listedCourses(1);
  expect(await readAfter(48 * HOUR)).toMatchObject({ added: 0, changed: 1 });
  expect(await stored()).toEqual([{ ...before, updatedAt: toIso(server.clock.now) }]);
});

test("courses that leave the site after their deadline are closed, not removed", async () => {
  const { site, readAfter } = await libraryForTest(8);
  site.courses = [];
  expect(await readAfter(15 * 24 * HOUR)).toMatchObject({ status: "ok", removed: 0 });
});

test.each([
  ["is extended", ["2027-01-22 18:00"], "2027-01-20 18:00"],
  ["comes an hour earlier", ["2027-01-20 17:00"], "2027-01-20 18:00"],
  ["moves and then stays", ["2027-01-22 18:00", "2027-01-22 18:00"], "2027-01-20 18:00"],
  ["moves twice", ["2027-01-22 18:00", "2027-01-25 18:00"], "2027-01-22 18:00"],
  ["only loses its hour", ["2027-01-20"], null],
  ["moves and is then lifted", ["2027-01-22 18:00", "마감 시까지"], null],
])("the former date of a deadline that %s", async (_name, deadlines, former) => {
  const { site, readAfter, stored } = await libraryForTest(1);
  for (const deadline of deadlines) {
    site.courses[0]!.deadline = deadline;
    await readAfter(SWEEP_INTERVAL);
  }
  expect(await stored()).toMatchObject([{ previousApplyEnd: former && isoAt(former) }]);
});

test("the time at which the source closed a course is kept until it reopens", async () => {
  const { site, server, readAfter, stored } = await libraryForTest(1);
  site.courses[0]!.state = "접수마감";
  await readAfter(SWEEP_INTERVAL);
  const closedAt = toIso(server.clock.now);
  await readAfter(SWEEP_INTERVAL);
  expect(await stored()).toMatchObject([{ sourceState: "closed", closedAt }]);
  site.courses[0]!.state = "접수중";
  await readAfter(SWEEP_INTERVAL);
  expect(await stored()).toMatchObject([{ sourceState: "open", closedAt: null }]);
});
