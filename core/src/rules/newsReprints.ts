/**
 * Whether two articles are one story.
 *
 * The evidence is in the leads: a paper rewrites a release's headline freely, but keeps most of its
 * opening. Leads that are alike prove nothing on their own, since offices write from templates and a
 * follow-up repeats its background, so each of `VETOES` can keep the two apart. With no lead to go
 * by, a headline must say nothing that the other article does not.
 */
import type { NewsText } from "./newsSearch";
import {
  contentWords,
  figuresIn,
  firstStatement,
  isInPastTense,
  isOpinion,
  subjectsIn,
  lettersOf,
  namesIn,
  plainText,
  synonymsOf,
  turnsIn,
  type Figure,
} from "./newsWording";

// Likeness is the share of the shorter text's letter pairs that the other has too.
const LEAST_LEAD_LIKENESS = 0.3;
/** The likeness of the leads, with a part of the headlines', must reach this. */
const LEAST_EVIDENCE = 0.62;
const HEADLINE_WEIGHT = 0.4;
const RELATED_HEADLINE = 0.45;
/** One headline is the other with a word or two changed. */
const SAME_HEADLINE = 0.7;
/** A text with fewer letters, such as "[인사] 한빛시", could belong to any story. */
const LEAST_LETTERS = { headline: 9, lead: 20 };

const LEAD_WORDS_KEYED = 28;

const once = <Value>(make: () => Value): (() => Value) => {
  let value: Value | undefined;
  return () => (value ??= make());
};

/** Thirty bits, which engines keep as small integers. */
const pairAt = (letters: string, at: number): number =>
  (letters.charCodeAt(at) << 14) ^ letters.charCodeAt(at + 1);

function letterPairs(letters: string): Set<number> {
  const pairs = new Set<number>();
  for (let at = 0; at < letters.length - 1; at++) pairs.add(pairAt(letters, at));
  return pairs;
}

function likeness(a: Set<number>, b: Set<number>): number {
  if (a.size > b.size) return likeness(b, a);
  let shared = 0;
  for (const pair of a) if (b.has(pair)) shared += 1;
  return shared / (a.size || 1);
}

export interface Fingerprint {
  headline: string;
  lead: string;
  headlinePairs: Set<number>;
  leadLetters: string;
  /** Numbers of which a reprint shares many: the headline's pairs and how the lead's words begin. */
  keys: Set<number>;
  /** These two are worked out on first use, since most articles resemble no other. */
  leadPairs(): Set<number>;
  claims(): Claims;
}

/** What an article states, as the vetoes compare it. */
interface Claims extends Pick<Fingerprint, "headline" | "lead" | "headlinePairs" | "leadLetters"> {
  statement: string;
  /** The headline's. */
  words: string[];
  /** Of the headline and the lead, in which the other article's words are sought. */
  letters: string;
  headlineFigures: Figure[];
  figures: Figure[];
  names: string[][];
  turns: string[];
}

/** How much of a statement's end holds its verb. */
const PREDICATE_LENGTH = 16;

function claimsOf({ headline, lead, headlinePairs, leadLetters }: Fingerprint): Claims {
  const statement = firstStatement(lead);
  const headlineFigures = figuresIn(headline);
  return {
    headline,
    lead,
    headlinePairs,
    leadLetters,
    statement,
    words: contentWords(headline),
    letters: `${lettersOf(headline)} ${leadLetters}`,
    headlineFigures,
    figures: [...headlineFigures, ...figuresIn(lead)],
    names: [...namesIn(`${headline} ${statement}`), subjectsIn(statement)],
    turns: turnsIn(`${headline} ${statement.slice(-PREDICATE_LENGTH)}`),
  };
}

export function fingerprintOf(article: NewsText): Fingerprint {
  const [headline, lead] = [plainText(article.headline), plainText(article.summary ?? "")];
  const leadLetters = lettersOf(lead);
  const headlinePairs = letterPairs(lettersOf(headline));
  const keys = new Set(headlinePairs);
  for (const word of lead.split(" ", LEAD_WORDS_KEYED)) {
    if (word.length > 2) keys.add(~(pairAt(word, 0) ^ (word.charCodeAt(2) << 7)));
  }
  const print: Fingerprint = {
    headline,
    lead,
    headlinePairs,
    keys,
    leadLetters,
    leadPairs: once(() => letterPairs(leadLetters)),
    claims: once(() => claimsOf(print)),
  };
  return print;
}

/** Papers shorten and respace compounds, so a word counts if the text has all of it, in any pieces. */
function says(letters: string, word: string): boolean {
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

const newWords = (a: Claims, b: Claims): string[] =>
  a.words.filter((word) => !says(b.letters, word));

const isSameFigure = (a: Figure, b: Figure): boolean =>
  a.value === b.value && (a.unit === b.unit || a.unit === "" || b.unit === "");

const newFigures = (figures: Figure[], b: Claims): Figure[] =>
  figures.filter((figure) => !b.figures.some((other) => isSameFigure(figure, other)));

/** Papers drop the year from a headline freely. */
const newHeadlineFigures = (a: Claims, b: Claims): Figure[] =>
  newFigures(a.headlineFigures, b).filter(({ value, unit }) => unit !== "년" || value < 2000);

const hasLead = ({ leadLetters }: { leadLetters: string }): boolean =>
  leadLetters.length >= LEAST_LETTERS.lead;

const headlineLikeness = (a: Claims, b: Claims): number =>
  likeness(a.headlinePairs, b.headlinePairs);

/** Words of a's headline that its own lead bears out and b lacks: facts, and no desk's flourish. */
const ownFacts = (a: Claims, b: Claims): string[] =>
  newWords(a, b).filter((word) => !hasLead(a) || a.leadLetters.includes(word));

/** Each is asked both ways round. */
const VETOES: Record<string, (a: Claims, b: Claims) => boolean> = {
  opinion: (a) => isOpinion(a.headline),

  // 유치 추진, 유치 실패
  turnOfEvents: (a, b) =>
    a.turns.some((turn) => !turnsIn(`${b.headline} ${b.statement}`).includes(turn)),

  // A headline asserts with its last word, so this needs no list of them: 통과, 통과 빨간불.
  otherAssertion: (a, b) => {
    const last = a.words.at(-1);
    if (last === undefined || says(b.letters, last)) return false;
    const endsOtherwise = contentWords(a.statement.slice(-PREDICATE_LENGTH))
      .slice(-2)
      .some((word) => !says(b.letters, word) && !says(b.letters, word.slice(0, 2)));
    return headlineLikeness(a, b) >= (endsOtherwise ? RELATED_HEADLINE : SAME_HEADLINE);
  },

  // 청년 월세 지원, 신혼부부 이자 지원
  otherSubject: (a, b) =>
    ownFacts(a, b).length > 0 &&
    (headlineLikeness(a, b) >= SAME_HEADLINE ? newWords(b, a) : ownFacts(b, a)).length > 0,

  // 참여자 모집, 참여자 2차 모집
  narrowerSubject: (a, b) =>
    hasLead(b) &&
    headlineLikeness(a, b) >= SAME_HEADLINE &&
    (newWords(a, b).some((word) => a.statement.includes(word)) ||
      newHeadlineFigures(a, b).some(({ unit }) => unit === "차" || unit === "동")),

  // 솔내동, 가람동
  otherName: (a, b) =>
    a.names.some((names, kind) => {
      const isNew = (name: string, to: Claims): boolean => !says(to.letters, name.slice(0, -1));
      return names.some((name) => isNew(name, b)) && b.names[kind]!.some((name) => isNew(name, a));
    }),

  // 8일 단수, 9일 단수
  otherFigure: (a, b) => {
    const theirs = newFigures(b.figures, a);
    return newFigures(a.figures, b).some(({ unit }) => theirs.some((other) => other.unit === unit));
  },

  // 개최한다, 개최했다
  beforeAndAfter: (a, b) => {
    if (isInPastTense(a.statement) || !isInPastTense(b.statement)) return false;
    const day = /오는 (\d+일)/.exec(a.statement)?.[1];
    const isThatDay = day !== undefined && new RegExp(`(?<!오는 |\\d)${day} `).test(b.statement);
    return isThatDay || a.statement.slice(-4, -2) === b.statement.slice(-4, -2);
  },
};

export function contradict(first: Fingerprint, second: Fingerprint): boolean {
  const [a, b] = [first.claims(), second.claims()];
  return Object.values(VETOES).some((veto) => veto(a, b) || veto(b, a));
}

const addsNothing = (a: Claims, b: Claims): boolean =>
  newWords(a, b).length + newHeadlineFigures(a, b).length === 0;

function evidence(first: Fingerprint, second: Fingerprint): number {
  const headlines = likeness(first.headlinePairs, second.headlinePairs);
  if (hasLead(first) && hasLead(second)) {
    const leads = likeness(first.leadPairs(), second.leadPairs());
    const weight = leads + HEADLINE_WEIGHT * headlines;
    return leads >= LEAST_LEAD_LIKENESS && weight >= LEAST_EVIDENCE ? weight : 0;
  }
  if (headlines < RELATED_HEADLINE) return 0;
  const isRetold = (a: Claims, b: Claims): boolean =>
    a.words.join("").length + 2 * a.headlineFigures.length >= LEAST_LETTERS.headline &&
    (hasLead(a) ? newWords(a, b).length <= 1 : addsNothing(a, b));
  const [a, b] = [first.claims(), second.claims()];
  return isRetold(a, b) && isRetold(b, a) ? headlines : 0;
}

/** Above 0 for reprints of one story, and the higher the surer. */
export function reprintScore(first: Fingerprint, second: Fingerprint): number {
  const score = evidence(first, second);
  return score > 0 && !contradict(first, second) ? score : 0;
}

/** Whether `headline` holds a word or figure that `shown` does not. */
export function saysMore(headline: string, shown: string): boolean {
  const a = fingerprintOf({ headline, summary: null }).claims();
  const b = fingerprintOf({ headline: shown, summary: null }).claims();
  return !addsNothing(a, b) || VETOES.turnOfEvents!(a, b);
}
