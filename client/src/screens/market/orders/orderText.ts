import { UNDER_WAY } from "@local-courses/core/rules/orderSteps";
import type { Order } from "@local-courses/core/schemas/order";
import { contactText } from "../addresses/addressText";

export const buyerText = ({ recipient, phone }: Order): string | undefined =>
  recipient && phone ? contactText({ recipient, phone }) : undefined;

/** Only then does the expected date mean anything. */
export const isStillComing = ({ status }: Order): boolean =>
  status === "pending" || UNDER_WAY.includes(status);
