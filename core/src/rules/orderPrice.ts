import type { OrderMethod } from "./orderSteps";

export const SHIPPING_FEE = 3000;
export const FREE_SHIPPING_FROM = 30_000;

export interface OrderPrice {
  subtotal: number;
  shippingFee: number;
  total: number;
}

/** All amounts are whole won. */
export function priceOrder(
  lines: readonly { price: number; qty: number }[],
  method: OrderMethod,
): OrderPrice {
  const subtotal = lines.reduce((sum, { price, qty }) => sum + price * qty, 0);
  const charged = method === "delivery" && lines.length > 0 && subtotal < FREE_SHIPPING_FROM;
  const shippingFee = charged ? SHIPPING_FEE : 0;
  return { subtotal, shippingFee, total: subtotal + shippingFee };
}
