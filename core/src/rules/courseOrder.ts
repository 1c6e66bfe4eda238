import type { Course } from "../schemas/course";
import { endsAt } from "./courseStatus";

type Order = (a: Course, b: Course) => number;

const PUNCTUATION = /[!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u303f]/g;
const LATIN = /[a-z]/g;
/** Full-width letters come after Hangul in Unicode. */
const toFullWidth = (letter: string): string => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);

const titleKeys = new WeakMap<Course, string>();

/**
 * Korean dictionary order: punctuation, digits, 가 to 힣, then A to Z. `Intl.Collator` is not used,
 * because its data differs between phones.
 */
function titleKey(course: Course): string {
  let key = titleKeys.get(course);
  if (key === undefined) {
    key = course.title
      .normalize("NFC")
      .toLowerCase()
      .replace(PUNCTUATION, "!")
      .replace(LATIN, toFullWidth);
    titleKeys.set(course, key);
  }
  return key;
}

/** Ascending, with unknowns last. Instants are ISO text, which sorts as time does. */
function ascending<Value extends string | number>(a: Value | null, b: Value | null): number {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? 1 : -1;
  return a < b ? -1 : 1;
}

const byTitle: Order = (a, b) => ascending(titleKey(a), titleKey(b)) || ascending(a.id, b.id);

export const byDeadline: Order = (a, b) => ascending(a.applyEnd, b.applyEnd) || byTitle(a, b);

export const byOpening: Order = (a, b) => ascending(a.applyStart, b.applyStart) || byTitle(a, b);

/** A source's first import is all seen at once, so the later opening breaks that tie. */
export const byNewest: Order = (a, b) =>
  ascending(b.firstSeenAt, a.firstSeenAt) ||
  ascending(b.applyStart ?? "", a.applyStart ?? "") ||
  byTitle(a, b);

export const byLatestEnded: Order = (a, b) => ascending(endsAt(b), endsAt(a)) || byTitle(a, b);
