export interface Payment {
  /** Unguessable, chosen by this server, and stored with the order before the gateway hears it. */
  ref: string;
  /** Whole won. */
  amount: number;
}

/** The query with which a browser reached the return address: a payment key, say, but no proof. */
export type ReturnQuery = Record<string, string>;

/**
 * `authorised`: the buyer has approved exactly the amount, and nothing is charged yet.
 * `declined` is final: a payment that could still be charged is `open`.
 */
export type PaymentOutcome = "open" | "authorised" | "paid" | "declined";

/**
 * A card payment service. Any call may be repeated, also by two servers at once. A call that
 * throws or runs out of time may or may not have taken effect, and is made again later.
 */
export interface PaymentGateway {
  /** True when no money moves. */
  test: boolean;
  /** How long to wait for each answer, where the default does not suit. */
  timeoutMs?: number;
  /** Returns the address of the page that authorises the card, which must end at `returnUrl`. */
  start(payment: Payment, returnUrl: string): Promise<string>;
  /** Asks the service where the payment stands. Moves no money. */
  confirm(payment: Payment, returned?: ReturnQuery): Promise<PaymentOutcome>;
  /** Charges an authorised payment. Answers `paid` also if it already was. */
  capture(payment: Payment, returned?: ReturnQuery): Promise<"paid" | "declined">;
  /** Gives up an authorised payment that will never be captured. */
  release(payment: Payment, returned?: ReturnQuery): Promise<void>;
  /** Resolves once the whole amount is back with the buyer, however often it is called. */
  refund(payment: Payment): Promise<void>;
}
