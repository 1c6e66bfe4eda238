import type { NewsText } from "./newsSearch";
import { isTelling, lettersOf, plainText, wordingOf, type Wording } from "./newsWording";

/** The least share of letter pairs that two headlines of one story have in common. */
const LEAST_LIKENESS = 0.4;
/** A headline with fewer letters of its own, such as "[인사] 한빛시", could head any story. */
const LEAST_LETTERS = 9;
/** How many letters one headline may add to the other, as a share of the other's. */
const MOST_ADDED = 1.25;
const DISTRICT = /(?<![가-힣])[가-힣]{2,3}\d?(?<![활운행노아공이자감])[동읍](?![가-힣]{2})/g;
const CALENDAR_DAY = /\d{1,2}월 ?\d{1,2}일/g;

interface Details extends Wording {
  /** The headline and lead as one run of letters, in which the other story's words are sought. */
  said: string;
  leadDistricts: string[];
  leadDays: string[];
}

export interface Fingerprint {
  letterPairs: Set<number>;
  /** Worked out on first use, since most stories resemble no other. */
  details(): Details;
}

function detailsOf(headline: string, lead: string): Details {
  const wording = wordingOf(headline);
  return {
    ...wording,
    said: `${lettersOf(headline)} ${wording.words.join("")} ${lettersOf(lead)}`,
    leadDistricts: lead.match(DISTRICT) ?? [],
    leadDays: (lead.match(CALENDAR_DAY) ?? []).map(lettersOf),
  };
}

export function fingerprintOf({ headline, summary }: NewsText): Fingerprint {
  const plain = plainText(headline);
  const letters = lettersOf(plain);
  const letterPairs = new Set<number>();
  for (let at = 1; at < letters.length; at++) {
    // Thirty bits, which engines keep as small integers.
    letterPairs.add((letters.charCodeAt(at - 1) << 14) ^ letters.charCodeAt(at));
  }
  let details: Details | undefined;
  return { letterPairs, details: () => (details ??= detailsOf(plain, plainText(summary ?? ""))) };
}

const unsaidWords = (story: Details, other: Details): string[] =>
  story.words.filter((word) => !other.said.includes(word));

const unmatchedFigures = (story: Details, other: Details): Wording["figures"] =>
  story.figures.filter(({ value }) => !other.figures.some((figure) => figure.value === value));

function figuresDiffer(a: Details, b: Details): boolean {
  const sides = [unmatchedFigures(a, b), unmatchedFigures(b, a)];
  // Papers drop the year and add a figure from the text, so a year differs only from a year.
  const isYear = ({ value }: { value: number }): boolean => value > 2000 && value < 2100;
  return (
    sides.every((figures) => figures.some(isYear)) ||
    sides.every((figures) => !figures.every(isYear)) ||
    sides.flat().some(({ value, unit }) => unit === "동" || (unit === "차" && value > 1))
  );
}

const shareNone = (a: string[], b: string[]): boolean =>
  a.length > 0 && b.length > 0 && !a.some((entry) => b.includes(entry));

/** Whether the two name different dates, numbers, districts, institutions or turns of events. */
export function contradict(first: Fingerprint, second: Fingerprint): boolean {
  const [a, b] = [first.details(), second.details()];
  return (
    figuresDiffer(a, b) ||
    [...unsaidWords(a, b), ...unsaidWords(b, a)].some(isTelling) ||
    shareNone(a.leadDistricts, b.leadDistricts) ||
    shareNone(a.leadDays, b.leadDays)
  );
}

function likeness({ letterPairs: a }: Fingerprint, { letterPairs: b }: Fingerprint): number {
  let shared = 0;
  for (const pair of a) if (b.has(pair)) shared += 1;
  return (2 * shared) / (a.size + b.size || 1);
}

/** Whether `other` says all that the headline of `story` does, and not much else. */
function isRetoldBy(story: Details, other: Details): boolean {
  const letters = story.words.join("").length + 2 * story.figures.length;
  return (
    letters >= LEAST_LETTERS &&
    unsaidWords(story, other).length === 0 &&
    unsaidWords(other, story).join("").length <= letters * MOST_ADDED
  );
}

/**
 * How alike two reprints of one story are, up to 1, or 0 for different stories. A reprint adds or
 * drops words; a headline that puts one word in place of another tells another story.
 */
export function reprintScore(first: Fingerprint, second: Fingerprint): number {
  const score = likeness(first, second);
  if (score < LEAST_LIKENESS) return 0;
  const [a, b] = [first.details(), second.details()];
  return (isRetoldBy(a, b) || isRetoldBy(b, a)) && !contradict(first, second) ? score : 0;
}

/** Whether `headline` holds a word or figure that `shown` does not. */
export function saysMore(headline: string, shown: string): boolean {
  const [a, b] = [detailsOf(plainText(headline), ""), detailsOf(plainText(shown), "")];
  return unsaidWords(a, b).length + unmatchedFigures(a, b).length > 0;
}
