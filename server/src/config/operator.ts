import { join, resolve } from "node:path";
import type { OperatorPart } from "@local-courses/core/schemas/overview";
import { z } from "zod";
import { CITIES_DIR } from "./packageInfo";
import { readSavedText } from "./savedText";
import { SetupError } from "./SetupError";

const text = z.string().trim().min(1);

/** Every part may be left out: the city still starts, and Admin lists what is missing. */
export const operatorSchema = z.strictObject({
  name: text.optional(),
  contact: z
    .strictObject({ email: text.pipe(z.email()).optional(), phone: text.optional() })
    .default({}),
  seller: z
    .strictObject({
      businessName: text,
      representative: text,
      address: text,
      registrationNumber: text,
      /** A small seller may be exempt from filing. */
      mailOrderNumber: text.optional(),
    })
    .optional(),
  privacyNotice: text.optional(),
  terms: text.optional(),
  refundPolicy: text.optional(),
});
export type Operator = z.output<typeof operatorSchema>;

const TEMPLATES = {
  privacyNotice: "privacy-notice.txt",
  terms: "terms.txt",
  refundPolicy: "refund-policy.txt",
};
/** The texts themselves: the operator's, or else the shipped templates. */
export type Policies = Record<keyof typeof TEMPLATES, string>;
const POLICY_NAMES = Object.keys(TEMPLATES) as (keyof Policies)[];

/** The templates mark each thing that only the operator can state. */
export const isDraft = (policy: string): boolean => policy.includes("[운영자 확인");

export function readPolicies(operator: Operator, folder: string): Policies {
  function read(name: keyof Policies): string {
    const path = resolve(folder, operator[name] ?? join(CITIES_DIR, "templates", TEMPLATES[name]));
    try {
      const policy = readSavedText(path).normalize("NFC").trim();
      if (policy === "") throw new Error("it is empty.");
      return policy;
    } catch (error) {
      throw new SetupError(`Cannot read operator.${name}, ${path}: ${(error as Error).message}`);
    }
  }
  return Object.fromEntries(POLICY_NAMES.map((name) => [name, read(name)])) as Policies;
}

export function missingParts(city: { operator: Operator; policies: Policies }): OperatorPart[] {
  const { name, contact, seller } = city.operator;
  const given = { name, contact: contact.email ?? contact.phone, seller };
  return [
    ...(["name", "contact", "seller"] as const).filter((part) => !given[part]),
    ...POLICY_NAMES.filter((part) => isDraft(city.policies[part])),
  ];
}
