import { HOUR, MINUTE } from "@local-courses/core/rules/koreaTime";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { OUTAGES, troubleCards } from "../../testing/cardTroubles";
import { addProduct, press, shopper, stockOf } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";
import { standInOf } from "./gateways";
import { followUpOrders } from "./settleOrder";

function later(server, wait = MINUTE) {
  server.clock.now += wait;
  return followUpOrders(server.context);
}

async function troubledMarket() {
  const market = await openMarket();
  const { server, buyer, product } = market;
  const cards = troubleCards(server.context);
  await buyer.call("PUT", `/cart/${product.id}`, { qty: 2 });

  /** The order as stored, its payment in the service's books, the stock, and the cart's size. */
  async function standing({ id }) {
    const order = (await market.staff.call("GET", `/admin/orders/${id}`)).body;
    const { lines } = (await buyer.call("GET", "/cart")).body;
    const [card, stock] = [await cards.stateOf(order), await stockOf(server, product)];
    return `${order.status} ${order.payment}, card ${card}, stock ${stock}, cart ${lines.length}`;
  }
  return { ...market, ...cards, standing };
}

const PAID = "paid charged, card paid, stock 8, cart 0";

test("50 simultaneous buyers of 10 items buy exactly 10, and the rest are never charged", async () => {
  const { server, product, stateOf } = await troubledMarket();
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

  await Promise.all([...checkouts, ...checkouts].map(({ url }) => press(server, url, "success")));

  const endings = checkouts.map(
    async ({ buyer, order }) => `${(await buyer.read(order)).status} ${await stateOf(order)}`,
  );
  expect((await Promise.all(endings)).sort()).toEqual([
    ...Array(40).fill("failed declined"),
    ...Array(10).fill("paid paid"),
  ]);
  expect([await stockOf(server, product), await stockOf(server, other)]).toEqual([0, 90]);
});

test.each(["confirm", "capture"])("a card refused at %s leaves the goods on sale", async (call) => {
  const { server, buyer, product, troubles, refuses, standing } = await troubledMarket();
  const { order, url } = await buyer.checkOut([[product, 2]]);
  troubles[call] = refuses;
  await press(server, url, "success");
  expect(await standing(order)).toBe("failed declined, card declined, stock 10, cart 1");
});

describe.each(Object.keys(OUTAGES))("a service that %s", (name) => {
  /** The server's timeout runs out as soon as the service has done all that it is going to. */
  function outage() {
    const timers = vi.spyOn(globalThis, "setTimeout");
    onTestFinished(() => timers.mockRestore());
    return async (act) => {
      const [giveUp] = timers.mock.lastCall;
      let acting;
      const answer = OUTAGES[name](() => (acting = act()));
      if (name.endsWith("hangs")) await Promise.resolve(acting).then(giveUp);
      return answer;
    };
  }

  test("at the start leaves the order ready for a retry", async () => {
    const { server, buyer, product, troubles, standing } = await troubledMarket();
    const order = (await buyer.order([[product, 2]])).body;
    const pay = async () => (await buyer.call("POST", `/orders/${order.id}/pay`)).body;
    troubles.start = outage();
    expect((await pay()).code).toBe("paymentUnavailable");
    delete troubles.start;
    await press(server, (await pay()).url, "success");
    expect(await standing(order)).toBe(PAID);
  });

  test.each(["confirm", "capture"])(
    "at %s leaves the result unknown, takes no second payment, and ends paid",
    async (call) => {
      const { server, buyer, product, troubles, standing } = await troubledMarket();
      const { order, url } = await buyer.checkOut([[product, 2]]);
      troubles.confirm = call === "confirm" ? outage() : undefined;
      troubles.capture = (act) => (troubles.confirm = outage())(act);
      await press(server, url, "success");

      const unknown = { status: "pending", resultUnknown: true };
      expect(await buyer.read(order)).toMatchObject(unknown);
      expect((await buyer.call("POST", `/orders/${order.id}/abandon`)).body).toMatchObject(unknown);
      expect((await buyer.order([[product, 2]])).body).toMatchObject({
        code: "resultUnknown",
        fields: { [order.id]: "resultUnknown" },
      });
      await later(server, 31 * MINUTE);
      expect(await buyer.read(order)).toMatchObject(unknown);
      expect(await stockOf(server, product)).toBe(call === "capture" ? 8 : 10);

      delete troubles.confirm;
      delete troubles.capture;
      await later(server);
      expect(await standing(order)).toBe(PAID);
    },
  );

  test("at the release is asked again, and the buyer is never charged", async () => {
    const { server, buyer, product, troubles, standing } = await troubledMarket();
    const { order, url } = await buyer.checkOut([[product, 2]]);
    await (await shopper(server)).buy([[product, 9]]);
    troubles.release = outage();
    await press(server, url, "success");
    expect(await buyer.read(order)).toMatchObject({ failure: "outOfStock", resultUnknown: false });
    delete troubles.release;
    await later(server);
    expect(await standing(order)).toBe("failed declined, card declined, stock 1, cart 1");
  });

  test("at the refund is shown to staff, and asked again until it goes through", async () => {
    const { server, buyer, staff, product, troubles, standing } = await troubledMarket();
    const order = await buyer.buy([[product, 2]]);
    const due = async () => (await staff.call("GET", "/admin/orders?status=refundDue")).body;
    troubles.refund = outage();
    await buyer.call("POST", `/orders/${order.id}/cancel`);
    await later(server);
    expect(await due()).toMatchObject({ refundsDue: 1, orders: [{ refundFailures: 2 }] });

    troubles.refund = vi.fn((act) => act());
    await Promise.all([later(server), followUpOrders(server.context)]);
    await later(server);
    expect(troubles.refund).toHaveBeenCalledOnce();
    expect(await standing(order)).toBe("cancelled refunded, card refunded, stock 10, cart 0");
  });
});

test("goods held for a capture that never goes through return when the authorisation lapses", async () => {
  const { server, buyer, product, troubles, standing } = await troubledMarket();
  const { order, url } = await buyer.checkOut([[product, 2]]);
  troubles.capture = OUTAGES.fails;
  await press(server, url, "success");
  expect((await buyer.call("POST", `/orders/${order.id}/pay`)).body.code).toBe("resultUnknown");

  await later(server, HOUR);
  expect(await standing(order)).toBe("failed declined, card declined, stock 10, cart 1");
  const { notifications } = (await buyer.call("GET", "/notifications")).body;
  expect(notifications).toMatchObject([{ refId: order.id, status: "failed" }]);
});

test("a payment that nobody can answer for bars a new checkout only until it expires", async () => {
  const { server, buyer, product, troubles } = await troubledMarket();
  const { order } = await buyer.checkOut([[product, 2]]);
  troubles.confirm = OUTAGES.fails;
  server.clock.now += 30 * MINUTE;
  expect((await buyer.order([[product, 2]])).status).toBe(201);
  expect((await buyer.read(order)).status).toBe("failed");
});

test("a capture that is tried again still has the key that the card page returned", async () => {
  const { server, buyer, product, troubles, standing } = await troubledMarket();
  const { order } = await buyer.checkOut([[product, 2]]);
  const capture = vi.spyOn(server.context.payments, "capture");
  await standInOf(server.context).answer(order.paymentRef, "success");
  troubles.confirm = OUTAGES.fails;
  await server.app.inject(`/api/payments/${order.paymentRef}/return?paymentKey=k1`);
  delete troubles.confirm;

  await later(server);
  expect(capture.mock.calls).toEqual([
    [{ ref: order.paymentRef, amount: 25_000 }, { paymentKey: "k1" }],
  ]);
  expect(await standing(order)).toBe(PAID);
  const kept = await server.context.db.selectFrom("orders").select("paymentReturn").execute();
  expect(kept).toEqual([{ paymentReturn: null }]);
});

test("a card page that was left long ago is asked about ever less often", async () => {
  const { server, buyer, product, troubles } = await troubledMarket();
  await buyer.checkOut([[product, 2]]);
  troubles.confirm = vi.fn(async () => "open");
  await later(server, 10 * HOUR);
  await later(server, 59 * MINUTE);
  expect(troubles.confirm).toHaveBeenCalledTimes(1);
  await later(server);
  expect(troubles.confirm).toHaveBeenCalledTimes(2);
});

describe("money that a real service reports as paid, with no capture asked for", () => {
  async function chargedOrder() {
    const charged = new Set();
    const payments = {
      test: false,
      start: async () => "http://127.0.0.1:9/card",
      confirm: async ({ ref }) => (charged.has(ref) ? "paid" : "open"),
      capture: OUTAGES.fails,
      release: OUTAGES.fails,
      refund: vi.fn(async () => {}),
    };
    const market = await openMarket({ payments });
    const { order } = await market.buyer.checkOut([[market.product, 2]]);
    charged.add(order.paymentRef);
    return { ...market, order, refund: payments.refund };
  }

  test("pays the order", async () => {
    const { server, buyer, product, order } = await chargedOrder();
    expect(await buyer.read(order)).toMatchObject({ status: "paid", test: false });
    expect(await stockOf(server, product)).toBe(8);
  });

  test("is refunded when the sale has ended", async () => {
    const { server, buyer, product, order, refund } = await chargedOrder();
    server.clock.now = Date.parse(product.saleDeadline);
    expect(await buyer.read(order)).toMatchObject({ failure: "saleEnded", payment: "refunded" });
    expect(refund.mock.calls).toEqual([[{ ref: order.paymentRef, amount: 25_000 }]]);
  });

  test("cannot be answered on the test page", async () => {
    const { server, order } = await chargedOrder();
    const page = `${server.url}/api/payments/${order.paymentRef}/test-page`;
    expect(await press(server, page, "success")).toBe(404);
  });
});
