import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import { ancestorsOf } from "./ancestors";
import { linkOf, PAGE_PARAMETER, scriptCall } from "./links";
import { textOf } from "./text";

const PAGER = /pag(e|ing|inat)/i;
const CERTAIN_PAGER = /(?<!swiper-)pag(ing|inat|er|e_?(nav|num))/i;
const STEP = /다음|더 ?보기|마지막|끝|next|last|^[>›»▶]+$/i;
const NUMBER = /^\[?(\d{1,5})\]?\s?(페이지|page)?$/i;

interface PagerLink {
  page: number;
  url?: string;
  parameter?: string;
}

interface NumberPlace {
  parameter?: string;
  /** The position among a script call's arguments. */
  argument: number;
}

export interface Pager {
  /** The highest page that the pager offers, or null if the page shows no pager. */
  lastPage: number | null;
  /** The address of the following page, or null if the pager offers none. */
  next: string | null;
  /** How many later pages it offers by their number, which therefore exist. */
  pagesAhead: number;
  /** The parameter in which its links carry the page number. */
  parameter?: string;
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

/** A link that shows a page's number, or steps forward. */
interface Control {
  link: Element;
  shown?: number;
  url: string | null;
  args: string[];
  inPager: boolean;
  /** The markup leaves no doubt that this is a pager's link. */
  isCertain: boolean;
}

function readControl($: CheerioAPI, link: Element, pageUrl: string): Control | null {
  const text = textOf(link) || ($(link).find("img").attr("alt") ?? "");
  if (text.length >= 20) return null;
  const marks = [link, ...ancestorsOf(link).slice(0, 4)]
    .filter(({ name }) => name !== "body")
    .map(({ attribs }) => `${attribs.class} ${attribs.id}`)
    .join();
  const isCertain = CERTAIN_PAGER.test(marks);
  const shown = Number(NUMBER.exec(text)?.[1]) || undefined;
  const { title = "", class: classes = "" } = link.attribs;
  const isStep = [text, title, classes].some((words) => STEP.test(words)) || (isCertain && !text);
  if (!shown && !isStep) return null;
  const args = scriptCall(link)?.args ?? [];
  return { link, shown, url: linkOf(link, pageUrl), args, inPager: PAGER.test(marks), isCertain };
}

/** Where a pager's numbered links carry their number, which is where its arrows carry theirs. */
function numberPlace(controls: Control[]): NumberPlace {
  const { url, shown, args = [] } = controls.findLast((one) => one.shown && one.isCertain) ?? {};
  const pairs = url ? [...new URL(url).searchParams] : [];
  return {
    parameter:
      (url && pageParameterOf(url)) || pairs.find(([, value]) => value === `${shown}`)?.[0],
    argument: args.indexOf(`${shown}`),
  };
}

function readPagerLink(
  { link, shown, url, args, inPager }: Control,
  place: NumberPlace,
  pageUrl: string,
): PagerLink | null {
  if (url) {
    const hasOwn = place.parameter && new URL(url).searchParams.has(place.parameter);
    const parameter = hasOwn ? place.parameter : pageParameterOf(url);
    const page = parameter && pageNumberOf(url, parameter);
    const samePath = new URL(url).pathname === new URL(pageUrl).pathname;
    if (page && (samePath || inPager) && (!shown || shown === page))
      return { page, url, parameter };
    return inPager && shown ? { page: shown, url } : null;
  }
  const argument = [args[place.argument], ...args].find((value = "") => /^\d{1,5}$/.test(value));
  const page = shown ?? Number(argument ?? link.attribs["data-page"]);
  return page && (inPager || /page|list/i.test(scriptCall(link)?.name ?? "")) ? { page } : null;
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
  const controls = $("a, button")
    .toArray()
    .flatMap((link) => readControl($, link, url) ?? []);
  const place = numberPlace(controls);
  const links = controls.flatMap((control) => readPagerLink(control, place, url) ?? []);
  if (links.length === 0) return { lastPage: null, next: null, pagesAhead: 0 };
  const lastPage = links.reduce((last, link) => Math.max(last, link.page), page);
  const lastNumbered = controls.reduce(
    (last, { shown = 0, isCertain }) => (isCertain ? Math.max(last, shown) : last),
    page,
  );
  const pager = { lastPage, pagesAhead: lastNumbered - page, parameter: place.parameter };
  if (lastPage === page) return { ...pager, next: null };

  const direct = links.find((link) => link.page === page + 1 && link.url)?.url;
  if (direct && !parameter) return { ...pager, next: direct };
  const model = links.find((link) => link.parameter);
  const name = parameter ?? model?.parameter ?? pageParameterOf(url) ?? formParameter($);
  return { ...pager, next: withPageNumber(model?.url ?? url, name ?? "pageIndex", page + 1) };
}
