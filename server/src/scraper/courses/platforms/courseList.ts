import type { CheerioAPI } from "cheerio";
import { isTag } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import type { Page } from "../../fetching/page";
import {
  linkIdentity,
  linkOf,
  PAGE_PARAMETER,
  scriptCall,
  withoutListState,
} from "../../html/links";
import { loadHtml } from "../../html/loadHtml";
import { pageNumberOf, readPager, withPageNumber } from "../../html/pager";
import { textOf } from "../../html/text";
import { keyOf, unrecognised, type CourseReader, type ListedCourse } from "../courseReader";
import { cardItems, selectedItems } from "../labels/cardItems";
import type { CourseItem } from "../labels/courseItem";
import { labelledDetail } from "../labels/labelledDetail";
import { tableItems } from "../labels/tableItems";

const SAYS_EMPTY =
  /(강좌|강의|프로그램|교육|행사|과정|게시물|자료|데이터|내역|검색 ?결과)[이가은는]? ?(없습니다|존재하지 않습니다|없어요)/;
const LINKS = "a, [onclick]";

function findItems(
  $: CheerioAPI,
  { columns, selectors }: InstitutionSource,
): CourseItem[] | undefined {
  const inTables = selectors?.item ? undefined : tableItems($, columns);
  const found = inTables?.length || columns || selectors?.item ? (inTables ?? []) : cardItems($);
  const items = selectors ? selectedItems($, selectors, found) : found;
  return items.length > 0 || inTables || SAYS_EMPTY.test(textOf($("body"))) ? items : undefined;
}

function toCourse(
  $: CheerioAPI,
  { element, titleAt = element, texts }: CourseItem,
  page: Page,
  source: InstitutionSource,
): ListedCourse {
  const candidates = [
    ...$(titleAt).closest(LINKS).toArray().filter(isTag),
    ...$(titleAt).find(LINKS),
    ...$(element).find(LINKS),
  ];
  const isOwnPage = (url: string | null): boolean =>
    url !== null && linkIdentity(url) !== linkIdentity(page.url);
  const anchor = candidates.find(
    (link) => isOwnPage(linkOf(link, page.url, source.linkTemplate)) || scriptCall(link),
  );
  const url = anchor && linkOf(anchor, page.url, source.linkTemplate);

  if (url && isOwnPage(url)) {
    const ownId = source.idParameter && new URL(url).searchParams.get(source.idParameter);
    const applyUrl = withoutListState(url);
    return {
      texts,
      applyUrl,
      externalId: ownId || linkIdentity(url).replace(/^[^/]*/, ""),
      detail: { url: applyUrl },
    };
  }
  // Of a script call's arguments, the short ones tend to be the page or the row.
  const args = (anchor && scriptCall(anchor)?.args) ?? [];
  const ids = args.filter((argument) => argument.length > 2 && /\d/.test(argument));
  const externalId =
    (ids.length > 0 ? ids : args.slice(0, 1)).join("-") ||
    keyOf(texts.title, texts.classPeriod, texts.audience, texts.schedule);
  return { texts, externalId, applyUrl: source.homepage ?? withoutListState(page.url) };
}

/** Where different courses share one link, their titles tell them apart. */
function withDistinctIds(courses: ListedCourse[]): ListedCourse[] {
  const firstTitles = new Map(
    courses.toReversed().map(({ externalId, texts }) => [externalId, texts.title!]),
  );
  // A page's second, narrow-screen copy of a course may cut its title short.
  const isCopy = ({ externalId, texts }: ListedCourse): boolean =>
    firstTitles.get(externalId)!.startsWith(texts.title!.replace(/ ?(…|\.\.+)$/, ""));
  const shared = new Set(
    courses.filter((course) => !isCopy(course)).map(({ externalId }) => externalId),
  );
  return courses.map((course) =>
    shared.has(course.externalId)
      ? { ...course, detail: undefined, externalId: keyOf(course.externalId, course.texts.title) }
      : course,
  );
}

function nextPageUrl(
  $: CheerioAPI,
  url: string,
  pageNumber: number,
  { pageParameter }: InstitutionSource,
): string | null {
  const parameter =
    pageParameter ??
    [...new URL(url).searchParams.keys()].find((name) => PAGE_PARAMETER.test(name));
  const page = parameter ? pageNumberOf(url, parameter) : pageNumber;
  const { lastPage, next } = readPager($, { url, page, parameter: pageParameter });
  // With no pager to go by, an address that has a page number is counted up until the list ends.
  return lastPage === null && parameter ? withPageNumber(url, parameter, page + 1) : next;
}

/** Any Korean table, card list or definition list of courses, read by its labels. */
export const courseList: CourseReader = {
  firstPage: ({ url }) => ({ url }),
  parseList(page, source, pageNumber) {
    const $ = loadHtml(page.text);
    const items =
      findItems($, source) ??
      unrecognised(page, `is not a course list. It begins: "${textOf($("body")).slice(0, 80)}"`);
    const next = nextPageUrl($, page.url, pageNumber, source);
    return {
      courses: withDistinctIds(items.map((item) => toCourse($, item, page, source))),
      next: next ? { url: next } : null,
    };
  },
  parseDetail: labelledDetail,
};
