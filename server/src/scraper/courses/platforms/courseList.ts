import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { Page } from "../../fetching/page";
import { nextPage } from "../../html/nextPage";
import { textOf } from "../../html/text";
import { SourceFailure } from "../../SourceFailure";
import { unrecognised, type CourseReader } from "../courseReader";
import { identifyCourses } from "../layout/courseIdentity";
import { readCoursePage } from "../layout/coursePage";
import {
  awaitsScript,
  hasUnreadCourses,
  saysEmpty,
  TEMPLATE_MARK,
  TROUBLE,
} from "../layout/emptyList";
import { readListPage } from "../layout/listPage";
import { showPage, type ShownPage } from "../layout/shownPage";

function endsInsideTable(html: string): boolean {
  const lastTable = html.lastIndexOf("<table");
  return lastTable >= 0 && !/<\/(table|body|html)/i.test(html.slice(lastTable));
}

/** Throws unless a page with no course is an empty list. One past the end may still show a count. */
function checkEmpty(page: Page, shown: ShownPage, isFirstPage: boolean): void {
  if (isFirstPage && awaitsScript(shown)) {
    throw new SourceFailure(
      "scripted",
      `${page.url} draws its list by script. Find the request that the script makes, and read that with the "json-list" reader`,
    );
  }
  if (!saysEmpty(shown) || (isFirstPage && hasUnreadCourses(shown))) {
    unrecognised(page, `is not a course list. It begins: "${textOf(shown.body).slice(0, 80)}"`);
  }
}

/** Any Korean table or card list of courses. `layout/weights.ts` says how it is read. */
export const courseList: CourseReader = {
  firstPage: ({ url }) => ({ url }),
  parseList(page, source, pageNumber, now) {
    const shown = showPage(page.text, source.columns);
    const { items: found, warnings } = readListPage(shown, source, koreaDay(now));
    // A notice of an outage has a heading and a period too.
    const isNotice =
      found.length === 1 &&
      !found[0]!.texts.applyPeriod &&
      !found[0]!.texts.state &&
      TROUBLE.test(found[0]!.texts.title!);
    const items = isNotice ? [] : found.filter(({ texts }) => !TEMPLATE_MARK.test(texts.title!));
    if (items.length === 0) checkEmpty(page, shown, pageNumber === 1);
    if (endsInsideTable(page.text)) unrecognised(page, "is cut off in the middle of a table");

    const { pageParameter, ...paging } = nextPage(shown.$, page, pageNumber, source.pageParameter);
    const courses = identifyCourses(shown.$, items, page.url, { ...source, pageParameter });
    return { courses, warnings, ...paging };
  },
  parseDetail: readCoursePage,
};
