import { plainSpelling } from "./spelling";

const MAX_FEE = 100_000_000;
const NUMERALS = "일이삼사오육칠팔구";
const COUNT = String.raw`(?:\d[\d,.]{0,12}|[${NUMERALS}])`;
const AMOUNT = String.raw`(?<![\d,.])(?=\d|(?<![가-힣])[${NUMERALS}]?[만천])(?:${COUNT}? ?만 ?)?(?:${COUNT}? ?천 ?)?(?:\d[\d,.]{0,12} ?)?원`;
const EXTRA = "(?:(?:재료|교구|실습|대여|답사|입장|보증|부담)[비료금]|교재[비료]?)";
const EXTRA_COST = new RegExp(
  String.raw`${EXTRA}[^\d(),/]{0,8}?(?:${AMOUNT}|무료|없음)|${AMOUNT} ?\(${EXTRA}\)`,
  "g",
);
/** Free for some is not the fee. */
const WAIVER = /(?:감면|면제|수급자|유공자|장애인|\d세 이상)[^\d(),/]{0,8}무료|무료 ?아[님닙]/g;
const PRICE = new RegExp(
  String.raw`무 ?료|무상|free|(?:수강료|참가비|비용)[ :]*없음|${AMOUNT}|₩ ?[\d,]+`,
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

/** The tuition in won, without materials; null where the text does not state it. */
export function parseFee(written: string | undefined): number | null {
  const text = plainSpelling(written).replace(EXTRA_COST, "").replace(WAIVER, "");
  if (/^없음/.test(text)) return 0;
  const paid = text.startsWith("유료");
  const price =
    BARE_NUMBER.exec(text)?.[1] ?? text.match(PRICE)?.find((found) => !paid || /원|₩/.test(found));
  if (price === undefined) return null;
  const fee = /[\d원]/.test(price) ? wonOf(price) : 0;
  return Number.isInteger(fee) && fee <= MAX_FEE ? fee : null;
}
