import type { Order } from "@local-courses/core/schemas/order";
import type { Context } from "../context";
import { standInOf } from "../controllers/market/gateways";
import type { Payment, PaymentGateway } from "../gateways/paymentGateway";
import { testPaymentLedger } from "../models/market/testPayments";

export const GATEWAY_CALLS = ["start", "confirm", "capture", "release", "refund"] as const;
export type GatewayCall = (typeof GATEWAY_CALLS)[number];

/** Runs in place of a call. `act` lets the service do what was asked. */
export type Trouble = (act: () => Promise<unknown>, payment: Payment) => Promise<unknown>;

const INTENDED = new Error("The card service is down, as this test intends");

/** What a service does when it fails or hangs, before or after doing what it was asked. */
export const OUTAGES = {
  fails: () => Promise.reject(INTENDED),
  "acts, then fails": (act) => act().then(() => Promise.reject(INTENDED)),
  hangs: () => new Promise(() => {}),
  "acts, then hangs": (act) => act().then(() => new Promise(() => {})),
} satisfies Record<string, Trouble>;

export interface TroubledCards {
  /** Set a call's trouble, and delete it to mend the service. */
  troubles: Partial<Record<GatewayCall, Trouble>>;
  /** The service turns the card down. */
  refuses: Trouble;
  /** The payment in the service's own books. */
  stateOf(order: Pick<Order, "paymentRef">): Promise<string | undefined>;
}

/** Lets a test come between a server and its test gateway. The failures that it causes are not logged. */
export function troubleCards(context: Context): TroubledCards {
  const standIn = standInOf(context);
  const ledger = testPaymentLedger(context.db);
  const troubles: TroubledCards["troubles"] = {};

  const troubled = (name: GatewayCall) => (payment: Payment, detail: never) => {
    const act = (): Promise<unknown> => standIn[name](payment, detail);
    return troubles[name]?.(act, payment) ?? act();
  };
  context.payments = {
    ...standIn,
    ...Object.fromEntries(GATEWAY_CALLS.map((name) => [name, troubled(name)])),
  } satisfies PaymentGateway;

  const { log } = context;
  context.log = {
    ...log,
    error: (error, what) =>
      what?.startsWith("Asking the card") ? undefined : log.error(error, what),
  };

  return {
    troubles,
    async refuses(act, payment) {
      await standIn.release(payment);
      return act();
    },
    stateOf: async ({ paymentRef }) => (await ledger.find(paymentRef!))?.state,
  };
}
