import { expect, test } from "vitest";
import { priceOrder } from "./orderPrice";

test.each([
  [29_999, "delivery", 3000],
  [30_000, "delivery", 0],
  [100, "pickup", 0],
])("%i won by %s has a fee of %i", (price, method, shippingFee) => {
  expect(priceOrder([{ price, qty: 1 }], method)).toEqual({
    subtotal: price,
    shippingFee,
    total: price + shippingFee,
  });
});

test("an empty cart costs nothing", () => {
  expect(priceOrder([], "delivery").total).toBe(0);
});
