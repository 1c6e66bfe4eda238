import { createHash } from "node:crypto";
import { cleanText } from "../html/text";
import type { InstitutionSource } from "../../config/institutionSource";
import type { Page, PageRequest } from "../fetching/page";
import type { CourseTexts, WrittenCourse } from "../fields/courseFacts";
import { SourceFailure } from "../SourceFailure";

export interface ListedCourse extends WrittenCourse {
  /** The page that may say what the list leaves out. */
  detail?: PageRequest;
}

export interface ListPage {
  /** Empty only when the page was recognised as an empty list. */
  courses: ListedCourse[];
  /** Null on the last page. */
  next: PageRequest | null;
  /** How many courses the source says that the whole list has. */
  total?: number;
  /** How many later pages the pager shows by their number. */
  pagesAhead?: number;
  /** What the reader left unread or doubts, for the operator. */
  warnings?: string[];
}

/** One site platform. It parses and never fetches, and throws on a page that it does not know. */
export interface CourseReader {
  firstPage(source: InstitutionSource): PageRequest;
  parseList(
    page: Page,
    source: InstitutionSource,
    pageNumber: number,
    now: number,
  ): ListPage | Promise<ListPage>;
  parseDetail?(page: Page): CourseTexts;
}

export function unrecognised(page: Page, what: string): never {
  throw new SourceFailure("unrecognised", `${page.url} ${what}`);
}

/** An id for a course that its source gives none. */
export const keyOf = (...parts: (string | null | undefined)[]): string =>
  createHash("sha256")
    .update(parts.map((part) => cleanText(part ?? "")).join("\n"))
    .digest("hex")
    .slice(0, 16);

export const isMadeKey = (externalId: string): boolean => /^[\da-f]{16}$/.test(externalId);
