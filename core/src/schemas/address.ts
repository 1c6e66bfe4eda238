import { z } from "zod";
import { ADDRESS_LINE_LENGTH, RECIPIENT_LENGTH } from "../rules/marketLimits";
import { bareDigits } from "../rules/typedDigits";
import { fault, typedText } from "./typedText";

const typedDigits = (pattern: RegExp, code: string): z.ZodString =>
  z.string("required").overwrite(bareDigits).min(1, fault("required")).regex(pattern, fault(code));

export const contactSchema = z.object({
  recipient: typedText(RECIPIENT_LENGTH),
  phone: typedDigits(/^\d{10,11}$/, "badPhone"),
});
export type Contact = z.infer<typeof contactSchema>;

export const addressInputSchema = contactSchema.extend({
  postcode: typedDigits(/^\d{5}$/, "badPostcode"),
  line1: typedText(ADDRESS_LINE_LENGTH),
  line2: typedText({ ...ADDRESS_LINE_LENGTH, min: 0 }).default(""),
  isDefault: z.boolean().default(false),
});
export type AddressInput = z.infer<typeof addressInputSchema>;

export const placeSchema = z.object({ postcode: z.string(), line1: z.string(), line2: z.string() });
export type Place = z.infer<typeof placeSchema>;

export const addressSchema = placeSchema.extend({
  id: z.uuid(),
  recipient: z.string(),
  phone: z.string(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export const addressListSchema = z.object({ addresses: z.array(addressSchema) });
