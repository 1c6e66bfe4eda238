import { ageMentions, SENIOR } from "./ageMentions";
import { plainSpelling } from "./spelling";

const MAX_FEE = 100_000_000;
const NUMERALS = "일이삼사오육칠팔구";
const COUNT = String.raw`(?:\d[\d,.]{0,12}|[${NUMERALS}])`;
const AMOUNT = String.raw`(?<![\d,.])(?=\d|(?<![가-힣])[${NUMERALS}]?[만천])(?:${COUNT}? ?만 ?)?(?:${COUNT}? ?천 ?)?(?:\d[\d,.]{0,12} ?)?원`;
const EXTRA = "(?:(?:재료|교구|실습|대여|답사|입장|보증|부담)[비료금]|교재[비료]?)";
const EXTRA_COST = new RegExp(
  String.raw`(?<!수강료 ?[및·,] ?)${EXTRA}[^\d(),/]{0,8}?(?:${AMOUNT}|무료|없음)|${AMOUNT} ?\(${EXTRA}\)`,
  "g",
);
/** The word before a price that is everyone's: a name for the fee, a unit, or "all". */
const FOR_ALL =
  /(?:[료비금액당]|비용|가격|수강|참[가여]|교육|강좌|과정|프로그램|일반인?|기본|선착순|누구나|모두|전체|월|분기|학기|\d ?[회인주명기])[은는]?$/;
const PRICE = new RegExp(
  String.raw`무 ?료(?! ?아[님닙])|무상|free|(?:수강료|참가비|비용)[ :]*없음|${AMOUNT}|₩ ?[\d,]+`,
  "gi",
);
const BARE_NUMBER = /^(?:(?:유료|수강료|참가비)[ :(]*)?(\d[\d,.]*)(?:$| ?(?:[(/)]|krw))/i;

function wonOf(amount: string): number {
  const digits = amount
    .replace(/[가-힣]/g, (word) => String(NUMERALS.indexOf(word) + 1 || word))
    .replace(/[, ₩원]|\.(?=\d{3}(?!\d))/g, "");
  const [, tenThousands, thousands, ones] =
    /^(?:([\d.]*)만)?(?:([\d.]*)천)?([\d.]*)$/.exec(digits) ?? [];
  const times = (count: string | undefined, unit: number): number =>
    count === undefined ? 0 : Number(count || 1) * unit;
  return times(tenThousands, 10_000) + times(thousands, 1000) + Number(ones);
}

const isFree = (price: string): boolean => !/[\d원]/.test(price);

const wordsOf = (text: string): string => text.replace(/[^\p{L}\d]+/gu, " ").trim();

/** Seniors' prices are discounts; a price for children or adults may be the only one there is. */
function isAgeGroup(label: string): boolean {
  const [only] = ageMentions(label, "2000-01-01");
  return only?.from === 0 && only.to === label.length && only.high < SENIOR;
}

/** The first price that is not one group's, as `한부모가족 : 무료` and `관내 주민 무료` are. */
function generalPrice(text: string): string | undefined {
  const prices = [...text.matchAll(PRICE)];
  return prices.find(({ 0: price, index }, position) => {
    if (text.startsWith("유료") && isFree(price)) return false;
    const earlier = prices[position - 1];
    const before = text.slice(earlier ? earlier.index + earlier[0].length : 0, index);
    const clause = before.split(/[,/;※]/).at(-1)!;
    // In `수급자 (의료) : 무료` the bracket belongs to the group, so both parts must be general.
    const parts = clause.split(/\((?=.*\))/).map(wordsOf);
    if (parts.every((part) => !part || FOR_ALL.test(part))) return true;
    if (isFree(price)) return false;
    return !clause.includes(":") || (prices.length === 1 && isAgeGroup(wordsOf(clause)));
  })?.[0];
}

/** The tuition in won, without materials; null where the text states none for everyone. */
export function parseFee(written: string | undefined): number | null {
  const text = plainSpelling(written).replace(EXTRA_COST, "");
  if (/^없음/.test(text)) return 0;
  const price = BARE_NUMBER.exec(text)?.[1] ?? generalPrice(text);
  if (price === undefined) return null;
  const fee = isFree(price) ? 0 : wonOf(price);
  return Number.isInteger(fee) && fee <= MAX_FEE ? fee : null;
}
