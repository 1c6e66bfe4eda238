import type { Order, OrderMethod } from "../schemas/order";

export const ORDER_STATUSES = [
  "pending",
  "paid",
  "preparing",
  "shipped",
  "delivered",
  "pickedUp",
  "cancelled",
  "failed",
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Paid for, and not yet in the buyer's hands. */
export const UNDER_WAY: readonly OrderStatus[] = ["paid", "preparing", "shipped"];

const COURSE: Record<OrderMethod, readonly OrderStatus[]> = {
  delivery: ["paid", "preparing", "shipped", "delivered"],
  pickup: ["paid", "preparing", "pickedUp"],
};

type Progress = Pick<Order, "status" | "method">;

/** The steps that still lie ahead of an order under way, in order. */
export function stepsAhead({ status, method }: Progress): OrderStatus[] {
  return UNDER_WAY.includes(status) ? COURSE[method].slice(COURSE[method].indexOf(status) + 1) : [];
}

/** The statuses to which staff may move the order. */
export function nextSteps(order: Progress): OrderStatus[] {
  const [next] = stepsAhead(order);
  return next ? [next, "cancelled"] : [];
}

export const buyerMayCancel = (
  order: Pick<Order, "status" | "cancelUntil">,
  now: number,
): boolean => order.status === "paid" && now < Date.parse(order.cancelUntil);
