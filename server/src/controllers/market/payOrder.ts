import { randomBytes } from "node:crypto";
import type { PaymentPage } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import type { ReturnQuery } from "../../gateways/paymentGateway";
import { findOrder } from "../../models/market/orders";
import { findProducts } from "../../models/market/products";
import type { StoredOrder } from "../../models/market/tables";
import { notFound, Refusal } from "../Refusal";
import { getOwnOrder } from "./buyerOrders";
import { askGateway, NO_ANSWER, standInOf } from "./gateways";
import { changeOrder, failIfUnpaid } from "./orderChanges";
import {
  brokenTerms,
  lineRefusal,
  productIdsOf,
  repricedLine,
  termsRefusal,
  unknownResultRefusal,
  unorderableLine,
} from "./orderChecks";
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
  const obstacle = badLine?.problem ?? brokenTerms(known, products);
  const order = await changeOrder(context, known, (current) => {
    if (current.status !== "pending") {
      throw new Refusal(409, "orderNotPending", `The order is already ${current.status}`);
    }
    if (current.payment === "capturing") throw unknownResultRefusal(current);
    if (obstacle) return failIfUnpaid(current, obstacle);
    if (current.paymentRef) return undefined;
    return { paymentRef: randomBytes(24).toString("hex"), payment: "open", test: payments.test };
  });
  if (badLine) throw lineRefusal(badLine);
  if (obstacle) throw termsRefusal();

  const returnUrl = origin + returnPath(order.paymentRef!);
  const url = await askGateway(context, order, (gateway, payment) =>
    gateway.start(payment, returnUrl),
  );
  if (url !== NO_ANSWER) return { url, returnUrl };
  throw new Refusal(503, "paymentUnavailable", "The payment service did not answer. Try again.");
}

async function orderOfPayment({ db }: Context, paymentRef: string): Promise<StoredOrder> {
  const order = await findOrder(db, { paymentRef });
  if (!order) throw notFound("payment");
  return order;
}

export async function endPayment(
  context: Context,
  ref: string,
  paymentReturn: ReturnQuery,
): Promise<void> {
  let order = await orderOfPayment(context, ref);
  if (Object.keys(paymentReturn).length > 0) {
    order = await changeOrder(context, order, ({ payment }) =>
      payment === "open" ? { paymentReturn } : undefined,
    );
  }
  await settleOrder(context, order);
}

/** The order behind a test page, which exists only while test payments are on. */
export async function testPaymentOrder(context: Context, ref: string): Promise<StoredOrder> {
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
