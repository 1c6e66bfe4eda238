import { randomBytes } from "node:crypto";
import type { Order, PaymentPage } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import { findOrder } from "../../models/market/orders";
import { findProducts } from "../../models/market/products";
import { notFound, Refusal } from "../Refusal";
import { getOwnOrder } from "./buyerOrders";
import { lineRefusal, productIdsOf, repricedLine, unorderableLine } from "./checkLines";
import { gatewayOf, paymentOf, standInOf } from "./gateways";
import { changeOrder, failIfPending } from "./orderChanges";
import { settleOrder } from "./settleOrder";

export const returnPath = (ref: string): string => `/api/payments/${ref}/return`;

/** Checks the order again and returns its payment page. An order has one payment, however often asked. */
export async function startPayment(
  context: Context,
  key: { id: string; userId: string },
  origin: string,
): Promise<PaymentPage> {
  const known = await getOwnOrder(context, key);
  const { payments } = context;
  if (!payments) throw new Refusal(409, "paymentsOff", "Card payment is not set up");

  const products = await findProducts(context.db, productIdsOf(known.items));
  const badLine =
    unorderableLine(known.items, products, context.now()) ?? repricedLine(known.items, products);
  const order = await changeOrder(context, known, (current) => {
    if (current.status !== "pending") {
      throw new Refusal(409, "orderNotPending", `The order is already ${current.status}`);
    }
    if (badLine) return failIfPending(current, badLine.problem);
    if (current.paymentRef) return undefined;
    return { paymentRef: randomBytes(24).toString("hex"), payment: "open", test: payments.test };
  });
  if (badLine) throw lineRefusal(badLine);

  const payment = paymentOf(order);
  const returnUrl = origin + returnPath(payment.ref);
  try {
    return { url: await gatewayOf(context, order).start(payment, returnUrl), returnUrl };
  } catch (error) {
    context.log.error(error, `Starting the payment of order ${order.id}`);
    throw new Refusal(503, "paymentUnavailable", "The payment service did not answer. Try again.");
  }
}

async function orderOfPayment({ db }: Context, paymentRef: string): Promise<Order> {
  const order = await findOrder(db, { paymentRef });
  if (!order) throw notFound("payment");
  return order;
}

export async function endPayment(
  context: Context,
  ref: string,
  returned: Record<string, string>,
): Promise<void> {
  await settleOrder(context, await orderOfPayment(context, ref), returned);
}

/** The order behind a test page, which exists only while test payments are on. */
export async function testPaymentOrder(context: Context, ref: string): Promise<Order> {
  const order = await orderOfPayment(context, ref);
  if (!order.test || !context.payments?.test) throw notFound("payment");
  return order;
}

export async function answerTestPayment(
  context: Context,
  ref: string,
  result: "success" | "cancel",
): Promise<void> {
  const order = await testPaymentOrder(context, ref);
  await standInOf(context).answer(ref, result);
  await settleOrder(context, order);
}
