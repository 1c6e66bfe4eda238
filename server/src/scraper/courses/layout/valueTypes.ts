import { datesIn } from "../../fields/calendarDays";
import { plainSpelling } from "../../fields/spelling";
import { isStateBadge } from "../../fields/state";
import { isDate, timeTokens } from "../../fields/timeTokens";
import { QUALIFIER, type Label } from "./labels";

/** What a text is by its form alone. A `mark` is a button or a badge, and says nothing. */
export type ValueType =
  | "dates"
  | "hours"
  | "count"
  | "number"
  | "fee"
  | "state"
  | "selection"
  | "mark"
  | "blank"
  | "text";

/** The roles that a value of each type can take. */
const ROLES: Partial<Record<ValueType, RegExp>> = {
  dates: /^(apply(Period|Start|End|ing)|class.*|period|when|otherDate)$/,
  hours: /^(schedule|hours|applyHours)$/,
  count: /^(seats|applied|waiting|applying)$/,
  number: /^(seats|applied|waiting|applying|fee|materials)$/,
  fee: /^(fee|materials)$/,
  state: /^(state|selection|other)$/,
  selection: /^selection$/,
  text: /^(audience|venue|subject|description|phone|materials|eligibility|selection|other)$/,
};

export const fits = (type: ValueType, { role }: Label): boolean =>
  ROLES[type]?.test(role ?? "") ?? false;

const MARK =
  /^((상세|자세히|더|내용|수강|강좌)(보기|정보)|상세|보기|.{0,4}바로가기|.{0,6}다운로드|.{0,3}계획서|첨부(파일)?|(접수|신청|예약)(확인|조회|취소)|새(글|창.{0,4})|공지|인기|추천|more|view|new|n|hot|d(\d+|day))$/i;
const COUNT_WORDS =
  /정원|[인현]원|모집|신청|접수|예약|대기|후보|예비|잔여|현재|온라인|인터넷|방문|현장|전화|선착순|최대|가족|[총명팀자]/g;
const FEE = /^[^가-힣]*([무유]료(?![가-힣]| [가-힣]{2}(?<!재료|교재))|(월 ?)?\d[\d,]* ?[만천]?원)/;
const DAY_WORDS = /매주|격주|매월|매일|평일|주말|요일|오[전후]|부터|까지|[일월화수목금토주총회]/g;
/** How many letters may stand before a date, or beside a single one, as in `2차 접수 2. 1.`. */
const NOTE_LETTERS = 6;

const QUALIFIERS = new RegExp(QUALIFIER, "g");

const lettersIn = (text: string): number => text.replace(/\P{L}/gu, "").length;

function timeType(text: string): ValueType | undefined {
  const tokens = timeTokens(text);
  const gaps = [...tokens, undefined].map((token, index) =>
    text.slice(tokens[index - 1]?.to ?? 0, token?.from).replace(DAY_WORDS, ""),
  );
  const [dates, rest] = [tokens.filter(isDate), lettersIn(gaps.join(""))];
  if (dates[0]) {
    // Titles have dates too, but seldom with the year: `설 특강 (2. 3.)`.
    const note = (dates.length > 1 ? gaps[0]! : gaps.join("")).replace(QUALIFIERS, "");
    return lettersIn(note) <= (dates[0].year ? NOTE_LETTERS : 1) ? "dates" : undefined;
  }
  if (tokens.length > 0) return rest <= tokens.length ? "hours" : undefined;
  return rest === 0 && !/\d/.test(text) ? "hours" : undefined;
}

/** The type of value that a wordy text mentions, as `선착순 20명 내외` mentions a count. */
export function mentionedType(text: string): ValueType {
  if (datesIn(text).some(({ year }) => year)) return "dates";
  if (/\d ?[만천]?원|무료/.test(text)) return "fee";
  return /\d ?명|\d ?\/ ?\d/.test(text) ? "count" : "text";
}

export function typeOf(written: string): ValueType {
  const text = plainSpelling(written);
  const bare = text.replace(/[^\p{L}\d]/gu, "");
  if (bare === "") return "blank";
  if (MARK.test(bare)) return "mark";
  if (isStateBadge(text)) return "state";
  if (/^(선착순?|추첨제?)(접수|모집)?$/.test(bare)) return "selection";
  if (FEE.test(text)) return "fee";
  if (/^[(\s]*(\d{1,3}(,\d{3})+|\d{1,6})[\d\s()]{0,8}$/.test(text)) return "number";
  // `3/10` is a count; as a date it would have a weekday, a year or a second date.
  const hasDateMarks = /[~.-] ?\d|\d:\d|\d{4}\/|\d\d\/\d\d\/\d\d/.test(text);
  if (/\d/.test(text) && !hasDateMarks && lettersIn(text.replace(COUNT_WORDS, "")) === 0)
    return "count";
  return timeType(text) ?? "text";
}
