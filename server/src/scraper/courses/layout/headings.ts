import type { CheerioAPI } from "cheerio";
import { isTag, type Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import { textOf } from "../../html/text";
import { labelsOf, type Label, type Role } from "./labels";

const MAX_SPAN = 100;
const MAX_HEADINGS = 20;

/** The labels over a run of values. Values share a scope when they share this object. */
export interface Scope {
  labels: Label[];
}

/** One course's cells under a row of headings. They may span rows, or take several. */
export interface HeadedRow {
  element: Element;
  cells: Element[];
  /** The same for rows under the same headings. */
  header: string;
}

export interface Headings {
  ofCell: Map<Element, Scope>;
  rows: Map<Element, HeadedRow>;
  /** The rows of headings themselves, each with its labels. */
  headers: Map<Element, Label[]>;
}

export const childrenOf = ({ children }: Element): Element[] => children.filter(isTag);

/** Equal for elements that are styled alike: their tag and their first class, less its number. */
export const shapeOf = ({ name, attribs }: Element): string =>
  `${name}.${attribs.class?.trim().split(/\s/)[0]!.replace(/\d+/g, "") ?? ""}`;

/** A row with one cell per column: a cell that spans several stands in each. */
interface Line {
  element: Element;
  cells: Element[];
}

interface Table {
  header: Line[];
  body: Line[];
}

function gridOf(rows: Element[]): Line[] {
  const lines = rows.map((element): Line => ({ element, cells: [] }));
  const spanOf = (cell: Element, name: string): number =>
    Math.min(Math.max(Number(cell.attribs[name]) || 1, 1), MAX_SPAN);
  lines.forEach(({ element, cells }, index) => {
    let column = 0;
    for (const cell of childrenOf(element)) {
      while (cells[column]) column++;
      if (column >= MAX_SPAN || /^(input|script|form)$/.test(cell.name)) continue;
      for (const line of lines.slice(index, index + spanOf(cell, "rowspan"))) {
        for (let offset = 0; offset < spanOf(cell, "colspan"); offset++)
          line.cells[column + offset] = cell;
      }
    }
  });
  return lines;
}

/** A table that has its headings down the side and a course in each column, set upright. */
function turnedTable([top, ...lines]: Line[]): Table | undefined {
  const roleOf = (cell?: Element): Role | undefined => labelsOf(textOf(cell))[0]?.role;
  const [corner, ...names] = top?.cells ?? [];
  // Under a corner such as `구분`, the columns may as well be terms or groups: `1기`, `관내`.
  const isTerm = (cell: Element): boolean => /^(\d+ ?[차기]|\S{2})$/.test(textOf(cell));
  const isTurned =
    new Set(names).size > 1 &&
    !names.some(roleOf) &&
    (roleOf(corner) ? roleOf(corner) === "title" : !names.some(isTerm)) &&
    lines.every(({ cells }) => cells.filter(Boolean).length === top!.cells.length) &&
    lines.filter(({ cells }) => roleOf(cells[0])).length > lines.length / 2;
  if (!isTurned) return undefined;
  const [side, ...body] = top!.cells.map((element, column) => ({
    element,
    cells: [element, ...lines.map(({ cells }) => cells[column]!)],
  }));
  return { header: [side!], body };
}

function headingText(cell?: Element): string {
  return (
    textOf(cell) || (cell ? (cell.attribs.alt ?? childrenOf(cell).map(headingText).join(" ")) : "")
  );
}

/** A column's labels. Under a heading that spans others, the two are read together if they can be. */
function columnLabels(header: Line[], column: number): Label[] {
  const texts = [...new Set(header.map(({ cells }) => cells[column]))].map(headingText);
  const readings = [texts.join(" "), ...texts.toReversed()].map(labelsOf);
  return (
    readings.find(({ length }) => length === 1) ?? readings.findLast(({ length }) => length) ?? []
  );
}

/** Plain cells head a list when all are labels, or when most are and one names its title. */
function readsAsHeader(cells: Element[]): boolean {
  const isShort = (cell: Element): boolean =>
    cell.children.length < 6 && /^\D{0,30}$/.test(textOf(cell));
  if (cells.length < 3 || cells.length > MAX_HEADINGS || !cells.every(isShort)) return false;
  const roles = cells.flatMap((cell) => labelsOf(textOf(cell))[0]?.role ?? []);
  return (
    roles.length === cells.length || (roles.length > cells.length / 2 && roles.includes("title"))
  );
}

const spansOf = ({ element }: Line): string =>
  childrenOf(element)
    .map(({ attribs }) => `${attribs.colspan ?? 1}x${attribs.rowspan ?? 1}`)
    .join();

/** The rows after a row of headings that is not in their table: those with as many cells. */
function rowsAfter(header: Element, width: number): Element[] {
  const partsOf = (element: Element): Element[] =>
    childrenOf(element).filter(({ name }) => !/^(caption|colgroup)$/.test(name));
  const rowsIn = (element: Element, depth = 0): Element[] => {
    const inner = depth < 4 ? partsOf(element).map((part) => rowsIn(part, depth + 1)) : [];
    const isRow = inner.length === width && !inner.every(({ length }) => length > 0);
    return isRow ? [element] : inner.flat();
  };
  const isOnlyPart = ({ parent }: Element): boolean =>
    !!parent && isTag(parent) && parent.children.length < 10 && partsOf(parent).length === 1;
  let outer = header;
  while (isOnlyPart(outer)) outer = outer.parent as Element;
  const rows = [];
  for (let next = outer.next; next; next = next.next) {
    if (!isTag(next)) continue;
    const found = rowsIn(next);
    if (found.length === 0 || readsAsHeader(childrenOf(found[0]!))) break;
    rows.push(found);
  }
  return rows.flat();
}

const isWide = ({ cells }: Line): boolean => new Set(cells).size === 1;

/** The labels of each cell in a line. Neighbours under one heading share a scope. */
function scopesIn({ cells }: Line, columns: Label[][]): Map<Element, Scope> {
  const scopes = new Map<Element, Scope>();
  // In a row of another width, no cell is sure of its heading.
  if (cells.length !== columns.length) return scopes;
  let scope: Scope | undefined;
  for (const cell of new Set(cells.filter(Boolean))) {
    const labels = columns[cells.indexOf(cell)]!;
    if (!scope || !labels[0] || labels[0].words !== scope.labels[0]?.words) scope = { labels };
    scopes.set(cell, scope);
  }
  return scopes;
}

/** Gives the body's cells their headings, and gathers its lines into one row for each course. */
function addTable(found: Headings, { header, body }: Table, pinned?: Label[][]): void {
  // Under two rows of headings, a course may take two rows that are cut the same way.
  const isStacked =
    header.length > 1 &&
    body.every((line, index) => spansOf(line) === spansOf(header[index % header.length]!));
  const labelsUnder = (lines: Line[]): Label[][] =>
    lines[0]!.cells.map((_, column) => columnLabels(lines, column));
  const tiers = pinned
    ? [pinned]
    : (isStacked ? header.map((line) => [line]) : [header]).map(labelsUnder);
  const labels = tiers.flat(2);
  if (labels.length === 0) return;
  for (const { element } of header) found.headers.set(element, labels);
  const name = labels.map(({ words }) => words).join();
  // A wide line that alternates with the others holds a course's details, or else its title.
  const wideTurn = labels.some(({ role }) => role === "title" || role === "group") ? 1 : 0;
  const alternates = body.every((line, index) => isWide(line) === (index % 2 === wideTurn));
  const height = isStacked ? header.length : alternates ? 2 : 1;

  let row: HeadedRow | undefined;
  body.forEach((line, index) => {
    const { element } = line;
    const cells = [...new Set(line.cells)].filter(Boolean);
    const scopes = isWide(line) && !isStacked ? [] : scopesIn(line, tiers[index % tiers.length]!);
    for (const [cell, scope] of scopes) if (!found.ofCell.has(cell)) found.ofCell.set(cell, scope);

    // A line whose other cells all span from above adds one fact, such as a second round.
    const [fresh, ...more] = cells.filter(({ parent }) => parent === element);
    const addsOneFact =
      fresh && !more[0] && !isWide(line) && found.ofCell.get(fresh)?.labels[0]?.role !== "title";
    const continued = index % height > 0 || addsOneFact ? row : undefined;
    if (continued) continued.cells.push(...(fresh ? [fresh, ...more] : []));
    else row = isWide(line) && height === 1 ? undefined : { element, cells, header: name };
    found.rows.set(element, row && !continued ? row : { element, cells: [], header: name });
  });
}

/** Parts a `table`'s lines into its headings and the rest. */
function partTable(lines: Line[]): Table {
  const isHeader = ({ element, cells }: Line): boolean =>
    (element.parent as Element).name === "thead" || cells.every(({ name }) => name === "th");
  const isCaption = (line: Line): boolean =>
    new Set(line.cells).size < 2 && labelsOf(textOf(line.cells[0]))[0]?.role !== "title";
  const firstBody = lines.findIndex((line) => !isHeader(line) && !readsAsHeader(line.cells));
  const header = (firstBody < 0 ? lines : lines.slice(0, firstBody)).filter(
    (line) => !isCaption(line),
  );
  if (firstBody >= 0)
    return { header, body: lines.slice(firstBody).filter((line) => !isHeader(line)) };
  return {
    header,
    body: header[0] ? gridOf(rowsAfter(header[0].element, header[0].cells.length)) : [],
  };
}

/** Finds the rows of headings, in tables or drawn with other elements, and labels the cells below. */
export function readHeadings($: CheerioAPI, columns: InstitutionSource["columns"]): Headings {
  const found: Headings = { ofCell: new Map(), rows: new Map(), headers: new Map() };
  const pinned = columns?.map((words): Label[] => [
    { role: words === "skip" ? "other" : words, words },
  ]);
  for (const element of $("table")) {
    const lines = gridOf($(element).children("thead, tbody").children("tr").toArray());
    const table = (pinned ? undefined : turnedTable(lines)) ?? partTable(lines);
    const fits = pinned
      ? lines.some(({ cells }) => cells.length === pinned.length)
      : table.header[0];
    if (fits) addTable(found, table, pinned);
  }
  for (const element of pinned ? [] : $("div, ul, ol, li, dl, dt, p")) {
    const cells = childrenOf(element);
    const body = readsAsHeader(cells) ? gridOf(rowsAfter(element, cells.length)) : [];
    if (body.length > 0) addTable(found, { header: [{ element, cells }], body });
  }
  return found;
}
