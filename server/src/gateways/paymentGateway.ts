export interface Payment {
  /** Unguessable, chosen by this server, and stored with the order before the gateway hears it. */
  ref: string;
  /** Whole won. */
  amount: number;
}

/** `declined` is final: a payment that could still be charged is `open`. */
export type PaymentOutcome = "open" | "paid" | "declined";

/** A card payment service. Any call may be repeated, also by two servers at once. */
export interface PaymentGateway {
  /** True when no money moves. */
  test: boolean;
  /** Returns the address of the page that takes the card, which must end at `returnUrl`. */
  start(payment: Payment, returnUrl: string): Promise<string>;
  /**
   * Asks the service whether it has charged exactly `amount`. `returned` is the query with which
   * a browser reached the return address: a hint such as a payment key, never proof.
   */
  confirm(payment: Payment, returned?: Record<string, string>): Promise<PaymentOutcome>;
  /** Resolves once the whole amount is back with the buyer, however often it is called. */
  refund(payment: Payment): Promise<void>;
}
