import { datesIn } from "../../fields/calendarDays";
import { plainSpelling } from "../../fields/spelling";
import { isStateBadge } from "../../fields/state";
import { labelsOf, QUALIFIER, type Label } from "./labels";
import { fits, typeOf, type ValueType } from "./valueTypes";

/** One label or one value. */
export interface Part {
  text: string;
  /** What stands between this text and the one before it. */
  gap: string;
  type: ValueType;
  /** What the part announces; empty for a value. */
  labels: Label[];
}

const WORDS = `(?:${QUALIFIER} ){0,2}(?:(?:[가-힣] ){1,5}[가-힣]|(?:\\d차)?[가-힣][가-힣/]{1,14}(?:\\([^()]{1,6}\\))?)`;
const INLINE_LABEL = new RegExp(
  `(?<![가-힣\\d])(?:[[(] ?)?(${WORDS})(?:(\\]? ?[:：]|\\])|\\)? ?(?=\\d)| )`,
  "g",
);
const IN_RATIO = String.raw`(?<=(?:^|[ (])\d{1,4} ?명?) / \d{1,4}(?:$|[ 명()/])`;
const BEFORE_CLOCK = String.raw`(?<=\d[./-] ?\d\d?\.?(?:\(.\))?) / \d\d?:\d\d(?! ?~ ?\d\d?:)`;
/** A slash parts values, except in `3 / 10`, in `1. 8. / 18:00` and in brackets. */
const SEPARATOR = new RegExp(
  `( ?[|｜│] ?|(?!${IN_RATIO}|${BEFORE_CLOCK}) [/·] )(?![^()]{0,60}\\))`,
);
const BRACKETED_END =
  /^[[(【](?:..[^\])】]{1,8}|마감|종료|폐강)[\])】]|[[(【](?:[^[(【]{3,10}|마감|종료|폐강)[\])】]$/g;
const WORD_BEFORE_RANGE = /^[가-힣]{2,4}(?= \d[^~]{0,30}~)/;
/** Labels that may open a line of words with no colon, as in `대상 성인`. */
const NEEDS_NO_COLON = /^(audience|venue|fee|hours|schedule|other)$/;
const AMOUNT = /^(월 ?)?[\d,]+ ?[명원]?(?=$|[ /(])/;

/** Parts values that share a line: `성인 | 무료`, `[접수중] 도예`, or one range after another. */
function valueParts(line: string, gap: string): Part[] {
  const setApart = (word: string): string => (isStateBadge(word) ? `|${word}|` : word);
  const marked = line.trim().replace(BRACKETED_END, setApart).replace(WORD_BEFORE_RANGE, setApart);
  return marked.split(SEPARATOR).flatMap((whole, index, all): Part[] => {
    if (index % 2 === 1 || (!whole && all.length > 1)) return [];
    const [, end, next] = /~.*~/.test(whole) ? datesIn(whole) : [];
    const plain = next ? plainSpelling(whole) : "";
    const cut = next && !/[가-힣]{2}|~/.test(plain.slice(end!.to, next.from)) ? next.from : 0;
    const text = (cut ? plain.slice(0, cut) : whole).trim();
    const part = { text, gap: all[index - 1] ?? gap, type: typeOf(text), labels: [] };
    return cut ? [part, ...valueParts(plain.slice(cut), " ")] : [part];
  });
}

/** Whether words in running text are a label: a colon says so, or the value after them. */
function isLabel(
  { 0: written, 1: words = "", 2: colon, index, input }: RegExpExecArray,
  label: Label,
): boolean {
  const after = input.slice(index + written.length, index + written.length + 24).trim();
  // A word such as `교육` or `모집` also begins titles: `[모집] 도예`, `부모 교육: 대화법`.
  const isStem = /^(classPeriod|applying|applyEnd)$/.test(label.role!) && !/기간|일/.test(words);
  if (/^\d/.test(after) && typeOf(after) === "dates" && fits("dates", label))
    return label.role !== "applyEnd" || !isStem || !!colon;
  // One in brackets is a remark on the value before it.
  if (index > 0 && /\([^)]*$/.test(input.slice(0, index + 1))) return false;
  const opensLine = index < 3;
  if (colon === "]") return !isStem;
  if (colon) return !isStem || /\d/.test(after) || (opensLine && label.role !== "classPeriod");
  const amount = AMOUNT.exec(after)?.[0];
  if (amount) return fits(typeOf(amount), label);
  return (
    opensLine && words.length < 5 && !after.startsWith("및") && NEEDS_NO_COLON.test(label.role!)
  );
}

/** Cuts a text at its labels, as in `접수 : …`, `[교육] …` or `정원 20명`, and between its values. */
export function partsOf(text: string, gap: string): Part[] {
  const parts: Part[] = [];
  let from = 0;
  function addValue(to?: number): void {
    const value = text.slice(from, to).replace(/^[\s:：]+|[\s|/,·ㆍ•○□■▶*＊※-]{1,9}$/g, "");
    const unclosed = from === 0 || value.includes("(") ? value : value.replace(/\)$/, "");
    if (unclosed) parts.push(...valueParts(unclosed, from > 0 ? " " : gap));
  }
  for (const match of text.matchAll(INLINE_LABEL)) {
    const labels = labelsOf(match[1]!);
    const label = labels.find(({ role }) => role);
    if (!label || label.role === "group" || !isLabel(match, label)) continue;
    addValue(match.index);
    parts.push({ text: match[0].trim(), gap: match.index > 0 ? " " : gap, type: "text", labels });
    from = match.index + match[0].length;
  }
  addValue();
  return parts.length > 0 ? parts : valueParts(text, gap);
}
