import { isTag, isText, type AnyNode, type Element } from "domhandler";
import { datesIn } from "../../fields/calendarDays";
import { plainSpelling } from "../../fields/spelling";
import { cleanText, isBlock, isUnseen, textOf } from "../../html/text";
import { isPeriodLabel, type Label, type LabelledValue } from "./labels";

function rawLines(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/\s+/g, " ");
  if (!isTag(node) || isUnseen(node)) return "";
  const inner = node.children.map(rawLines).join("");
  return isBlock(node) ? `\n${inner}\n` : `${inner} `;
}

/** A cell's lines. A range that is broken at its tilde stays one line. */
const linesOf = (cell: Element): string[] =>
  rawLines(cell)
    .split("\n")
    .map(cleanText)
    .filter(Boolean)
    .join("\n")
    .replace(/\n?~\n?/g, "~")
    .split("\n");

/** The lines that have dates, with a line of two ranges cut between them. */
const periodsIn = (lines: string[]): string[] =>
  lines.map(plainSpelling).flatMap((line) => {
    const dates = datesIn(line);
    if (dates.length !== 4) return dates.length > 0 ? [line] : [];
    return [line.slice(0, dates[2]!.from), line.slice(dates[2]!.from)];
  });

/** Bare numbers stand in the order of their headings; numbers with words explain themselves. */
function splitCounts(text: string, labels: Label[]): LabelledValue[] {
  const numbers = text.match(/\d+(,\d{3})*/g) ?? [];
  const shown = numbers.length < labels.length ? labels.filter((one) => one !== "waiting") : labels;
  if (numbers.length < shown.length || /[가-힣]{2}/.test(text)) return [["seats", text]];
  return shown.map((label, index) => [label, numbers[index]!]);
}

/** Gives each label of a heading such as `접수기간/교육기간` its part of the cell, by position. */
export function cellParts(cell: Element, labels: Label[]): LabelledValue[] {
  const text = textOf(cell);
  if (new Set(labels).size === 1) return [[labels[0]!, text]];
  if (labels.every((label) => /^(seats|applied|waiting)$/.test(label)))
    return splitCounts(text, labels);

  const lines = linesOf(cell);
  const onlyPeriods = labels.every((label) => isPeriodLabel(label) || label === "applying");
  const parts = [onlyPeriods ? periodsIn(lines) : [], lines, text.split(" / ")].find(
    ({ length }) => length === labels.length,
  );
  if (parts) return labels.map((label, index) => [label, parts[index]!]);
  // Which part is which cannot be told, and a class date must never pass for a deadline.
  return labels.some((label) => label.startsWith("apply") || label === "title")
    ? []
    : labels.map((label) => [label, text]);
}
