import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import Database from "libsql";
import { expect, test } from "vitest";
import { troubleCards } from "../../testing/cardTroubles";
import { TEST_NOW } from "../../testing/fixedRecords";
import { folderForTest } from "../../testing/folderForTest";
import { shopper } from "../../testing/marketRecords";
import { serverForTest } from "../../testing/serverForTest";
import { followUpOrders } from "./settleOrder";

/** The 0.1.0 sample, whose one order is for 2 of a product with 8 left, put into the given state. */
function releasedDatabase(status, payment, card) {
  const sqlitePath = join(folderForTest(), "city.sqlite");
  copyFileSync(join(import.meta.dirname, "../../testing/formats/0.1.0.sqlite"), sqlitePath);
  const file = new Database(sqlitePath);
  file.exec(`
    update orders set status = '${status}', payment = '${payment}', followUpAt = '${toIso(TEST_NOW)}';
    update testPayments set state = '${card}'`);
  file.close();
  return { sqlitePath };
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
  const server = await serverForTest({ database: releasedDatabase(...row), now: TEST_NOW + HOUR });
  const staff = await shopper(server, "staff");
  await followUpOrders(server.context);

  const [order] = (await staff.call("GET", "/admin/orders")).body.orders;
  const [{ stock }] = (await staff.call("GET", "/products")).body.products;
  const card = await troubleCards(server.context).stateOf(order);
  expect(`${order.status} ${order.payment}, card ${card}, stock ${stock}`).toBe(row.at(-1));
  expect(order).toMatchObject({ total: 25_000, items: [{ name: "아침 딸기", qty: 2 }] });
});
