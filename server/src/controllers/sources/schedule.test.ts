import { DAY, HOUR, MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { latestScrapeRuns } from "../../models/sources/scrapeRuns";
import { takeLease } from "../../models/sources/sources";
import { libraryForTest } from "../../testing/libraryForTest";
import { sourceHealth } from "./cityStatus";
import { isSweepDue } from "./sweep";

function dieWhileReading({ context, clock }) {
  const lease = { topic: "courses", id: "central", leaseId: String(clock.now) };
  return takeLease(context.db, lease, { now: clock.now, until: clock.now + 1000, force: true });
}

test("a read whose process died is logged, and waits longer each time", async () => {
  const { server } = await libraryForTest(1);
  const minutesWaited = [];
  for (let deaths = 0; deaths < 3; deaths++) {
    await dieWhileReading(server);
    server.clock.now += 2000;
    const noticedAt = server.clock.now;
    while (!(await isSweepDue(server.context))) server.clock.now += MINUTE;
    minutesWaited.push((server.clock.now - noticedAt) / MINUTE);
  }
  expect(minutesWaited[0]).toBe(2);
  expect(minutesWaited[1]).toBeGreaterThan(2);
  expect(minutesWaited[2]).toBeGreaterThan(4);
  const failed = await latestScrapeRuns(server.context.db, { limit: 9, status: "failed" });
  expect(failed.map(({ reason }) => reason)).toEqual(
    Array(3).fill(expect.stringContaining("stopped or hung")),
  );
});

test.each([
  ["a read a month ahead", 30 * DAY, async () => {}],
  ["a read seven hours ahead", 7 * HOUR, async () => {}],
  [
    "a failed read",
    30 * DAY,
    ({ site }) => (site.fault = (_, reply) => reply.writeHead(404).end()),
  ],
  ["a lease", 30 * DAY, ({ server }) => dieWhileReading(server)],
])("%s does not delay reading once the clock is corrected", async (_name, jump, prepare) => {
  const library = await libraryForTest(1);
  const { server, site, readAfter } = library;
  for (const course of site.courses) course.deadline = "마감 시까지";
  server.clock.now += jump;
  await prepare(library);
  await readAfter(0);
  site.fault = undefined;

  server.clock.now -= jump;
  await isSweepDue(server.context);
  server.clock.now += 2 * MINUTE;
  expect(await isSweepDue(server.context)).toBe(true);
  expect(await readAfter(0)).toMatchObject({ status: "ok" });
  expect(await sourceHealth(server.context)).toMatchObject([
    { stale: false, lastFetchedAt: toIso(server.clock.now) },
  ]);
  expect(await isSweepDue(server.context)).toBe(false);
});

test("a source last read in the far future is stale", async () => {
  const { server, readAfter } = await libraryForTest(1);
  await readAfter(30 * DAY);
  server.clock.now -= 30 * DAY;
  expect(await sourceHealth(server.context)).toMatchObject([{ stale: true }]);
});
