import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { nextSteps } from "@local-courses/core/rules/orderSteps";
import fc from "fast-check";
import { expect, test } from "vitest";
import { OUTAGES, troubleCards } from "../../testing/cardTroubles";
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
  checkOutAgain: ({ buyer, order }) =>
    buyer.order(order.items.map(({ productId, qty }) => [{ id: productId }, qty])),
  breakConfirm: ({ troubles }) => (troubles.confirm = OUTAGES.fails),
  breakCapture: ({ troubles }) => (troubles.capture = OUTAGES.fails),
  loseCaptureReply: ({ troubles }) => (troubles.capture = OUTAGES["acts, then fails"]),
  refuseCapture: ({ troubles, refuses }) => (troubles.capture = refuses),
  breakRefund: ({ troubles }) => (troubles.refund = OUTAGES.fails),
  mend: ({ troubles }) => Object.keys(troubles).forEach((call) => delete troubles[call]),
};

const qty = fc.integer({ min: 1, max: 3 });
const action = fc.tuple(
  fc.constantFrom(...Array(6).fill("succeed"), "cancel", "mend", ...Object.keys(ACTIONS)),
  fc.nat(3),
);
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
  const cards = troubleCards(context);
  const endings = new Set();

  const balanced = fc.asyncProperty(story, async ({ baskets, rounds }) => {
    const offer = { stock: STOCK, saleDeadline: toIso(server.clock.now + 45 * MINUTE) };
    const products = [await addProduct(server, offer), await addProduct(server, offer)];
    const checkouts = [];
    for (const basket of baskets) {
      const buyer = await shopper(server);
      const lines = basket.map((count, index) => [products[index], count]);
      checkouts.push({ buyer, ...(await buyer.checkOut(lines)) });
    }

    for (const round of rounds) {
      const replies = await Promise.all(
        round.map(([name, index]) =>
          ACTIONS[name]({ server, staff, ...cards, ...checkouts[index] }),
        ),
      );
      expect(replies.map((reply) => reply?.status ?? reply)).not.toContain(500);
    }
    ACTIONS.mend(cards);
    server.clock.now += 61 * MINUTE;
    await followUpOrders(context);

    const orders = await Promise.all(checkouts.map(({ buyer, order }) => buyer.read(order)));
    const sold = orders.filter(({ status }) => SOLD.includes(status));
    for (const [index, product] of products.entries()) {
      const stock = await stockOf(server, product);
      expect(stock).toBeGreaterThanOrEqual(0);
      expect(sold.reduce((sum, { items }) => sum + items[index].qty, stock)).toBe(STOCK);
    }
    for (const order of orders) {
      const state = await cards.stateOf(order);
      expect(state === "paid").toBe(sold.includes(order));
      expect(order.payment).toBe(state === "paid" ? "charged" : state);
      expect(new Set(order.timeline.map(({ status }) => status)).size).toBe(order.timeline.length);
      endings.add(`${order.status} ${order.payment}`);
    }
  });

  await fc.assert(balanced, { seed: 20270106, numRuns: 60 });
  expect([...endings]).toEqual(
    expect.arrayContaining(["paid charged", "cancelled refunded", "failed declined"]),
  );
  expect(endings).not.toContain("failed refunded");
});
