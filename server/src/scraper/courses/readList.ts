import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { InstitutionSource } from "../../config/institutionSource";
import { yieldToRequests } from "../../yieldToRequests";
import type { Page, PageRequest } from "../fetching/page";
import { reachList } from "../html/reachList";
import { SourceFailure } from "../SourceFailure";
import { reachedArchive } from "./archive";
import type { CourseReader, ListPage } from "./courseReader";
import { listEntry, type ListEntry } from "./listEntry";
import type { ReadOptions } from "./readOptions";
import { isSameRow, keyApart } from "./sameCourse";

export const MAX_PAGES = 200;
const COURSES_PER_TURN = 50;

/** The rows read so far, by the id that their reader gave them. */
type Rows = Map<string, ListEntry[]>;

/** Adds a page's courses, and returns those that no earlier page had. */
async function addPage(
  rows: Rows,
  page: ListPage,
  { now, known }: ReadOptions,
): Promise<ListEntry[]> {
  const fresh: ListEntry[] = [];
  // Within one page the reader has told courses apart: a repeat is the list for narrow screens.
  const onThisPage = new Set<string>();
  for (const course of page.courses) {
    if (onThisPage.has(course.externalId)) continue;
    if (onThisPage.add(course.externalId).size % COURSES_PER_TURN === 0) await yieldToRequests();
    const entry = listEntry(course, now, known.get(course.externalId));
    const earlier = rows.get(course.externalId) ?? [];
    if (earlier.some(({ facts }) => isSameRow(facts, entry.facts))) continue;
    rows.set(course.externalId, [...earlier, entry]);
    fresh.push(entry);
  }
  return fresh;
}

/** Courses that share a link get ids of their own, and its page speaks for none of them. */
function keptApart(rows: Rows, { now, known }: ReadOptions): ListEntry[] {
  return [...rows.values()].flatMap((entries) => {
    if (entries.length === 1) return entries;
    return entries.map((entry) => {
      const externalId = keyApart(entry.facts);
      return listEntry({ ...entry, externalId, detail: undefined }, now, known.get(externalId));
    });
  });
}

/** A page with nothing new is no end if the pager before it showed that the list goes on. */
function checkEnd({ courses }: ListPage, pageNumber: number, pagesAhead: number): void {
  const repeats = courses.length > 0;
  if (pagesAhead < (repeats && pageNumber === 2 ? 1 : 2)) return;
  const fault = repeats
    ? 'repeats an earlier one; the source may need a "pageParameter"'
    : "is empty";
  throw new SourceFailure("incomplete", `The pager shows more, but page ${pageNumber} ${fault}`);
}

/** Follows the paging to its end, or throws: part of a list would remove the rest. */
export async function readList(
  reader: CourseReader,
  source: InstitutionSource,
  options: ReadOptions,
): Promise<{ entries: ListEntry[]; warnings: string[] }> {
  const { fetchPage, now, onePage, onListed } = options;
  const rows: Rows = new Map();
  const pages: CourseFacts[][] = [];
  const warnings = new Set<string>();
  const listRead = () => ({ entries: keptApart(rows, options), warnings: [...warnings] });
  let request: PageRequest | null = reader.firstPage(source);
  let [rowsRead, total, pagesAhead] = [0, 0, 0];

  for (let pageNumber = 1; request; pageNumber++) {
    if (pageNumber > MAX_PAGES) {
      throw new SourceFailure("incomplete", `The list goes on past ${MAX_PAGES} pages`);
    }
    const parse = async (fetched: Page): Promise<ListPage> =>
      reader.parseList(fetched, source, pageNumber, now);
    const fetched = await fetchPage(request);
    const page: ListPage =
      pageNumber === 1 ? (await reachList(fetched, fetchPage, parse)).list : await parse(fetched);
    for (const warning of page.warnings ?? []) warnings.add(warning);
    const fresh = (await addPage(rows, page, options)).map(({ facts }) => facts);
    total = page.total ?? total;
    // An empty page ends the list, and so does one that repeats an earlier page.
    if (fresh.length === 0) {
      checkEnd(page, pageNumber, pagesAhead);
      break;
    }
    await onListed?.(fresh);
    pagesAhead = page.pagesAhead ?? 0;
    rowsRead += page.courses.length;
    pages.push(fresh);
    if (onePage || reachedArchive(pages, now)) return listRead();
    request = total > 0 && rowsRead >= total ? null : page.next;
  }

  if (rowsRead < total) {
    throw new SourceFailure("incomplete", `The list ended after ${rowsRead} of ${total} courses`);
  }
  return listRead();
}
