import { setImmediate as yieldToRequests } from "node:timers/promises";
import { DAY, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { InstitutionSource } from "../../config/institutionSource";
import type { Page, PageRequest } from "../fetching/page";
import { readCourseFacts, type CourseReadout } from "../fields/courseFacts";
import { reachList } from "../html/reachList";
import { SourceFailure } from "../SourceFailure";
import type { CourseReader, ListedCourse, ListPage } from "./courseReader";
import type { ReadOptions } from "./readCourses";

export const MAX_PAGES = 200;
const LONG_AGO = 30 * DAY;
const ARCHIVE_PAGES = 2;
const COURSES_PER_TURN = 50;

/** A course as its list alone describes it. */
export type ListEntry = ListedCourse & CourseReadout;

function isLongClosed({ applyEnd, classEnd, sourceState }: CourseFacts, now: number): boolean {
  if (applyEnd) return Date.parse(applyEnd) < now - LONG_AGO;
  return sourceState === "closed" && classEnd !== null && classEnd < koreaDay(now - LONG_AGO);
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
  { fetchPage, now, known, onePage }: ReadOptions,
): Promise<ListEntry[]> {
  const entries = new Map<string, ListEntry>();
  let request: PageRequest | null = reader.firstPage(source);
  let [rowsRead, total, archivePages, pagesAhead] = [0, 0, 0, 0];

  for (let pageNumber = 1; request; pageNumber++) {
    if (pageNumber > MAX_PAGES) {
      throw new SourceFailure("incomplete", `The list goes on past ${MAX_PAGES} pages`);
    }
    const parse = async (fetched: Page): Promise<ListPage> =>
      reader.parseList(fetched, source, pageNumber);
    const fetched = await fetchPage(request);
    const page: ListPage =
      pageNumber === 1 ? (await reachList(fetched, fetchPage, parse)).list : await parse(fetched);
    const fresh: ListEntry[] = [];
    for (const course of page.courses) {
      if (entries.has(course.externalId)) continue;
      const entry = { ...course, ...readCourseFacts(course, now, known.get(course.externalId)) };
      entries.set(course.externalId, entry);
      if (fresh.push(entry) % COURSES_PER_TURN === 0) await yieldToRequests();
    }
    total = page.total ?? total;
    // An empty page ends the list, and so does one that repeats an earlier page.
    if (fresh.length === 0) {
      checkEnd(page, pageNumber, pagesAhead);
      break;
    }
    pagesAhead = page.pagesAhead ?? 0;

    rowsRead += page.courses.length;
    archivePages = fresh.every(({ facts }) => isLongClosed(facts, now)) ? archivePages + 1 : 0;
    if (onePage || archivePages === ARCHIVE_PAGES) return [...entries.values()];
    request = total > 0 && rowsRead >= total ? null : page.next;
  }

  if (rowsRead < total) {
    throw new SourceFailure("incomplete", `The list ended after ${rowsRead} of ${total} courses`);
  }
  return [...entries.values()];
}
