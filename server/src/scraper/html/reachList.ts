import type { CheerioAPI } from "cheerio";
import type { FetchPage, Page } from "../fetching/page";
import { siteOf } from "../fetching/sameSite";
import { SourceFailure, type FailureKind } from "../SourceFailure";
import { resolveLink } from "./links";
import { loadHtml } from "./loadHtml";
import { textOf } from "./text";

const MAX_REQUESTS = 8;
const NOT_A_LIST: FailureKind[] = ["unrecognised", "scripted"];
/** A frame that is gone or closed to us is no sign that the list is down. */
const NOT_THIS_FRAME: FailureKind[] = [...NOT_A_LIST, "notFound", "robots", "offSite"];

const REFRESH = /^\s*(\d+)[\d.]*\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i;
const SIGNPOST = { maxSeconds: 5, maxLetters: 120 };
const OUTAGE = /점검|중단|중지|장애|오류|차단|대기|만료|maintenance|error/i;
const FRONT_PAGE = /^\/([\w-]+\/)?((index|main|default)\.\w+)$|^\/$/i;

const isFrontPage = (address: string): boolean => {
  const { pathname, search } = new URL(address);
  return !search && FRONT_PAGE.test(pathname);
};

/**
 * Where a page that only points the way leads. A notice also sends its reader on, often to the
 * front page, whose few courses would pass for the whole list.
 */
function refreshTarget($: CheerioAPI, url: string): string | null {
  const [, seconds, written] =
    REFRESH.exec($("meta[http-equiv=refresh i]").attr("content")?.slice(0, 2000) ?? "") ?? [];
  const target = resolveLink(written, url);
  const words = `${$("title").text()} ${textOf($("body"))}`;
  const isNotice =
    Number(seconds) > SIGNPOST.maxSeconds ||
    words.length > SIGNPOST.maxLetters ||
    OUTAGE.test(words);
  return target && !isNotice && (isFrontPage(url) || !isFrontPage(target)) ? target : null;
}

function innerAddresses({ url, text }: Page): string[] {
  if (!/<(i?frame|meta)\s/i.test(text)) return [];
  const $ = loadHtml(text);
  const target = refreshTarget($, url);
  const frames = $("frame, iframe")
    .not("[hidden], [width=0], [height=0], [style*='display:none'], [style*='display: none']")
    .toArray()
    .flatMap(({ attribs }) => resolveLink(attribs.src, url) ?? []);
  return (target ? [target] : frames).filter(
    (address) => siteOf(new URL(address)) === siteOf(new URL(url)),
  );
}

const isOneOf = (kinds: FailureKind[], error: unknown): error is SourceFailure =>
  error instanceof SourceFailure && kinds.includes(error.kind);

/**
 * Reads a list's first page with `read`. A page that is no list may lead to one by a meta refresh
 * or hold one in a frame; where it does neither, its own failure stands.
 */
export async function reachList<List>(
  first: Page,
  fetchPage: FetchPage,
  read: (page: Page) => List | Promise<List>,
): Promise<{ list: List; page: Page }> {
  const asked = new Set([first.url]);

  async function search(page: Page): Promise<{ list: List; page: Page }> {
    let failure: SourceFailure;
    try {
      return { list: await read(page), page };
    } catch (error) {
      if (!isOneOf(NOT_A_LIST, error)) throw error;
      failure = error;
    }
    const found = [];
    for (const url of innerAddresses(page)) {
      if (asked.has(url)) continue;
      if (asked.add(url).size > MAX_REQUESTS + 1) {
        throw new SourceFailure(
          "settings",
          `${first.url} leads to over ${MAX_REQUESTS} frames or refreshes; set "url" to the list's own address`,
        );
      }
      try {
        found.push(await search(await fetchPage({ url, headers: { referer: page.url } })));
      } catch (error) {
        if (!isOneOf(NOT_THIS_FRAME, error)) throw error;
        if (error.kind === "scripted") failure = error;
      }
    }
    // Choosing one would let a sidebar stand in for the list on the day that the list is down.
    if (found.length > 1) {
      const addresses = found.map((frame) => frame.page.url).join(" or ");
      throw new SourceFailure("settings", `Several frames hold a list; set "url" to ${addresses}`);
    }
    if (!found[0]) throw failure;
    return found[0];
  }
  return search(first);
}
