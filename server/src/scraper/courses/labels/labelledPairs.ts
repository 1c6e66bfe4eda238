import { isTag, type Element } from "domhandler";
import { textOf } from "../../html/text";

/** A `th` or `dt` and the cells that it names. */
export interface Pair {
  term: Element;
  values: Element[];
}

function nextElement({ next }: Element): Element | undefined {
  while (next && !isTag(next)) next = next.next;
  return next && isTag(next) ? next : undefined;
}

export function pairBeside(term: Element): Pair | undefined {
  const value = /^(th|dt)$/.test(term.name) ? nextElement(term) : undefined;
  if (!value || !/^(td|dd)$/.test(value.name)) return undefined;
  const values = [value];
  // Further rounds or class days follow as definitions of their own.
  for (let more = nextElement(value); more?.name === "dd"; more = nextElement(more)) {
    if (!/^(\d차|\d{1,4}[./년월-])/.test(textOf(more))) break;
    values.push(more);
  }
  return { term, values };
}

const childrenOf = ({ children }: Element): Element[] => children.filter(isTag);

/** The columns of a table that has a row of headings. Only a single row gives them values. */
export function pairsBelow(table: Element): Pair[] {
  const [terms = [], ...rows] = childrenOf(table)
    .filter(({ name }) => name === "thead" || name === "tbody")
    .flatMap(childrenOf)
    .map(childrenOf);
  if (terms.length < 2 || terms.some(({ name }) => name !== "th")) return [];
  const cells = rows.length === 1 && rows[0]!.length === terms.length ? rows[0]! : [];
  return terms.map((term, column) => ({ term, values: cells.slice(column, column + 1) }));
}
