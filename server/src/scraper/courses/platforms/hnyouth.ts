import { unescape } from "node:querystring";
import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import type { Page, PageRequest } from "../../fetching/page";
import { span } from "../../fields/courseFacts";
import { scriptCall } from "../../html/links";
import { loadHtml } from "../../html/loadHtml";
import { cleanText, textOf } from "../../html/text";
import { unrecognised, type CourseReader, type ListedCourse } from "../courseReader";

const ROWS = "tr:is(.jone, .tt, .cc):not(.xx)";
const CELLS = 10;
const INPUTS_PER_ROW = 9;
const PAGER_WORD = /[^\p{L}]|맨|처음|이전|다음|마지막|끝|페이지|first|prev|next|last/giu;
const LINK_ARGUMENTS =
  "sales_code event_name g_code s_code b_code center_id page ntitle cx_id month_qty unit_price tot target_code".split(
    " ",
  );

/** The centre's front page, whether the source names it or the list's own address. */
const frontPage = ({ url }: InstitutionSource): string =>
  url.replace(/s_center\/.*$/, "").replace(/(?<![/]|\.\w{3,4})$/, "/");

const post = (
  source: InstitutionSource,
  script: string,
  form: Record<string, string>,
): PageRequest => ({
  url: new URL(`s_center/${script}`, frontPage(source)).href,
  form,
  headers: { referer: frontPage(source) },
});

const search = (source: InstitutionSource, pageNumber: number): PageRequest =>
  post(source, "jLecture_Search_List_202406.ajax.php", {
    item1: "02",
    item2: "",
    target: "",
    area: "02",
    tot: "T",
    ...source.params,
    page: String(pageNumber),
  });

/** `20260714` and `0900` as a date and time. The site writes zeros for what it does not state. */
function moment(day = "", clock = ""): string {
  if (!/[1-9]/.test(day)) return "";
  return /^\d{4}$/.test(clock) && clock !== "0000"
    ? `${day} ${clock.slice(0, 2)}:${clock.slice(2)}`
    : day;
}

function toCourse(
  $: CheerioAPI,
  row: Element,
  hidden: string[],
  page: Page,
  source: InstitutionSource,
): ListedCourse {
  const cells = $(row)
    .children("td")
    .toArray()
    .map((cell) => textOf(cell));
  const link = $(row).children("td").eq(2).find("a")[0];
  const args =
    (link && scriptCall(link)?.args.map((value) => unescape(value.replaceAll("+", " ")))) ?? [];
  if (cells.length !== CELLS || !args[0])
    unrecognised(page, "has a course row of an unknown layout");

  const [, subject, shownTitle, audience, schedule, , fee, seats, , state] = cells;
  const [, , firstDay, lastDay, opens, closes, firstClass] = hidden;
  const form = Object.fromEntries(LINK_ARGUMENTS.map((name, index) => [name, args[index] ?? ""]));
  // The link's text may be shortened or carry a badge.
  const title = (!form.ntitle!.includes("\uFFFD") && cleanText(form.ntitle!)) || shownTitle;
  return {
    externalId: args[0],
    applyUrl: source.homepage ?? frontPage(source),
    detail: post(source, "pro_view.php", { ...form, xtype: "J", n_type: "program" }),
    texts: {
      ...{ title, subject, audience, schedule, fee, seats, state },
      applyPeriod: span(moment(firstDay, opens), moment(lastDay, closes)),
      classStart: moment(firstClass),
    },
  };
}

/**
 * Each row's hidden values, which stand in row order but not always in their row. Empty inputs
 * are extras, unless they are a row's own blanks.
 */
function hiddenValues($: CheerioAPI, rowCount: number, page: Page): string[][] {
  const all = $("input[type=hidden]")
    .toArray()
    .flatMap(({ attribs }) => (attribs.name ? [] : (attribs.value ?? "").trim()));
  for (const values of [all.filter(Boolean), all]) {
    if (values.length !== rowCount * INPUTS_PER_ROW) continue;
    const rows = Array.from({ length: rowCount }, () => values.splice(0, INPUTS_PER_ROW));
    if (rows.every((row) => row.slice(2, 4).every((day) => /^(\d{8}|0*)$/.test(day)))) return rows;
  }
  unrecognised(
    page,
    `has hidden values that do not fit its ${rowCount} rows, so their dates cannot be told`,
  );
}

/** Past the end the reply has at most a heading and a pager; an error page has words of its own. */
function isEmptyList($: CheerioAPI, { text }: Page, pageNumber: number): boolean {
  const headings = new Set(
    $("tr").filter(
      (_, row) =>
        $(row).is(".xx") || ($(row).children().length === CELLS && !/\d/.test(textOf(row))),
    ),
  );
  const hasPager = $("a, button, [class*=pagin], [class*=pager]").is(
    (_, part) => !textOf(part).replace(PAGER_WORD, ""),
  );
  const said = textOf($("body"), (element) => headings.has(element));
  const words = hasPager ? said.replace(PAGER_WORD, "") : said;
  if (words) return /^[^.]{0,30}(강좌|프로그램|자료|데이터|결과)[^.]{0,5}없습니다\.?$/.test(words);
  if ($("meta[http-equiv=refresh i], frame, iframe").length > 0) return false;
  if (headings.size > 0 || (hasPager && pageNumber > 1)) return true;
  // No bytes at all is how this server's scripts fail.
  return (
    text !== "" && $("title, script, img").length === 0 && (pageNumber > 1 || $("table").length > 0)
  );
}

/** The value beside a label on a course's page. */
const beside = ($: CheerioAPI, label: RegExp): string =>
  textOf(
    $("th, td, dt")
      .filter((_, cell) => label.test(textOf(cell).replace(/[^가-힣]/g, "")))
      .first()
      .next(),
  );

/** The youth training centre's booking system. It has no address for a single course. */
export const hnyouth: CourseReader = {
  firstPage: (source) => ({ ...search(source, 1), entrance: "../" }),
  parseList(page, source, pageNumber) {
    const $ = loadHtml(page.text);
    const rows = $(ROWS)
      .toArray()
      .filter((row) => $(row).children("td").length > 1);
    if (rows.length === 0) {
      return isEmptyList($, page, pageNumber)
        ? { courses: [], next: null }
        : unrecognised(page, "is not a course list");
    }
    const hidden = hiddenValues($, rows.length, page);
    return {
      courses: rows.map((row, index) => toCourse($, row, hidden[index]!, page, source)),
      next: search(source, pageNumber + 1),
    };
  },
  parseDetail(page) {
    const $ = loadHtml(page.text);
    const [start, end] = ["Start", "End"].map((edge) =>
      $(`input[name=Special_${edge}_Date], #Special_${edge}_Date`),
    );
    if (start!.length === 0) unrecognised(page, "has no class dates");
    return {
      classPeriod: span(moment(start!.attr("value")), moment(end!.attr("value"))),
      venue: beside($, /^.{0,2}장소$/),
      description: beside($, /^.{0,4}소개$/),
      materials: beside($, /^준비물$/),
    };
  },
};
