/**
 * Reads what a pager's script would do, without running it. Such functions are a few statements
 * of one shape: put the page number in a field, perhaps set the form's action, and submit. Only
 * assignments of literals and of the function's own arguments are understood.
 */
import type { CheerioAPI } from "cheerio";
import type { ScriptCall } from "./links";

export interface PageScript {
  /** The fields that it fills. */
  fields: Map<string, string>;
  action?: string;
  method?: string;
  /** Where it sends the browser, if it submits no form. */
  address?: string;
  /** Its names and quoted words, one of which may be its form's. */
  words: Set<string>;
}

const MAX_LENGTH = 3000;
const STRING = String.raw`"[^"\n]*"|'[^'\n]*'`;
const COMMENT = new RegExp(String.raw`(${STRING})|//.*|/\*[^]*?\*/`, "g");
const TERM = String.raw`${STRING}|[\w$]+`;
/** A sum of terms that is the whole of its expression. */
const SUM = String.raw`((?:${TERM})(?:\s*\+\s*(?:${TERM}))*)(?=[ \t]*(?:[;,)}\r\n]|$))`;
const FIELD = String.raw`\b(\w+)["'\])]*\.(?:value\s*=|val\(|attr\(\s*["']value["']\s*,)`;
const property = (name: string): string => String.raw`\b${name}(?:\s*=|["']\s*,|["']?\s*:)`;
const ADDRESS = String.raw`\blocation(?:(?:\.href)?\s*=|\.(?:replace|assign)\()`;

function bodyFrom(source: string): string {
  let depth = 1;
  for (const { 0: token, index } of source.matchAll(new RegExp(`${STRING}|[{}]`, "g"))) {
    if (token === "{") depth += 1;
    if (token === "}" && --depth === 0) return source.slice(0, index);
  }
  return source;
}

function definitionOf(
  scripts: string,
  called: string,
): { body: string; parameters: string[] } | null {
  const name = called.split(".").at(-1)!.replaceAll("$", "\\$");
  const head = new RegExp(
    String.raw`(?:function ${name}|\b${name} ?[=:] ?function) ?\(([^()]{0,200})\)\s{0,40}\{`,
  ).exec(scripts);
  if (!head) return null;
  const start = head.index + head[0].length;
  return {
    body: bodyFrom(scripts.slice(start, start + MAX_LENGTH).replace(COMMENT, "$1")),
    parameters: head[1]!.split(",").map((parameter) => parameter.trim()),
  };
}

/** The statements behind `call`, if the page itself defines it, and its arguments by name. */
function statementsOf($: CheerioAPI, call: ScriptCall): [string, Map<string, string>] | null {
  const scripts = $("script").text();
  const own = definitionOf(scripts, call.name);
  if (!own) return null;
  // It may leave the submitting to the search form's function.
  const last = /(?<![\w$.])([\w$]+)\(\);?$/.exec(own.body.trim())?.[1];
  const rest = (last && definitionOf(scripts, last)?.body) ?? "";
  const args = call.args.map((value, index) => [own.parameters[index] ?? "", value] as const);
  // That function may start again from page 1, so the caller's values come last.
  return [`${rest};${own.body}`, new Map(args)];
}

/** Reads the function behind `call`, or else `inline`, the link's own script. */
export function readPageScript($: CheerioAPI, call: ScriptCall | null, inline: string): PageScript {
  const [body, args] = (call && statementsOf($, call)) ?? [inline, new Map<string, string>()];
  function valueOf(sum = ""): string | undefined {
    const terms = (sum.match(new RegExp(TERM, "g")) ?? []).map((term) =>
      /^["']/.test(term) ? term.slice(1, -1) : /^\d+$/.test(term) ? term : args.get(term),
    );
    return terms.length === 0 || terms.includes(undefined) ? undefined : terms.join("");
  }
  const assignments = (target: string): RegExpExecArray[] => [
    ...body.matchAll(new RegExp(String.raw`${target}\s*${SUM}`, "g")),
  ];
  const assigned = (target: string): string | undefined => valueOf(assignments(target).at(-1)?.[1]);

  const fields = new Map<string, string>();
  for (const [, name, sum] of assignments(FIELD)) {
    const value = valueOf(sum);
    if (value !== undefined) fields.set(name!, value);
  }
  return {
    fields,
    action: assigned(property("action")),
    method: assigned(property("method")),
    address: assigned(ADDRESS),
    words: new Set(body.match(/[\w-]+/g)),
  };
}
