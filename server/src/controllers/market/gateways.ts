import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { Order } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import type { Payment, PaymentGateway } from "../../gateways/paymentGateway";
import { paymentStandIn, type PaymentStandIn } from "../../gateways/paymentStandIn";
import { testPaymentLedger } from "../../models/market/testPayments";

/** Well under the app's own timeout, so that a silent service is not taken for a silent server. */
const GATEWAY_TIMEOUT = 8 * SECOND;

export const NO_ANSWER = Symbol("The gateway failed or ran out of time");

export const standInOf = ({ db, now }: Pick<Context, "db" | "now">): PaymentStandIn =>
  paymentStandIn(testPaymentLedger(db), now);

/** The gateway that holds the order's payment. Test and real money never cross. */
function gatewayOf(context: Context, order: Order): PaymentGateway {
  if (context.payments?.test === order.test) return context.payments;
  if (order.test) return standInOf(context);
  throw new Error("The gateway that the order was paid through is not set up");
}

/** Makes one call about the order's payment. Never call it inside a transaction. */
export async function askGateway<Answer>(
  context: Context,
  order: Order,
  call: (gateway: PaymentGateway, payment: Payment) => Promise<Answer>,
): Promise<Answer | typeof NO_ANSWER> {
  let timer: NodeJS.Timeout | undefined;
  try {
    const gateway = gatewayOf(context, order);
    const { timeoutMs = GATEWAY_TIMEOUT } = gateway;
    return await new Promise<Answer>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`No answer in ${timeoutMs} ms`)), timeoutMs);
      call(gateway, { ref: order.paymentRef!, amount: order.total }).then(resolve, reject);
    });
  } catch (error) {
    context.log.error(error, `Asking the card service about order ${order.id}`);
    return NO_ANSWER;
  } finally {
    clearTimeout(timer);
  }
}
