import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import type { CourseTexts } from "../../fields/courseFacts";
import { textOf } from "../../html/text";
import { SourceFailure } from "../../SourceFailure";
import { splitCell } from "./cellValues";
import { hasPeriod, type CourseItem } from "./courseItem";
import { titleElement, titleText } from "./courseTitle";
import { addText, labelledTexts } from "./labelledTexts";
import { labelsOf, type Label } from "./labels";

const MAX_SPAN = 100;
const TROUBLE = /점검|오류|장애|로그인|권한|불러오|로딩|잠시|error|loading/i;
const OF_COURSES = /^(apply(Period|Start|End)|class(Period|Start)|when|period|seats|state)$/;

interface Row {
  element: Element;
  /** One per column: a cell that spans several stands in each. */
  cells: Element[];
}

function rowsOf($: CheerioAPI, table: Element): Row[] {
  const parts = $(table).children("thead, tbody").children("tr").toArray();
  const rows = parts.map((element): Row => ({ element, cells: [] }));
  const spanOf = (cell: Element, name: string): number =>
    Math.min(Math.max(Number(cell.attribs[name]) || 1, 1), MAX_SPAN);
  rows.forEach(({ element, cells }, index) => {
    let column = 0;
    for (const cell of $(element).children("th, td")) {
      while (cells[column]) column++;
      if (column >= MAX_SPAN) break;
      for (const row of rows.slice(index, index + spanOf(cell, "rowspan"))) {
        for (let offset = 0; offset < spanOf(cell, "colspan"); offset++)
          row.cells[column + offset] = cell;
      }
    }
  });
  return rows;
}

const isHeaderRow = ({ element, cells }: Row): boolean =>
  (element.parent as Element).name === "thead" || cells.every(({ name }) => name === "th");

/** Each column's labels. Under a heading that spans others, such as `기간`, the lower one counts. */
function headerLabels(header: Row[]): Label[][] {
  return (header[0]?.cells ?? []).map((_, column) => {
    const texts = [...new Set(header.map(({ cells }) => cells[column]))].map((cell) =>
      textOf(cell),
    );
    const readings = [texts.join(" "), texts.toReversed().join(" "), ...texts.toReversed()].map(
      labelsOf,
    );
    return readings.find((labels) => labels.length === 1) ?? readings[0]!;
  });
}

function readRow($: CheerioAPI, { element, cells }: Row, columns: Label[][]): CourseItem {
  const texts: CourseTexts = {};
  let titleAt: Element | undefined;
  columns.forEach((labels, column) => {
    const cell = cells[column];
    if (!cell || cell === cells[column - 1]) return;
    if (labels.includes("title") && !titleAt) {
      titleAt = titleElement($, cell) ?? cell;
      texts.title = titleText(titleAt);
    }
    for (const [label, value] of splitCell($, cell, labels)) addText(texts, label, value);
  });
  // Labels inside the cells fill what the headings leave open.
  const { title: _title, ...labelled } = labelledTexts(element);
  return { element, titleAt, texts: { ...labelled, ...texts } };
}

function readTable(
  $: CheerioAPI,
  table: Element,
  pinned: InstitutionSource["columns"],
): CourseItem[] | undefined {
  const rows = rowsOf($, table);
  const firstBody = rows.findIndex((row) => !isHeaderRow(row));
  const header = rows.slice(0, firstBody < 0 ? undefined : firstBody);
  // Older sites head their tables with plain cells.
  if (header.length === 0 && rows[0] && headerLabels([rows[0]]).flat().length >= 3)
    header.push(rows[0]);

  const columns =
    pinned?.map((column) => (column === "skip" ? [] : [column])) ?? headerLabels(header);
  const labels = columns.flat();
  const fits = pinned
    ? rows.some(({ cells }) => new Set(cells).size === pinned.length)
    : labels.includes("title") && labels.some((label) => OF_COURSES.test(label));
  if (!fits) return undefined;

  const body = rows.slice(header.length).filter((row) => !isHeaderRow(row));
  const filled = body.filter(({ cells }) => new Set(cells).size > 1);
  const message = textOf(body.map(({ element }) => element));
  if (filled.length === 0) return TROUBLE.test(message) ? undefined : [];

  const misfit = filled.find(({ cells }) => cells.length !== columns.length);
  const items = filled.map((row) => readRow($, row, columns)).filter(({ texts }) => texts.title);
  // Pinned columns fit any table of their width, such as a calendar, so the values must agree.
  if (pinned && !items.some(({ texts }) => hasPeriod(texts))) return undefined;
  if (misfit || items.length === 0) {
    const found = misfit
      ? `a row of ${misfit.cells.length} cells under ${columns.length} columns`
      : "no titles";
    throw new SourceFailure("unrecognised", `The course table has ${found}`);
  }
  return items;
}

/** The rows of every course table on the page, or undefined if it has no such table. */
export function tableItems(
  $: CheerioAPI,
  pinned: InstitutionSource["columns"],
): CourseItem[] | undefined {
  const tables = $("table")
    .toArray()
    .map((table) => readTable($, table, pinned));
  return tables.some(Boolean) ? tables.flatMap((items) => items ?? []) : undefined;
}
