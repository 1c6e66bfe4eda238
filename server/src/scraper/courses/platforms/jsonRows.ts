import { koreaClock, koreaDay } from "@local-courses/core/rules/koreaTime";
import { decodeHTML } from "entities";
import type { JsonList } from "../../../config/institutionSource";
import type { Page } from "../../fetching/page";
import { cleanText } from "../../html/text";
import { unrecognised } from "../courseReader";

export type Json = Record<string, unknown>;

export const isObject = (value: unknown): value is Json =>
  typeof value === "object" && value !== null;

/** The value at a path such as `data.list` or `data.0.count`; the empty path is the whole. */
export const valueAt = (json: unknown, path: string): unknown =>
  (path ? path.split(".") : []).reduce<unknown>(
    (value, key) => (isObject(value) && Object.hasOwn(value, key) ? value[key] : undefined),
    json,
  );

const PLACEHOLDER = /\{([^{}]+)\}/g;
const withBraces = (template: string): string =>
  template.includes("{") ? template : `{${template}}`;
const choicesOf = (placeholder: string): string[] => placeholder.replace(/\?$/, "").split("|");

/** The first placeholder of `template`, unless marked `?`, that no row has even as null. */
export const absentField = (template: string, rows: Json[]): string | undefined =>
  [...withBraces(template).matchAll(PLACEHOLDER)]
    .map(([, placeholder]) => placeholder!)
    .find(
      (placeholder) =>
        !placeholder.endsWith("?") &&
        choicesOf(placeholder).every((path) =>
          rows.every((row) => valueAt(row, path) === undefined),
        ),
    );

export function plainText(value: unknown): string {
  if (Array.isArray(value)) return value.map(plainText).filter(Boolean).join(", ");
  return isObject(value) ? "" : cleanText(decodeHTML(String(value ?? "")));
}

const MILLISECONDS = /^1\d{12}$/;
const ZONED_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** A machine's instant in Korea time. A day with no hour is sent as its midnight. */
export function textOrTime(value: unknown): string {
  const text = plainText(value);
  const at = MILLISECONDS.test(text) ? Number(text) : ZONED_TIME.test(text) && Date.parse(text);
  return at ? `${koreaDay(at)} ${koreaClock(at)}`.replace(" 00:00", "") : text;
}

/** Fills `{a} ~ {b|c}`, or a bare field name, from a row. It is blank if every field is. */
export function fill(template: string, row: unknown, toText = plainText): string {
  let isBlank = true;
  const text = withBraces(template).replace(PLACEHOLDER, (_, placeholder: string) => {
    const value = choicesOf(placeholder)
      .map((path) => toText(valueAt(row, path)))
      .find(Boolean);
    isBlank &&= !value;
    return value ?? "";
  });
  return isBlank ? "" : text.trim();
}

export const keysOf = (json: unknown): string =>
  isObject(json) ? Object.keys(json).slice(0, 40).join(", ").slice(0, 600) : "";

const VERDICT = /result|status|code|success|^ok$|err|message|msg/i;
const SUCCESS = /^(|ok|success|true|y|0+|200|정상|성공)$/i;

/** An error reply often has an empty list too. Returns what in the reply may be such an error. */
function doubtIn(reply: unknown): string | undefined {
  for (const [key, value] of isObject(reply) && !Array.isArray(reply)
    ? Object.entries(reply)
    : []) {
    const isFine = /err/i.test(key)
      ? !value || /^(n|0+)$/i.test(String(value))
      : isObject(value) || SUCCESS.test(plainText(value));
    if (VERDICT.test(key) && !/count|cnt/i.test(key) && !isFine)
      return `"${key}": ${JSON.stringify(value).slice(0, 80)}`;
  }
  return undefined;
}

/** The rows of a reply and its stated total. Only a reply that is sound in every way has no rows. */
export function readRows(page: Page, list: JsonList): { rows: Json[]; total?: number } {
  let reply: unknown;
  try {
    reply = JSON.parse(page.text);
  } catch {
    unrecognised(
      page,
      `did not answer with JSON. It begins: "${cleanText(page.text.slice(0, 80))}"`,
    );
  }
  for (const [path, expected] of Object.entries(list.expect ?? {})) {
    const found = plainText(valueAt(reply, path));
    if (found !== String(expected)) {
      unrecognised(page, `answered "${found.slice(0, 80)}" as "${path}", not "${expected}"`);
    }
  }

  const stated = list.total ? fill(list.total, reply).replaceAll(",", "") : "";
  const total = /^\d+$/.test(stated) ? Number(stated) : undefined;
  const rows =
    valueAt(reply, list.rows) ??
    (total === 0 && valueAt(reply, list.rows) === null ? [] : undefined);
  if (!Array.isArray(rows) || !rows.every(isObject)) {
    unrecognised(
      page,
      `has no list of rows at "rows": "${list.rows}". The reply has: ${keysOf(reply)}`,
    );
  }
  if (list.total && !list.total.endsWith("?") && total === undefined && rows.length > 0) {
    unrecognised(
      page,
      `has no number at "total": "${list.total}". The reply has: ${keysOf(reply)}`,
    );
  }
  const doubt = rows.length === 0 && !list.expect && doubtIn(reply);
  if (doubt) {
    unrecognised(page, `has no rows and says ${doubt}. If that means success, name it in "expect"`);
  }
  return { rows, total: total || undefined };
}
