import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { INBOX_KEPT, pruneAccountRecords } from "../../controllers/accounts/account";
import { notify } from "../../models/accounts/notifications";
import { inboxOf, signedIn } from "../../testing/accounts";
import { serverForTest } from "../../testing/serverForTest";

async function withNotice() {
  const server = await serverForTest();
  const owner = await signedIn(server);
  const notice = { userId: owner.user.id, kind: "order", refId: randomUUID(), status: "shipped" };
  await notify(server.context.db, notice, server.clock.now);
  return { server, owner };
}

test("a notification is delivered once, to its owner, and stays in the inbox", async () => {
  const { server, owner } = await withNotice();
  const [{ id, ...notification }] = await inboxOf(server, owner);
  expect(notification).toMatchObject({ kind: "order", status: "shipped", delivered: false });
  const deliver = async ({ token }, ids = [id]) =>
    (await server.call("POST", "/api/notifications/delivered", { token, body: { ids } })).body.ids;

  expect(await deliver(await signedIn(server))).toEqual([]);
  expect(await deliver(owner, [])).toEqual([]);
  expect((await Promise.all([deliver(owner), deliver(owner)])).flat()).toEqual([id]);
  expect(await inboxOf(server, owner)).toMatchObject([{ id, delivered: true }]);
});

test("old notifications and expired tokens are pruned", async () => {
  const { server } = await withNotice();
  const counts = async () => {
    await pruneAccountRecords(server.context);
    const rowsOf = (table) => server.context.db.selectFrom(table).selectAll().execute();
    return [(await rowsOf("notifications")).length, (await rowsOf("tokens")).length];
  };
  expect(await counts()).toEqual([1, 1]);
  server.clock.now += INBOX_KEPT + 1;
  expect(await counts()).toEqual([0, 0]);
});
