import { once } from "node:events";
import { Agent, request } from "node:http";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { signedIn } from "../server/src/testing/accounts";
import { ADDRESS } from "../server/src/testing/marketRecords";
import { realCity } from "./realCity";

/** Sends only the headers of a post, and waits until the server has read them. */
async function beginPost(server, token, length) {
  const post = request(`${server.url}/api/feedback`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      "content-length": length,
      expect: "100-continue",
    },
  });
  const answer = once(post, "response").then(([response]) => response);
  await once(post, "continue");
  return { post, answer };
}

test.each(["SIGTERM", "SIGINT"])("%s, even twice, lets a request finish", async (signal) => {
  const { inside, db, site, start } = await realCity({ feedPause: () => 15_000 });
  const server = await start();
  const body = JSON.stringify({ category: "bug", body: "sent while stopping" });
  const { post, answer } = await beginPost(server, (await signedIn(inside)).token, body.length);
  await expect.poll(() => site.requests.length).toBeGreaterThan(0);

  server.child.kill(signal);
  await expect
    .poll(() =>
      server.call("GET", "/health").then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  server.child.kill(signal);
  post.end(body);
  expect((await answer).resume().statusCode).toBe(201);
  await expect.poll(() => server.child.exitCode, { timeout: 45_000 }).toBe(0);
  expect(await db.selectFrom("feedback").select("body").execute()).toHaveLength(1);
  const leased = db.selectFrom("sources").select("id").where("leaseId", "is not", null);
  expect(await leased.execute()).toEqual([]);
});

test("a body over the limit is refused before any of it is sent", async () => {
  const { inside, start } = await realCity();
  const { post, answer } = await beginPost(await start(), (await signedIn(inside)).token, 1e8);
  const response = await answer;
  expect(response.statusCode).toBe(413);
  expect(JSON.parse((await response.toArray()).join("")).code).toBe("tooLarge");
  post.destroy();
});

test("the log holds no token, password, phone or address, even when a save fails", async () => {
  const { db, order, printed, start } = await realCity();
  const server = await start();
  const login = { username: "resident-one", password: "quince jam 1234" };
  const { token } = await (await server.call("POST", "/auth/sign-up", undefined, login)).json();
  await server.call("POST", "/auth/sign-in", undefined, { ...login, password: "quince jam 4321" });
  expect((await server.call("POST", "/orders", token, order)).status).toBe(201);
  await server.call("POST", "/addresses", token, { ...ADDRESS, postcode: "wrong" });

  // A broken constraint is the error in which a database quotes the row.
  await sql`create unique index "oneOrderEach" on orders (phone, recipient)`.execute(db);
  await sql`create unique index "oneAddressEach" on addresses (phone, line1)`.execute(db);
  const address = { ...ADDRESS, isDefault: false };
  expect((await server.call("POST", "/addresses", token, address)).status).toBe(201);
  expect((await server.call("POST", "/addresses", token, address)).status).toBe(500);
  expect((await server.call("POST", "/orders", token, order)).status).toBe(500);
  server.child.kill();
  await server.exit;

  const log = printed.join("");
  expect(log).toContain("POST /api/addresses");
  for (const secret of [token, "quince jam", ADDRESS.phone, ADDRESS.line1, ADDRESS.recipient]) {
    expect(log).not.toContain(secret);
  }
});
