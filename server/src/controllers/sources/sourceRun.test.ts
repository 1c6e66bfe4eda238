import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { coursesOf } from "../../models/courses/courses";
import { latestScrapeRuns } from "../../models/sources/scrapeRuns";
import { fetcherForTest } from "../../testing/fetcherForTest";
import { courseSiteForTest, serverReading } from "../../testing/libraryForTest";
import { sharedDatabase } from "../../testing/sharedDatabase";
import { sweep } from "./sweep";

/** Two servers on one database, the first of them waiting for the site in the middle of a read. */
async function firstServerMidRead() {
  const site = await courseSiteForTest("central", 3);
  const database = await sharedDatabase();
  const first = await serverReading([site], { database });
  const second = await serverReading([site], { database });
  const oldList = await (await fetch(site.institution.url)).text();

  let firstSweep!: ReturnType<typeof sweep>;
  const answer = await new Promise<() => void>((arrived) => {
    site.fault = () => {
      site.fault = undefined;
      return new Promise((send) => arrived(() => send(oldList)));
    };
    firstSweep = sweep(first.context);
  });
  const finishFirst = () => (answer(), firstSweep);
  return { site, first, second, finishFirst };
}

test("while one server reads a source the other leaves it, and then shows the result", async () => {
  const { site, second, finishFirst } = await firstServerMidRead();
  const listed = async () => (await second.call("GET", "/api/courses")).body.courses;
  expect(await listed()).toEqual([]);
  const asked = site.requests.length;
  expect(await sweep(second.context)).toEqual([]);
  expect(site.requests).toHaveLength(asked);

  expect(await finishFirst()).toMatchObject([{ added: 3 }]);
  expect(await sweep(second.context)).toEqual([]);
  await expect.poll(listed, { timeout: 15_000 }).toHaveLength(3);
});

test.each([
  ["its lease runs out", MINUTE, false],
  ["an operator forces a read", 0, true],
])("a stalled server stores nothing once %s", async (_name, wait, force) => {
  const { site, second, finishFirst } = await firstServerMidRead();
  site.courses[0]!.title = "더 새로운 이름";
  second.clock.now += wait;
  expect(await sweep(second.context, { force })).toMatchObject([{ added: 3 }]);

  expect(await finishFirst()).toEqual([]);
  const titles = (await coursesOf(second.context.db, "central")).map(({ title }) => title);
  expect(titles.sort()).toEqual(["더 새로운 이름", "독서 교실 2반", "독서 교실 3반"]);
  expect(await latestScrapeRuns(second.context.db, { limit: 5 })).toHaveLength(1);
});

test("a server that shuts down in the middle of a read logs no failure and frees the source", async () => {
  const site = await courseSiteForTest("central", 3);
  const server = await serverReading([site]);
  const shutdown = new AbortController();
  const stopping = shutdown.signal;
  site.fault = () => (shutdown.abort(), null);
  const fetcher = fetcherForTest({ signal: stopping });
  expect(await sweep({ ...server.context, stopping, fetcher })).toEqual([]);

  site.fault = undefined;
  expect(await sweep(server.context)).toMatchObject([{ status: "ok", added: 3 }]);
  expect(await latestScrapeRuns(server.context.db, { limit: 5 })).toHaveLength(1);
});
