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

/** The body of the function that `call` names, if the page itself defines it, and its arguments by name. */
function definitionOf($: CheerioAPI, call: ScriptCall): [string, Map<string, string>] | null {
  const name = call.name.split(".").at(-1)!.replaceAll("$", "\\$");
  const scripts = $("script").text();
  const head = new RegExp(
    String.raw`(?:function ${name}|\b${name} ?[=:] ?function) ?\(([^()]{0,200})\)\s{0,40}\{`,
  ).exec(scripts);
  if (!head) return null;
  const start = head.index + head[0].length;
  const names = head[1]!.split(",").map((parameter) => parameter.trim());
  return [
    bodyFrom(scripts.slice(start, start + MAX_LENGTH).replace(COMMENT, "$1")),
    new Map(call.args.map((value, index) => [names[index] ?? "", value])),
  ];
}

/** Reads the function behind `call`, or else `inline`, the link's own script. */
export function readPageScript($: CheerioAPI, call: ScriptCall | null, inline: string): PageScript {
  const [body, args] = (call && definitionOf($, call)) ?? [inline, new Map<string, string>()];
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
