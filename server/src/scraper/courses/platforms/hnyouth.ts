import { unescape } from "node:querystring";
import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import type { Page, PageRequest } from "../../fetching/page";
import { span } from "../../fields/courseFacts";
import { scriptCall } from "../../html/links";
import { loadHtml } from "../../html/loadHtml";
import { textOf } from "../../html/text";
import { unrecognised, type CourseReader, type ListedCourse } from "../courseReader";

const ROWS = "tr:is(.jone, .tt, .cc):not(.xx)";
const CELLS = 10;
const INPUTS_PER_ROW = 9;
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

  const [, subject, title, audience, schedule, , fee, seats, , state] = cells;
  const [, , firstDay, lastDay, opens, closes, firstClass] = hidden;
  const form = Object.fromEntries(LINK_ARGUMENTS.map((name, index) => [name, args[index] ?? ""]));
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

/** Past the end the reply is blank or a bare table; an error page has words of its own. */
function isEmptyList($: CheerioAPI, pageNumber: number): boolean {
  const words = textOf($("body"), (element) => $(element).is("tr.xx"));
  if (words) return /^[^.]{0,30}(강좌|프로그램|자료|데이터|결과)[^.]{0,5}없습니다\.?$/.test(words);
  return $("title, meta, script, img").length === 0 && (pageNumber > 1 || $("table").length > 0);
}

/** The youth training centre's booking system. It has no address for a single course. */
export const hnyouth: CourseReader = {
  firstPage: (source) => search(source, 1),
  parseList(page, source, pageNumber) {
    const $ = loadHtml(page.text);
    const rows = $(ROWS)
      .toArray()
      .filter((row) => $(row).children("td").length > 1);
    if (rows.length === 0) {
      return isEmptyList($, pageNumber)
        ? { courses: [], next: null }
        : unrecognised(page, "is not a course list");
    }
    const hidden = $("input[type=hidden]:not([name])")
      .toArray()
      .map(({ attribs }) => attribs.value ?? "");
    if (hidden.length !== rows.length * INPUTS_PER_ROW) {
      unrecognised(
        page,
        `has ${hidden.length} hidden values for ${rows.length} rows, so their dates cannot be told`,
      );
    }
    return {
      courses: rows.map((row, index) =>
        toCourse(
          $,
          row,
          hidden.slice(index * INPUTS_PER_ROW, (index + 1) * INPUTS_PER_ROW),
          page,
          source,
        ),
      ),
      next: search(source, pageNumber + 1),
    };
  },
  parseDetail(page) {
    const $ = loadHtml(page.text);
    const [start, end] = ["Start", "End"].map((edge) =>
      $(`input[name=Special_${edge}_Date], #Special_${edge}_Date`),
    );
    if (start!.length === 0) unrecognised(page, "has no class dates");
    return { classPeriod: span(moment(start!.attr("value")), moment(end!.attr("value"))) };
  },
};
