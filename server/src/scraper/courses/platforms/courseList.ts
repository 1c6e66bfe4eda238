import type { CheerioAPI } from "cheerio";
import type { InstitutionSource } from "../../../config/institutionSource";
import { nextPage } from "../../html/nextPage";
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

    const { pageParameter, ...paging } = nextPage($, page, pageNumber, source.pageParameter);
    return { courses: identifyCourses($, items, url, { ...source, pageParameter }), ...paging };
  },
  parseDetail: labelledDetail,
};
