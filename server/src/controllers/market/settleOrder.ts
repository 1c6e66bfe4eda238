import type { Order } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import type { Db } from "../../models/database";
import { deleteCartLines } from "../../models/market/cartLines";
import { ordersToFollowUp } from "../../models/market/orders";
import { addStock, lockProducts } from "../../models/market/products";
import { productIdsOf, unorderableLine } from "./checkLines";
import { gatewayOf, paymentOf } from "./gateways";
import { changeOrder, expiryOf, failIfPending, type OrderChange } from "./orderChanges";

/** The money is in: take the stock, or owe the money back. */
async function acceptCharge(trx: Db, order: Order, now: number): Promise<OrderChange> {
  if (order.status !== "pending" || !order.userId) {
    return { ...failIfPending(order, "abandoned"), payment: "refundDue" };
  }
  const productIds = productIdsOf(order.items);
  const badLine = unorderableLine(order.items, await lockProducts(trx, productIds), now);
  if (badLine) return { status: "failed", failure: badLine.problem, payment: "refundDue" };

  for (const { productId, qty } of order.items) await addStock(trx, productId, -qty);
  await deleteCartLines(trx, order.userId, productIds);
  return { status: "paid", payment: "charged" };
}

async function confirmPayment(
  context: Context,
  order: Order,
  returned?: Record<string, string>,
): Promise<Order> {
  let outcome;
  try {
    outcome = await gatewayOf(context, order).confirm(paymentOf(order), returned);
  } catch (error) {
    context.log.error(error, `Confirming the payment of order ${order.id}`);
    return order;
  }
  if (outcome === "open") return order;
  return changeOrder(context, order, (current, trx) => {
    if (current.payment !== "open") return undefined;
    if (outcome === "paid") return acceptCharge(trx, current, context.now());
    return { ...failIfPending(current, "declined"), payment: "declined" };
  });
}

/** Tries the refund that the order is owed. If it fails, it stays due and is counted. */
export async function refundOrder(context: Context, order: Order): Promise<Order> {
  let refunded = true;
  try {
    await gatewayOf(context, order).refund(paymentOf(order));
  } catch (error) {
    context.log.error(error, `Refunding order ${order.id}`);
    refunded = false;
  }
  return changeOrder(context, order, ({ payment, refundFailures }) => {
    if (payment !== "refundDue") return undefined;
    return refunded ? { payment: "refunded" } : { refundFailures: refundFailures + 1 };
  });
}

/** Brings the order in step with its gateway and the clock. Safe to repeat, on any server. */
export async function settleOrder(
  context: Context,
  known: Order,
  returned?: Record<string, string>,
): Promise<Order> {
  let order = known;
  if (order.payment === "open") {
    order = await confirmPayment(context, order, returned);
    if (order.payment === "refundDue") order = await refundOrder(context, order);
  }
  if (order.status === "pending" && context.now() >= expiryOf(order)) {
    order = await changeOrder(context, order, (current) => failIfPending(current, "expired"));
  }
  return order;
}

/** Finishes what a closed app, a crash or a failing gateway left undone. */
export async function followUpOrders(context: Context): Promise<void> {
  for (const due of await ordersToFollowUp(context.db, context.now())) {
    if (context.stopping.aborted) return;
    let claimed = false;
    // Any write moves the follow-up on, so of two servers only the first finds it unchanged.
    const order = await changeOrder(context, due, ({ followUpAt }) => {
      claimed = followUpAt === due.followUpAt;
      return claimed ? {} : undefined;
    });
    if (claimed) await (order.payment === "refundDue" ? refundOrder : settleOrder)(context, order);
  }
}
