import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import { textOf } from "../../html/text";
import { SourceFailure } from "../../SourceFailure";
import { cellValues } from "./cellValues";
import { hasPeriod, type CourseItem } from "./courseItem";
import { titleElement, titleText } from "./courseTitle";
import { labelledTexts } from "./labelledTexts";
import { labelsOf, textsOf, type Label } from "./labels";
import { isHeaderRow, rowsOf, type Row } from "./tableRows";

const OF_COURSES = /^(apply(Period|Round|Start|End)|class(Period|Start)|when|period|seats|state)$/;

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

/** Beside `강좌명`, a column headed `과정` or `프로그램` names a group of courses. */
function titleColumn(header: Row[], columns: Label[][]): number {
  const candidates = columns.flatMap((labels, column) => (labels.includes("title") ? column : []));
  const isName = (column: number): boolean => /명|제목|이름/.test(textOf(header[0]?.cells[column]));
  return candidates.find(isName) ?? candidates[0] ?? -1;
}

/** Reads one course from its rows, each under its own labels. */
function readCourse($: CheerioAPI, rows: Row[], labels: Label[][][], title: number): CourseItem {
  const { element, cells } = rows[0]!;
  const titleAt = cells[title] && (titleElement($, cells[title]) ?? cells[title]);
  const values = rows.flatMap((row, line) =>
    row.cells.flatMap((cell, column) =>
      cell === row.cells[column - 1] ? [] : cellValues($, cell, labels[line]![column] ?? []),
    ),
  );
  // Labels inside the cells fill what the headings leave open.
  const texts = { ...labelledTexts(element), ...textsOf(values) };
  return { element, titleAt, texts: { ...texts, title: titleAt && titleText(titleAt) } };
}

function readBody($: CheerioAPI, header: Row[], body: Row[], columns: Label[][]): CourseItem[] {
  const title = titleColumn(header, columns);
  const height = header.length;
  // Under two rows of headings, a course may take two rows that share its title.
  const stacked =
    height > 1 &&
    body.length % height === 0 &&
    body.every(({ cells }, index) => cells[title] === body[index - (index % height)]!.cells[title]);
  if (!stacked) return body.map((row) => readCourse($, [row], [columns], title));
  const labels = header.map((row) => headerLabels([row]));
  return body.flatMap((_, index) =>
    index % height === 0 ? readCourse($, body.slice(index, index + height), labels, title) : [],
  );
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
  if (filled.length === 0) return [];

  const misfit = filled.find(({ cells }) => cells.length !== columns.length);
  const read = readBody($, header, filled, columns);
  const items = read.filter(({ texts }) => texts.title);
  // Pinned columns fit any table of their width, such as a calendar, so the values must agree.
  if (pinned && !items.some(({ texts }) => hasPeriod(texts))) return undefined;
  const untitled = read.some(({ texts }) => !texts.title && hasPeriod(texts));
  if (misfit || untitled || items.length === 0) {
    const found = misfit
      ? `a row of ${misfit.cells.length} cells under ${columns.length} columns`
      : "a row with no title";
    throw new SourceFailure("unrecognised", `The course table has ${found}`);
  }
  return items;
}

export interface CourseTable {
  table: Element;
  items: CourseItem[];
}

/** The page's course tables, with or without rows. */
export const courseTables = ($: CheerioAPI, pinned: InstitutionSource["columns"]): CourseTable[] =>
  $("table")
    .toArray()
    .flatMap((table) => {
      const items = readTable($, table, pinned);
      return items ? { table, items } : [];
    });
