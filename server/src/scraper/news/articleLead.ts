import { foldText } from "@local-courses/core/rules/searchText";
import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import { isFurniture } from "../html/furniture";
import { loadHtml } from "../html/loadHtml";
import { descriptionLines, isCaption, linesOf } from "./articleText";
import { SENTENCE_END, summarise } from "./summary";

const DESCRIPTIONS = ['meta[property="og:description"]', 'meta[name="description"]'];
const BODY = '[itemprop="articleBody"], article, [class*="view" i][class*="cont" i]';
const SITE_NOTICE =
  /만족(하|도 ?(조사|평가))|공공누리|누리집입니다|저작권|로그인|브라우저|자바스크립트|뷰어|댓글/;
const SHORTEST_PARAGRAPH = 25;
/** How far below the headline the text may start, past the date, department and attachments. */
const LINES_SEARCHED = 60;

const isParagraph = (line: string): boolean =>
  line.length >= SHORTEST_PARAGRAPH &&
  (SENTENCE_END.test(line) || line.includes("다. ")) &&
  !SITE_NOTICE.test(line);

/** Many sites give every page one description of the site itself. */
function isAbout(headline: string, summary: string): boolean {
  const words = headline.match(/[\p{L}\p{N}]{2,}/gu) ?? [];
  return words.filter((word) => summary.includes(word)).length >= Math.max(2, words.length / 3);
}

function bodyLines($: CheerioAPI, headline: string): string[] {
  const skip = (element: Element): boolean =>
    isFurniture(element) ||
    element.name === "figure" ||
    (isCaption(element) && $(element).text().length < 200);
  const lines = linesOf(
    $("body").toArray(),
    (element) => element.name !== "header" && skip(element),
  );
  const opening = foldText(headline).slice(0, 15);
  const top = lines.findIndex((line) => foldText(line).includes(opening));
  return top >= 0 ? lines.slice(top + 1) : linesOf($(BODY).first().toArray(), skip);
}

/** The summary of an article page: its own description, or else its first paragraphs. */
export function readArticleLead(html: string, headline: string): string | null {
  const $ = loadHtml(html);
  for (const selector of DESCRIPTIONS) {
    const summary = summarise(descriptionLines($(selector).attr("content") ?? ""), headline);
    if (summary && isParagraph(summary) && isAbout(headline, summary)) return summary;
  }
  const lines = bodyLines($, headline).slice(0, LINES_SEARCHED);
  const start = lines.findIndex((line) => isParagraph(summarise([line], headline) ?? ""));
  if (start < 0) return null;
  const end = lines.findIndex((line, index) => index > start && !isParagraph(line));
  return summarise(lines.slice(start, end < 0 ? undefined : end), headline);
}
