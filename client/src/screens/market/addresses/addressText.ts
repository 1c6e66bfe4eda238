import { formatPhone } from "@local-courses/core/rules/typedDigits";
import type { Contact, Place } from "@local-courses/core/schemas/address";
import { joinFacts } from "@local-courses/core/wording/formats";

export const placeText = ({ postcode, line1, line2 }: Place): string =>
  `${line1} ${line2}`.trim() + ` (${postcode})`;

export const contactText = ({ recipient, phone }: Contact): string =>
  joinFacts(recipient, formatPhone(phone));
