import { expect, test } from "vitest";
import { sweep } from "../controllers/sources/sweep";
import { signedIn } from "../testing/accounts";
import { courseSiteForTest, serverReading } from "../testing/libraryForTest";
import { serverForTest } from "../testing/serverForTest";
import { siteForTest } from "../testing/siteForTest";

test("run now answers before the source does, and the log then gives the reason", async () => {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  const site = await siteForTest((_request, response) =>
    answered.then(() => response.writeHead(404).end()),
  );
  const news = [{ id: "slow", name: "느린신문", source: "localPaper", url: `${site.url}/feed` }];
  const server = await serverForTest({ city: { institutions: [], news } });
  const staff = await signedIn(server, { role: "staff" });
  const runNow = () => server.call("POST", "/api/admin/scrape-runs", staff);
  const log = async (query = "") =>
    (await server.call("GET", `/api/admin/scrape-runs${query}`, staff)).body;

  expect([(await runNow()).status, (await runNow()).status]).toEqual([202, 202]);
  await expect.poll(log, { timeout: 20_000 }).toEqual({ runs: [], reading: 1, heldRemovals: [] });
  answer();
  await expect.poll(log, { timeout: 20_000 }).toMatchObject({
    reading: 0,
    runs: [{ sourceName: "느린신문", status: "failed", reason: expect.stringContaining("404") }],
  });
  expect((await log("?status=ok")).runs).toEqual([]);
});

test("the overview puts a failing source first, and reading it again leaves the others alone", async () => {
  const [good, bad] = [await courseSiteForTest("good", 2), await courseSiteForTest("bad", 3)];
  const server = await serverReading([good, bad]);
  const staff = await signedIn(server, { role: "staff" });
  const sources = async () => (await server.call("GET", "/api/admin/overview", staff)).body.sources;
  const readAgain = async (id) =>
    (await server.call("POST", `/api/admin/sources/courses/${id}/reads`, staff)).status;
  await sweep(server.context);
  bad.fault = (_request, response) => response.writeHead(404).end();
  server.clock.now += 1000;
  await sweep(server.context, { force: true });
  const [failing, working] = await sources();
  expect(failing).toMatchObject({ id: "bad", failureKind: "notFound", courses: 3, reading: false });

  bad.fault = undefined;
  server.clock.now += 1000;
  expect([await readAgain("bad"), await readAgain("unknown")]).toEqual([202, 404]);
  await expect
    .poll(sources, { timeout: 20_000 })
    .toMatchObject([working, { id: "bad", stale: false, failureKind: null, reason: null }]);
});
