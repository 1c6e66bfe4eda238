import type { Column } from "../../../config/institutionSource";
import { datesIn } from "../../fields/calendarDays";
import type { CourseTexts } from "../../fields/courseFacts";
import { MAX_FIELD_LENGTH } from "../../fields/spelling";
import { isStateBadge } from "../../fields/state";

const COURSE = "(?:강좌|강의|교육|수업|행사|프로그램|학습|운영|과정|수강|체험|참가|참여|진행|이용)";
const ROUND = "(?:온라인|인터넷|방문|현장|전화|정규|정기|일반|우선|추가|관내|관외|차)";
const APPLY = `(?:(?:${ROUND}|수강|참가)?(?:접수|신청|모집|예약))`;
const WHEN = "(?:기간|일시|일정|일자|날짜|일)";

/** Labels that mean different things, depending on the value beside them. */
type Vague = "applying" | "applyRound" | "when" | "period" | "waiting";

const LABELS = (
  [
    ["title", `${COURSE}?(?:명|제목|이름)|강좌|강의|프로그램|과정|과목명?|강좌정보`],
    ["applyStart", `${APPLY}(?:시작|개시)${WHEN}?`],
    ["applyEnd", `${APPLY}(?:마감|종료)${WHEN}|마감${WHEN}|${APPLY}기한`],
    ["applyRound", `${ROUND}${APPLY}${WHEN}|(?:차|우선|추가)${APPLY}`],
    ["applyPeriod", `${APPLY}(?:기간|일시|일정|일자|날짜)|(?:접수|신청|모집)일|(?:수강)?등록기간`],
    ["classStart", `${COURSE}시작(?:일자?)?|개강일?`],
    ["classEnd", `${COURSE}종료(?:일자?)?|종강일?`],
    ["classPeriod", `${COURSE}기간`],
    ["when", `${COURSE}${WHEN}|일시|일정|일자|날짜`],
    ["period", "기간|교육|운영|수업|행사"],
    ["schedule", `${COURSE}?(?:요일|시간)(?:및?(?:요일|시간))?`],
    ["audience", `(?:${COURSE}|${APPLY}|지원)?(?:대상자?|연령)`],
    ["subject", `${COURSE}?(?:분야|분류)|카테고리`],
    ["fee", `${COURSE}(?:료|비|비용|요금)|비용|요금|금액`],
    ["seats", `(?:${COURSE}|모집|총)?(?:정원|인원)수?|${APPLY}정원`],
    ["applied", `(?:${APPLY}|등록)(?:인원|자|자수|수)|현원`],
    ["selection", `(?:선정|선발|${APPLY})(?:방법|방식)`],
    ["venue", `${COURSE}?장소|강의실|교육장`],
    ["state", `(?:${COURSE}|${APPLY})?(?:상태|여부)`],
    ["applying", `${APPLY}(?:현황|하기)?|현황|${APPLY}(?:마감|종료)`],
  ] satisfies [Column | Vague, string][]
).map(([meaning, words]) => ({ meaning, pattern: new RegExp(`^(?:${words})$`) }));

export type Label = Column | Vague;

const MAX_LABEL_LENGTH = 30;

/** What a heading or label such as `접수 기간 :` announces, if it is one that courses have. */
export function labelOf(text: string): Label | undefined {
  if (text.length > MAX_LABEL_LENGTH || /\d(?!차)|[a-z]/i.test(text)) return undefined;
  const words = text.replace(/\(.*?\)|[^가-힣]/g, "");
  return LABELS.find(({ pattern }) => pattern.test(words))?.meaning;
}

export const isPeriodLabel = (label?: Label): boolean =>
  /^(applyPeriod|applyRound|classPeriod|period|when)$/.test(label ?? "");

function countLabel(word: string): Label | undefined {
  if (/^(대기|예비|후보)/.test(word)) return "waiting";
  const label = word === "모집" ? "seats" : labelOf(word);
  if (label === "applying") return "applied";
  return label === "seats" || label === "applied" ? label : undefined;
}

/** The labels of a heading that names several, such as `접수기간 / 교육기간` or `정원(신청)`. */
export function labelsOf(text: string): Label[] {
  if (text.length > 2 * MAX_LABEL_LENGTH) return [];
  const words = text.split(/[\s/·,|()[\]]+|및/).filter(Boolean);
  const counts = words.flatMap((word) => countLabel(word) ?? []);
  const headsCounts = counts.includes("seats") && counts.includes("applied");
  if (headsCounts && counts.length === words.length && /[/(]/.test(text)) return counts;

  const whole = labelOf(text);
  const bracketed = labelOf(/\((.*)\)/.exec(text)?.[1] ?? "");
  if (whole && bracketed !== whole && /Period$/.test(bracketed ?? "")) return [whole, bracketed!];
  if (whole) return [whole];
  const parts = words.flatMap((word) => labelOf(word) ?? []);
  return parts.includes("seats") && parts.every((part) => /^(seats|applied|applying)$/.test(part))
    ? ["seats"]
    : parts;
}

/** The field that `value` belongs to, or undefined if it cannot be what its label says. */
function columnOf(label: Label, value: string): Column | undefined {
  const dated = (): boolean => datesIn(value).length > 0 && !/^\d+ ?\/ ?\d+( |$)/.test(value);
  switch (label) {
    case "applying":
      if (dated() || /상시|수시|까지/.test(value)) return "applyPeriod";
      if (/\d/.test(value)) return "applied";
      return isStateBadge(value) ? "state" : undefined;
    case "when":
      return dated() ? "classPeriod" : "schedule";
    case "period":
      return dated() ? "classPeriod" : undefined;
    case "applyRound":
      return "applyPeriod";
    case "waiting":
      return undefined;
    default:
      return label;
  }
}

export type LabelledValue = [label: Label, value: string];

/** Keeps each field's first value. Rounds of registration are joined, as are weekday and hours. */
export function textsOf(values: LabelledValue[]): CourseTexts {
  const texts: CourseTexts = {};
  let hasMainRound = false;
  for (const [label, value] of values) {
    const column = /[\p{L}\d]/u.test(value) && columnOf(label, value);
    if (!column) continue;
    const earlier = texts[column];
    const addsRound = column === "applyPeriod" && (label === "applyRound" || !hasMainRound);
    if (earlier === undefined) texts[column] = value;
    else if (earlier.length > MAX_FIELD_LENGTH || earlier.includes(value)) continue;
    else if (column === "schedule") texts[column] = `${earlier} ${value}`;
    else if (addsRound) texts[column] = `${earlier} 그리고 ${value}`;
    hasMainRound ||= column === "applyPeriod" && label !== "applyRound";
  }
  return texts;
}
