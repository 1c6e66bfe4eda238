import { MAX_CART_LINES } from "@local-courses/core/rules/marketLimits";
import { expect, test } from "vitest";
import { addProduct, shopper } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";

const put = (buyer, { id }, qty) => buyer.call("PUT", `/cart/${id}`, { qty });

test("sets and removes lines, in each user's own cart", async () => {
  const { server, buyer, product } = await openMarket();
  const stranger = await shopper(server);
  await put(buyer, product, 1);
  await put(buyer, product, 3);
  expect((await stranger.call("DELETE", `/cart/${product.id}`)).body.lines).toEqual([]);
  expect((await buyer.call("GET", "/cart")).body.lines).toEqual([
    { product, qty: 3, addedPrice: 12_500 },
  ]);
  expect((await buyer.call("DELETE", `/cart/${product.id}`)).body.lines).toEqual([]);
});

test("a line outlives its product's changes, and can then be lowered but not raised", async () => {
  const { buyer, staff, product } = await openMarket();
  await put(buyer, product, 5);
  const edit = { ...product, stockSeen: 10, stock: 2, price: 14_000 };
  await staff.call("PUT", `/admin/products/${product.id}`, edit);

  expect((await put(buyer, product, 6)).body.code).toBe("outOfStock");
  expect((await put(buyer, product, 4)).body.lines).toMatchObject([
    { product: { stock: 2, price: 14_000 }, qty: 4, addedPrice: 12_500 },
  ]);
});

test("holds its limit against simultaneous additions", async () => {
  const { server, buyer } = await openMarket();
  const products = await Promise.all(
    Array.from({ length: MAX_CART_LINES + 1 }, () => addProduct(server)),
  );
  const replies = await Promise.all(products.map((product) => put(buyer, product, 1)));
  expect(replies.map(({ body }) => body.code).filter(Boolean)).toEqual(["cartFull"]);
});
