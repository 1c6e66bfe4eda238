import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import { textOf } from "../../html/text";
import { cellParts } from "./cellParts";
import { labelledTexts } from "./labelledTexts";
import { isPeriodLabel, labelsOf, type Label, type LabelledValue } from "./labels";

/** Under a heading that names several fields, labels in the cell are surer than positions. */
function sharedCell(cell: Element, labels: Label[]): LabelledValue[] {
  const { state: _state, ...labelled } = labelledTexts(cell);
  const values = Object.entries(labelled) as LabelledValue[];
  const parts = cellParts(cell, labels);
  return values.length > 0 && !labels.includes("applied") ? values : parts;
}

/** A column headed only `기간` or `일정` often labels the two periods itself. */
function periodsLabelledIn(cell: Element, heading: Label): LabelledValue[] | undefined {
  const { applyPeriod, classPeriod = "" } = labelledTexts(cell);
  if (!applyPeriod || (heading.startsWith("apply") && !classPeriod)) return undefined;
  return [
    ["applyPeriod", applyPeriod],
    ["classPeriod", classPeriod],
  ];
}

function plainValue($: CheerioAPI, cell: Element, heading: Label): string {
  // For narrow screens, sites repeat the heading inside each cell.
  const repeatsHeading = (child: Element): boolean =>
    child !== cell &&
    heading !== "state" &&
    labelsOf(textOf(child)).join() === heading &&
    !/\d/.test(textOf(child));
  return textOf(cell, repeatsHeading) || textOf(cell) || ($(cell).find("img").attr("alt") ?? "");
}

/** Pairs the labels of a column with their parts of one cell. */
export function cellValues($: CheerioAPI, cell: Element, labels: Label[]): LabelledValue[] {
  if (new Set(labels).size > 1) return sharedCell(cell, labels);
  const [label] = labels;
  if (!label || label === "title") return [];
  const periods = isPeriodLabel(label) ? periodsLabelledIn(cell, label) : undefined;
  return periods ?? [[label, plainValue($, cell, label)]];
}
