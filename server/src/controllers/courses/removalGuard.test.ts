import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { listedCourses } from "../../testing/courseSite";
import { libraryForTest } from "../../testing/libraryForTest";
import { shopper } from "../../testing/marketRecords";
import { sweep } from "../sources/sweep";
import { confirmAllRemovals, heldRemovals } from "./heldRemovals";
import { SWEEP_INTERVAL } from "./readSchedule";
import { RECHECK_DELAY } from "./removalGuard";

async function shrunk(from: number, to: number) {
  const library = await libraryForTest(from);
  library.site.courses = listedCourses(to);
  return { ...library, run: await library.readAfter(SWEEP_INTERVAL) };
}

test.each([
  [5, 0, "ok", 5],
  [6, 3, "ok", 3],
  [6, 2, "failed", 0],
  [6, 0, "failed", 0],
  [7, 3, "failed", 0],
])("going from %i courses to %i is %s, and removes %i", async (from, to, status, removed) => {
  const { run, stored } = await shrunk(from, to);
  expect(run).toMatchObject({ status, removed });
  expect((await stored()).filter((course) => course.removedAt)).toHaveLength(removed);
});

test("a mass removal takes effect when a read a few minutes later agrees", async () => {
  const { run, readAfter } = await shrunk(8, 1);
  expect(run?.reason).toContain("7 of 8 current courses are missing");
  expect(await readAfter(MINUTE)).toBeUndefined();
  expect(await readAfter(RECHECK_DELAY)).toMatchObject({ status: "ok", removed: 7 });
});

test("a list that comes back loses nothing, and the next mass removal is doubted afresh", async () => {
  const { site, readAfter } = await shrunk(8, 0);
  site.courses = listedCourses(8);
  expect(await readAfter(RECHECK_DELAY)).toMatchObject({ status: "ok", changed: 0, removed: 0 });
  site.courses = [];
  expect(await readAfter(SWEEP_INTERVAL)).toMatchObject({ status: "failed", removed: 0 });
});

test("a second read that misses other courses does not agree", async () => {
  const { site, readAfter } = await shrunk(8, 2);
  site.courses = listedCourses(8).slice(6);
  expect(await readAfter(RECHECK_DELAY)).toMatchObject({ status: "failed", removed: 0 });
  expect(await readAfter(RECHECK_DELAY)).toMatchObject({ status: "ok", removed: 6 });
});

test("a forced read a moment later confirms nothing, until the operator has agreed", async () => {
  const { server } = await shrunk(8, 0);
  expect(await sweep(server.context, { force: true })).toMatchObject([{ removed: 0 }]);
  await confirmAllRemovals(server.context);
  expect(await sweep(server.context, { force: true })).toMatchObject([{ removed: 8 }]);
});

test("an operator's agreement does not cover courses that go missing after it", async () => {
  const { server, site, readAfter } = await shrunk(8, 2);
  await confirmAllRemovals(server.context);
  site.courses = [];
  expect(await readAfter(0)).toMatchObject({ status: "failed", removed: 0 });
  expect(await heldRemovals(server.context)).toMatchObject([{ count: 8 }]);
});

test("Admin shows a held removal, and confirms it only by its count", async () => {
  const { server } = await shrunk(8, 1);
  const { call } = await shopper(server, "staff");
  const log = async () => (await call("GET", "/admin/scrape-runs")).body;
  const [held] = (await log()).heldRemovals;
  expect(held).toEqual({ sourceId: expect.any(String), sourceName: expect.any(String), count: 7 });

  const confirm = (count) => call("POST", "/admin/confirmed-removals", { ...held, count });
  expect((await confirm(6)).body.code).toBe("removalChanged");
  expect((await confirm(7)).status).toBe(202);
  expect((await log()).heldRemovals).toEqual([]);
  await expect
    .poll(async () => (await log()).runs.map(({ removed }) => removed), { timeout: 20_000 })
    .toContain(7);
});
