/**
 * Whether two articles are one story.
 *
 * The evidence is in the leads: a paper rewrites a release's headline freely, but keeps most of its
 * opening. Leads that are alike prove nothing on their own, since offices write from templates and a
 * follow-up repeats its background, so each of `VETOES` can keep the two apart. With no lead to go
 * by, a headline must say nothing that the other article does not.
 */
import {
  claimsOf,
  likeness,
  newFigures,
  newHeadlineFigures,
  newWords,
  says,
  type Claims,
} from "./newsClaims";
import { contentWords, isInPastTense, isOpinion, turnsIn } from "./newsWording";

const LEAST_LEAD_LIKENESS = 0.3;
/** The likeness of the leads, with a part of the headlines', must reach this. */
const LEAST_EVIDENCE = 0.57;
const HEADLINE_WEIGHT = 0.4;
const RELATED_HEADLINE = 0.45;
/** One headline is the other with a word or two changed. */
const SAME_HEADLINE = 0.7;
/** A headline with fewer letters of its own, such as "[인사] 한빛시", could head any story. */
const LEAST_HEADLINE_LETTERS = 9;

const headlineLikeness = (a: Claims, b: Claims): number =>
  likeness(a.headlinePairs, b.headlinePairs);

/** Words of a's headline that its own lead bears out and b lacks: facts, and no desk's flourish. */
const ownFacts = (a: Claims, b: Claims): string[] =>
  newWords(a, b).filter((word) => !a.hasLead || a.leadLetters.includes(word));

const hasNewTurn = (a: Claims, b: Claims): boolean =>
  a.turns.some((turn) => !turnsIn(`${b.headline} ${b.statement}`).includes(turn));

/** Each is asked both ways round. */
const VETOES: Record<string, (a: Claims, b: Claims) => boolean> = {
  opinion: (a) => isOpinion(a.headline),

  // 유치 추진, 유치 실패
  turnOfEvents: hasNewTurn,

  // A headline asserts with its last word, so this needs no list of them: 통과, 통과 빨간불.
  otherAssertion: (a, b) => {
    const last = a.headlineWords.at(-1);
    if (last === undefined || says(b.letters, last)) return false;
    const endsOtherwise = contentWords(a.predicate)
      .slice(-2)
      .some((word) => !says(b.letters, word) && !says(b.letters, word.slice(0, 2)));
    if (endsOtherwise && isInPastTense(a.statement) !== isInPastTense(b.statement)) return true;
    return headlineLikeness(a, b) >= (endsOtherwise ? RELATED_HEADLINE : SAME_HEADLINE);
  },

  // 청년 월세 지원, 신혼부부 이자 지원
  otherSubject: (a, b) =>
    ownFacts(a, b).length > 0 &&
    (headlineLikeness(a, b) >= SAME_HEADLINE ? newWords(b, a) : ownFacts(b, a)).length > 0,

  // 참여자 모집, 참여자 2차 모집
  narrowerSubject: (a, b) =>
    b.hasLead &&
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

export const contradict = (a: Claims, b: Claims): boolean =>
  Object.values(VETOES).some((veto) => veto(a, b) || veto(b, a));

const addsNothing = (a: Claims, b: Claims): boolean =>
  newWords(a, b).length + newHeadlineFigures(a, b).length === 0;

/** A lead bears out one word that the other headline dropped; a bare headline may add none. */
const isRetoldBy = (a: Claims, b: Claims): boolean =>
  a.headlineWords.join("").length + 2 * a.headlineFigures.length >= LEAST_HEADLINE_LETTERS &&
  (a.hasLead ? newWords(a, b).length <= 1 : addsNothing(a, b));

function evidence(a: Claims, b: Claims): number {
  const headlines = headlineLikeness(a, b);
  if (!a.hasLead || !b.hasLead) {
    return headlines >= RELATED_HEADLINE && isRetoldBy(a, b) && isRetoldBy(b, a) ? headlines : 0;
  }
  const leads = likeness(a.leadPairs, b.leadPairs);
  const weight = leads + HEADLINE_WEIGHT * headlines;
  return leads >= LEAST_LEAD_LIKENESS && weight >= LEAST_EVIDENCE ? weight : 0;
}

/** Above 0 for reprints of one story, and the higher the surer. */
export function reprintScore(a: Claims, b: Claims): number {
  const score = evidence(a, b);
  return score > 0 && !contradict(a, b) ? score : 0;
}

/** Whether `headline` holds a word, figure or negation that `shown` does not. */
export function saysMore(headline: string, shown: string): boolean {
  const a = claimsOf({ headline, summary: null });
  const b = claimsOf({ headline: shown, summary: null });
  return !addsNothing(a, b) || hasNewTurn(a, b);
}
