import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import type { OrderStatus } from "@local-courses/core/rules/orderSteps";
import type { Order, OrderFailure } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import { notify } from "../../models/accounts/notifications";
import { lockUser } from "../../models/accounts/users";
import { inTransaction, type Db } from "../../models/database";
import { lockOrder, updateOrder } from "../../models/market/orders";
import type { StoredOrder } from "../../models/market/tables";

export const PENDING_LIFETIME = 30 * MINUTE;
export const FOLLOW_UP_GAP = MINUTE;

export const expiryOf = (order: Pick<Order, "createdAt">): number =>
  Date.parse(order.createdAt) + PENDING_LIFETIME;

export type OrderChange = Partial<
  Pick<StoredOrder, "status" | "failure" | "payment" | "paymentRef" | "refundFailures" | "test">
>;

/** Fails an order that is still pending, and leaves any other as it is. */
export const failIfPending = (order: Order, failure: OrderFailure): OrderChange | undefined =>
  order.status === "pending" ? { status: "failed", failure } : undefined;

/** Derived on every write, so that no order with money in the air can drop out of sight. */
function nextFollowUp(order: Order, now: number): string | null {
  if (order.payment === "open" || order.payment === "refundDue") return toIso(now + FOLLOW_UP_GAP);
  return order.status === "pending" ? toIso(expiryOf(order)) : null;
}

/** The status to tell the buyer. A failure is news only when it means that money comes back. */
function newsOf(before: Order, after: Order): OrderStatus | undefined {
  const refundBegins = after.payment === "refundDue" && before.payment !== "refundDue";
  const steps = after.status !== before.status && after.status !== "failed";
  return refundBegins || steps ? after.status : undefined;
}

/** Writes a change to a locked order, with its timeline entry and the buyer's notification. */
async function applyChange(
  trx: Db,
  before: StoredOrder,
  change: OrderChange,
  now: number,
): Promise<StoredOrder> {
  const order = { ...before, ...change };
  if (order.status !== before.status) {
    order.timeline = [...before.timeline, { status: order.status, at: toIso(now) }];
  }
  order.followUpAt = nextFollowUp(order, now);
  await updateOrder(trx, order);
  const status = newsOf(before, order);
  if (status && order.userId) {
    await notify(trx, { kind: "order", userId: order.userId, refId: order.id, status }, now);
  }
  return order;
}

/**
 * Lets `decide` change the order as it is now, in one transaction. Rows are always locked in the
 * order buyer, order, products, so that no two transactions on PostgreSQL can wait for each other.
 */
export function changeOrder(
  { db, now }: Context,
  { id, userId }: Order,
  decide: (
    order: StoredOrder,
    trx: Db,
  ) => Promise<OrderChange | undefined> | OrderChange | undefined,
): Promise<StoredOrder> {
  return inTransaction(db, async (trx) => {
    if (userId) await lockUser(trx, userId);
    const order = await lockOrder(trx, id);
    const change = await decide(order, trx);
    return change ? applyChange(trx, order, change, now()) : order;
  });
}
