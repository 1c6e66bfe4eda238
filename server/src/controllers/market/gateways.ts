import type { Order } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import type { Payment, PaymentGateway } from "../../gateways/paymentGateway";
import { paymentStandIn, type PaymentStandIn } from "../../gateways/paymentStandIn";
import { testPaymentLedger } from "../../models/market/testPayments";

export const standInOf = ({ db, now }: Pick<Context, "db" | "now">): PaymentStandIn =>
  paymentStandIn(testPaymentLedger(db), now);

export const paymentOf = (order: Order): Payment => ({
  ref: order.paymentRef!,
  amount: order.total,
});

/** The gateway that holds the order's payment. Test and real money never cross. */
export function gatewayOf(context: Context, order: Order): PaymentGateway {
  if (context.payments?.test === order.test) return context.payments;
  if (order.test) return standInOf(context);
  throw new Error(`The gateway that order ${order.id} was paid through is not set up`);
}
