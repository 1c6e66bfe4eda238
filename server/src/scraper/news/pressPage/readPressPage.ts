import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CheerioAPI } from "cheerio";
import { isTag, type AnyNode, type Element } from "domhandler";
import type { Page, PageRequest } from "../fetching/page";
import { loadHtml } from "../html/loadHtml";
import { readPager } from "../html/pager";
import { textOf } from "../html/text";
import { SourceFailure } from "../SourceFailure";
import { dateOf, readBoardLink, within, type BoardLink } from "./boardParts";
import { linkWeight, type BoardPage, type Row } from "./boardLists";
import { findRows } from "./boardRows";
import { findDate, findDescription, findHeadline, headlineText } from "./boardStory";
import type { BoardHints, Story, StoryList } from "./story";
import { linesOf } from "./storyText";
import { summarise } from "./summary";

const MAX_ROWS = 2000;
const EMPTY_BOARD = /(게시물|게시글|등록된 (글|자료|데이터|내용))[이가] (없|존재하지 않)/;

export interface Board extends StoryList {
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

function selectedRows($: CheerioAPI, page: BoardPage, { selectors }: BoardHints): Row[] {
  return select($, selectors?.item).flatMap((item) => {
    const marked = select($, selectors?.link ?? selectors?.headline, [item]);
    const linksIn = (scope: AnyNode[]): BoardLink[] =>
      within(scope).flatMap((node) => (isTag(node) && page.linkOf(node)) || []);
    const link =
      linksIn(marked)[0] ?? linksIn([item]).sort((a, b) => linkWeight(b) - linkWeight(a))[0];
    return link ? { nodes: [item], link } : [];
  });
}

/** Some boards put a running count in each link. The longest number in it is then the story's own. */
const longestNumber = (url: string): string =>
  (url.replace(/^https?:\/\/[^/]+/, "").match(/\d+/g) ?? []).sort(
    (a, b) => b.length - a.length,
  )[0] ?? "";

function toStory(
  $: CheerioAPI,
  row: Row,
  page: BoardPage,
  { selectors }: BoardHints,
  now: number,
): Story | null {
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

/** Reads one page of a press-release board. `number` counts its pages from 1. */
export function readBoard(
  { url, text, encoding }: Page,
  hints: BoardHints,
  now: number,
  number = 1,
): Board {
  const $ = loadHtml(text);
  const page: BoardPage = {
    url,
    linkOf: (element) => readBoardLink(element, url, hints.linkTemplate),
    isDate: (node) => dateOf(node, now) !== null,
  };
  const rows = hints.selectors?.item ? selectedRows($, page, hints) : findRows($("html")[0]!, page);
  if (rows.length > MAX_ROWS)
    throw new SourceFailure("tooLarge", `The board has more than ${MAX_ROWS} rows`);
  if (rows.length === 0 && EMPTY_BOARD.test(textOf($("table, ul, ol")))) {
    return { stories: [], warnings: [], next: null };
  }
  const stories = rows.flatMap((row) => toStory($, row, page, hints, now) ?? []);
  if (stories.length === 0) throw new SourceFailure("unrecognised", whyUnread($, rows));

  const skipped = rows.length - stories.length;
  return {
    stories,
    warnings: skipped
      ? [`${skipped} of ${rows.length} rows have no headline or no http(s) link`]
      : [],
    next: readPager($, { url, encoding, page: number, parameter: hints.pageParameter }).next,
  };
}
