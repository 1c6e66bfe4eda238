import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import { textOf } from "../../html/text";
import { MENUS } from "./coursePage";

const SAYS_EMPTY =
  /(강좌|강의|프로그램|교육|행사|과정|게시물|자료|데이터|내역|검색 ?결과)[이가은는]? ?(없습니다|존재하지 않습니다|없어요|없음)/;
const TROUBLE =
  /점검|오류|에러|장애|권한|불러오|로딩|잠시|찾을 수 없|(조회|검색) ?중|error|loading/i;
const HIDDEN =
  "[hidden], [style*='display:none'], [style*='display: none'], [v-if], [v-else], [v-show], [ng-if], [ng-show], .hidden, .hide, .d-none";
const DATE_RANGE = /\d[./월-] ?\d\d?[^~∼]{0,16}[~∼] ?\d{1,4}[./년월-]/g;
const COUNTS_SOME = /(총|전체)[가-힣 :]{0,8}[1-9][\d,]* ?(건|개(?![가-힣]))/;
const FETCHES = /\.ajax\(|\$\.(post|get|getJSON)\(|fetch\(|axios|XMLHttpRequest/;

/** A table with no rows and no message may be waiting for a script to fill it. */
function awaitsScript($: CheerioAPI, table: Element): boolean {
  const scripts = $("script");
  const body = $(table).children("tbody");
  if (scripts.length === 0 || textOf(body.find("td")) !== "") return false;
  return body.is("[id]") || FETCHES.test(scripts.text());
}

/**
 * Whether a page on which no course was found shows an empty list, and not a fault or a list of an
 * unknown layout. `tables` are its course tables. A later page may be past the list's end, so it
 * may still show the list's count.
 */
export function isEmptyList($: CheerioAPI, tables: Element[], isFirstPage: boolean): boolean {
  const unshown = new Set<unknown>($(`${MENUS}, ${HIDDEN}`));
  const shown = textOf($("body"), (element) => unshown.has(element));
  const unreadCourses = (shown.match(DATE_RANGE) ?? []).length > 1 || COUNTS_SOME.test(shown);
  if (isFirstPage && (unreadCourses || tables.some((table) => awaitsScript($, table))))
    return false;
  if (tables.length > 0) {
    const message = textOf($(tables).find("td"));
    return !TROUBLE.test(message) && !message.includes("로그인");
  }
  const at = shown.search(SAYS_EMPTY);
  const around = `${textOf($("title, h1, h2").contents())} ${shown.slice(Math.max(at - 30, 0), at + 30)}`;
  return at >= 0 && !TROUBLE.test(around.replaceAll("장애인", ""));
}
