import type { Course } from "../schemas/course";
import { endsAt, isEndedBySource } from "./courseStatus";

type Order = (a: Course, b: Course) => number;

const within = (code: number, first: string, last: string): boolean =>
  code >= first.charCodeAt(0) && code <= last.charCodeAt(0);

/** Korean dictionary order: space, punctuation, digits, 가 to 힣, then A to Z in either case. */
function rank(code: number): number {
  if (within(code, "A", "Z") || within(code, "a", "z")) return 0x10000 + (code | 0x20);
  if (within(code, "0", "9") || code === 0x20) return code;
  return code <= 0xbf || within(code, "\u2000", "\u303f") ? 0x21 : code;
}

/** `Intl.Collator` is not used, because its data differs between phones. Titles arrive as NFC. */
function compareTitles(a: string, b: string): number {
  for (let index = 0; index < a.length && index < b.length; index++) {
    const difference = rank(a.charCodeAt(index)) - rank(b.charCodeAt(index));
    if (difference !== 0) return difference;
  }
  return a.length - b.length;
}

/** Ascending, with unknowns last. Instants are ISO text, which sorts as time does. */
function ascending<Value extends string | number>(a: Value | null, b: Value | null): number {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? 1 : -1;
  return a < b ? -1 : 1;
}

const byTitle: Order = (a, b) => compareTitles(a.title, b.title) || ascending(a.id, b.id);

export const byDeadline: Order = (a, b) => ascending(a.applyEnd, b.applyEnd) || byTitle(a, b);

export const byOpening: Order = (a, b) => ascending(a.applyStart, b.applyStart) || byTitle(a, b);

/** A source's first import is all seen at once, so the later opening breaks that tie. */
export const byNewest: Order = (a, b) =>
  ascending(b.firstSeenAt, a.firstSeenAt) ||
  ascending(b.applyStart ?? "", a.applyStart ?? "") ||
  byTitle(a, b);

/** One that its institution ended before the deadline counts from when that was seen. */
function endedAt(course: Course): number {
  if (!isEndedBySource(course)) return endsAt(course);
  return Math.min(endsAt(course), Date.parse(course.closedAt ?? course.firstSeenAt));
}

export const byLatestEnded: Order = (a, b) => ascending(endedAt(b), endedAt(a)) || byTitle(a, b);
