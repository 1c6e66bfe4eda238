import type { Column } from "../../../config/institutionSource";

/** Labels that leave the field to the value's type or to the vote, or that name no field. */
type Vague =
  | "period"
  | "when"
  | "hours"
  | "applyHours"
  | "applying"
  | "group"
  | "waiting"
  | "otherDate"
  | "other";
export type Role = Column | Vague;

export interface Label {
  /** Missing for a word that only holds a position, as `온라인` does in `정원/온라인/대기`. */
  role?: Role;
  words: string;
}

const COURSE =
  "(?:강좌|강의|강습|교육|수업|행사|프로그램|학습|운영|과정|과목|수강|체험|활동|참가|참여|진행|이용)";
const APPLY = "(?:접수|신청|모집|예약|응모|등록)";
const ROUND =
  "(?:\\d ?차|온라인|인터넷|방문|현장|전화|정규|정기|일반|우선|추가|관내|관외|신규|기존)";
const OTHER_EVENT = "(?:취소|환불|발표|추첨|결제|납부|입금|작성|게시|수정|휴강|휴관|점검|대기자?)";
const WHEN = "(?:기간|일시|일정|일자|날짜|일)";

export const NAMES_ROUND = new RegExp(ROUND);
/** The words that belong to the label after them, and not to the value before. */
export const QUALIFIER = `(?:${COURSE}|${APPLY}|${ROUND}|${OTHER_EVENT}|지원|현재|총|최[대소])`;

/** A label means what its last word means, narrowed by the words before it. The first match wins. */
const HEAD_WORDS = (
  [
    ["otherDate", `${OTHER_EVENT}.*(?:${WHEN}|시간|기한)|^(?:등록일[자시]?|취소|환불|발표)`],
    ["other", "(?:강사|기관|시설|부서|지역)명?|작성자|담당자?|^(?:번호|순번|조회수?)"],
    ["title", `(?:${COURSE}|예약)(?:명칭?|이름)|제목`],
    ["group", `^${COURSE}?(?:강좌|강의|프로그램|과정|과목)(?:정보)?`],
    ["applyStart", `${APPLY}${WHEN}?(?:시작|개시)${WHEN}?`],
    ["applyEnd", `${APPLY}${WHEN}?(?:마감|종료)${WHEN}?|마감${WHEN}|${APPLY}기한`],
    ["applyPeriod", `${APPLY}(?:가능|예정)?${WHEN}`],
    ["applyHours", `${APPLY}(?:가능|시작|마감)?시[간각]`],
    ["classStart", `(?:${COURSE}|기간)시작${WHEN}?|시작${WHEN}|^개강일?`],
    ["classEnd", `(?:${COURSE}|기간)종료${WHEN}?|종료${WHEN}|^종강일?`],
    ["classPeriod", `${COURSE}${WHEN}|^${COURSE}`],
    ["period", "기간"],
    ["when", "일시|일정|일자|날짜"],
    ["hours", "^시[간각]"],
    ["schedule", "시간대?|(?<![일월화수목금토])요일"],
    ["audience", "대상자?|연령|^학년"],
    ["eligibility", `자격|${APPLY}(?:조건|제한)`],
    ["materials", "준비물|(?:재료|교재)비?"],
    ["fee", `${COURSE}[료비]|비용|요금|금액|가격|회비`],
    [
      "waiting",
      `(?:대기|예비|후보|잔여|최소).*(?:인원|정원|현황)|^(?:대기|예비|후보|잔여)[자석]?수?`,
    ],
    ["applied", "(?:접수|신청|예약|등록|현재)(?:인원|자)수?|현재?원"],
    ["seats", "(?:정원|인원)수?"],
    ["selection", `(?:선정|선발|${APPLY})(?:방법|방식|유형|구분)`],
    ["venue", "장소|^(?:강의실|교육장|위치)"],
    ["state", "상태|여부"],
    ["subject", "분야|분류|카테고리"],
    ["phone", "문의(?:처|전화)?|연락처|전화번호"],
    ["description", `(?:^|${COURSE}|상세|세부)(?:내용|소개|개요|설명|목표)`],
    ["applying", `^${QUALIFIER}*${APPLY}|현황`],
  ] satisfies [Role, string][]
).map(([role, words]) => ({ role, pattern: new RegExp(`(?:${words})$`) }));

const MAX_LABEL_LENGTH = 40;
/** Where one label ends and the next begins: at a mark, or after a head word. */
const BETWEEN_LABELS =
  /[/·,|()[\]+&]|및|(?<=기간|일시|요일|시간|대상|인원|정원|장소|[좌사램]명|수강료)(?=..)(?!시작|종료|마감|연령)/;

export const isCountRole = (role?: Role): boolean =>
  /^(seats|applied|waiting|applying)$/.test(role ?? "");

/** What a text such as `접수 기간 :` or `접수기간/교육기간` announces; nothing if it is no label. */
export function labelsOf(text: string): Label[] {
  if (text.length > MAX_LABEL_LENGTH || /\d(?! ?차)/.test(text)) return [];
  const labels = text
    .replace(/(?<=신청|접수)\s+(?=정원|모집|대기)/g, "/")
    .replace(/\(.\)|\s/g, "")
    .split(BETWEEN_LABELS)
    .map((part) => part.replace(/[^가-힣\d]/g, ""))
    .filter(Boolean)
    .map((words): Label => {
      return { words, role: HEAD_WORDS.find(({ pattern }) => pattern.test(words))?.role };
    });
  labels.forEach((label, index) => {
    // In `접수기간/시간` the hours are those of the period before them.
    if (label.role === "hours" && labels[index - 1]?.role === "applyPeriod") {
      label.role = "applyHours";
    }
  });
  const known = labels.filter(({ role }) => role);
  if (known.length === 0) return [];
  const isOne = known.length === 1 && !isCountRole(known[0]!.role);
  return isOne ? [{ role: known[0]!.role, words: text.replace(/[:：[\]]/g, "").trim() }] : labels;
}
