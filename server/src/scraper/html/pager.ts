import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { PageRequest } from "../fetching/page";
import { ancestorsOf } from "./ancestors";
import { linkOf, PAGE_PARAMETER, scriptCall, withQuery, type ScriptCall } from "./links";
import { isPostback, requestOfPress, type PagerSite } from "./pagerForm";
import { textOf } from "./text";

const PAGER = /pag(e|ing|inat)/i;
const CERTAIN_PAGER = /(?<!swiper-)pag(ing|inat|er|e_?(nav|num))/i;
const STEP = /다음|더 ?보기|마지막|끝|next|last|^[>›»▶]+$/i;
const ONE_STEP = /다음|더 ?보기|next|^[>›▶]$|^(\.{3}|…)$/i;
const NUMBER = /^\[?(\d{1,5})\]?\s?(페이지|page)?$/i;

interface PagerLink {
  link: Element;
  page: number;
  url?: string;
  parameter?: string;
}

interface NumberPlace {
  parameter?: string;
  /** The position among a script call's arguments. */
  argument: number;
}

export interface PagerPlace extends PagerSite {
  /** The page's number in its list. */
  page: number;
  /** Overrides the page parameter that the pager shows. */
  parameter?: string;
}

export interface Pager {
  /** The highest page that the pager offers, or null if the page shows no pager. */
  lastPage: number | null;
  /** The request for the following page, or null if the pager offers none. */
  next: PageRequest | null;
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
  return withQuery(url, String(new URLSearchParams({ [parameter]: String(page) })));
}

/** A link that shows a page's number, or steps forward. */
interface Control {
  link: Element;
  shown?: number;
  url: string | null;
  call: ScriptCall | null;
  /** It says "next", not "last". */
  isOneStep: boolean;
  inPager: boolean;
  /** The markup leaves no doubt that this is a pager's link. */
  isCertain: boolean;
}

/** ASP.NET's pagers have no class: they are known by their target, or as a bare run of numbers. */
const isPagingPostback = (link: Element, { args }: ScriptCall): boolean =>
  /pager|paging|\bpage\$/i.test(args.join()) ||
  (link.parent!.children.length < 100 &&
    /^[. ]*\d+ \d[\d. ]*$/.test(textOf(link.parent!.children)));

function readControl($: CheerioAPI, link: Element, pageUrl: string): Control | null {
  const text = textOf(link) || ($(link).find("img").attr("alt") ?? "");
  if (text.length >= 20) return null;
  const marks = [link, ...ancestorsOf(link).slice(0, 4)]
    .filter(({ name }) => name !== "body")
    .map(({ attribs }) => `${attribs.class} ${attribs.id}`)
    .join();
  const call = scriptCall(link);
  const isCertain =
    CERTAIN_PAGER.test(marks) || (isPostback(call) && isPagingPostback(link, call!));
  const shown = Number(NUMBER.exec(text)?.[1]) || undefined;
  const { title = "", class: classes = "" } = link.attribs;
  const says = (pattern: RegExp): boolean =>
    [text, title, classes].some((words) => pattern.test(words));
  const isOneStep = !shown && says(ONE_STEP);
  if (!shown && !says(STEP) && !(isCertain && (isOneStep || !text))) return null;
  const inPager = isCertain || PAGER.test(marks);
  return { link, shown, url: linkOf(link, pageUrl), call, isOneStep, inPager, isCertain };
}

/** Where a pager's numbered links carry their number, which is where its arrows carry theirs. */
function numberPlace(controls: Control[]): NumberPlace {
  const { url, shown, call } = controls.findLast((one) => one.shown && one.isCertain) ?? {};
  const pairs = url ? [...new URL(url).searchParams] : [];
  return {
    parameter:
      (url && pageParameterOf(url)) || pairs.find(([, value]) => value === `${shown}`)?.[0],
    argument: call?.args.indexOf(`${shown}`) ?? -1,
  };
}

function readPagerLink(
  { link, shown, url, call, inPager }: Control,
  place: NumberPlace,
  pageUrl: string,
): PagerLink | null {
  if (url) {
    const hasOwn = place.parameter && new URL(url).searchParams.has(place.parameter);
    const parameter = hasOwn ? place.parameter : pageParameterOf(url);
    const page = parameter && pageNumberOf(url, parameter);
    const samePath = new URL(url).pathname === new URL(pageUrl).pathname;
    if (page && (samePath || inPager) && (!shown || shown === page))
      return { link, page, url, parameter };
    return inPager && shown ? { link, page: shown, url } : null;
  }
  const args = call?.args.map((value) => value.replace(/^Page\$/, "")) ?? [];
  const argument = [args[place.argument], ...args].find((value = "") => /^\d{1,5}$/.test(value));
  const page = shown ?? Number(argument ?? link.attribs["data-page"] ?? link.attribs.value);
  return page && (inPager || /page|list/i.test(call?.name ?? "")) ? { link, page } : null;
}

/** A postback's "next" names no page. One that stands before the numbers, as "…" can, leads back. */
function postbackStep(controls: Control[], page: number): PagerLink[] {
  const lastNumber = controls.findLastIndex(({ shown, inPager }) => shown && inPager);
  const step = controls
    .slice(lastNumber + 1)
    .find(({ call, isOneStep }) => isOneStep && isPostback(call));
  return step ? [{ link: step.link, page: page + 1 }] : [];
}

/** eGovFrame gives its links a bare `?pageIndex=2`, which loses the board's key; browsers run the script. */
const isScripted = ({ link, url }: PagerLink): boolean =>
  !url ||
  (scriptCall(link) !== null &&
    new URL(url).searchParams.size <= 1 &&
    /return false/.test(link.attribs.onclick ?? ""));

/** With no form to submit, a stray field or the script still names the parameter. */
function formParameter($: CheerioAPI): string | undefined {
  const fields = $("input[name]")
    .toArray()
    .map(({ attribs }) => attribs.name!);
  const scriptWords = $("script")
    .text()
    .match(/\b\w+(?=(?:["']\]?\))?(?:\.value\s*=|\.val\(|=["']))/g);
  return [...fields, ...(scriptWords ?? [])].find((name) => PAGE_PARAMETER.test(name));
}

/** The request for page number `page`, modelled on the link to it or else on one to another page. */
function requestFor(
  $: CheerioAPI,
  links: PagerLink[],
  { page, parameter, ...site }: PagerPlace,
): PageRequest {
  const exact = links.filter((link) => link.page === page);
  const direct = exact.find((link) => !isScripted(link))?.url;
  if (direct && !parameter) return { url: direct };

  const model = links.find((link) => link.parameter && !isScripted(link));
  const pressed = model ? undefined : [...exact, ...links].find(isScripted);
  if (pressed) {
    const call = scriptCall(pressed.link);
    const args = call?.args.map((value) => (value === `${pressed.page}` ? `${page}` : value)) ?? [];
    const press = { link: pressed.link, call: call && { ...call, args }, page, parameter };
    const request = requestOfPress($, press, site);
    if (request) return request;
  }
  const name =
    parameter ?? (model ?? pressed)?.parameter ?? pageParameterOf(site.url) ?? formParameter($);
  return { url: withPageNumber(model?.url ?? site.url, name ?? "pageIndex", page) };
}

/** Reads the pager of one page of a list. */
export function readPager($: CheerioAPI, at: PagerPlace): Pager {
  const { url, page } = at;
  const controls = $("a, button")
    .toArray()
    .flatMap((link) => readControl($, link, url) ?? []);
  const place = numberPlace(controls);
  const links = [
    ...controls.flatMap((control) => readPagerLink(control, place, url) ?? []),
    ...postbackStep(controls, page),
  ];
  if (links.length === 0) return { lastPage: null, next: null, pagesAhead: 0 };
  const lastPage = links.reduce((last, link) => Math.max(last, link.page), page);
  const lastNumbered = controls.reduce(
    (last, { shown = 0, isCertain }) => (isCertain ? Math.max(last, shown) : last),
    page,
  );
  return {
    lastPage,
    next: lastPage === page ? null : requestFor($, links, { ...at, page: page + 1 }),
    pagesAhead: lastNumbered - page,
    parameter: place.parameter,
  };
}
