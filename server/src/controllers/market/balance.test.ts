import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { nextSteps } from "@local-courses/core/rules/orderSteps";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { testPaymentLedger } from "../../models/market/testPayments";
import { addProduct, press, shopper, stockOf } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";
import { standInOf } from "./gateways";
import { followUpOrders } from "./settleOrder";

const STOCK = 4;
const SOLD = ["paid", "preparing", "shipped", "delivered", "pickedUp"];

const ACTIONS = {
  succeed: ({ server, url }) => press(server, url, "success"),
  succeedUnheard: ({ server, order }) =>
    standInOf(server.context).answer(order.paymentRef, "success"),
  decline: ({ server, url }) => press(server, url, "cancel"),
  payAgain: ({ buyer, order }) => buyer.call("POST", `/orders/${order.id}/pay`),
  abandon: ({ buyer, order }) => buyer.call("POST", `/orders/${order.id}/abandon`),
  cancel: ({ buyer, order }) => buyer.call("POST", `/orders/${order.id}/cancel`),
  staffCancel: ({ staff, order }) =>
    staff.call("PATCH", `/admin/orders/${order.id}`, { status: "cancelled" }),
  async advance({ staff, buyer, order }) {
    const [status = "preparing"] = nextSteps(await buyer.read(order));
    return staff.call("PATCH", `/admin/orders/${order.id}`, { status });
  },
  wait({ server }) {
    server.clock.now += 16 * MINUTE;
    return followUpOrders(server.context);
  },
  toggleRefunds: ({ refunds }) => (refunds.failing = !refunds.failing),
};

const qty = fc.integer({ min: 1, max: 3 });
const action = fc.tuple(fc.constantFrom("succeed", "succeed", ...Object.keys(ACTIONS)), fc.nat(3));
const story = fc.record({
  baskets: fc.array(fc.tuple(qty, qty), { minLength: 4, maxLength: 4 }),
  // The actions of one round run at the same time.
  rounds: fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), {
    minLength: 3,
    maxLength: 10,
  }),
});

test("any mix of paying, cancelling, expiring and repeating keeps stock and money balanced", async () => {
  const { server, staff } = await openMarket();
  const { context } = server;
  const standIn = context.payments;
  const refunds = { failing: false };
  context.payments = {
    ...standIn,
    refund: (payment) => (refunds.failing ? Promise.reject("refused") : standIn.refund(payment)),
  };
  const logged = vi.spyOn(context.log, "error").mockImplementation(() => {});
  const endings = new Set();

  const balanced = fc.asyncProperty(story, async ({ baskets, rounds }) => {
    const offer = { stock: STOCK, saleDeadline: toIso(server.clock.now + 45 * MINUTE) };
    const products = [await addProduct(server, offer), await addProduct(server, offer)];
    const buyer = await shopper(server);
    const checkouts = [];
    for (const basket of baskets) {
      checkouts.push(await buyer.checkOut(basket.map((count, index) => [products[index], count])));
    }

    for (const round of rounds) {
      await Promise.all(
        round.map(([name, index]) =>
          ACTIONS[name]({ server, staff, buyer, refunds, ...checkouts[index] }),
        ),
      );
    }
    refunds.failing = false;
    server.clock.now += 61 * MINUTE;
    await followUpOrders(context);

    const { orders } = (await buyer.call("GET", "/orders")).body;
    const sold = orders.filter(({ status }) => SOLD.includes(status));
    for (const [index, product] of products.entries()) {
      const stock = await stockOf(server, product);
      expect(stock).toBeGreaterThanOrEqual(0);
      expect(sold.reduce((sum, { items }) => sum + items[index].qty, stock)).toBe(STOCK);
    }
    for (const order of orders) {
      const { state, amount } = await testPaymentLedger(context.db).find(order.paymentRef);
      expect(state === "paid" ? amount : 0).toBe(sold.includes(order) ? order.total : 0);
      expect(order.payment).toBe(state === "paid" ? "charged" : state);
      expect(new Set(order.timeline.map(({ status }) => status)).size).toBe(order.timeline.length);
      endings.add(`${order.status} ${order.payment}`);
    }
  });

  await fc.assert(balanced, { seed: 20270106, numRuns: 60 });
  expect(new Set(logged.mock.calls.map(([error]) => error))).toEqual(new Set(["refused"]));
  expect([...endings]).toEqual(
    expect.arrayContaining([
      "paid charged",
      "cancelled refunded",
      "failed refunded",
      "failed declined",
    ]),
  );
});
