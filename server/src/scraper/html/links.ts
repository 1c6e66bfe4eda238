import type { Element } from "domhandler";

export const PAGE_PARAMETER =
  /^(q_)?(v_?|cur_?|curr|current_?|now_?|c|n|go|list)?(page|pg)_?(index|idx|no|num|number)?$/i;
const SESSION_OR_TRACKING =
  /^(jsessionid|phpsessid|aspsessionid\w*|session_?id|_?csrf\w*|utm_\w+|fbclid|gclid|_ga|_)$/i;
const LIST_STATE =
  /^(q_)?((select)?page_?(unit|size)|(record|row)_?count\w*|(rows?|list)_?(per\w*|size)|rows|offset|start_?(row|page)|row_?(num|no)|rnum|rn|sort\w*|order_?by|search\w*|srch\w*|keyword|sfl|stx|sst|sod|sop|return_?url)$/i;
/** Some sites name a record's own key like a search field: `searchLctreKey`, `srchSeq`. */
const RECORD_KEY = /^(search|srch)\w*(?<!search_?|srch_?)(id|idx|no|seq|sn|key)$/i;

const pairsOf = (url: URL): string[] => url.search.slice(1).split("&").filter(Boolean);
const nameIn = (pair: string): string => [...new URLSearchParams(pair).keys()][0] ?? "";

/** The others keep their spelling: `searchParams` would rewrite an EUC-KR value as broken UTF-8. */
function dropParameters(url: URL, unwanted: (name: string, value: string) => boolean): void {
  const names = new Set(
    [...url.searchParams].flatMap((pair) => (unwanted(...pair) ? pair[0] : [])),
  );
  if (names.size === 0) return;
  url.search = pairsOf(url)
    .filter((pair) => !names.has(nameIn(pair)))
    .join("&");
}

/** The address with the parameters of an encoded `query`, in place of its own of those names. */
export function withQuery(address: string, query: string): string {
  const url = new URL(address);
  const added = new URLSearchParams(query);
  dropParameters(url, (name) => added.has(name));
  url.search = [...pairsOf(url), query].filter(Boolean).join("&");
  return url.href;
}

/** An absolute http(s) address without session or tracking marks, or null if `href` is none. */
export function resolveLink(href: string | undefined, base: string): string | null {
  const written = href?.trim().replace(/;jsessionid=[^?#]*/i, "");
  if (!written || written.startsWith("#")) return null;
  const url = URL.parse(written, base);
  if (!url || !/^https?:$/.test(url.protocol)) return null;
  dropParameters(url, (name) => SESSION_OR_TRACKING.test(name));
  return url.href.replace(/#$/, "");
}

/** The address less whatever depends on the list page that it was found on. */
export function withoutListState(link: string, pageParameter?: string): string {
  const url = new URL(link);
  dropParameters(
    url,
    (name, value) =>
      value === "" ||
      name === pageParameter ||
      PAGE_PARAMETER.test(name) ||
      SESSION_OR_TRACKING.test(name) ||
      (LIST_STATE.test(name) && !RECORD_KEY.test(name)),
  );
  return url.href;
}

/** The same text for every spelling of one record's address. It is a key, not an address. */
export function linkIdentity(link: string): string {
  const url = new URL(withoutListState(resolveLink(link, link) ?? link));
  url.searchParams.sort();
  const route = /^#!?\//.test(url.hash) ? url.hash : "";
  return `${url.host.replace(/^www\./, "")}${url.pathname}${url.search}${route}`;
}

export interface ScriptCall {
  name: string;
  args: string[];
}

const MAX_SCRIPT_LENGTH = 2000;
const CALL = /(?<![\w$.])([\w$.]+)\s?\(((?:'[^']*'|"[^"]*"|[^()'"])*)\)/g;
const ARGUMENT = /'([^']*)'|"([^"]*)"|(?<![\w.])(\d+)(?![\w.])/g;

export const scriptOf = ({ attribs: { onclick = "", href = "" } }: Element): string =>
  `${onclick};${/^\s*javascript:/i.test(href) ? href : ""}`.slice(0, MAX_SCRIPT_LENGTH);

/** The call behind a link such as `onclick="fnDetail('33946')"`, with its literal arguments. */
export function scriptCall(element: Element): ScriptCall | null {
  for (const [, name = "", list = ""] of scriptOf(element).matchAll(CALL)) {
    const args = [...list.matchAll(ARGUMENT)].map((match) => match[1] ?? match[2] ?? match[3]!);
    if (name !== "void" && args.length > 0) return { name, args };
  }
  return null;
}

/** Puts a call's arguments in place of `{1}`, `{2}` and so on; `{id}` is `{1}`. */
export function fillTemplate(template: string, args: string[]): string | undefined {
  const filled = template.replace(/\{(\d+|id)\}/g, (placeholder, position: string) => {
    const value = args[position === "id" ? 0 : Number(position) - 1];
    return value === undefined ? placeholder : encodeURIComponent(value);
  });
  return /\{(\d+|id)\}/.test(filled) ? undefined : filled;
}

/** Where a link leads: its `href`, its script call in `linkTemplate`, or an address in its script. */
export function linkOf(element: Element, base: string, linkTemplate?: string): string | null {
  const call = linkTemplate && scriptCall(element);
  const templated = call ? fillTemplate(linkTemplate, call.args) : undefined;
  const scripted = /(?:location(?:\.href)?\s*=|(?:open|assign)\()\s*['"]([^'"]+)['"](?!\s*\+)/.exec(
    scriptOf(element),
  )?.[1];
  return (
    resolveLink(element.attribs.href, base) ??
    resolveLink(templated, base) ??
    resolveLink(scripted, base)
  );
}
