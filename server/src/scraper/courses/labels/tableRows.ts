import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";

const MAX_SPAN = 100;

export interface Row {
  element: Element;
  /** One per column: a cell that spans several stands in each. */
  cells: Element[];
}

export function rowsOf($: CheerioAPI, table: Element): Row[] {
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

export const isHeaderRow = ({ element, cells }: Row): boolean =>
  (element.parent as Element).name === "thead" || cells.every(({ name }) => name === "th");
