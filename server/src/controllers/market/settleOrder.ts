/**
 * Brings an order in step with its card payment. The card page only authorises. Then:
 *
 *   1. One transaction checks the order again, takes its stock and marks it `capturing`. If it
 *      cannot, the order fails and the authorisation is released, so nothing is charged.
 *   2. The gateway captures.
 *   3. One transaction marks the order paid, or gives the stock back.
 *
 * The stored order and the gateway's answer alone decide the next step, so any server can take
 * over after a kill. Without an answer nothing is concluded: the money may have moved.
 */
import type { Order, OrderFailure, SettledOrder } from "@local-courses/core/schemas/order";
import pLimit from "p-limit";
import type { Context } from "../../context";
import type { PaymentOutcome } from "../../gateways/paymentGateway";
import type { Db } from "../../models/database";
import { takeFromCart } from "../../models/market/cartLines";
import { ordersToFollowUp } from "../../models/market/orders";
import { findProducts, restoreStock, takeStock } from "../../models/market/products";
import type { StoredOrder } from "../../models/market/tables";
import { askGateway, NO_ANSWER } from "./gateways";
import {
  awaitsGateway,
  changeOrder,
  changeOrderAndStock,
  expiryOf,
  failIfUnpaid,
  type OrderChange,
} from "./orderChanges";
import { brokenTerms, productIdsOf, unorderableLine } from "./orderChecks";

/** So that a few calls that hang do not hold up every other order. */
const FOLLOW_UPS_AT_ONCE = 8;

/** Takes the order's stock, or says why it cannot have it. */
async function secureGoods(trx: Db, order: Order, now: number): Promise<OrderFailure | undefined> {
  if (order.status !== "pending" || !order.userId) return "abandoned";
  const products = await findProducts(trx, productIdsOf(order.items));
  const obstacle =
    unorderableLine(order.items, products, now)?.problem ?? brokenTerms(order, products);
  if (!obstacle) await takeStock(trx, order.items);
  return obstacle;
}

async function changeAfter(
  outcome: Exclude<PaymentOutcome, "open">,
  trx: Db,
  order: Order,
  now: number,
): Promise<OrderChange | undefined> {
  if (!awaitsGateway(order)) return undefined;
  const secured = order.payment === "capturing";
  if (outcome === "declined") {
    if (!secured) return { ...failIfUnpaid(order, "declined"), payment: "declined" };
    await restoreStock(trx, order.items);
    return { status: "failed", failure: "declined", payment: "declined" };
  }

  const obstacle = secured ? undefined : await secureGoods(trx, order, now);
  if (outcome === "authorised") {
    return obstacle ? failIfUnpaid(order, obstacle) : { payment: "capturing" };
  }
  // Money is never lost: if it was taken without the goods being secured, it goes back.
  if (obstacle) return { ...failIfUnpaid(order, obstacle), payment: "refundDue" };
  await takeFromCart(trx, order.userId!, order.items);
  return { status: "paid", payment: "charged" };
}

async function advancePayment(context: Context, known: StoredOrder): Promise<SettledOrder> {
  let order = known;
  const returned = known.paymentReturn ?? undefined;
  const record = (outcome: Exclude<PaymentOutcome, "open">): Promise<StoredOrder> =>
    changeOrderAndStock(context, order, (current, trx) =>
      changeAfter(outcome, trx, current, context.now()),
    );

  let outcome = await askGateway(context, order, (gateway, payment) =>
    gateway.confirm(payment, returned),
  );
  if (outcome === "authorised") {
    order = await record(outcome);
    if (!awaitsGateway(order)) return { ...order, resultUnknown: false };
    outcome = await askGateway(context, order, async (gateway, payment) => {
      if (order.payment === "capturing") return gateway.capture(payment, returned);
      await gateway.release(payment, returned);
      return "declined";
    });
  }
  if (outcome !== NO_ANSWER && outcome !== "open") order = await record(outcome);
  const unanswered = outcome === NO_ANSWER && order.status === "pending";
  return { ...order, resultUnknown: unanswered || order.payment === "capturing" };
}

/** Tries the refund that the order is owed. If it fails, it stays due and is counted. */
export async function refundOrder(context: Context, order: Order): Promise<Order> {
  const answer = await askGateway(context, order, (gateway, payment) => gateway.refund(payment));
  return changeOrder(context, order, ({ payment, refundFailures }) => {
    if (payment !== "refundDue") return undefined;
    return answer === NO_ANSWER ? { refundFailures: refundFailures + 1 } : { payment: "refunded" };
  });
}

/** Fails the order unless the gateway or a capture under way may yet say that it is paid. */
export async function closeIfUnpaid(
  context: Context,
  known: SettledOrder,
  failure: OrderFailure,
): Promise<SettledOrder> {
  if (known.resultUnknown || known.status !== "pending") return known;
  const order = await changeOrder(context, known, (current) => failIfUnpaid(current, failure));
  return { ...order, resultUnknown: order.payment === "capturing" };
}

export async function settleOrder(context: Context, known: StoredOrder): Promise<SettledOrder> {
  let order: SettledOrder = { ...known, resultUnknown: false };
  if (awaitsGateway(known)) {
    order = await advancePayment(context, known);
    if (order.payment === "refundDue") order = { ...order, ...(await refundOrder(context, order)) };
  }
  return context.now() >= expiryOf(order) ? closeIfUnpaid(context, order, "expired") : order;
}

/** Finishes what a closed app, a crash or a failing gateway left undone. */
export async function followUpOrders(context: Context): Promise<void> {
  async function followUp(due: StoredOrder): Promise<void> {
    if (context.stopping.aborted) return;
    let claimed = false;
    // Any write moves the follow-up on, so of two servers only the first finds it unchanged.
    const order = await changeOrder(context, due, ({ followUpAt }) => {
      claimed = followUpAt === due.followUpAt;
      return claimed ? {} : undefined;
    });
    if (claimed) await (order.payment === "refundDue" ? refundOrder : settleOrder)(context, order);
  }

  const limit = pLimit(FOLLOW_UPS_AT_ONCE);
  const orders = await ordersToFollowUp(context.db, context.now());
  await Promise.all(
    orders.map((due) =>
      limit(followUp, due).catch((error) => context.log.error(error, `Following up ${due.id}`)),
    ),
  );
}
