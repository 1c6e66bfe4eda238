import type { Column } from "../../../config/institutionSource";
import { datesIn } from "../../fields/calendarDays";
import { isStateBadge } from "../../fields/state";

const COURSE = "(?:강좌|강의|교육|수업|행사|프로그램|학습|운영|과정|수강|체험|참가|참여|진행|이용)";
const APPLY = "(?:(?:온라인|인터넷|방문|정규|일반|수강|참가)?(?:접수|신청|모집|예약|등록))";
const WHEN = "(?:기간|일시|일정|일자|날짜|일)";

/** Labels that mean different things, depending on the value beside them. */
type Vague = "applying" | "when" | "period";

const LABELS = (
  [
    ["title", `${COURSE}?(?:명|제목|이름)|강좌|강의|프로그램|과정|과목명?|강좌정보`],
    ["applyStart", `${APPLY}(?:시작|개시)${WHEN}?`],
    ["applyEnd", `${APPLY}(?:마감|종료)${WHEN}|마감${WHEN}|${APPLY}기한`],
    ["applyPeriod", `${APPLY}(?:기간|일시|일정|일자|날짜)|(?:접수|신청|모집)일`],
    ["classStart", `${COURSE}시작(?:일자?)?|개강일?`],
    ["classEnd", `${COURSE}종료(?:일자?)?|종강일?`],
    ["classPeriod", `${COURSE}기간`],
    ["when", `${COURSE}${WHEN}|일시|일정|일자|날짜`],
    ["period", "기간|교육|운영|수업|행사"],
    ["schedule", `${COURSE}?(?:요일|시간)(?:및?(?:요일|시간))?`],
    ["audience", `(?:${COURSE}|${APPLY})?(?:대상자?|연령)`],
    ["subject", `${COURSE}?(?:분야|분류)|카테고리`],
    ["fee", `${COURSE}(?:료|비|비용|요금)|비용|요금|금액`],
    ["seats", `(?:${COURSE}|모집|총)?(?:정원|인원)수?`],
    ["applied", `${APPLY}(?:인원|자|자수)|현원`],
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
  if (text.length > MAX_LABEL_LENGTH || /[\da-z]/i.test(text)) return undefined;
  const words = text.replace(/\(.*?\)|[^가-힣]/g, "");
  return LABELS.find(({ pattern }) => pattern.test(words))?.meaning;
}

/** The labels of a heading that names several, such as `접수기간 / 교육기간`. */
export function labelsOf(text: string): Label[] {
  const whole = labelOf(text);
  if (whole) return [whole];
  if (text.length > 2 * MAX_LABEL_LENGTH) return [];
  const parts = text.split(/[\s/·,|()[\]]+|및/).flatMap((part) => labelOf(part) ?? []);
  // `신청/정원/대기` heads one count.
  return parts.includes("seats") && parts.every((part) => /^(seats|applied|applying)$/.test(part))
    ? ["seats"]
    : parts;
}

/** The field that `value` belongs to, or undefined if it cannot be what its label says. */
export function columnOf(label: Label, value: string): Column | undefined {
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
    default:
      return label;
  }
}
