import type { CheerioAPI } from "cheerio";
import { datesIn } from "../../fields/calendarDays";
import { loadHtml } from "../../html/loadHtml";
import { textOf } from "../../html/text";

export const MENUS =
  "nav, footer, aside, body > header, #header, #footer, #gnb, #lnb, #snb, .gnb, .lnb, .snb";

/** Parses a list or a course's page, less the dates that were struck out for new ones. */
export function loadCoursePage(text: string): CheerioAPI {
  const $ = loadHtml(text);
  const struck = $("del, s, strike").filter((_, element) => {
    const beside = [element.prev, element.next, element.next?.next].flatMap((node) => node ?? []);
    return datesIn(textOf(element)).length > 0 && datesIn(textOf(beside)).length > 0;
  });
  struck.empty();
  return $;
}
