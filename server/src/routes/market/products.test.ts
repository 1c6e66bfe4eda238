import { MAX_PRODUCTS_ON_SALE } from "@local-courses/core/rules/marketLimits";
import { expect, test } from "vitest";
import { isoAt } from "../../testing/fixedRecords";
import { addProduct, editAs, productInput } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";

test("lists what is on sale by deadline, and still answers a link to an ended product", async () => {
  const { server, staff, product } = await openMarket();
  const sooner = await addProduct(server, { saleDeadline: isoAt("2027-01-07 09:00"), stock: 0 });
  const ended = await addProduct(server, { saleDeadline: isoAt("2027-01-06 14:40") });
  await addProduct(server, { active: false });

  expect((await server.call("GET", "/api/products")).body).toEqual({ products: [sooner, product] });
  expect((await server.call("GET", `/api/products/${ended.id}`)).body).toEqual(ended);
  expect((await staff.call("GET", "/admin/products")).body.products).toHaveLength(4);
});

test("stores a deadline that is given in Korea time as UTC", async () => {
  const { staff } = await openMarket();
  const input = productInput({ saleDeadline: "2027-01-08T18:00:00+09:00" });
  expect(await staff.call("POST", "/admin/products", input)).toMatchObject({
    status: 201,
    body: { saleDeadline: "2027-01-08T09:00:00.000Z" },
  });
});

test.each([
  [{ name: " " }, { name: "required" }],
  [{ price: 0 }, { price: "tooSmall" }],
  [{ price: 1000.5 }, { price: "badNumber" }],
  [{ stock: -1 }, { stock: "tooSmall" }],
  [{ saleDeadline: "2027-02-30T00:00:00Z" }, { saleDeadline: "badDate" }],
  [{ saleDeadline: "Friday" }, { saleDeadline: "badDate" }],
  [{ deliveryDate: "2027-01-07" }, { deliveryDate: "beforeDeadline" }],
  [{ images: ["http://127.0.0.1:9/photo.png"] }, { images: "imageMissing" }],
])("refuses %j and saves nothing", async (change, fields) => {
  const { staff } = await openMarket();
  const reply = await staff.call("POST", "/admin/products", productInput(change));
  expect(reply).toMatchObject({ status: 400, body: { fields } });
  expect((await staff.call("GET", "/admin/products")).body.products).toHaveLength(1);
});

test("an edit never overwrites a sale made meanwhile, nor an order's price", async () => {
  const { buyer, staff, product } = await openMarket();
  const edit = (change) =>
    staff.call("PUT", `/admin/products/${product.id}`, { ...product, stockSeen: 10, ...change });
  const order = await buyer.buy([[product, 3]]);

  expect((await edit({ price: 9000 })).body).toMatchObject({ price: 9000, stock: 7 });
  expect(await edit({ stock: 20 })).toMatchObject({ status: 409, body: { code: "stockChanged" } });
  expect((await edit({ stock: 20, stockSeen: 7 })).body.stock).toBe(20);
  expect(await buyer.read(order)).toEqual(order);
});

test("a form left open saves only what was changed in it", async () => {
  const { staff, product } = await openMarket();
  await editAs(staff, product, { price: 9000, active: false });
  const { body } = await editAs(staff, product, { name: "저녁 딸기" });
  expect(body).toEqual({ ...product, price: 9000, active: false, name: "저녁 딸기" });
});

test.each([
  ["price", { price: 9000 }, { price: 9500, name: "저녁 딸기" }],
  ["deliveryDate", { deliveryDate: "2027-01-08" }, { saleDeadline: isoAt("2027-01-09 18:00") }],
])("two edits that clash stop at %s, and a repeated one does not", async (field, first, second) => {
  const { staff, product } = await openMarket();
  await editAs(staff, product, first);
  expect(await editAs(staff, product, second)).toMatchObject({
    status: 409,
    body: { code: "productChanged", fields: { [field]: "productChanged" } },
  });
  expect((await editAs(staff, product, first)).body).toEqual({ ...product, ...first });
});

test.each([
  [false, {}, { active: false }],
  [true, {}, {}],
  [true, { testPayments: true }, { active: false }],
])(
  "the market's inUse is %s with the settings %j and a product %j",
  async (inUse, market, edit) => {
    const { server, staff, product } = await openMarket({ city: { market } });
    await editAs(staff, product, edit);
    expect((await server.call("GET", "/api/market")).body.inUse).toBe(inUse);
  },
);

test("refuses one product more than the list holds", async () => {
  const { server, staff } = await openMarket();
  for (let count = 1; count < MAX_PRODUCTS_ON_SALE; count++) await addProduct(server);
  const create = (change) => staff.call("POST", "/admin/products", productInput(change));
  expect((await create({})).body.code).toBe("tooManyProducts");
  expect((await create({ active: false })).status).toBe(201);
});
