import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import { linkOf, PAGE_PARAMETER, scriptCall } from "./links";
import { textOf } from "./text";

const PAGER = /pag(e|ing|inat)/i;
const STEP = /다음|마지막|끝|next|last|^[>›»▶]+$/i;
const NUMBER = /^\[?(\d{1,5})\]?\s?(페이지|page)?$/i;

interface PagerLink {
  page: number;
  url?: string;
  parameter?: string;
}

export interface Pager {
  /** The highest page that the pager offers, or null if the page shows no pager. */
  lastPage: number | null;
  /** The address of the following page, or null if the pager offers none. */
  next: string | null;
}

const pageParameterOf = (url: string): string | undefined =>
  [...new URL(url).searchParams].find(
    ([name, value]) => PAGE_PARAMETER.test(name) && /^\d+$/.test(value),
  )?.[0];

/** The page number in an address; 1 if it has none. */
export function pageNumberOf(url: string, parameter = pageParameterOf(url)): number {
  return Number((parameter && new URL(url).searchParams.get(parameter)) || 1);
}

export function withPageNumber(url: string, parameter: string, page: number): string {
  const paged = new URL(url);
  paged.searchParams.set(parameter, String(page));
  return paged.href;
}

function readPagerLink($: CheerioAPI, link: Element, pageUrl: string): PagerLink | null {
  const text = textOf(link) || ($(link).find("img").attr("alt") ?? "");
  const shown = Number(NUMBER.exec(text)?.[1]);
  const { title = "", class: classes = "" } = link.attribs;
  const isStep = text.length < 20 && [text, title, classes].some((words) => STEP.test(words));
  if (!shown && !isStep) return null;

  const inPager = [link, ...$(link).parents().slice(0, 4)].some(
    ({ name, attribs }) => name !== "body" && PAGER.test(`${attribs.class} ${attribs.id}`),
  );
  const url = linkOf(link, pageUrl);
  if (url) {
    const parameter = pageParameterOf(url);
    const page = parameter ? pageNumberOf(url, parameter) : shown;
    const samePath = new URL(url).pathname === new URL(pageUrl).pathname;
    if (parameter && (samePath || inPager) && (!shown || shown === page)) {
      return { page, url, parameter };
    }
    return inPager && shown ? { page: shown, url } : null;
  }
  const call = scriptCall(link);
  const argument = call?.args.find((value) => /^\d{1,5}$/.test(value)) ?? link.attribs["data-page"];
  const page = shown || Number(argument);
  return page && (inPager || /page|list/i.test(call?.name ?? "")) ? { page } : null;
}

/** A script pager submits a form, and the form's field names the parameter. */
function formParameter($: CheerioAPI): string | undefined {
  const fields = $("input[name]").map((_, input) => input.attribs.name);
  const scriptWords = $("script")
    .text()
    .match(/\b\w+(?=(?:["']\]?\))?(?:\.value\s*=|\.val\(|=["']))/g);
  return [...fields, ...(scriptWords ?? [])].find((name) => PAGE_PARAMETER.test(name));
}

/** Reads the pager of page number `page` of a list. `parameter` overrides the one it finds. */
export function readPager(
  $: CheerioAPI,
  { url, page, parameter }: { url: string; page: number; parameter?: string },
): Pager {
  const links = $("a, button")
    .toArray()
    .flatMap((link) => readPagerLink($, link, url) ?? []);
  if (links.length === 0) return { lastPage: null, next: null };
  const lastPage = links.reduce((last, link) => Math.max(last, link.page), page);
  if (lastPage === page) return { lastPage, next: null };

  const direct = links.find((link) => link.page === page + 1 && link.url)?.url;
  if (direct && !parameter) return { lastPage, next: direct };
  const model = links.find((link) => link.parameter);
  const name = parameter ?? model?.parameter ?? pageParameterOf(url) ?? formParameter($);
  return { lastPage, next: withPageNumber(model?.url ?? url, name ?? "pageIndex", page + 1) };
}
