/**
 * Reads an office's page of press releases with no knowledge of its site. `rowLists` finds every run
 * of sibling rows with links, `ownRows` picks the page's own list from among menus and side lists,
 * and `rowFields` finds each row's headline, date and teaser. A source's selectors replace any step.
 */
import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CheerioAPI } from "cheerio";
import { isTag, type AnyNode, type Element } from "domhandler";
import type { Page, PageRequest } from "../../fetching/page";
import { loadHtml } from "../../html/loadHtml";
import { readPager } from "../../html/pager";
import { textOf } from "../../html/text";
import { SourceFailure } from "../../SourceFailure";
import { dateOf, readRowLink, within, type RowLink } from "./pageParts";
import { linkWeight, type PageReader, type Row } from "./rowLists";
import { findRows } from "./ownRows";
import { findDate, findDescription, findHeadline, headlineText } from "./rowFields";
import type { PageHints, Article, ArticleList } from "../article";
import { linesOf } from "../articleText";
import { summarise } from "../summary";

const MAX_ROWS = 2000;
const EMPTY_LIST = /(게시물|게시글|등록된 (글|자료|데이터|내용))[이가] (없|존재하지 않)/;

export interface PressPage extends ArticleList {
  /** The request for the following page. */
  next: PageRequest | null;
}

function select($: CheerioAPI, selector: string | undefined, scope?: AnyNode[]): Element[] {
  if (!selector) return [];
  try {
    return (scope ? $(scope).find(selector).addBack(selector) : $(selector))
      .toArray()
      .filter(isTag);
  } catch {
    throw new SourceFailure("settings", `"${selector}" is not a valid CSS selector`);
  }
}

function selectedRows($: CheerioAPI, page: PageReader, { selectors }: PageHints): Row[] {
  return select($, selectors?.item).flatMap((item) => {
    const marked = select($, selectors?.link ?? selectors?.headline, [item]);
    const linksIn = (scope: AnyNode[]): RowLink[] =>
      within(scope).flatMap((node) => (isTag(node) && page.linkOf(node)) || []);
    const link =
      linksIn(marked)[0] ?? linksIn([item]).sort((a, b) => linkWeight(b) - linkWeight(a))[0];
    return link ? { nodes: [item], link } : [];
  });
}

/** Some press lists put a running count in each link. The longest number in it is then the article's own. */
const longestNumber = (url: string): string =>
  (url.replace(/^https?:\/\/[^/]+/, "").match(/\d+/g) ?? []).sort(
    (a, b) => b.length - a.length,
  )[0] ?? "";

function toArticle(
  $: CheerioAPI,
  row: Row,
  page: PageReader,
  { selectors }: PageHints,
  now: number,
): Article | null {
  const chosen = (field: "headline" | "date" | "summary"): Element[] =>
    select($, selectors?.[field], row.nodes);
  const part = chosen("headline")[0] ?? findHeadline(row, page);
  const headline = headlineText(part, row);
  const { url } = row.link;
  if (!headline || !url) return null;

  const rest = within(row.nodes, (node) => node === part);
  const published = findDate(selectors?.date ? within(chosen("date")) : rest, now);
  const lines = selectors?.summary
    ? linesOf(chosen("summary"), () => false)
    : findDescription(rest, row, part, page);
  return {
    headline,
    url,
    summary: summarise(lines, headline),
    description: lines.join(" "),
    published,
    guid: published && `${longestNumber(url)} ${koreaDay(published.at)} ${headline}`,
  };
}

function whyUnread($: CheerioAPI, rows: Row[]): string {
  const script = rows.find(({ link }) => !link.url)?.link.target;
  if (script) {
    return `The board's links are script calls such as ${script.slice(0, 80)}, so the source needs a linkTemplate`;
  }
  const title = textOf($("title, h1").first().contents()).slice(0, 80);
  return `The page is neither a feed nor a list of stories${title && ` (its title is "${title}")`}`;
}

/** Reads one page of a press-release list. `number` counts its pages from 1. */
export function readPressPage(
  { url, text, encoding }: Page,
  hints: PageHints,
  now: number,
  number = 1,
): PressPage {
  const $ = loadHtml(text);
  const page: PageReader = {
    url,
    linkOf: (element) => readRowLink(element, url, hints.linkTemplate),
    isDate: (node) => dateOf(node, now) !== null,
  };
  const rows = hints.selectors?.item ? selectedRows($, page, hints) : findRows($("html")[0]!, page);
  if (rows.length > MAX_ROWS)
    throw new SourceFailure("tooLarge", `The board has more than ${MAX_ROWS} rows`);
  if (rows.length === 0 && EMPTY_LIST.test(textOf($("table, ul, ol")))) {
    return { articles: [], warnings: [], next: null };
  }
  const articles = rows.flatMap((row) => toArticle($, row, page, hints, now) ?? []);
  if (articles.length === 0) throw new SourceFailure("unrecognised", whyUnread($, rows));

  const skipped = rows.length - articles.length;
  return {
    articles,
    warnings: skipped
      ? [`${skipped} of ${rows.length} rows have no headline or no http(s) link`]
      : [],
    next: readPager($, { url, encoding, page: number, parameter: hints.pageParameter }).next,
  };
}
