import type { Element } from "domhandler";
import { datesIn } from "../../fields/calendarDays";
import { ancestorsOf } from "../../html/ancestors";
import { isFurniture } from "../../html/furniture";
import { seemsHidden } from "../../html/hidden";
import { textOf } from "../../html/text";
import type { Piece } from "./pieces";
import type { ShownPage } from "./shownPage";

const NONE = "[이가은는]? ?(없습니다|존재하지 않습니다|없어요|없음)";
const NO_COURSES = new RegExp(`(강좌|강의|프로그램|교육|행사|과정)${NONE}`);
const NOTHING = new RegExp(`(게시물|게시글|자료|데이터|내역|내용|정보|목록|결과)${NONE}`);
export const TROUBLE =
  /점검|오류|에러|장애(?!인)|권한|차단|비정상|중단|불러오|로딩|잠시|찾을 수 없|(조회|검색) ?중|error|loading/i;
const COUNT = /(?:총|전체|total)[가-힣 :]{0,8}(\d[\d,]*) ?(?:건|개(?![가-힣]))/i;
const FETCHES = /\.ajax\(|\$\.(post|get|getJSON)\(|\.load\(|fetch\(|axios|XMLHttpRequest/;
const TEMPLATE_ATTRIBUTE = /^(v|ng)-(if|else|show|for|repeat)/;
export const TEMPLATE_MARK = /\{\{|\$\{/;

const isAside = (element: Element): boolean =>
  isFurniture(element) ||
  seemsHidden(element) ||
  Object.keys(element.attribs).some((name) => TEMPLATE_ATTRIBUTE.test(name));

const pathOf = ({ element }: Piece): Element[] => [element, ...ancestorsOf(element)];
const contentOf = (page: ShownPage): Piece[] =>
  page.piecesIn(page.body).filter((piece) => !pathOf(piece).some(isAside));
const wordsOf = (pieces: Piece[]): string => pieces.map(({ text }) => text).join(" ");

/** The tables whose headings are those of courses. */
const courseTables = ({ $, headings }: ShownPage): Element[] =>
  [...headings.headers].flatMap(([row, labels]) => {
    const has = (roles: RegExp): boolean => labels.some(({ role }) => roles.test(role ?? ""));
    return has(/title|group/) && has(/^(apply|class|period|when|seats|state)/)
      ? ($(row).closest("table").toArray() as Element[])
      : [];
  });

/** Whether the list itself says that it has no course. Any page can say "no results". */
export function saysEmpty(page: ShownPage): boolean {
  const tables = courseTables(page);
  if (tables.length > 0) {
    const messages = tables.map((table) =>
      page.piecesIn(table).filter(({ type }) => type !== "blank"),
    );
    const words = wordsOf(messages.flat());
    return (
      messages.every(({ length }) => length < 4) &&
      !TROUBLE.test(words) &&
      !words.includes("로그인")
    );
  }
  const content = contentOf(page);
  const countsNone = COUNT.exec(wordsOf(content))?.[1] === "0";
  const inList = (piece: Piece): boolean =>
    pathOf(piece)
      .slice(0, 3)
      .some(({ name, attribs }) => name === "li" || /list/i.test(attribs.class ?? ""));
  const at = content.findIndex(
    (piece) =>
      NO_COURSES.test(piece.text) || (NOTHING.test(piece.text) && (countsNone || inList(piece))),
  );
  const around = wordsOf(content.slice(Math.max(at - 1, 0), at + 2));
  return at >= 0 && !TROUBLE.test(`${textOf(page.$("title, h1, h2").contents())} ${around}`);
}

/** Whether a page on which no course was found shows signs of some all the same. */
export function hasUnreadCourses(page: ShownPage): boolean {
  const content = contentOf(page);
  const count = COUNT.exec(wordsOf(content))?.[1];
  const ranges = content.filter(({ type, text }) => type === "dates" && datesIn(text).length > 1);
  return count ? count !== "0" : ranges.length > 1;
}

/** Whether the page leaves its list for a script to fill. */
export function awaitsScript(page: ShownPage): boolean {
  const { $, body, hasText } = page;
  if (TEMPLATE_MARK.test(textOf(body)) || $("[v-for], [v-if], [ng-repeat]").length > 0) return true;
  if ($("script").length === 0) return false;
  const fetches = FETCHES.test($("script").text());
  const tables = courseTables(page);
  if (tables.length > 0)
    return tables.some(
      (table) => !hasText(table) && (fetches || $(table).children("tbody").is("[id]")),
    );
  const isBlank = (selector: string): boolean =>
    $<Element, string>(selector)
      .toArray()
      .some((element) => !hasText(element));
  return (
    !saysEmpty(page) &&
    (isBlank("#app, #root, #__next, [id*=list i]:not(input, form, script)") ||
      (fetches && isBlank("[class*=list i]")))
  );
}
