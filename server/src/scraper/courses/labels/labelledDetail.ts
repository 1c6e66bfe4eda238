import type { Page } from "../../fetching/page";
import type { CourseTexts } from "../../fields/courseFacts";
import { loadHtml } from "../../html/loadHtml";
import { unrecognised } from "../courseReader";
import { labelledTexts } from "./labelledTexts";

const MENUS =
  "nav, footer, aside, body > header, #header, #footer, #gnb, #lnb, #snb, .gnb, .lnb, .snb";

/** A course's own page, read by its labels. */
export function labelledDetail(page: Page): CourseTexts {
  const $ = loadHtml(page.text);
  $(MENUS).remove();
  // Any button on the page could pass for a state, and the list has the title.
  const { state: _state, title: _title, ...texts } = labelledTexts($("body")[0] ?? $("html")[0]!);
  // A maintenance notice has a period too, so one label alone proves little.
  if (Object.keys(texts).length < 2 && !texts.applyPeriod)
    unrecognised(page, "is not a course's page");
  return texts;
}
