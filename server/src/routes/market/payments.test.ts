import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { describe, expect, test } from "vitest";
import { standInOf } from "../../controllers/market/gateways";
import { followUpOrders } from "../../controllers/market/settleOrder";
import { troubleCards } from "../../testing/cardTroubles";
import { at } from "../../testing/fixedRecords";
import { addProduct, editAs, press, shopper, stockOf } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";

const cartOf = async (buyer) =>
  (await buyer.call("GET", "/cart")).body.lines.map(({ product, qty }) => [product.id, qty]);

describe("the test page", () => {
  test("says that it is a test, has no card field, and leads to the return address", async () => {
    const { server, buyer, product } = await openMarket();
    const { id } = (await buyer.order([[product, 1]])).body;
    const headers = { authorization: `Bearer ${buyer.token}` };
    const pay = await fetch(`${server.url}/api/orders/${id}/pay`, { method: "POST", headers });
    const { url, returnUrl } = await pay.json();

    const page = await fetch(url);
    expect(page.headers.has("x-frame-options")).toBe(false);
    expect(await page.text()).toMatch(/^(?!.*<input).*Test payment.*₩12,500/s);
    expect(url).not.toContain(id);
    expect(await fetch(`${url}?result=success`)).toMatchObject({ status: 200, url: returnUrl });
    expect(await buyer.read({ id })).toMatchObject({ status: "paid", test: true });
  });

  test("is off for a city that has not turned it on", async () => {
    const market = { pickup: { place: "광장", time: "10시" } };
    const { server, buyer, product } = await openMarket({ city: { market } });
    const { id } = (await buyer.order([[product, 1]])).body;
    expect((await server.call("GET", "/api/market")).body.payments).toBe("off");
    expect((await buyer.call("POST", `/orders/${id}/pay`)).body.code).toBe("paymentsOff");
  });

  test("stops taking answers once it is turned off, while its orders can still be cancelled", async () => {
    const { server, buyer, product } = await openMarket();
    const paid = await buyer.buy([[product, 1]]);
    const { url } = await buyer.checkOut([[product, 1]]);
    server.context.payments = undefined;
    expect(await press(server, url, "success")).toBe(404);
    expect((await buyer.call("POST", `/orders/${paid.id}/cancel`)).body.payment).toBe("refunded");
  });
});

test("success takes the stock, clears the bought lines and notifies, once", async () => {
  const { server, buyer, product } = await openMarket();
  const other = await addProduct(server);
  for (const { id } of [product, other]) await buyer.call("PUT", `/cart/${id}`, { qty: 2 });
  const { order, url } = await buyer.checkOut([[product, 2]]);
  expect((await buyer.call("POST", `/orders/${order.id}/pay`)).body.url).toBe(url);

  await Promise.all([1, 2, 3].map(() => press(server, url, "success")));
  await press(server, url, "cancel");
  await buyer.call("POST", `/orders/${order.id}/abandon`);

  expect((await buyer.call("POST", `/orders/${order.id}/pay`)).body.code).toBe("orderNotPending");
  expect(await buyer.read(order)).toMatchObject({ status: "paid", payment: "charged" });
  expect(await stockOf(server, product)).toBe(8);
  expect(await cartOf(buyer)).toEqual([[other.id, 2]]);
  expect((await buyer.call("GET", "/notifications")).body.notifications).toMatchObject([
    { kind: "order", refId: order.id, status: "paid", title: "아침 딸기", count: 1 },
  ]);
});

test("paying leaves in the cart what was added since", async () => {
  const { server, buyer, product } = await openMarket();
  await buyer.call("PUT", `/cart/${product.id}`, { qty: 2 });
  const { url } = await buyer.checkOut([[product, 2]]);
  await buyer.call("PUT", `/cart/${product.id}`, { qty: 5 });
  await press(server, url, "success");
  expect(await cartOf(buyer)).toEqual([[product.id, 3]]);
});

describe("a second checkout of one cart", () => {
  async function firstCheckout() {
    const market = await openMarket();
    const { buyer, product } = market;
    await buyer.call("PUT", `/cart/${product.id}`, { qty: 2 });
    const again = () => buyer.order([[product, 2]], { fromCart: true });
    return { ...market, ...(await buyer.checkOut([[product, 2]], { fromCart: true })), again };
  }

  test("closes the first, which can no longer be paid", async () => {
    const { buyer, order, again } = await firstCheckout();
    await Promise.all([again(), again()]);
    expect((await buyer.call("POST", `/orders/${order.id}/pay`)).body.code).toBe("orderNotPending");
    const { orders } = (await buyer.call("GET", "/orders")).body;
    expect(orders.map(({ status }) => status).sort()).toEqual(["failed", "failed", "pending"]);
  });

  test("leaves the first open when it is itself refused", async () => {
    const { buyer, product, order } = await firstCheckout();
    expect((await buyer.order([[product, 11]])).body.code).toBe("outOfStock");
    expect((await buyer.read(order)).status).toBe("pending");
  });

  test("points to the first when that was approved unheard", async () => {
    const { server, buyer, order, again } = await firstCheckout();
    await standInOf(server.context).answer(order.paymentRef, "success");
    expect((await again()).body.fields).toEqual({ [order.id]: "alreadyPaid" });
    expect((await buyer.call("GET", "/orders")).body.orders).toMatchObject([{ status: "paid" }]);
  });

  test("is refused when the first was paid while Checkout stood open", async () => {
    const { server, url, again } = await firstCheckout();
    await press(server, url, "success");
    expect((await again()).body.code).toBe("cartChanged");
  });
});

test("cancel fails the order for good and keeps the cart", async () => {
  const { server, buyer, product } = await openMarket();
  await buyer.call("PUT", `/cart/${product.id}`, { qty: 2 });
  const { order, url } = await buyer.checkOut([[product, 2]]);
  expect(await press(server, url, "cancel")).toBe(302);
  await press(server, url, "success");
  expect(await buyer.read(order)).toMatchObject({ status: "failed", payment: "declined" });
  expect(await cartOf(buyer)).toEqual([[product.id, 2]]);
  expect(await stockOf(server, product)).toBe(10);
});

test("reaching the return address pays nothing, whatever its query says", async () => {
  const { server, buyer, product } = await openMarket();
  const { order } = await buyer.checkOut([[product, 1]]);
  await server.app.inject(`/api/payments/${order.paymentRef}/return?result=success`);
  expect((await buyer.read(order)).status).toBe("pending");
});

test.each([
  ["outOfStock", { stock: 1 }],
  ["saleEnded", { active: false }],
  ["priceChanged", { price: 9000 }],
])("pay checks again and refuses with %s", async (code, change) => {
  const { buyer, staff, product } = await openMarket();
  const order = (await buyer.order([[product, 2]])).body;
  await staff.call("PUT", `/admin/products/${product.id}`, {
    ...product,
    stockSeen: 10,
    ...change,
  });
  expect(await buyer.call("POST", `/orders/${order.id}/pay`)).toMatchObject({
    status: 409,
    body: { code, fields: { [product.id]: code } },
  });
  expect(await buyer.read(order)).toMatchObject({
    status: "failed",
    failure: code,
    payment: "none",
  });
});

test.each([
  ["outOfStock", async ({ server, product }) => (await shopper(server)).buy([[product, 10]])],
  ["saleEnded", ({ server }) => (server.clock.now = at("2027-01-08 18:00"))],
  ["termsChanged", ({ staff, product }) => editAs(staff, product, { deliveryDate: "2027-01-20" })],
  ["termsChanged", ({ staff, product }) => editAs(staff, product, { pickupAllowed: false })],
  ["abandoned", ({ buyer, product }) => buyer.order([[product, 1]])],
  ["abandoned", ({ buyer }, { id }) => buyer.call("POST", `/orders/${id}/abandon`)],
  [
    "expired",
    ({ server }) => {
      server.clock.now += 30 * MINUTE;
      return followUpOrders(server.context);
    },
  ],
])("a success that comes too late (%s) is never charged", async (failure, meanwhile) => {
  const market = await openMarket({ now: at("2027-01-08 17:20") });
  const { server, buyer, product } = market;
  const cards = troubleCards(server.context);
  const { order, url } = await buyer.checkOut([[product, 1]]);
  await meanwhile(market, order);
  const stock = await stockOf(server, product);
  await press(server, url, "success");
  expect(await buyer.read(order)).toMatchObject({ status: "failed", failure, payment: "declined" });
  expect(await cards.stateOf(order)).toBe("declined");
  expect(await stockOf(server, product)).toBe(stock);
});

test("pay refuses an order whose delivery date has moved", async () => {
  const { buyer, staff, product } = await openMarket();
  const { id } = (await buyer.order([[product, 2]])).body;
  await editAs(staff, product, { deliveryDate: "2027-01-20" });
  expect((await buyer.call("POST", `/orders/${id}/pay`)).body.code).toBe("termsChanged");
  expect((await buyer.read({ id })).status).toBe("failed");
});

test("an order that never reached the payment page expires", async () => {
  const { server, buyer, staff, product } = await openMarket();
  const { id } = (await buyer.order([[product, 1]])).body;
  const statusAfter = async (ms) => {
    server.clock.now += ms;
    await followUpOrders(server.context);
    return (await staff.call("GET", `/admin/orders/${id}`)).body.status;
  };
  expect(await statusAfter(30 * MINUTE - 1)).toBe("pending");
  expect(await statusAfter(1)).toBe("failed");
});
