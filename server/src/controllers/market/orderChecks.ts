import { lineProblem, orderTerms, type LineProblem } from "@local-courses/core/rules/orderability";
import type { Order, OrderItem } from "@local-courses/core/schemas/order";
import type { Product } from "@local-courses/core/schemas/product";
import { Refusal } from "../Refusal";

export interface BadLine extends Pick<OrderItem, "productId" | "name"> {
  problem: LineProblem | "priceChanged";
}

const EXPLANATIONS: Record<BadLine["problem"], string> = {
  saleEnded: "is no longer on sale",
  outOfStock: "has too little stock left",
  priceChanged: "has a new price",
};

export const lineRefusal = ({ problem, productId, name }: BadLine): Refusal =>
  new Refusal(409, problem, `"${name}" ${EXPLANATIONS[problem]}`, { [productId]: problem });

export const productIdsOf = (items: { productId: string }[]): string[] =>
  items.map((item) => item.productId);

/** The first item that cannot be ordered now. `products` holds the product of every item. */
export function unorderableLine(
  items: OrderItem[],
  products: Product[],
  now: number,
): BadLine | undefined {
  for (const item of items) {
    const problem = lineProblem(productOf(item, products), item.qty, now);
    if (problem) return { ...item, problem };
  }
}

export function repricedLine(items: OrderItem[], products: Product[]): BadLine | undefined {
  const item = items.find((each) => each.price !== productOf(each, products).price);
  return item && { ...item, problem: "priceChanged" };
}

/** Whether the products have stopped offering the date or the pickup that the order promises. */
export function brokenTerms(order: Order, products: Product[]): "termsChanged" | undefined {
  const { deliveryDate, pickupAllowed } = orderTerms(products);
  const hold = deliveryDate === order.deliveryDate && (pickupAllowed || order.method !== "pickup");
  return hold ? undefined : "termsChanged";
}

export const termsRefusal = (fields?: Record<string, string>): Refusal =>
  new Refusal(409, "termsChanged", "The order's terms are no longer those shown", fields);

/** Refuses to take a payment while this order's own may have gone through. */
export const unknownResultRefusal = ({ id }: Order): Refusal =>
  new Refusal(409, "resultUnknown", `It is not yet known whether order ${id} is paid`, {
    [id]: "resultUnknown",
  });

const productOf = (item: OrderItem, products: Product[]): Product =>
  products.find((product) => product.id === item.productId)!;
