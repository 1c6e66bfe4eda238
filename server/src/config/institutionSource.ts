import { institutionSchema } from "@local-courses/core/schemas/course";
import { z } from "zod";
import { siteSourceSchema } from "./siteSource";

export const READER_NAMES = [
  "course-list",
  "json-list",
  "gseek",
  "hdream",
  "hnyouth",
  "standard-csv",
] as const;
export type ReaderName = (typeof READER_NAMES)[number];

/** What a column, or a labelled value, can say about a course. */
export const COLUMNS = [
  "title",
  "applyPeriod",
  "applyStart",
  "applyEnd",
  "classPeriod",
  "classStart",
  "classEnd",
  "schedule",
  "audience",
  "subject",
  "fee",
  "seats",
  "applied",
  "selection",
  "venue",
  "state",
  "description",
  "phone",
  "materials",
  "eligibility",
] as const;
export type Column = (typeof COLUMNS)[number];

const text = z.string().trim().min(1);
const webAddress = siteSourceSchema.shape.url;

const scalar = z.union([z.string(), z.number(), z.boolean()]);
const HEADER_NAME = /^[\w-]+$/;
const HEADER_VALUE = /^[ -~]*$/;

/** A field's path in a row, such as `place.name`, or text with fields in braces: `{from} ~ {to}`. */
const template = text.regex(/^[^{}]*(\{[^{}]+\}[^{}]*)*$/, "Close each brace, as in {from} ~ {to}");

const jsonListSchema = z
  .strictObject({
    /** POST where there is a `form` or a `body`, and otherwise GET. */
    method: z.enum(["GET", "POST"]).optional(),
    form: z.record(z.string(), scalar.transform(String)).optional(),
    body: z.record(z.string(), z.unknown()).optional(),
    headers: z
      .record(
        z.string().regex(HEADER_NAME),
        z.string().regex(HEADER_VALUE, "Use ASCII; percent-encode an address"),
      )
      .optional(),
    /** The parameters that count up from page to page. */
    paging: z
      .record(text, z.strictObject({ first: z.int().min(0), step: z.int().min(1).default(1) }))
      .optional(),
    /** Values that mark a reply as a success, by their paths. */
    expect: z.record(text, scalar).optional(),
    /** The path of the array of courses; empty where the reply is that array. */
    rows: z.string().default(""),
    total: text.optional(),
    id: template,
    link: template.optional(),
    /** Whether `link` leads to a page that says more than the row. */
    readCoursePages: z.boolean().optional(),
    fields: z
      .partialRecord(z.enum(COLUMNS), template)
      .refine(({ title }) => title, 'Name the field for "title"'),
    /** What a column's codes stand for. */
    words: z.partialRecord(z.enum(COLUMNS), z.record(z.string(), z.string())).optional(),
  })
  .refine(({ form, body }) => !(form && body), 'Give "form" or "body", not both')
  .refine(({ method, form, body }) => method !== "GET" || !(form ?? body), {
    path: ["method"],
    message: 'A GET has no "form" or "body"; put its parameters in "url"',
  });
export type JsonList = z.infer<typeof jsonListSchema>;

export const institutionSourceSchema = siteSourceSchema
  .extend({
    kind: institutionSchema.shape.kind,
    reader: z.enum(READER_NAMES).default("course-list"),
    /** For `standard-csv`, also the path of a file, relative to the city file. */
    url: text,
    /** The page for people, where `url` is an API or a file. */
    homepage: webAddress.optional(),
    /** A course's page, with `{1}`, `{2}`… for a script link's arguments, or `{id}`. */
    linkTemplate: text.regex(/\{(\d+|id)\}/, "Mark the course's place with {id} or {1}").optional(),
    /** The parameter of a course's link that holds its id. */
    idParameter: text.optional(),
    pageParameter: text.optional(),
    /** The table's columns in order, for headers that cannot be trusted. */
    columns: z
      .array(z.enum([...COLUMNS, "skip"]))
      .refine((columns) => columns.includes("title"), 'One column must be "title"')
      .optional(),
    /** CSS selectors: `item` for each course, and the others within it. */
    selectors: z.partialRecord(z.enum(["item", ...COLUMNS]), text).optional(),
    /** Added to each list request of a platform that serves several cities or centres. */
    params: z.record(z.string(), z.string()).optional(),
    /** For `standard-csv`: keeps the rows whose address or organiser has one of these words. */
    include: z.array(text).min(1).optional(),
    json: jsonListSchema.optional(),
  })
  .refine(({ reader, json }) => (reader === "json-list") === (json !== undefined), {
    path: ["json"],
    message: '"json" and "reader": "json-list" go together',
  })
  .refine(({ reader, url }) => reader === "standard-csv" || webAddress.safeParse(url).success, {
    path: ["url"],
    message: "Use an http or https address; only standard-csv reads a file",
  });
export type InstitutionSource = z.infer<typeof institutionSourceSchema>;

/** Where the national course data set is published. */
const PUBLIC_DATA_PORTAL = "https://www.data.go.kr/";

/** The page to send a resident to. It is never the path of a file on the server. */
export const homepageOf = ({ homepage, url }: InstitutionSource): string =>
  homepage ?? (webAddress.safeParse(url).success ? url : PUBLIC_DATA_PORTAL);
