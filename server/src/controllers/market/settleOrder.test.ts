import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { expect, onTestFinished, test, vi } from "vitest";
import {
  addProduct,
  press,
  scriptedGateway,
  shopper,
  shopperOn,
  stockOf,
} from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";
import { serverForTest } from "../../testing/serverForTest";
import { createTestDatabase, POSTGRES_URL } from "../../testing/testDatabase";
import { startTestServer } from "../../testing/testServer";
import { standInOf } from "./gateways";
import { followUpOrders } from "./settleOrder";

async function lastingDatabase() {
  if (POSTGRES_URL) {
    const { location, drop } = await createTestDatabase();
    onTestFinished(drop);
    return location;
  }
  const folder = mkdtempSync(join(tmpdir(), "market-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return { sqlitePath: join(folder, "city.sqlite") };
}

function aMinuteLater(server) {
  server.clock.now += MINUTE;
  return followUpOrders(server.context);
}

test("50 simultaneous buyers of 10 items buy exactly 10, and the rest are refunded", async () => {
  const database = await lastingDatabase();
  const { server, product } = await openMarket({ database });
  // SQLite waits for its lock by blocking the thread, so two servers need two processes there.
  const servers = [server, POSTGRES_URL ? await serverForTest({ database }) : server];
  const other = await addProduct(server, { stock: 100 });
  const checkouts = await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      const buyer = await shopper(server);
      const lines = [
        [product, 1],
        [other, 1],
      ];
      return { buyer, ...(await buyer.checkOut(index % 2 ? lines : lines.reverse())) };
    }),
  );

  const answers = await Promise.all(
    checkouts.flatMap(({ url }) => servers.map((each) => press(each, url, "success"))),
  );

  expect(new Set(answers)).toEqual(new Set([302]));
  const orders = await Promise.all(checkouts.map(({ buyer, order }) => buyer.read(order)));
  expect(orders.map(({ status, payment }) => `${status} ${payment}`).sort()).toEqual([
    ...Array(40).fill("failed refunded"),
    ...Array(10).fill("paid charged"),
  ]);
  expect([await stockOf(server, product), await stockOf(server, other)]).toEqual([0, 90]);
});

test("a charge that the server died before recording is found after the restart", async () => {
  const database = await lastingDatabase();
  const before = await startTestServer({ database });
  const [buyer, product] = [await shopper(before), await addProduct(before)];
  const charged = await buyer.checkOut([[product, 2]]);
  const stillOpen = await buyer.checkOut([[product, 1]]);
  await standInOf(before.context).answer(charged.order.paymentRef, "success");
  await before.close();

  const after = await serverForTest({ database });
  await aMinuteLater(after);
  expect(await stockOf(after, product)).toBe(8);
  await press(after, stillOpen.url, "success");
  expect((await shopperOn(after, buyer).read(stillOpen.order)).status).toBe("paid");
});

async function marketWithCards() {
  const gateway = scriptedGateway();
  const market = await openMarket({ payments: gateway });
  const logged = vi.spyOn(market.server.context.log, "error").mockImplementation(() => {});
  return { ...market, gateway, logged };
}

test("a failed refund is shown to staff and retried until it goes through, once", async () => {
  const { server, buyer, staff, product, gateway, logged } = await marketWithCards();
  const { order } = await buyer.checkOut([[product, 2]]);
  gateway.outcomes.set(order.paymentRef, "paid");
  expect(await buyer.read(order)).toMatchObject({ status: "paid", test: false });
  const refundsDue = async () => (await staff.call("GET", "/admin/orders?status=refundDue")).body;

  gateway.down = true;
  await buyer.call("POST", `/orders/${order.id}/cancel`);
  await aMinuteLater(server);
  expect(await refundsDue()).toMatchObject({
    refundsDue: 1,
    orders: [{ id: order.id, status: "cancelled", refundFailures: 2 }],
  });
  expect(logged).toHaveBeenCalledTimes(2);

  gateway.down = false;
  await Promise.all([aMinuteLater(server), followUpOrders(server.context)]);
  await aMinuteLater(server);
  expect(gateway.refunds).toEqual([{ ref: order.paymentRef, amount: 25_000 }]);
  expect(await refundsDue()).toMatchObject({ refundsDue: 0, orders: [] });
  expect(await stockOf(server, product)).toBe(10);
});

test("a gateway that is down at the start leaves the order ready for a retry", async () => {
  const { buyer, product, gateway } = await marketWithCards();
  const { id } = (await buyer.order([[product, 1]])).body;
  gateway.down = true;
  expect((await buyer.call("POST", `/orders/${id}/pay`)).body.code).toBe("paymentUnavailable");
  gateway.down = false;
  expect((await buyer.call("POST", `/orders/${id}/pay`)).status).toBe(200);
});

test("a real payment cannot be answered on the test page", async () => {
  const { server, buyer, product } = await marketWithCards();
  const { order } = await buyer.checkOut([[product, 1]]);
  const page = `${server.url}/api/payments/${order.paymentRef}/test-page`;
  expect(await press(server, page, "success")).toBe(404);
});
