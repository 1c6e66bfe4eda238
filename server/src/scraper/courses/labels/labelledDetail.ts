import type { CheerioAPI } from "cheerio";
import type { Page } from "../../fetching/page";
import type { CourseTexts } from "../../fields/courseFacts";
import { linkIdentity, linkOf } from "../../html/links";
import { unrecognised } from "../courseReader";
import { cardItems } from "./cardItems";
import { loadCoursePage, MENUS } from "./coursePage";
import { labelledTexts } from "./labelledTexts";

/** Drops the rows that link to another course's page, and any list of linked cards. */
function dropOtherCourses($: CheerioAPI, { url }: Page): void {
  const [ownPath, ownIdentity] = [new URL(url).pathname, linkIdentity(url)];
  for (const anchor of $("a")) {
    const link = linkOf(anchor, url);
    if (!link || new URL(link).pathname !== ownPath || linkIdentity(link) === ownIdentity) continue;
    const row = $(anchor).closest("li, tr");
    if (row.find("table, h1, h2").length === 0) row.empty();
  }
  const cards = cardItems($).filter(({ titleAt }) => $(titleAt).closest("a").length > 0);
  if (cards.length > 1) for (const { element } of cards) $(element).empty();
}

/** A course's own page, read by its labels. */
export function labelledDetail(page: Page): CourseTexts {
  const $ = loadCoursePage(page.text);
  $(MENUS).remove();
  dropOtherCourses($, page);
  // Any button on the page could pass for a state, and the list has the title.
  const { state: _state, title: _title, ...texts } = labelledTexts($("body")[0] ?? $("html")[0]!);
  // A maintenance notice has a period too, so one label alone proves little.
  if (Object.keys(texts).length < 2 && !texts.applyPeriod)
    unrecognised(page, "is not a course's page");
  return texts;
}
