import { expect, test } from "vitest";
import { announceNewCourses } from "../../controllers/alerts/announceNewCourses";
import { signedIn } from "../../testing/accounts";
import { ADDRESS, addProduct, shopper } from "../../testing/marketRecords";
import { addNewCourses } from "../../testing/newCourses";
import { serverForTest } from "../../testing/serverForTest";

const signIn = (server, username, password) =>
  server.call("POST", "/api/auth/sign-in", { body: { username, password } });

async function everyRow({ context: { db } }) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  return JSON.stringify(rows);
}

test("changing the password needs the current one, and signs out other devices", async () => {
  const server = await serverForTest();
  const { token, username, password } = await signedIn(server);
  const other = (await signIn(server, username, password)).body;
  const change = (currentPassword) =>
    server.call("PUT", "/api/account/password", {
      token,
      body: { currentPassword, newPassword: "a new password" },
    });

  expect(await change("a guess")).toMatchObject({
    status: 400,
    body: { fields: { currentPassword: "wrongPassword" } },
  });
  expect((await change(password)).status).toBe(204);
  expect((await server.call("GET", "/api/account", { token })).status).toBe(200);
  expect((await server.call("GET", "/api/account", other)).status).toBe(401);
  expect((await signIn(server, username, password)).status).toBe(401);
  expect((await signIn(server, username, "a new password")).status).toBe(200);
});

test("a caller with no token learns from an account's id only whether it still exists", async () => {
  const server = await serverForTest();
  const { token, user, username } = await signedIn(server);
  const ask = (id) => server.call("GET", `/api/accounts/${id}`);
  expect((await ask(user.id)).body).toEqual({ exists: true });
  expect((await ask(username)).status).toBe(400);
  await server.call("DELETE", "/api/account", { token });
  expect((await ask(user.id)).body).toEqual({ exists: false });
});

test("a push token follows the phone's user, and ends at sign-out", async () => {
  const server = await serverForTest();
  const [first, second] = [await signedIn(server), await signedIn(server)];
  const pushTokenOf = async (who) => (await server.call("GET", "/api/account", who)).body.pushToken;
  for (const { token } of [first, second]) {
    await server.call("PUT", "/api/account/push-token", { token, body: { pushToken: "phone-1" } });
  }
  expect([await pushTokenOf(first), await pushTokenOf(second)]).toEqual([null, "phone-1"]);
  await server.call("POST", "/api/auth/sign-out", second);
  expect(await everyRow(server)).not.toContain("phone-1");
});

test("deleting an account leaves no trace of it in any table, and spares others", async () => {
  const server = await serverForTest();
  const [leaver, stayer] = [await signedIn(server), await signedIn(server)];
  const [course] = await addNewCourses(server, { title: "코딩" });
  for (const { token } of [leaver, stayer]) {
    await server.call("PUT", `/api/courses/${course.id}/follow`, { token });
    await server.call("POST", "/api/keyword-alerts", { token, body: { keyword: "코딩" } });
    await server.call("POST", "/api/feedback", {
      token,
      body: { category: "bug", body: "안 열려요" },
    });
  }
  await announceNewCourses(server.context);
  const mentions = async ({ user }) => (await everyRow(server)).split(user.id).length - 1;
  expect(await mentions(leaver)).toBe(6);

  expect((await server.call("DELETE", "/api/account", leaver)).status).toBe(204);
  expect([await mentions(leaver), await mentions(stayer)]).toEqual([0, 6]);
  expect(await everyRow(server)).not.toContain(leaver.username);
});

test("an undelivered order blocks deletion; afterwards it is kept with no name, phone or address", async () => {
  const server = await serverForTest();
  const buyer = await shopper(server);
  const product = await addProduct(server);
  const addressId = (await buyer.call("POST", "/addresses", ADDRESS)).body.id;
  const order = await buyer.buy([[product, 1]], { method: "delivery", addressId });
  await buyer.call("PUT", `/cart/${product.id}`, { qty: 1 });

  expect((await buyer.call("DELETE", "/account")).body.code).toBe("ordersUnderWay");
  expect((await buyer.call("GET", "/addresses")).body.addresses).toHaveLength(1);
  await buyer.call("POST", `/orders/${order.id}/cancel`);
  expect((await buyer.call("DELETE", "/account")).status).toBe(204);

  const rows = await everyRow(server);
  expect(rows).toContain(order.id);
  for (const trace of [buyer.user.id, ADDRESS.recipient, ADDRESS.phone, ADDRESS.line1]) {
    expect(rows).not.toContain(trace);
  }
});

test("the only staff account stays, also when the last two leave at once", async () => {
  const server = await serverForTest();
  const staff = [await shopper(server, "staff"), await shopper(server, "staff")];
  const replies = await Promise.all(staff.map((each) => each.call("DELETE", "/account")));
  expect(replies.map(({ body }) => body?.code ?? "deleted").sort()).toEqual([
    "deleted",
    "onlyStaff",
  ]);
});

test("only the sample city has accounts from the start", async () => {
  const sample = await serverForTest({ city: "sample" });
  expect((await signIn(sample, "operator", "sample-operator")).body.user.role).toBe("staff");
  const real = await serverForTest();
  expect(await real.context.db.selectFrom("users").selectAll().execute()).toEqual([]);
});
