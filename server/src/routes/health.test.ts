import { statfs } from "node:fs/promises";
import { join } from "node:path";
import { HOUR } from "@local-courses/core/rules/koreaTime";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { revisionOf } from "../controllers/changes";
import { folderForTest } from "../testing/folderForTest";
import { libraryForTest } from "../testing/libraryForTest";
import { serverForTest } from "../testing/serverForTest";

vi.mock("node:fs/promises", { spy: true });

async function sqliteServer() {
  const database = { sqlitePath: join(folderForTest(), "city.sqlite") };
  const server = await serverForTest({ database });
  server.context.log.error = () => {};
  return { ...server, health: async () => (await server.call("GET", "/api/health")).status };
}

test("health fails while the database can be read but not written", async () => {
  const { context, health } = await sqliteServer();
  await sql`pragma query_only = on`.execute(context.db);
  expect(await health()).toBe(503);
  await sql`pragma query_only = off`.execute(context.db);
  expect(await health()).toBe(200);
});

test("health fails on a disk that is all but full", async () => {
  const { health } = await sqliteServer();
  statfs.mockResolvedValueOnce({ bavail: 100, bsize: 4096 });
  expect([await health(), await health()]).toEqual([503, 200]);
});

test("many health checks share one write", async () => {
  const { context, health } = await sqliteServer();
  context.recheckMs = HOUR;
  await health();
  const written = await revisionOf(context, "health");
  await Promise.all([health(), health()]);
  expect(await revisionOf(context, "health")).toBe(written);
});

test("the sources' health names each one that is out of date", async () => {
  const { site, server, readAfter } = await libraryForTest(1);
  const health = () => server.call("GET", "/api/health/sources");
  expect(await health()).toEqual({ status: 200, body: { status: "ok" } });
  await site.close();
  await readAfter(6 * HOUR);
  expect(await health()).toMatchObject({
    status: 503,
    body: { message: "Out of date: central 도서관", sources: [{ id: "central" }] },
  });
});
