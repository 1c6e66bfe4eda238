import type { CheerioAPI } from "cheerio";
import { isTag, isText, type AnyNode, type Element } from "domhandler";
import { cleanText, isBlock, isUnseen, textOf } from "../../html/text";
import { labelledTexts } from "./labelledTexts";
import { labelsOf, type Label } from "./labels";

function rawLines(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/\s+/g, " ");
  if (!isTag(node) || isUnseen(node)) return "";
  const inner = node.children.map(rawLines).join("");
  return isBlock(node) ? `\n${inner}\n` : inner;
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

/** Pairs the labels of a column with their parts of one cell. */
export function splitCell($: CheerioAPI, cell: Element, labels: Label[]): [Label, string][] {
  const [label, second] = labels;
  if (!label || (label === "title" && !second)) return [];
  if (second && labels.some((one) => one !== label)) {
    const labelled = Object.entries(labelledTexts(cell)).filter(([column]) => column !== "state");
    if (labelled.length > 0) return labelled as [Label, string][];
    const parts = [linesOf(cell), textOf(cell).split(" / ")].find(
      ({ length }) => length === labels.length,
    );
    if (parts) return labels.map((one, index) => [one, parts[index]!]);
    // Which part is which cannot be told, and a class date must never pass for a deadline.
    return labels.some((one) => one.startsWith("apply") || one === "title")
      ? []
      : labels.map((one) => [one, textOf(cell)]);
  }

  // A column headed only `기간` or `일정` often labels the two periods itself.
  const { applyPeriod, classPeriod } = /Period|^when$|^period$/.test(label)
    ? labelledTexts(cell)
    : ({} as Record<string, undefined>);
  if (applyPeriod && classPeriod)
    return [
      ["applyPeriod", applyPeriod],
      ["classPeriod", classPeriod],
    ];
  if (applyPeriod && label !== "applyPeriod") return [["applyPeriod", applyPeriod]];
  // For narrow screens, sites repeat the heading inside each cell.
  const repeatsHeading = (child: Element): boolean =>
    child !== cell &&
    label !== "state" &&
    labelsOf(textOf(child)).join() === label &&
    !/\d/.test(textOf(child));
  return [
    [
      label,
      textOf(cell, repeatsHeading) || textOf(cell) || ($(cell).find("img").attr("alt") ?? ""),
    ],
  ];
}
