export const ORDER_METHODS = ["delivery", "pickup"] as const;
export type OrderMethod = (typeof ORDER_METHODS)[number];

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

/** Paid for, and still with the operator. */
export const UNSENT: readonly OrderStatus[] = ["paid", "preparing"];

/** Paid for, and not yet in the buyer's hands. */
export const UNDER_WAY: readonly OrderStatus[] = [...UNSENT, "shipped"];

const STEPS: Record<OrderMethod, readonly OrderStatus[]> = {
  delivery: ["paid", "preparing", "shipped", "delivered"],
  pickup: ["paid", "preparing", "pickedUp"],
};

interface Progress {
  status: OrderStatus;
  method: OrderMethod;
}

/** The steps that still lie ahead of an order under way, in order. */
export function stepsAhead({ status, method }: Progress): OrderStatus[] {
  return UNDER_WAY.includes(status) ? STEPS[method].slice(STEPS[method].indexOf(status) + 1) : [];
}

/** The statuses to which staff may move the order. */
export function nextSteps(order: Progress): OrderStatus[] {
  const [next] = stepsAhead(order);
  return next ? [next, "cancelled"] : [];
}

export const buyerMayCancel = (
  order: { status: OrderStatus; cancelUntil: string },
  now: number,
): boolean => order.status === "paid" && now < Date.parse(order.cancelUntil);
