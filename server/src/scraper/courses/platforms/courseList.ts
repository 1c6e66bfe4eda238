import type { CheerioAPI } from "cheerio";
import type { InstitutionSource } from "../../../config/institutionSource";
import { PAGE_PARAMETER } from "../../html/links";
import { pageNumberOf, readPager, withPageNumber } from "../../html/pager";
import { textOf } from "../../html/text";
import { unrecognised, type CourseReader } from "../courseReader";
import { cardItems } from "../labels/cardItems";
import { identifyCourses } from "../labels/courseIdentity";
import type { CourseItem } from "../labels/courseItem";
import { loadCoursePage } from "../labels/coursePage";
import { isEmptyList } from "../labels/emptyList";
import { labelledDetail } from "../labels/labelledDetail";
import { selectedItems } from "../labels/selectedItems";
import { courseTables } from "../labels/tableItems";

const TEMPLATE_MARK = /\{\{|\$\{/;

/** The page's courses, or undefined if it is not a course list. */
function findItems(
  $: CheerioAPI,
  { columns, selectors }: InstitutionSource,
  isFirstPage: boolean,
): CourseItem[] | undefined {
  const tables = selectors?.item ? [] : courseTables($, columns);
  const rows = tables.flatMap(({ items }) => items);
  const found = rows.length > 0 || columns || selectors?.item ? rows : cardItems($);
  const items = selectors ? selectedItems($, selectors, found) : found;
  const courses = items.filter(({ texts }) => !TEMPLATE_MARK.test(texts.title!));
  if (items.length > 0) return courses.length > 0 ? courses : undefined;
  return isEmptyList(
    $,
    tables.map(({ table }) => table),
    isFirstPage,
  )
    ? []
    : undefined;
}

/** Any Korean table, card list or definition list of courses, read by its labels. */
export const courseList: CourseReader = {
  firstPage: ({ url }) => ({ url }),
  parseList(page, source, pageNumber) {
    const { url } = page;
    const $ = loadCoursePage(page.text);
    const items =
      findItems($, source, pageNumber === 1) ??
      unrecognised(page, `is not a course list. It begins: "${textOf($("body")).slice(0, 80)}"`);

    const inAddress =
      source.pageParameter ??
      [...new URL(url).searchParams.keys()].find((name) => PAGE_PARAMETER.test(name));
    const number = inAddress ? pageNumberOf(url, inAddress) : pageNumber;
    const pager = readPager($, { url, page: number, parameter: source.pageParameter });
    // With no pager to go by, an address that has a page number is counted up until the list ends.
    const next =
      pager.lastPage === null && inAddress
        ? withPageNumber(url, inAddress, number + 1)
        : pager.next;
    const pageParameter = source.pageParameter ?? pager.parameter;
    return {
      courses: identifyCourses($, items, url, { ...source, pageParameter }),
      next: next ? { url: next } : null,
      pagesAhead: pager.pagesAhead,
    };
  },
  parseDetail: labelledDetail,
};
