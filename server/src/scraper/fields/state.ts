import { foldText } from "@local-courses/core/rules/searchText";
import type { CourseFacts } from "@local-courses/core/schemas/course";

type SourceState = CourseFacts["sourceState"];

/** The first that matches wins: `대기접수` is a waiting list, and `접수대기` is not yet open. */
const STATES: [RegExp, SourceState][] = [
  [/폐강|(강좌|강의|교육|행사|수업|운영|개설)취소|^취소됨?$/, "cancelled"],
  [/^(접수|신청|모집)중대기자?(마감|명)?$/, "open"],
  [/대기자?(접수|신청|모집)?(마감|종료|불가)/, "closed"],
  [
    /(?<!접수|신청|모집|교육|강좌|운영)대기(자|접수|신청|모집|예약|가능|등록)|(후보|예비)자?(접수|신청|모집)|(접수|신청)대기자/,
    "waitlist",
  ],
  [/(접수|신청|모집|예약)(대기|예정|준비|(시작)?전(?!화))|오픈예정|안내중/, "upcoming"],
  [
    /마감임박|마감예정|오늘마감|(접수|신청|모집|예약)(중(?![지단])|가능|진행)|추가(접수|모집)(?!마감|종료)/,
    "open",
  ],
  [
    /마감|종료|완료|중지|중단|불가|만료|매진|초과|취소|(교육|강좌|강의|수업|운영|수강|학습)(진행)?(중|대기)|추첨(중|대기)/,
    "closed",
  ],
  [/^대기중$|준비|^예정$/, "upcoming"],
  [/^대기/, "waitlist"],
  [/(신청|접수|예약)(하기)?$|^모집$|^진행중$|^(상시|수시)(접수|모집)?$/, "open"],
];

const STATE_BADGE =
  /^(?:접수|신청|모집|예약|대기자?|후보|매진|추가|정원|인원|기간|교육|강좌|강의|수업|수강|행사|운영|온라인|인터넷|방문|현장|전화|오늘|일시|진행|안내|추첨|준비|예정|가능|불가|마감|임박|종료|완료|중지|취소|초과|폐강|하기|중|전)+$/;

/** Whatever is applied for or awaited, as in `참가신청` and `오픈예정`. */
const ONE_WORD_BADGE = /^[가-힣]{2}(신청|접수|예정)(하기)?$/;

const letters = (text: string): string => foldText(text.slice(0, 60)).replace(/[^가-힣]/g, "");

/** What the source itself says about registration. */
export function parseState(text = ""): SourceState {
  const word = letters(text);
  return STATES.find(([pattern]) => pattern.test(word))?.[1] ?? null;
}

export const isBareWait = (text = ""): boolean => letters(text) === "대기";

/** The text is a state and nothing else, as on a badge or a button. */
export const isStateBadge = (text: string): boolean =>
  text.length <= 14 &&
  !/[\da-z]/i.test(text) &&
  (STATE_BADGE.test(letters(text)) || ONE_WORD_BADGE.test(text)) &&
  parseState(text) !== null;

export function parseSelection(text: string): CourseFacts["selection"] {
  const word = /추첨|선착/.exec(text)?.[0];
  return word ? (word === "추첨" ? "lottery" : "firstCome") : null;
}
