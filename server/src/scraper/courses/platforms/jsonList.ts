import {
  homepageOf,
  type Column,
  type InstitutionSource,
  type JsonList,
} from "../../../config/institutionSource";
import type { Page, PageRequest } from "../../fetching/page";
import type { CourseTexts } from "../../fields/courseFacts";
import { resolveLink, withQuery } from "../../html/links";
import { SourceFailure } from "../../SourceFailure";
import { unrecognised, type CourseReader, type ListedCourse } from "../courseReader";
import { readCoursePage } from "../layout/coursePage";
import {
  absentField,
  fill,
  isObject,
  keysOf,
  plainText,
  readRows,
  textOrTime,
  type Json,
} from "./jsonRows";

/** A platform's description of its list: the settings of a city file, and what they cannot say. */
export interface JsonPlatform extends JsonList {
  url: string;
  moreTexts?(row: Json): CourseTexts;
}

function withValue(json: unknown, [key, ...rest]: string[], value: number): unknown {
  if (key === undefined) return value;
  const object = isObject(json) ? json : {};
  return { ...object, [key]: withValue(object[key], rest, value) };
}

function requestFor(list: JsonPlatform, pageNumber: number): PageRequest {
  let { url, form } = list;
  let body: unknown = list.body;
  for (const [name, { first, step }] of Object.entries(list.paging ?? {})) {
    const value = first + step * (pageNumber - 1);
    if (new URL(url).searchParams.has(name) || (!form && !body)) {
      url = withQuery(url, String(new URLSearchParams({ [name]: String(value) })));
    } else if (form) form = { ...form, [name]: String(value) };
    else body = withValue(body, name.split("."), value);
  }
  const { headers, method } = list;
  if (body) return { url, headers, body: { type: "application/json", text: JSON.stringify(body) } };
  return { url, headers, form: form ?? (method === "POST" ? {} : undefined) };
}

/** A misspelt or renamed field would otherwise read as blank in every course. */
function checkFields(page: Page, rows: Json[], { id, link, fields }: JsonList): void {
  for (const [setting, template] of Object.entries({ id, link, ...fields })) {
    const absent = template && absentField(template, rows);
    if (absent) {
      unrecognised(
        page,
        `has no field "${absent}" for "${setting}". A row has: ${keysOf(rows[0])}`,
      );
    }
  }
}

function linkOf(row: Json, template: string, source: InstitutionSource): string | null {
  const isWholeAddress = /^(\{[^{}]+\}|[^{}]+)$/.test(template);
  const escaped = (value: unknown): string => encodeURIComponent(plainText(value));
  // Not decoded as HTML, in which `&copy=1` would be a sign.
  const whole = (value: unknown): string => String(value ?? "").replaceAll("&amp;", "&");
  return resolveLink(fill(template, row, isWholeAddress ? whole : escaped), homepageOf(source));
}

function toCourse(row: Json, list: JsonPlatform, source: InstitutionSource): ListedCourse {
  const texts: CourseTexts = {};
  for (const [column, template] of Object.entries(list.fields) as [Column, string][]) {
    const text = fill(
      template,
      row,
      /^(apply|class)(Period|Start|End)$/.test(column) ? textOrTime : plainText,
    );
    const words = list.words?.[column] ?? {};
    texts[column] = Object.hasOwn(words, text) ? words[text] : text;
  }
  const url = list.link ? linkOf(row, list.link, source) : null;
  return {
    externalId: fill(list.id, row),
    applyUrl: url ?? homepageOf(source),
    detail: url && list.readCoursePages ? { url } : undefined,
    texts: { ...texts, ...list.moreTexts?.(row) },
  };
}

function checkCourses(page: Page, courses: ListedCourse[], { id, fields }: JsonList): void {
  const titles = new Map<string, string>();
  for (const [index, { externalId, texts }] of courses.entries()) {
    if (!externalId || !texts.title) {
      unrecognised(page, `has nothing in "${externalId ? fields.title : id}" on row ${index + 1}`);
    }
    if ((titles.get(externalId) ?? texts.title) !== texts.title) {
      unrecognised(
        page,
        `gives two courses the id "${externalId}", so "id": "${id}" is not enough`,
      );
    }
    titles.set(externalId, texts.title);
  }
}

/** A reader for the JSON list that `describe` describes. */
export const jsonReader = (
  describe: (source: InstitutionSource) => JsonPlatform,
): CourseReader => ({
  firstPage: (source) => requestFor(describe(source), 1),
  parseList(page, source, pageNumber) {
    const list = describe(source);
    const { rows, total } = readRows(page, list);
    if (pageNumber === 1 && rows.length > 0) checkFields(page, rows, list);
    const courses = rows.map((row) => toCourse(row, list, source));
    checkCourses(page, courses, list);
    return { courses, total, next: list.paging ? requestFor(list, pageNumber + 1) : null };
  },
  parseDetail: readCoursePage,
});

/** Any JSON list, as the city file describes it. */
export const jsonList = jsonReader(({ url, json }) => {
  if (!json) throw new SourceFailure("settings", 'json-list needs the source\'s "json" settings');
  return { ...json, url };
});
