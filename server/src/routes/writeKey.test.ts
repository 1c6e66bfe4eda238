import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { pruneAccountRecords } from "../controllers/accounts/account";
import { createPost } from "../controllers/feedback/posts";
import { RECEIPT_KEPT, writeOnce } from "../controllers/writeOnce";
import { signedIn } from "../testing/accounts";
import { addProduct, ADDRESS, CONTACT } from "../testing/marketRecords";
import { serverForTest } from "../testing/serverForTest";
import { sharedDatabase } from "../testing/sharedDatabase";
import { contentsOf } from "../testing/wholeCity";

const POST = { category: "bug", body: "화면이 안 열려요" };
const NEWCOMER = { username: "newcomer", password: "long enough" };

/** For each creating write: the table that it adds a row to, and a body. */
const CREATING = {
  "/auth/sign-up": ["users", () => NEWCOMER],
  "/feedback": ["feedback", () => POST],
  "/addresses": ["addresses", () => ADDRESS],
  "/keyword-alerts": ["keywordAlerts", () => ({ keyword: "코딩" })],
  "/admin/products": ["products", addProduct],
  "/orders": [
    "orders",
    async (server) => ({
      ...CONTACT,
      method: "pickup",
      items: [{ productId: (await addProduct(server)).id, qty: 1 }],
    }),
  ],
};

async function call({ app }, method, url, { token, key, body }) {
  const headers = { authorization: `Bearer ${token}`, ...(key && { "idempotency-key": key }) };
  const reply = await app.inject({ method, url, headers, body });
  return { status: reply.statusCode, body: reply.body && reply.json() };
}

const rowsIn = ({ context }, table) => context.db.selectFrom(table).selectAll().execute();
const post = (server, { token }, key, body = POST) =>
  call(server, "POST", "/api/feedback", { token, key, body });

describe.each(Object.entries(CREATING))("POST %s", (path, [table, bodyFor]) => {
  test("writes once, however often and on whichever server it is repeated", async () => {
    const database = await sharedDatabase();
    const servers = [await serverForTest({ database }), await serverForTest({ database })];
    const { token } = await signedIn(servers[0], { role: "staff" });
    const request = { token, key: randomUUID(), body: await bodyFor(servers[0]) };
    const send = (server) => call(server, "POST", `/api${path}`, request);
    const before = (await rowsIn(servers[0], table)).length;

    const replies = [...(await Promise.all(servers.map(send))), await send(servers[1])];
    expect(replies[0].status).toBe(201);
    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    expect(await rowsIn(servers[0], table)).toHaveLength(before + 1);
  });
});

test("a repeated password change succeeds, and no secret is left in the database", async () => {
  const database = await sharedDatabase();
  const server = await serverForTest({ database });
  const key = randomUUID();
  const { token } = (await call(server, "POST", "/api/auth/sign-up", { key, body: NEWCOMER })).body;
  const body = { currentPassword: NEWCOMER.password, newPassword: "a new password" };
  const change = async (key) =>
    (await call(server, "PUT", "/api/account/password", { token, key, body })).status;
  expect([await change(key), await change(key), await change(randomUUID())]).toEqual([
    204, 204, 400,
  ]);

  const { receipts, ...others } = await contentsOf(database);
  expect(receipts).toHaveLength(2);
  const decoded = receipts
    .join()
    .split(/[^\w-]/)
    .map((part) => Buffer.from(part, "base64url"));
  for (const secret of [token, key, ...Object.values(body)]) {
    expect([receipts, Object.values(others), decoded].join()).not.toContain(secret);
  }
});

test("a key serves one user and one body, and a request without one always writes", async () => {
  const server = await serverForTest();
  const [author, neighbour, key] = [await signedIn(server), await signedIn(server), randomUUID()];
  await post(server, author, key);
  const reused = await post(server, author, key, { ...POST, body: "다른 이야기예요" });
  expect(reused).toMatchObject({ status: 409, body: { code: "keyReused" } });
  expect((await post(server, author, "guessable")).status).toBe(400);
  await post(server, neighbour, key);
  await post(server, author);
  await post(server, author);
  expect(await rowsIn(server, "feedback")).toHaveLength(4);
});

test("a write that ends early leaves neither its record nor its receipt", async () => {
  const server = await serverForTest();
  const { user } = await signedIn(server);
  const write = writeOnce(server.context, { name: "key", input: POST }, async (inside) => {
    await createPost(inside, user, POST);
    throw new Error("cut short");
  });
  await expect(write).rejects.toThrow("cut short");
  expect([await rowsIn(server, "feedback"), await rowsIn(server, "receipts")]).toEqual([[], []]);
});

test("a receipt is kept for a day", async () => {
  const server = await serverForTest();
  await post(server, await signedIn(server), randomUUID());
  for (const [passed, left] of [
    [RECEIPT_KEPT - 1, 1],
    [1, 0],
  ]) {
    server.clock.now += passed;
    await pruneAccountRecords(server.context);
    expect(await rowsIn(server, "receipts")).toHaveLength(left);
  }
});
