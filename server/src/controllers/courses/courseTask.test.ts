import { HOUR } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { latestScrapeRuns } from "../../models/sources/scrapeRuns";
import { courseSiteForTest, libraryForTest, serverReading } from "../../testing/libraryForTest";
import type { SiteHandler } from "../../testing/loopbackSite";
import { sweep } from "../sources/sweep";
import { listCourses } from "./courseList";
import { SWEEP_INTERVAL } from "./readSchedule";

const status =
  (code: number): SiteHandler =>
  (_request, response) =>
    response.writeHead(code).end();
const onSecondPage =
  (fault: SiteHandler): SiteHandler =>
  (request, response) =>
    request.url.searchParams.get("pageIndex") === "2" ? fault(request, response) : undefined;
const maintenance = () => "<h1>시스템 점검 중입니다</h1><p>잠시 후 다시 이용해 주세요.</p>";

test.each<[string, SiteHandler]>([
  ["an error", status(500)],
  ["a refusal", status(403)],
  ["a cut connection", (_request, response) => response.destroy()],
  ["a maintenance page with status 200", maintenance],
  ["a blank page", () => ""],
  [
    "an unknown layout",
    () => "<table><tr><th>층</th><th>시설</th></tr><tr><td>1</td><td>열람실</td></tr></table>",
  ],
  ["a missing later page", onSecondPage(status(404))],
  ["maintenance from a later page on", onSecondPage(maintenance)],
])("%s keeps every record and is logged, until the site is back", async (_name, fault) => {
  const { site, server, readAfter, stored } = await libraryForTest(12);
  const before = await stored();
  const [institution] = (await listCourses(server.context)).institutions;
  site.fault = fault;
  site.courses[0]!.title = "반만 읽은 목록";

  // Twice, so that it is not the removal guard that keeps them.
  await readAfter(SWEEP_INTERVAL);
  await readAfter(HOUR);
  expect(await stored()).toEqual(before);
  expect((await listCourses(server.context)).institutions).toEqual([
    { ...institution, lastStatus: "failed" },
  ]);
  const failures = await latestScrapeRuns(server.context.db, { limit: 5, status: "failed" });
  expect(failures.map(({ reason }) => reason)).toEqual(
    Array(2).fill(expect.stringMatching(/^(?!Unexpected).{15}/)),
  );

  site.fault = undefined;
  expect(await readAfter(HOUR)).toMatchObject({ status: "ok", changed: 1, removed: 0 });
});

test("a failed course page keeps the course and its last known values", async () => {
  const { site, readAfter, stored } = await libraryForTest(1);
  const [before] = await stored();
  expect(before).toMatchObject({ fee: 10_000, venue: "배움터" });
  site.courses[0]!.applied = 8;
  site.courses[0]!.deadline = "2027-01-21 18:00";
  site.fault = (request, response) =>
    request.url.pathname === "/view" ? status(500)(request, response) : undefined;

  const run = await readAfter(25 * HOUR);
  expect(run).toMatchObject({ status: "ok", warnings: [expect.stringContaining("500")] });
  const { fee, venue, sessions } = before!;
  expect(await stored()).toMatchObject([{ applied: 8, removedAt: null, fee, venue, sessions }]);
});

test("a source that fails or hangs never touches another", async () => {
  const [broken, hanging, sound] = await Promise.all(
    ["broken", "hanging", "sound"].map((id) => courseSiteForTest(id, 2)),
  );
  const server = await serverReading([broken!, hanging!, sound!]);
  broken!.fault = status(500);
  hanging!.fault = () => null;

  const statuses: Record<string, string> = {};
  const swept = sweep(server.context, { onRun: (run) => (statuses[run.sourceId] = run.status) });
  await expect.poll(() => statuses, { timeout: 15_000 }).toEqual({ broken: "failed", sound: "ok" });
  const { courses } = await listCourses(server.context);
  expect(courses.map((course) => course.institutionId)).toEqual(["sound", "sound"]);
  await hanging!.close();
  await swept;
});
