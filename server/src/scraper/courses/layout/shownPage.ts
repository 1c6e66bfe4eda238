import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import { datesIn } from "../../fields/calendarDays";
import { hiddenElements } from "../../html/hidden";
import { loadHtml } from "../../html/loadHtml";
import { textOf } from "../../html/text";
import { readHeadings, type Headings } from "./headings";
import { readPieces, type PageText } from "./pieces";
import { mentionedType } from "./valueTypes";

/** A page as its reader sees it. `$` still has everything, for the pager and for hidden keys. */
export interface ShownPage extends PageText {
  $: CheerioAPI;
  body: Element;
  headings: Headings;
  hidden: Set<Element>;
}

const LONGEST_BADGE = 50;

const hasDates = (text: string): boolean => datesIn(text).length > 0;

/** A closed tab, a folded row or a list that a script reveals is one tap away, unlike a badge. */
function holdsCourses($: CheerioAPI, element: Element): boolean {
  const text = textOf(element);
  const isItem = (): boolean => $(element).find("tr, li").addBack("tr, li").length > 0;
  return /\d[./월-] ?\d/.test(text) && (text.length > LONGEST_BADGE || isItem());
}

export function showPage(text: string, columns?: InstitutionSource["columns"]): ShownPage {
  const $ = loadHtml(text);
  const hidden = new Set([...hiddenElements($)].filter((element) => !holdsCourses($, element)));
  for (const struck of $("del, s, strike")) {
    const beside = [struck.prev, struck.next, struck.next?.next].flatMap((node) => node ?? []);
    // A date or a price that was struck out for a new one is gone; one with no successor still stands.
    const type = mentionedType(textOf(struck));
    const isReplaced =
      type === "fee"
        ? mentionedType(textOf(beside)) === type
        : hasDates(textOf(struck)) && hasDates(textOf(beside));
    if (isReplaced) hidden.add(struck);
  }
  const body = $("body")[0] ?? $("html")[0]!;
  const headings = readHeadings($, columns);
  return { $, body, headings, hidden, ...readPieces(body, hidden, headings) };
}
