import { expect, test } from "vitest";
import { signedIn } from "../testing/accounts";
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
