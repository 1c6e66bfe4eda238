import { z } from "zod";

export interface TextLimits {
  /** 0 for a field that may stay empty. */
  min?: number;
  max: number;
}

// PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form.
const STORABLE = /^[^\0\p{Cs}]*$/u;

/** A field reports only its first fault. The message is a code that the app translates. */
export const fault = (code: string): { error: string; abort: true } => ({
  error: code,
  abort: true,
});

export function withinLimits(text: z.ZodString, { min = 1, max }: TextLimits): z.ZodString {
  return text
    .min(Math.min(min, 1), fault("required"))
    .min(min, fault("tooShort"))
    .max(max, fault("tooLong"))
    .regex(STORABLE, fault("badCharacters"));
}

/** Text that a person types: trimmed and in one Unicode form before its length counts. */
export function typedText(limits: TextLimits): z.ZodString {
  return withinLimits(z.string("required").trim().normalize("NFC"), limits);
}
