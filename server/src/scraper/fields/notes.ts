import type { CourseNotes } from "@local-courses/core/schemas/course";
import { cleanText } from "../html/text";
import { clip, plainSpelling } from "./spelling";

const MAX_NOTE = 300;
const PHONE = /(?<![\d.-])(?:(0\d{1,3})[ ).-]{0,2}(\d{3,4})|(1[5-8]\d\d))[ .-]?(\d{4})(?!\d)/;

/** Long prose is cut after a sentence where one ends in its second half, and else between words. */
function note(written = ""): string | null {
  const text = cleanText(written);
  if (!/[\p{L}\p{Nd}]/u.test(text)) return null;
  if (text.length <= MAX_NOTE) return text;
  const start = clip(text, MAX_NOTE - 1);
  const sentences = /^.*[가-힣][.!?](?= )/.exec(start)?.[0] ?? "";
  return sentences.length > MAX_NOTE / 2 ? sentences : `${start.replace(/ \S{0,20}$/, "")}…`;
}

/** The first number that can be dialled from a mobile phone, which takes an area code. */
function phoneNumber(written?: string): string | null {
  const parts = PHONE.exec(plainSpelling(written).replace(/(?<!\d)02(?=\d)/, "02-"));
  return parts && parts.slice(1).filter(Boolean).join("-");
}

export const parseNotes = (texts: Partial<Record<keyof CourseNotes, string>>): CourseNotes => ({
  description: note(texts.description),
  phone: phoneNumber(texts.phone),
  materials: note(texts.materials),
  eligibility: note(texts.eligibility),
});
