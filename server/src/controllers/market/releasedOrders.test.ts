import { randomUUID } from "node:crypto";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { HOUR, MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { expect, onTestFinished, test } from "vitest";
import { copyTables, emptyTables } from "../../models/backup/copyTables";
import { withConnection } from "../../models/connect";
import { formatOf, migrate } from "../../models/migrate";
import { troubleCards } from "../../testing/cardTroubles";
import { TEST_NOW } from "../../testing/fixedRecords";
import { folderForTest } from "../../testing/folderForTest";
import { shopper } from "../../testing/marketRecords";
import { serverForTest } from "../../testing/serverForTest";
import { createTestDatabase, POSTGRES_URL } from "../../testing/testDatabase";
import { standInOf } from "./gateways";
import { followUpOrders } from "./settleOrder";

/** The 0.1.0 sample, whose one order is for 2 of a product with 8 left, after `edit`. */
async function releasedDatabase(edit) {
  const file = { sqlitePath: join(folderForTest(), "city.sqlite") };
  copyFileSync(join(import.meta.dirname, "../../testing/formats/0.1.0.sqlite"), file.sqlitePath);
  await withConnection(file, edit);
  if (!POSTGRES_URL) return file;

  const { location, drop } = await createTestDatabase();
  onTestFinished(drop);
  await withConnection(file, (from) =>
    withConnection(location, async (to) => {
      await migrate(to, { to: await formatOf(from) });
      await emptyTables(to);
      await copyTables(from, to);
    }),
  );
  return location;
}

async function upgradedMarket(edit, now) {
  const server = await serverForTest({ database: await releasedDatabase(edit), now });
  const staff = await shopper(server, "staff");
  const orders = async () => (await staff.call("GET", "/admin/orders")).body.orders;
  return { server, staff, orders };
}

test.each([
  ["pending", "open", "paid", "paid charged, card paid, stock 6"],
  ["pending", "open", "open", "failed declined, card declined, stock 8"],
  ["pending", "none", "declined", "failed none, card declined, stock 8"],
  ["failed", "open", "paid", "failed refunded, card refunded, stock 8"],
  ["failed", "refundDue", "paid", "failed refunded, card refunded, stock 8"],
  ["cancelled", "refundDue", "paid", "cancelled refunded, card refunded, stock 8"],
  ["cancelled", "refundDue", "refunded", "cancelled refunded, card refunded, stock 8"],
  ["preparing", "charged", "paid", "preparing charged, card paid, stock 8"],
])("a 0.1.0 order that is %s and %s, with its card %s, ends %s", async (...row) => {
  const [status, payment, state, ending] = row;
  const { server, staff, orders } = await upgradedMarket(async (db) => {
    const followUpAt = toIso(TEST_NOW);
    await db.updateTable("orders").set({ status, payment, followUpAt }).execute();
    await db.updateTable("testPayments").set({ state }).execute();
  }, TEST_NOW + HOUR);
  await followUpOrders(server.context);

  const [order] = await orders();
  const [{ stock }] = (await staff.call("GET", "/products")).body.products;
  const card = await troubleCards(server.context).stateOf(order);
  expect(`${order.status} ${order.payment}, card ${card}, stock ${stock}`).toBe(ending);
  expect(order).toMatchObject({ total: 25_000, items: [{ name: "아침 딸기", qty: 2 }] });
});

const minute = (count) => toIso(TEST_NOW + count * MINUTE);

/** Replaces the sample's order with copies, each with the minutes at which it reached its statuses. */
const checkouts = (histories) => async (db) => {
  const [sample] = await db.selectFrom("orders").selectAll().execute();
  const [item] = await db.selectFrom("orderItems").selectAll().execute();
  await db.deleteFrom("orderItems").execute();
  await db.deleteFrom("orders").execute();
  for (const history of histories) {
    const timeline = Object.entries(history).map(([status, at]) => ({ status, at: minute(at) }));
    const { status } = timeline.at(-1);
    const id = randomUUID();
    const order = {
      ...sample,
      id,
      idempotencyKey: null,
      status,
      timeline: JSON.stringify(timeline),
      payment: { pending: "open", paid: "charged", failed: "declined" }[status],
      paymentRef: id,
      followUpAt: status === "pending" ? minute(0) : null,
      createdAt: timeline[0].at,
    };
    await db.insertInto("orders").values(order).execute();
    await db
      .insertInto("orderItems")
      .values({ ...item, orderId: id })
      .execute();
  }
};

test.each([
  ["a later one is open", [{ pending: 0 }, { pending: 2 }], "failed pending"],
  ["a later one is paid", [{ pending: 0 }, { pending: 2, paid: 3 }], "failed paid"],
  ["an earlier one was paid since", [{ pending: 0, paid: 3 }, { pending: 2 }], "paid failed"],
  ["an earlier one was paid before", [{ pending: 0, paid: 1 }, { pending: 2 }], "paid pending"],
  ["a later one failed", [{ pending: 0 }, { pending: 2, failed: 3 }], "pending failed"],
])("0.1.0 checkouts of one cart are paid once when %s", async (_name, histories, statuses) => {
  const { server, orders } = await upgradedMarket(checkouts(histories), TEST_NOW + 5 * MINUTE);
  const upgraded = (await orders()).toReversed();
  expect(upgraded.map(({ status }) => status).join(" ")).toBe(statuses);

  // Every card page that is still open is answered.
  const cards = standInOf(server.context);
  for (const { paymentRef, total } of upgraded.filter(({ payment }) => payment === "open")) {
    await cards.start({ ref: paymentRef, amount: total }, server.url);
    await cards.answer(paymentRef, "success");
  }
  await followUpOrders(server.context);
  const ended = (await orders()).toReversed();
  expect(ended.map(({ payment }) => payment)).toEqual(
    upgraded.map(({ status }) => (status === "failed" ? "declined" : "charged")),
  );
  expect(ended.map(({ timeline }) => timeline.at(-1).status)).toEqual(
    ended.map(({ status }) => status),
  );
});
