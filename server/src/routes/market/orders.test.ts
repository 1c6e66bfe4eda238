import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { PAGE_SIZE } from "../../models/newestPage";
import { at, isoAt } from "../../testing/fixedRecords";
import { addProduct, ADDRESS, editAs, shopper, stockOf } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";

describe("placing an order", () => {
  test("prices it on the server, keeps a copy of the address and takes no stock", async () => {
    const { server, buyer, product } = await openMarket();
    const address = (await buyer.call("POST", "/addresses", ADDRESS)).body;
    const { status, body } = await buyer.order([[product, 2]], {
      method: "delivery",
      addressId: address.id,
      phone: "０１０-0000 0000",
      total: 1,
    });
    await buyer.call("DELETE", `/addresses/${address.id}`);

    expect(status).toBe(201);
    expect(await buyer.read(body)).toMatchObject({
      status: "pending",
      items: [{ productId: product.id, name: product.name, price: 12_500, qty: 2 }],
      subtotal: 25_000,
      shippingFee: 3000,
      total: 28_000,
      phone: "01000000000",
      addressSnapshot: { postcode: "12345", line1: ADDRESS.line1, line2: ADDRESS.line2 },
      pickup: null,
    });
    expect(await stockOf(server, product)).toBe(10);
  });

  test("a mixed order arrives on the latest date and can be cancelled until the earliest deadline", async () => {
    const { server, buyer, product } = await openMarket();
    const later = { saleDeadline: isoAt("2027-01-15 12:00"), deliveryDate: "2027-01-17" };
    const order = await buyer.buy([
      [await addProduct(server, later), 1],
      [product, 1],
    ]);
    expect(order).toMatchObject({
      deliveryDate: "2027-01-17",
      cancelUntil: product.saleDeadline,
      pickup: { place: "시청 앞 광장" },
    });

    server.clock.now = at("2027-01-08 18:00");
    expect((await buyer.call("POST", `/orders/${order.id}/cancel`)).body.code).toBe("cannotCancel");
  });

  test.each([
    ["saleEnded", { saleDeadline: isoAt("2027-01-06 14:40") }, {}],
    ["saleEnded", { active: false }, {}],
    ["outOfStock", { stock: 1 }, {}],
    ["pickupUnavailable", { pickupAllowed: false }, {}],
    ["priceChanged", { price: 13_000 }, { expectedTotal: 37_500 }],
  ])("refuses with %s for %j", async (code, overrides, extra) => {
    const { server, buyer, product } = await openMarket();
    const other = await addProduct(server, overrides);
    const reply = await buyer.order(
      [
        [product, 1],
        [other, 2],
      ],
      extra,
    );
    expect(reply).toMatchObject({ status: 409, body: { code } });
    expect((await buyer.call("GET", "/orders")).body.orders).toEqual([]);
  });

  test.each([
    [[], { description: "오늘 아침에 땄습니다." }],
    [["deliveryDate"], { deliveryDate: "2027-01-20" }],
    [["cancelUntil"], { saleDeadline: isoAt("2027-01-07 18:00") }],
    [["items", "shippingFee"], { price: 15_000 }],
    [["addressSnapshot"], {}, { line2: "202호" }],
  ])("names the terms that differ from those shown: %j", async (changed, edit, move) => {
    const { server, buyer, staff } = await openMarket();
    const product = await addProduct(server, { price: 13_500 });
    const addressId = (await buyer.call("POST", "/addresses", ADDRESS)).body.id;
    const delivery = { method: "delivery", addressId, expectedTotal: 30_000 };
    const expectedTerms = (await buyer.order([[product, 2]], delivery)).body;
    await editAs(staff, product, edit);
    await buyer.call("PUT", `/addresses/${addressId}`, { ...ADDRESS, ...move });

    const { status, body } = await buyer.order([[product, 2]], { ...delivery, expectedTerms });
    expect([status, Object.keys(body.fields ?? {})]).toEqual([changed.length ? 409 : 201, changed]);
  });

  test("offers no pickup in a city without a pickup point", async () => {
    const { buyer, product } = await openMarket({ city: { market: { testPayments: true } } });
    expect((await buyer.order([[product, 1]])).body.code).toBe("pickupUnavailable");
  });

  test("names the field of a malformed order", async () => {
    const { buyer, product } = await openMarket();
    const faults = async (lines, extra) => (await buyer.order(lines, extra)).body.fields;
    expect(await faults([])).toEqual({ items: "required" });
    expect(await faults([[product, 0]])).toEqual({ "items.0.qty": "tooSmall" });
    expect(await faults([[product, 1.5]])).toEqual({ "items.0.qty": "badNumber" });
    expect(
      await faults([
        [product, 6],
        [product, 6],
      ]),
    ).toEqual({ items: "repeatedProduct" });
    expect(await faults([[product, 1]], { method: "delivery" })).toEqual({ addressId: "required" });
    expect((await buyer.order([[{ id: randomUUID() }, 1]])).status).toBe(404);
  });

  test("an idempotency key gives one order, for this buyer and this request only", async () => {
    const { server, buyer, product } = await openMarket();
    const key = { idempotencyKey: "tap-1" };
    const replies = await Promise.all([1, 2, 3].map(() => buyer.order([[product, 1]], key)));
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect((await buyer.order([[product, 2]], key)).body.code).toBe("keyReused");
    expect((await (await shopper(server)).order([[product, 2]], key)).status).toBe(201);
  });
});

test("cancelling refunds and restores stock once", async () => {
  const { server, buyer, product } = await openMarket();
  const order = await buyer.buy([[product, 3]]);
  const replies = await Promise.all(
    [1, 2, 3].map(() => buyer.call("POST", `/orders/${order.id}/cancel`)),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await buyer.read(order)).toMatchObject({
    payment: "refunded",
    timeline: [{ status: "pending" }, { status: "paid" }, { status: "cancelled" }],
  });
  expect(await stockOf(server, product)).toBe(10);
});

test("a stranger can neither see nor touch an order, nor ship to another's address", async () => {
  const { server, buyer, product } = await openMarket();
  const { id } = await buyer.buy([[product, 1]]);
  const addressId = (await buyer.call("POST", "/addresses", ADDRESS)).body.id;
  const stranger = await shopper(server);

  expect((await stranger.call("GET", `/orders/${id}`)).status).toBe(404);
  for (const action of ["pay", "abandon", "cancel"]) {
    expect((await stranger.call("POST", `/orders/${id}/${action}`)).status).toBe(404);
  }
  expect((await stranger.order([[product, 1]], { method: "delivery", addressId })).status).toBe(
    404,
  );
  expect((await stranger.call("GET", "/orders")).body.orders).toEqual([]);
  expect((await buyer.read({ id })).status).toBe("paid");
});

test("pages through orders newest first, also when they share an instant", async () => {
  const { server, buyer, product } = await openMarket();
  const ids = [];
  for (let count = 0; count < PAGE_SIZE + 2; count++) {
    ids.push((await buyer.order([[product, 1]])).body.id);
    if (count === PAGE_SIZE) server.clock.now += 1;
  }
  const first = (await buyer.call("GET", "/orders")).body;
  const second = (await buyer.call("GET", `/orders?cursor=${first.nextCursor}`)).body;
  expect(first.orders[0].id).toBe(ids.at(-1));
  expect([...first.orders, ...second.orders].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.nextCursor).toBeNull();
});
