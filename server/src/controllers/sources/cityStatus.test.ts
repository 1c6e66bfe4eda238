import { HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { TEST_NOW } from "../../testing/fixedRecords";
import { libraryForTest } from "../../testing/libraryForTest";
import { serverForTest } from "../../testing/serverForTest";
import type { TestServer } from "../../testing/testServer";

const firstSource = async (server: TestServer) =>
  (await server.call("GET", "/api/city")).body.sources[0];

test("a source is stale after two missed runs, until it is read", async () => {
  const { server, readAfter } = await libraryForTest(1);
  server.clock.now += 12 * HOUR;
  expect(await firstSource(server)).toMatchObject({ stale: false });
  server.clock.now += 1;
  expect(await firstSource(server)).toMatchObject({ stale: true, lastStatus: "ok" });
  await readAfter(0);
  expect(await firstSource(server)).toMatchObject({ stale: false });
});

test("a failed source is stale at once, and keeps the time of its last good read", async () => {
  const { site, server, readAfter } = await libraryForTest(1);
  await site.close();
  await readAfter(6 * HOUR);
  expect(await firstSource(server)).toMatchObject({ stale: true, lastFetchedAt: toIso(TEST_NOW) });
});

test("a source that was never read is stale only once it has missed two runs", async () => {
  const server = await serverForTest();
  expect(await firstSource(server)).toMatchObject({ stale: false, lastFetchedAt: null });
  server.clock.now += 13 * HOUR;
  expect(await firstSource(server)).toMatchObject({ stale: true });
});
