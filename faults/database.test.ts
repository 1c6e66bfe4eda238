import { randomUUID } from "node:crypto";
import { DAY, toIso } from "@local-courses/core/rules/koreaTime";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { lockTables } from "../server/src/models/backup/copyTables";
import { inTransaction } from "../server/src/models/database";
import { signedIn } from "../server/src/testing/accounts";
import { POSTGRES_URL } from "../server/src/testing/testDatabase";
import { realCity } from "./realCity";
import { relayTo } from "./relay";

const post = (server, token, body = randomUUID()) =>
  server.call("POST", "/feedback", token, { category: "bug", body });
const postsIn = async (db) =>
  (await db.selectFrom("feedback").select("body").execute()).map(({ body }) => body);

test("a lock held past the limit holds up no read, and loses no later write", async () => {
  const { inside, db, start } = await realCity();
  const { token } = await signedIn(inside);
  const server = await start();

  await inTransaction(db, async (trx) => {
    await lockTables(trx);
    let answered = false;
    const waiting = Array.from({ length: 15 }, () =>
      post(server, token).finally(() => (answered = true)),
    );
    let readsMeanwhile = 0;
    while (!answered) {
      expect((await server.call("GET", "/feedback", token)).status).toBe(200);
      readsMeanwhile++;
    }
    expect(readsMeanwhile).toBeGreaterThan(30);
    for (const reply of await Promise.all(waiting)) {
      expect([reply.status, (await reply.json()).code]).toEqual([503, "unavailable"]);
    }
  });

  const login = { username: "resident-one", password: "quince jam 1234" };
  expect((await server.call("POST", "/auth/sign-up", undefined, login)).status).toBe(201);
  expect((await server.call("POST", "/auth/sign-in", undefined, login)).status).toBe(200);
  expect((await inside.call("POST", "/api/auth/sign-in", { body: login })).status).toBe(200);
  expect((await post(server, token, "after the lock")).status).toBe(201);
  expect(await postsIn(db)).toEqual(["after the lock"]);
});

describe.runIf(POSTGRES_URL)("PostgreSQL", () => {
  async function serverBehindRelay() {
    const city = await realCity();
    const relay = await relayTo(city.database.postgresUrl);
    const { token } = await signedIn(city.inside);
    return { ...city, relay, token, server: await city.startWith({ DATABASE_URL: relay.url }) };
  }

  test("restarts during writes leave the server up, with all that it acknowledged", async () => {
    const { db, relay, token, server } = await serverBehindRelay();
    const acknowledged = [];
    const statuses = new Set();
    let restarting = true;
    const writers = Array.from({ length: 8 }, async () => {
      while (restarting) {
        const body = randomUUID();
        const { status } = await post(server, token, body);
        statuses.add(status);
        if (status === 201) acknowledged.push(body);
      }
    });

    for (let round = 0; round < 5; round++) {
      const before = acknowledged.length;
      await expect.poll(() => acknowledged.length).toBeGreaterThan(before + 8);
      // What a shutdown does to each session, before the port closes.
      await sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
      relay.set("down");
      expect((await post(server, token)).status).toBe(503);
      relay.set("up");
    }
    restarting = false;
    await Promise.all(writers);
    expect(statuses).toEqual(new Set([201, 503]));
    expect(await postsIn(db)).toEqual(expect.arrayContaining(acknowledged));
  });

  test.each(["down", "silent"])("while it is %s the lists go on, marked stale", async (state) => {
    const { inside, relay, token, server } = await serverBehindRelay();
    const addCourse = (title) => inside.addCourses({ title, applyEnd: toIso(Date.now() + DAY) });
    const shown = async (path) => (await server.call("GET", path)).text();
    const staleNews = async () =>
      JSON.parse(await shown("/city"))
        .sources.filter(({ topic }) => topic === "news")
        .map(({ stale }) => stale);
    await addCourse("먼저 올린 강좌");
    await expect.poll(() => shown("/courses")).toContain("먼저 올린 강좌");
    await expect.poll(() => shown("/news")).toContain("한빛시 소식");
    await expect.poll(staleNews).toEqual([false, false, false]);

    relay.set(state);
    let failed = false;
    const write = post(server, token).finally(() => (failed = true));
    await expect.poll(async () => (await server.call("GET", "/health")).status).toBe(503);
    do {
      expect(await shown("/courses")).toContain("먼저 올린 강좌");
      expect(await shown("/news")).toContain("한빛시 소식");
      expect(await staleNews()).toEqual([true, true, true]);
    } while (!failed);
    expect((await write).status).toBe(503);

    relay.set("up");
    await addCourse("나중에 올린 강좌");
    await expect.poll(() => shown("/courses")).toContain("나중에 올린 강좌");
    await expect.poll(staleNews).toEqual([false, false, false]);
    await expect.poll(async () => (await post(server, token)).status).toBe(201);
  });

  test("its silence does not keep a server from stopping", async () => {
    const { relay, token, server } = await serverBehindRelay();
    await post(server, token);
    relay.set("silent");
    server.child.kill();
    await expect.poll(() => server.child.exitCode).not.toBeNull();
  });
});
