import { plainSpelling } from "./spelling";

const MAX_FEE = 100_000_000;
const AMOUNT = String.raw`(?<![\d,.])(?:[\d,.]+ ?|[일이삼사오]|(?<![가-힣])(?=[만천]))(?:만 ?)?(?:\d?천 ?)?원`;
const EXTRA_COST = new RegExp(
  String.raw`(?:재료|교재|교구|실습|대여|답사|입장|보증|부담)[비료금][^\d(),/]{0,8}?(?:${AMOUNT}|무료|없음)`,
  "g",
);
const PRICE = new RegExp(
  String.raw`무료|무상|free|(?:수강료|참가비|비용)[ :]*없음|${AMOUNT}|₩ ?[\d,]+`,
  "gi",
);

function wonOf(amount: string): number {
  const digits = amount
    .replace(/[일이삼사오]/, (word) => String("일이삼사오".indexOf(word) + 1))
    .replace(/[, ₩원]|\.(?=\d{3}(?!\d))/g, "");
  const [, tenThousands, thousands, ones] =
    /^(?:([\d.]*)만)?(?:([\d.]*)천)?([\d.]*)$/.exec(digits) ?? [];
  const times = (count: string | undefined, unit: number): number =>
    count === undefined ? 0 : Number(count || 1) * unit;
  return times(tenThousands, 10_000) + times(thousands, 1000) + Number(ones);
}

/** The tuition in won, without materials; null where the text does not state it. */
export function parseFee(written: string | undefined): number | null {
  const text = plainSpelling(written).replace(EXTRA_COST, "");
  if (/^없음/.test(text)) return 0;
  const paid = text.startsWith("유료");
  const bare = /^(?:유료[ (]*)?(\d[\d,.]*)(?:$| ?[(/)])/.exec(text)?.[1];
  const price = bare ?? text.match(PRICE)?.find((found) => !paid || /원|₩/.test(found));
  if (price === undefined) return null;
  const fee = /[\d원]/.test(price) ? wonOf(price) : 0;
  return Number.isInteger(fee) && fee <= MAX_FEE ? fee : null;
}
