/**
 * Every change to an order goes through here, with its timeline entry, its next follow-up and the
 * buyer's notice. Rows are always locked in the order buyer, products, order, so that no two
 * transactions on PostgreSQL can wait for each other.
 */
import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import type { Order, OrderFailure } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import { notifyAll, type AddressedNotice } from "../../models/accounts/notifications";
import { lockUser } from "../../models/accounts/users";
import { inTransaction, type Db } from "../../models/database";
import { lockOrder, redateOrdersOf, updateOrder } from "../../models/market/orders";
import { lockProducts } from "../../models/market/products";
import type { StoredOrder } from "../../models/market/tables";
import { productIdsOf } from "./orderChecks";

const PENDING_LIFETIME = 30 * MINUTE;
const FOLLOW_UP_GAP = MINUTE;

export const expiryOf = (order: Pick<Order, "createdAt">): number =>
  Date.parse(order.createdAt) + PENDING_LIFETIME;

export const awaitsGateway = ({ payment }: Order): boolean =>
  payment === "open" || payment === "capturing";

export type OrderChange = Partial<
  Pick<
    StoredOrder,
    "status" | "failure" | "payment" | "paymentRef" | "paymentReturn" | "refundFailures" | "test"
  >
>;

/** Fails a pending order, unless its card is being charged: then only the gateway can end it. */
export const failIfUnpaid = (order: Order, failure: OrderFailure): OrderChange | undefined =>
  order.status === "pending" && order.payment !== "capturing"
    ? { status: "failed", failure }
    : undefined;

/** Derived on every write, so that no order with money in the air can drop out of sight. */
function nextFollowUp(order: Order, now: number): string | null {
  if (order.status === "failed" && order.payment === "open") {
    // A service may call a page that was left open for ever, and these must not crowd out the rest.
    const age = now - Date.parse(order.createdAt);
    return toIso(now + Math.max(FOLLOW_UP_GAP, age / 10));
  }
  if (awaitsGateway(order) || order.payment === "refundDue") return toIso(now + FOLLOW_UP_GAP);
  return order.status === "pending" ? toIso(expiryOf(order)) : null;
}

/** A failure is worth a notice only to a buyer who may believe that they have paid. */
function isWorthANotice(before: Order, after: Order): boolean {
  if (after.payment === "refundDue" && before.payment !== "refundDue") return true;
  if (after.status === before.status) return false;
  return after.status !== "failed" || before.payment === "capturing";
}

function noticesFor({ id, userId, status, items }: Order, movedTo?: string): AddressedNotice[] {
  const named = { title: items[0]!.name, count: items.length };
  return userId ? [{ kind: "order", userId, refId: id, status, ...named, movedTo }] : [];
}

/** Writes a change to an order whose buyer this transaction has locked. */
export async function applyChange(
  trx: Db,
  before: StoredOrder,
  change: OrderChange,
  now: number,
): Promise<StoredOrder> {
  const order = { ...before, ...change };
  if (order.status !== before.status) {
    order.timeline = [...before.timeline, { status: order.status, at: toIso(now) }];
  }
  if (!awaitsGateway(order)) order.paymentReturn = null;
  order.followUpAt = nextFollowUp(order, now);
  await updateOrder(trx, order);
  if (isWorthANotice(before, order)) await notifyAll(trx, noticesFor(order), now);
  return order;
}

type Decision = OrderChange | undefined;
type Decide = (order: StoredOrder, trx: Db) => Promise<Decision> | Decision;

/** Lets `decide` change the order as it is now, in one transaction. */
export function changeOrder(
  { db, now }: Context,
  { id, userId }: Order,
  decide: Decide,
  productsToLock: string[] = [],
): Promise<StoredOrder> {
  return inTransaction(db, async (trx) => {
    if (userId) await lockUser(trx, userId);
    await lockProducts(trx, productsToLock);
    const order = await lockOrder(trx, id);
    const change = await decide(order, trx);
    return change ? applyChange(trx, order, change, now()) : order;
  });
}

export const changeOrderAndStock = (
  context: Context,
  order: Order,
  decide: Decide,
): Promise<StoredOrder> => changeOrder(context, order, decide, productIdsOf(order.items));

/** Carries a locked product's new delivery date into its unsent orders, and tells their buyers. */
export async function moveDeliveries(trx: Db, productId: string, now: number): Promise<void> {
  const moved = await redateOrdersOf(trx, productId);
  const notices = moved.flatMap((order) => noticesFor(order, order.deliveryDate));
  await notifyAll(trx, notices, now);
}
