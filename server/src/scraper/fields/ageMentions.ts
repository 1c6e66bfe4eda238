/**
 * Finds what a text says of age: words, grades, ages, months and birth years. Each mention gets its
 * stages of life, for the audience tags, and its birth years.
 */
export const [TODDLER, ELEMENTARY, TEEN, ADULT, SENIOR] = [0, 1, 2, 3, 4];

/** Birth years, the oldest's first. An open end is infinite. */
export type Born = [oldest: number, youngest: number];

/** A stretch of the text that names the stages of life from `low` to `high`. */
export interface AgeMention {
  from: number;
  to: number;
  low: number;
  high: number;
  by: "word" | "grade" | "age" | "birthYear";
  born: Born;
}

const GRADES = String.raw`\d(?:(?: ?학년)? ?[~,·-] ?\d(?![\d세명]))*`;
const GRADE = String.raw`(?: ?${GRADES}(?![\d세명]) ?(?:학년)?)?`;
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
  [`${GRADES} ?학년`, ELEMENTARY],
  [
    "성인(?!지|병)|일반(?:인|(?![가-힣]))|청년|대학생|직장인|중장년|신?중년|장년|주부|어른|임산부|부부",
    ADULT,
  ],
  ["어르신|시니어|노인|실버|노년|고령", SENIOR],
];
export const STAGE_WORD = new RegExp(STAGE_WORDS.map(([words]) => `(${words})`).join("|"), "g");
const AGE =
  /(만 ?)?(?<!\d)(\d{1,3})(?: ?[~,·-] ?(?:만 ?)?(\d{1,3}))? ?(세(?!기|대)|살|개월(?! ?(?:과정|간))|(?<=0)대)/g;
const BIRTH_YEAR = /(?<!\d)(\d{4}|\d\d)(?:(?:년생?)? ?[~,·-] ?(\d{4}|\d\d))? ?년 ?(?:출?생)/g;

/** The grade, counted on from the first of elementary school, with which each stage begins. */
const FIRST_GRADES = [-Infinity, 1, 7, 13, 53];

const yearOf = (day: string): number => Number(day.slice(0, 4));
const monthOf = (day: string): number => Number(day.slice(5, 7));

/** The school year begins in March, and a child starts school in the year of turning seven. */
const bornInGrade = (grade: number, day: string): number =>
  yearOf(day) - (monthOf(day) < 3 ? 1 : 0) - 6 - grade;

/** A course for adults has no upper age. */
export const bornInStages = (low: number, high: number, day: string): Born => [
  high < ADULT ? bornInGrade(FIRST_GRADES[high + 1]! - 1, day) : -Infinity,
  bornInGrade(FIRST_GRADES[low]!, day),
];

/** The grades that a word such as `초3~4`, `저학년` or `예비 중1` names, if it names any. */
function gradesOf(word: string, textBefore: string): number[] {
  if (word.startsWith("예비")) return [word.includes("중") ? 6 : 0];
  if (/^[저고]학년/.test(word)) return word.startsWith("저") ? [1, 3] : [4, 6];
  const starts = [...(word.includes("중") ? [6] : []), ...(word.includes("고") ? [9] : [])];
  const toCome = /예비 ?$/.test(textBefore) ? 1 : 0;
  return (word.match(/\d/g) ?? []).flatMap((digit) =>
    (starts.length > 0 ? starts : [0]).map((start) => start + Number(digit) - toCome),
  );
}

/** By Korean age, in which a child starts school at eight. */
const stageAt = (age: number): number => [7, 13, 19, 59].filter((oldest) => age > oldest).length;

function mentionAt(
  { index, 0: text }: RegExpExecArray,
  by: AgeMention["by"],
  stages: number[],
  years: number[],
): AgeMention {
  const [low, high] = [Math.min(...stages), Math.max(...stages)];
  const born: Born = [Math.min(...years), Math.max(...years)];
  return { from: index, to: index + text.length, low, high, by, born };
}

function wordMention(match: RegExpExecArray, day: string): AgeMention {
  const [, low, high = low] = STAGE_WORDS[match.slice(1).findIndex(Boolean)]!;
  const grades = gradesOf(match[0], match.input.slice(0, match.index));
  if (grades.length === 0)
    return mentionAt(match, "word", [low, high], bornInStages(low, high, day));
  const years = grades.map((grade) => bornInGrade(grade, day));
  return mentionAt(match, "grade", [low, high], years);
}

/** A child's plain `7세` is the Korean age, as sites still count it; `만 7세` spans two birth years. */
function ageMention(match: RegExpExecArray, day: string): AgeMention {
  const [, international, first, last = first, unit] = match;
  const [least, most, year] = [Number(first), Number(last), yearOf(day)];
  const mention = (koreanAges: number[], years: number[]): AgeMention =>
    mentionAt(match, "age", koreanAges.map(stageAt), years);
  if (unit === "개월") {
    const bornAt = (months: number): number => year + Math.floor((monthOf(day) - 1 - months) / 12);
    return mention([least / 12, most / 12], [bornAt(least), bornAt(most + 1)]);
  }
  if (unit === "대")
    return mention([Math.max(least, 14), most + 9], [year - least, year - most - 10]);
  const inFullYears = [year - least, year - most - 1];
  // As a lower limit, nineteen means "of age".
  if (international || least === 19) return mention([least + 1, most + 1], inFullYears);
  return mention([least, most], least > 19 ? inFullYears : [year - least + 1, year - most + 1]);
}

function birthYearMention(match: RegExpExecArray, day: string): AgeMention {
  const [, first, last = first] = match;
  const year = yearOf(day);
  const years = [first!, last!].map((born) =>
    born.length === 4 ? Number(born) : year - ((year - Number(born)) % 100),
  );
  const stages = years.map((born) => stageAt(year - born + 1));
  return mentionAt(match, "birthYear", stages, years);
}

/** In the order of the text. Ages are counted on `day`. */
export function ageMentions(text: string, day: string): AgeMention[] {
  return [
    ...[...text.matchAll(STAGE_WORD)].map((match) => wordMention(match, day)),
    ...[...text.matchAll(AGE)].map((match) => ageMention(match, day)),
    ...[...text.matchAll(BIRTH_YEAR)].map((match) => birthYearMention(match, day)),
  ].sort((a, b) => a.from - b.from);
}
