import { DAY, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { InstitutionSource, ReaderName } from "../../config/institutionSource";
import type { FetchPage } from "../fetching/page";
import type { CourseTexts } from "../fields/courseFacts";
import { SourceFailure } from "../SourceFailure";
import type { CourseReader } from "./courseReader";
import { fillFromKnown, fillGaps, hasGaps } from "./fillGaps";
import { courseList } from "./platforms/courseList";
import { gseek } from "./platforms/gseek";
import { hdream } from "./platforms/hdream";
import { hnyouth } from "./platforms/hnyouth";
import { jsonList } from "./platforms/jsonList";
import { standardCsv } from "./platforms/standardCsv";
import { readList, type ListEntry } from "./readList";

const READERS: Record<ReaderName, CourseReader> = {
  "course-list": courseList,
  "json-list": jsonList,
  gseek,
  hdream,
  hnyouth,
  "standard-csv": standardCsv,
};

/** Past this the site's detail pages are taken to be down, and each would cost its timeouts. */
const DETAIL_FAILURES_IN_A_ROW = 5;

export interface CourseReading {
  /** Each `externalId` once. */
  courses: CourseFacts[];
  /** Values that could not be read and detail pages that failed. */
  warnings: string[];
}

export interface ReadOptions {
  fetchPage: FetchPage;
  now: number;
  /** Stored courses by `externalId`; their values stand in where a detail page is not read. */
  known: ReadonlyMap<string, CourseFacts>;
  /** Reads the first page of the list and nothing else, as for a saved page. */
  onePage?: boolean;
}

/** Whether nothing on the course's own page could bring it back into the lists. */
function isOver(
  { applyEnd, classStart, sourceState }: CourseFacts,
  known: CourseFacts | undefined,
  now: number,
): boolean {
  if (applyEnd) return Date.parse(applyEnd) < now - DAY;
  if (sourceState !== "closed") return false;
  if (known?.applyEnd) return Date.parse(known.applyEnd) < now;
  return classStart !== null && classStart < koreaDay(now - DAY);
}

const foundNoPeriod = (entries: ListEntry[], courses: CourseFacts[]): boolean =>
  entries.length > 0 &&
  entries.every(({ texts }) => !texts.applyPeriod && !texts.applyEnd) &&
  courses.every(({ applyStart, applyEnd }) => !applyStart && !applyEnd);

/** Reads a source's whole list, or throws a `SourceFailure`: it never returns part of one. */
export async function readCourses(
  source: InstitutionSource,
  options: ReadOptions,
): Promise<CourseReading> {
  const { fetchPage, now, onePage } = options;
  const reader = READERS[source.reader];
  const reading: CourseReading = { courses: [], warnings: [] };
  let failures = 0;

  async function readDetail({ detail, facts }: ListEntry): Promise<CourseTexts | undefined> {
    if (!detail || onePage || failures === DETAIL_FAILURES_IN_A_ROW) return undefined;
    try {
      const texts = reader.parseDetail?.(await fetchPage(detail));
      failures = 0;
      return texts;
    } catch (error) {
      if (!(error instanceof SourceFailure)) throw error;
      const rest = ++failures === DETAIL_FAILURES_IN_A_ROW ? "; the rest were not tried" : "";
      reading.warnings.push(`The page of "${facts.title}" failed: ${error.message}${rest}`);
      return undefined;
    }
  }

  const entries = await readList(reader, source, options);
  for (const entry of entries) {
    const known = options.known.get(entry.externalId);
    const incomplete = entry.detail !== undefined && hasGaps(entry.facts);
    const detail = incomplete && !isOver(entry.facts, known, now) && (await readDetail(entry));
    let { facts, unreadable } = entry;
    if (detail) ({ facts, unreadable } = fillGaps(entry, detail, now, known));
    else if (incomplete && known) ({ facts, unreadable } = fillFromKnown(entry, known, now));

    reading.courses.push(facts);
    reading.warnings.push(...unreadable.map((what) => `"${facts.title}": cannot read the ${what}`));
  }
  if (source.reader === "course-list" && foundNoPeriod(entries, reading.courses)) {
    reading.warnings.push(
      'No registration period was found; the source may need "columns" or "selectors"',
    );
  }
  return reading;
}
