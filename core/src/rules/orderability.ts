import type { Product } from "../schemas/product";

type Offer = Pick<Product, "active" | "saleDeadline" | "stock">;

export type LineProblem = "saleEnded" | "outOfStock";

export const isOnSale = (product: Omit<Offer, "stock">, now: number): boolean =>
  product.active && now < Date.parse(product.saleDeadline);

/** Why `qty` of the product cannot be ordered now, if it cannot. */
export function lineProblem(product: Offer, qty: number, now: number): LineProblem | undefined {
  if (!isOnSale(product, now)) return "saleEnded";
  return product.stock < qty ? "outOfStock" : undefined;
}

export interface OrderTerms {
  deliveryDate: string;
  cancelUntil: string;
  pickupAllowed: boolean;
}

/** What holds for one or more products that are ordered together. */
export function orderTerms(
  products: readonly Pick<Product, "deliveryDate" | "saleDeadline" | "pickupAllowed">[],
): OrderTerms {
  return {
    deliveryDate: products.map((each) => each.deliveryDate).reduce((a, b) => (a > b ? a : b)),
    cancelUntil: products.map((each) => each.saleDeadline).reduce((a, b) => (a < b ? a : b)),
    pickupAllowed: products.every((each) => each.pickupAllowed),
  };
}
