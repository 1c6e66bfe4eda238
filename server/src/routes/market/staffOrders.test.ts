import { expect, test } from "vitest";
import { isoAt } from "../../testing/fixedRecords";
import { addProduct, ADDRESS, editAs, press, shopper, stockOf } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";

const step = (staff, { id }, status) => staff.call("PATCH", `/admin/orders/${id}`, { status });

test.each([
  ["delivery", ["preparing", "shipped", "delivered"], "pickedUp"],
  ["pickup", ["preparing", "pickedUp"], "shipped"],
])(
  "a %s order takes only its own steps, each noted and notified once",
  async (method, steps, wrong) => {
    const { server, buyer, staff, product } = await openMarket();
    const addressId = (await buyer.call("POST", "/addresses", ADDRESS)).body.id;
    const order = await buyer.buy([[product, 1]], { method, addressId });
    expect((await step(staff, order, steps.at(-1))).body.code).toBe("illegalStep");

    for (const status of steps) {
      server.clock.now += 1000;
      expect((await step(staff, order, wrong)).status).toBe(409);
      expect((await step(staff, order, status)).status).toBe(200);
      expect((await step(staff, order, status)).status).toBe(200);
      expect((await buyer.call("POST", `/orders/${order.id}/cancel`)).status).toBe(409);
    }

    expect((await step(staff, order, "cancelled")).status).toBe(409);
    const statuses = (list) => list.map(({ status }) => status);
    expect(statuses((await buyer.read(order)).timeline)).toEqual(["pending", "paid", ...steps]);
    const { notifications } = (await buyer.call("GET", "/notifications")).body;
    expect(statuses(notifications).reverse()).toEqual(["paid", ...steps]);
  },
);

test("staff cannot mark an order paid, and can cancel one that is being prepared", async () => {
  const { server, buyer, staff, product } = await openMarket();
  const pending = (await buyer.order([[product, 1]])).body;
  expect((await step(staff, pending, "paid")).status).toBe(409);

  const order = await buyer.buy([[product, 4]]);
  await step(staff, order, "preparing");
  await Promise.all([step(staff, order, "cancelled"), step(staff, order, "cancelled")]);
  expect(await buyer.read(order)).toMatchObject({ status: "cancelled", payment: "refunded" });
  expect(await stockOf(server, product)).toBe(10);

  const listed = async (query) => (await staff.call("GET", `/admin/orders${query}`)).body.orders;
  expect(await listed("?status=cancelled")).toMatchObject([{ id: order.id }]);
  expect(await listed("")).toHaveLength(2);
});

test("the packing list totals each product over the day's orders under way", async () => {
  const { server, buyer, staff, product } = await openMarket();
  const eggs = await addProduct(server, { name: "유정란" });
  const later = { saleDeadline: isoAt("2027-01-15 12:00"), deliveryDate: "2027-01-17" };
  await buyer.buy([
    [product, 2],
    [eggs, 1],
  ]);
  await buyer.buy([[product, 3]]);
  await buyer.buy([
    [product, 1],
    [await addProduct(server, later), 1],
  ]);
  await step(staff, await buyer.buy([[eggs, 5]]), "cancelled");
  await buyer.checkOut([[eggs, 1]]);

  expect((await staff.call("GET", "/admin/packing")).body.days).toEqual([
    { date: "2027-01-10", orders: 2 },
    { date: "2027-01-17", orders: 1 },
  ]);
  const { totals, orders } = (await staff.call("GET", "/admin/packing/2027-01-10")).body;
  expect(totals).toEqual([
    { productId: product.id, name: "아침 딸기", qty: 5, testQty: 5 },
    { productId: eggs.id, name: "유정란", qty: 1, testQty: 1 },
  ]);
  expect(orders).toHaveLength(2);
});

async function shippedOrder({ buyer, staff, product }) {
  const addressId = (await buyer.call("POST", "/addresses", ADDRESS)).body.id;
  const order = await buyer.buy([[product, 1]], { method: "delivery", addressId });
  for (const status of ["preparing", "shipped"]) await step(staff, order, status);
  return order;
}

test("a shipped order stays on the packing list, and leaves its totals", async () => {
  const market = await openMarket();
  await shippedOrder(market);
  await market.buyer.buy([[market.product, 3]]);
  const { body } = await market.staff.call("GET", "/admin/packing/2027-01-10");
  expect(body).toMatchObject({ totals: [{ qty: 3 }], orders: [{}, {}] });
});

test("a new delivery date reaches the product's unsent orders, and their buyers once", async () => {
  const market = await openMarket();
  const { server, buyer, staff, product } = market;
  const muchLater = await addProduct(server, { deliveryDate: "2027-01-30" });
  const orders = [
    await buyer.buy([[product, 1]]),
    await buyer.buy([
      [product, 1],
      [muchLater, 1],
    ]),
    await shippedOrder(market),
    await buyer.buy([[await addProduct(server), 1]]),
  ];
  const dates = () =>
    Promise.all(orders.map(async (each) => (await buyer.read(each)).deliveryDate));

  for (let saves = 0; saves < 2; saves++)
    await editAs(staff, product, { deliveryDate: "2027-01-20" });
  expect(await dates()).toEqual(["2027-01-20", "2027-01-30", "2027-01-10", "2027-01-10"]);
  const { notifications } = (await buyer.call("GET", "/notifications")).body;
  expect(notifications.filter(({ movedTo }) => movedTo)).toMatchObject([
    { refId: orders[0].id, title: "아침 딸기", movedTo: "2027-01-20" },
  ]);

  await editAs(staff, muchLater, { deliveryDate: "2027-01-12" });
  expect((await dates())[1]).toBe("2027-01-20");
});

test("no order that is paid during a postponement keeps the old date", async () => {
  const { server, staff, product } = await openMarket();
  const buyers = await Promise.all(Array.from({ length: 8 }, () => shopper(server)));
  const pages = await Promise.all(buyers.map((buyer) => buyer.checkOut([[product, 1]])));
  const [first, ...others] = pages.map(({ url }) => press(server, url, "success"));
  await first;
  expect((await editAs(staff, product, { deliveryDate: "2027-01-20" })).status).toBe(200);
  expect(new Set(await Promise.all(others))).toEqual(new Set([302]));
  expect((await staff.call("GET", "/admin/packing")).body.days).toMatchObject([
    { date: "2027-01-20" },
  ]);
});
