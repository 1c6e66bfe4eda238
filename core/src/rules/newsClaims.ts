/** What an article states, in the forms in which folding compares it with another. */
import type { NewsText } from "./newsSearch";
import {
  contentWords,
  figuresIn,
  firstStatement,
  lettersOf,
  namesIn,
  plainText,
  subjectsIn,
  synonymsOf,
  turnsIn,
  type Figure,
} from "./newsWording";

/** A shorter lead is no more than a label. */
const LEAST_LEAD_LETTERS = 20;
/** How much of a statement's end holds its verb. */
const PREDICATE_LENGTH = 16;

export interface Claims {
  headline: string;
  headlinePairs: Set<number>;
  headlineWords: string[];
  headlineFigures: Figure[];
  hasLead: boolean;
  leadLetters: string;
  leadPairs: Set<number>;
  /** The lead's first sentence, and that sentence's end. */
  statement: string;
  predicate: string;
  /** Of the headline and the lead together. */
  letters: string;
  figures: Figure[];
  names: string[][];
  /** Of the headline and the predicate. */
  turns: string[];
}

/** Thirty bits, which engines keep as small integers. */
export const pairAt = (letters: string, at: number): number =>
  (letters.charCodeAt(at) << 14) ^ letters.charCodeAt(at + 1);

export function letterPairs(letters: string): Set<number> {
  const pairs = new Set<number>();
  for (let at = 0; at < letters.length - 1; at++) pairs.add(pairAt(letters, at));
  return pairs;
}

export function claimsOf(article: NewsText): Claims {
  const [headline, lead] = [plainText(article.headline), plainText(article.summary ?? "")];
  const [headlineLetters, leadLetters] = [lettersOf(headline), lettersOf(lead)];
  const statement = firstStatement(lead);
  const predicate = statement.slice(-PREDICATE_LENGTH);
  const headlineFigures = figuresIn(headline);
  return {
    headline,
    headlinePairs: letterPairs(headlineLetters),
    headlineWords: contentWords(headline),
    headlineFigures,
    hasLead: leadLetters.length >= LEAST_LEAD_LETTERS,
    leadLetters,
    leadPairs: letterPairs(leadLetters),
    statement,
    predicate,
    letters: `${headlineLetters} ${leadLetters}`,
    figures: [...headlineFigures, ...figuresIn(lead)],
    names: [...namesIn(`${headline} ${lead}`), subjectsIn(statement)],
    turns: turnsIn(`${headline} ${predicate}`),
  };
}

/** The share of the shorter text's letter pairs that the other has too. */
export function likeness(a: Set<number>, b: Set<number>): number {
  if (a.size > b.size) return likeness(b, a);
  let shared = 0;
  for (const pair of a) if (b.has(pair)) shared += 1;
  return shared / (a.size || 1);
}

/** Papers shorten and respace compounds, so a word counts if the text has all of it, in any pieces. */
export function says(letters: string, word: string): boolean {
  if (letters.includes(word) || synonymsOf(word).some((other) => letters.includes(other))) {
    return true;
  }
  const hasPair = (at: number): boolean =>
    at >= 0 && at < word.length - 1 && letters.includes(word.slice(at, at + 2));
  // The last letter of a longer word may be a particle.
  const needed = word.length > 2 ? word.length - 1 : word.length;
  for (let at = 0; at < needed; at++) if (!hasPair(at) && !hasPair(at - 1)) return false;
  return true;
}

/** The words of a's headline that b has nowhere. */
export const newWords = (a: Claims, b: Claims): string[] =>
  a.headlineWords.filter((word) => !says(b.letters, word));

const isSameFigure = (a: Figure, b: Figure): boolean =>
  a.value === b.value && (a.unit === b.unit || a.unit === "" || b.unit === "");

export const newFigures = (figures: Figure[], b: Claims): Figure[] =>
  figures.filter((figure) => !b.figures.some((other) => isSameFigure(figure, other)));

/** Papers drop the year from a headline freely. */
export const newHeadlineFigures = (a: Claims, b: Claims): Figure[] =>
  newFigures(a.headlineFigures, b).filter(({ value, unit }) => unit !== "년" || value < 2000);
