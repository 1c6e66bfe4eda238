import { AUDIENCES, type Audience } from "@local-courses/core/rules/courseTags";
import { plainSpelling } from "./spelling";

const [TODDLER, ELEMENTARY, TEEN, ADULT, SENIOR] = [0, 1, 2, 3, 4];

/** A stretch of the text that names the stages of life from `low` to `high`. */
interface Mention {
  from: number;
  to: number;
  low: number;
  high: number;
  byNumber: boolean;
}

const GRADE = String.raw`(?: ?\d(?: ?[~,·-] ?\d(?![\d세]))*(?![\d세]) ?(?:학년)?)?`;
const STAGE_WORDS: [string, number, number?][] = [
  ["초 ?[·,/]? ?중 ?[·,/]? ?(?:고등?|등|학)(?:학생|생)?|초중고", ELEMENTARY, TEEN],
  ["유 ?[·,/]? ?초등", TODDLER, ELEMENTARY],
  [
    "영유아|유아|영아|유치[원부]?생?|(?:미취학|취학 ?전)(?: ?아동| ?어린이)?|어린이집|아기|예비 ?초등?(?:학생|생)?1?",
    TODDLER,
  ],
  [
    `예비 ?중(?:학생|등)?1?|(?:초등(?:학교|학생|생|부)?|초교|(?<![가-힣])초(?= ?\\d))${GRADE}|[저고]학년`,
    ELEMENTARY,
  ],
  [
    `(?:청소년|중 ?[·,/]? ?고등?(?:학생|생)|중학[생교]|중등|고등(?:학[생교])?|고교생?|수험생|(?<![가-힣])[중고](?= ?[1-3](?!\\d)))${GRADE}`,
    TEEN,
  ],
  [String.raw`\d ?학년`, ELEMENTARY],
  [
    "성인(?!지|병)|일반(?:인|(?![가-힣]))|청년|대학생|직장인|중장년|신?중년|장년|주부|어른|임산부|부부",
    ADULT,
  ],
  ["어르신|시니어|노인|실버|노년|고령", SENIOR],
];
const STAGE_WORD = new RegExp(STAGE_WORDS.map(([words]) => `(${words})`).join("|"), "g");
const AGE =
  /(만 ?)?(?<!\d)(\d{1,3})(?: ?[~,·-] ?(?:만 ?)?(\d{1,3}))? ?(세(?!기|대)|살|개월(?! ?(?:과정|간))|(?<=0)대)/g;
const BIRTH_YEAR = /(?<!\d)(\d{4}|\d\d)(?:(?:년생?)? ?[~,·-] ?(\d{4}|\d\d))? ?년 ?(?:출?생)/g;

const CHILD = /어린이(?!집)|아동/;
const EVERYONE = /누구나|전체|제한 ?없|전 ?연령|모든|모두|남녀노소|무관/;
const GROWN_UP = /부모|양육자|보호자|[시구군도주]민|여성|남성|교사|강사/;
const PARENTS_ONLY =
  /(자녀|아이)[를가] ?(둔|있는|키우는)|^[^,·/+및와과(]*\(?(학부모|양육자)\)?( ?\d+ ?명)?$/;

/** By Korean age, in which a child starts school at eight. */
function stageAt(age: number): number {
  return [7, 13, 19, 59].filter((oldest) => age > oldest).length;
}

function agesOf([, international, first, last = first, unit]: RegExpMatchArray): number[] {
  const ages = [Number(first), Number(last)];
  if (unit === "개월") return ages.map((months) => months / 12);
  if (unit === "대") return [Math.max(ages[0]!, 14), ages[1]! + 9];
  // As a lower limit, nineteen means "of age".
  return ages.map((age) => (international || ages[0] === 19 ? age + 1 : age));
}

function birthAges([, first, last = first]: RegExpMatchArray, year: number): number[] {
  return [first!, last!].map(
    (born) => (born.length === 4 ? year - Number(born) : (year - Number(born)) % 100) + 1,
  );
}

function mentionsIn(text: string, year: number): Mention[] {
  const mention = (match: RegExpExecArray, stages: number[], byNumber: boolean): Mention => ({
    from: match.index,
    to: match.index + match[0].length,
    low: Math.min(...stages),
    high: Math.max(...stages),
    byNumber,
  });
  const words = [...text.matchAll(STAGE_WORD)].map((match) => {
    const [, low, high = low] = STAGE_WORDS[match.slice(1).findIndex(Boolean)]!;
    return mention(match, [low, high], false);
  });
  // In `초등학생(7~12세)` the word is surer than the way the ages are counted.
  const explainsChildWord = ({ from }: Mention): boolean =>
    words.some(({ to, high }) => high <= ELEMENTARY && /^ ?\($/.test(text.slice(to, from)));
  const numbers = [
    ...[...text.matchAll(AGE)].map((match) => mention(match, agesOf(match).map(stageAt), true)),
    ...[...text.matchAll(BIRTH_YEAR)]
      .filter(({ index }) => !/세 ?\($/.test(text.slice(0, index)))
      .map((match) => mention(match, birthAges(match, year).map(stageAt), true)),
  ];
  return [...words, ...numbers.filter((age) => !explainsChildWord(age))].sort(
    (a, b) => a.from - b.from,
  );
}

/** The oldest stage that `이상` can reach: `청소년(초4 이상)` stops at teens. */
function ceilingOf(textBefore: string): number {
  if (/청소년 ?\([^)]*$/.test(textBefore)) return TEEN;
  return /(어린이|아동) ?\([^)]*$/.test(textBefore) ? ELEMENTARY : SENIOR;
}

function statedStages(text: string, year: number): Set<number> {
  const mentions = mentionsIn(text, year);
  const stages = new Set<number>();
  mentions.forEach(({ from, to, low, high }, index) => {
    const next = mentions[index + 1];
    const after = text.slice(to, next?.from);
    if (next && /^ ?(부터|이상)? ?[~-]? ?$/.test(after) && /[~-]|부터/.test(after)) {
      high = Math.max(high, next.high);
    } else if (/^ ?이상/.test(after)) {
      const cappedByNext = next && /^ ?(이하|미만|까지)/.test(text.slice(next.to));
      const namesChild = /^ ?이상의? ?(어린이|아동)/.test(after) ? ELEMENTARY : SENIOR;
      const qualifiesNext = next && /^ ?이상의? ?$/.test(after);
      const ceiling = Math.min(ceilingOf(text.slice(0, from)), namesChild);
      high = Math.max(high, cappedByNext || qualifiesNext ? next.high : ceiling);
    } else if (/^ ?(이하|미만)/.test(after) && index === 0)
      low = Math.min(low, high < ADULT ? TODDLER : ADULT);
    for (let stage = low; stage <= high; stage += 1) stages.add(stage);
  });
  const childAgeGiven = mentions.some(({ byNumber, low }) => byNumber && low <= ELEMENTARY);
  if (CHILD.test(text.replace(STAGE_WORD, "")) && !childAgeGiven) stages.add(ELEMENTARY);
  return stages;
}

const tagsOf = (stages: Set<number>): Audience[] =>
  AUDIENCES.filter((_, stage) => stages.has(stage));

/** The audiences that a title names outright. `year` turns birth years into ages. */
export const audiencesInTitle = (title: string, year: number): Audience[] =>
  tagsOf(statedStages(plainSpelling(title), year));

/** Reads ages, grades, birth years and words. A general word counts only where it stands alone. */
export function parseAudiences(written: string | undefined, year: number): Audience[] {
  const text = plainSpelling(written)
    .replace(/[^(),]*(제외|불가)/g, "")
    .replace(/(?<!\d)([4-6]\d)\+/, "$1세 이상")
    .replace(/(?<!\d)(\d{4})년 ?이전 ?출?생/, "$1년생 이상");
  if (PARENTS_ONLY.test(text)) return ["adult"];
  const stated = tagsOf(statedStages(text, year));
  if (stated.length > 0) return stated;
  if (EVERYONE.test(text)) return [...AUDIENCES];
  if (text.includes("가족")) return ["toddler", "elementary", "adult"];
  return GROWN_UP.test(text) ? ["adult"] : [];
}
