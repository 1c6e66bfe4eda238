import { z } from "zod";

export interface TextLimits {
  /** 0 for a field that may stay empty. */
  min?: number;
  max: number;
}

// PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form.
const STORABLE = /^[^\0\p{Cs}]*$/u;

// Zero-width marks, Hangul fillers and the like, and the blank Braille cell, which Unicode omits.
const INVISIBLES = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const BLANK = /[\s\p{Cc}]/u;
// A variation selector, or the tags that spell a flag.
const EMOJI_ENDING = /^[\u{FE00}-\u{FE0F}\u{E0020}-\u{E007F}]*/u;

export const withoutInvisibles = (text: string): string => text.replace(INVISIBLES, "");

const isVisible = (character: string): boolean =>
  withoutInvisibles(character) !== "" && !BLANK.test(character);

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

/** Drops spaces and invisible characters from both ends, but not what completes a last emoji. */
function trimBlanks(text: string): string {
  const characters = [...text];
  const start = characters.findIndex(isVisible);
  if (start < 0) return "";
  const end = characters.findLastIndex(isVisible) + 1;
  const [ending] = EMOJI_ENDING.exec(characters.slice(end).join(""))!;
  return characters.slice(start, end).join("") + ending;
}

/** Text that a person types: trimmed and in one Unicode form before its length counts. */
export function typedText(limits: TextLimits): z.ZodString {
  const { min = 1 } = limits;
  return withinLimits(z.string("required").overwrite(trimBlanks).normalize("NFC"), limits).refine(
    (text) => withoutInvisibles(text).length >= min,
    fault("tooShort"),
  );
}
