import type { Element } from "domhandler";
import type { Column, InstitutionSource } from "../../config/institutionSource";
import { readListPage, type CourseItem } from "../../scraper/courses/layout/listPage";
import { showPage } from "../../scraper/courses/layout/shownPage";
import { groupBy } from "../../scraper/courses/layout/tally";
import type { Page } from "../../scraper/fetching/page";
import { ancestorsOf } from "../../scraper/html/ancestors";

/** One place that the courses of a page share. */
export interface ListPart {
  /** Null for what was left unread. */
  field: Column | null;
  /** A selector within the course, to start from in `selectors`. */
  selector: string;
  label: string;
  example: string;
  courses: number;
}

export interface ListAnatomy {
  /** Selectors of the elements that were taken for courses. */
  items: string[];
  parts: ListPart[];
}

/** Names an element by its class, or by its position where that does not tell it from its siblings. */
function stepOf(element: Element, isRepeated = false): string {
  const nameOf = ({ name, attribs }: Element): string =>
    name + (/^[a-z][\w-]*/i.exec(attribs.class ?? "")?.[0].replace(/^/, ".") ?? "");
  const siblings = isRepeated ? [] : element.parent!.children.filter((node) => "attribs" in node);
  const isAlone = siblings.filter((one) => nameOf(one).startsWith(nameOf(element))).length < 2;
  return nameOf(element) + (isAlone ? "" : `:nth-child(${siblings.indexOf(element) + 1})`);
}

function selectorOf(element: Element, { elements: [item, ...rest] }: CourseItem): string {
  const path = [element, ...ancestorsOf(element)];
  const end = path.includes(item!)
    ? path.indexOf(item!)
    : path.findIndex((one) => rest.includes(one)) + 1;
  if (end === 0) return element === item ? "(the item)" : "(above the list)";
  return path
    .slice(0, end)
    .reverse()
    .map((step) => stepOf(step))
    .join(" > ");
}

/** Which part of the first page with courses became which field, and what was left unread. */
export function anatomyOf(
  [page, ...later]: Page[],
  source: InstitutionSource,
  today: string,
): ListAnatomy | undefined {
  if (!page) return undefined;
  const { items } = readListPage(showPage(page.text, source.columns), source, today);
  if (items.length === 0) return anatomyOf(later, source, today);
  const found = items.flatMap((item) =>
    item.values.map((value) => ({
      field: item.used.get(value) ?? null,
      selector: selectorOf(value.element, item),
      label: value.label?.words ?? "",
      example: value.text,
    })),
  );
  const parts = groupBy(found, ({ field, selector, label }) => `${field} ${label || selector}`);
  const selectors = items.map(({ elements: [item] }) =>
    [item!.parent as Element, item!].map((step) => stepOf(step, true)).join(" > "),
  );
  return {
    items: [...new Set(selectors)],
    parts: parts.map((alike) => ({ ...alike[0]!, courses: alike.length })),
  };
}
