import { isEndedBySource } from "@local-courses/core/rules/courseStatus";
import { closesAt, opensAt } from "@local-courses/core/rules/rounds";
import type { InstitutionSource, ReaderName } from "../../config/institutionSource";
import type { CourseContent } from "../fields/statement";
import { readCoursePages } from "./coursePages";
import type { CourseReader } from "./courseReader";
import { courseReadout, type CourseReadout } from "./courseReadout";
import { listEntry, type ListEntry } from "./listEntry";
import { courseList } from "./platforms/courseList";
import { gseek } from "./platforms/gseek";
import { hdream } from "./platforms/hdream";
import { hnyouth } from "./platforms/hnyouth";
import { jsonList } from "./platforms/jsonList";
import { standardCsv } from "./platforms/standardCsv";
import { readList } from "./readList";
import type { ReadOptions, Visit } from "./readOptions";
import { formerIds } from "./sameCourse";

const READERS: Record<ReaderName, CourseReader> = {
  "course-list": courseList,
  "json-list": jsonList,
  gseek,
  hdream,
  hnyouth,
  "standard-csv": standardCsv,
};

/** Fewer odd wordings than this say nothing of the site, unless a known deadline is among them. */
const UNREADABLE_FROM = 3;

export interface CourseReading {
  /** Each `externalId` once. */
  courses: CourseContent[];
  /** By `externalId`, for the next read. */
  visits: Map<string, Visit>;
  /** Values that could not be read and course pages that failed. */
  warnings: string[];
  /** Set when the list was read whole, but its deadlines cannot be trusted. */
  failure?: string;
}

function underStoredIds(entries: ListEntry[], { known, now }: ReadOptions): ListEntry[] {
  const ids = formerIds(
    entries.map(({ facts }) => facts),
    known,
  );
  return entries.map((entry) => {
    const externalId = ids.get(entry.externalId);
    return externalId ? listEntry({ ...entry, externalId }, now, known.get(externalId)) : entry;
  });
}

/** Dates can explain a bare 대기 only in a list whose states follow its dates. */
function withWaitsSettled(entries: ListEntry[], now: number): ListEntry[] {
  if (!entries.some(({ facts }) => facts.sourceState === "open" && now < opensAt(facts))) {
    return entries;
  }
  return entries.map((entry) => {
    const statement = { ...entry.statement, bareWait: false };
    return {
      ...entry,
      statement,
      facts: { ...entry.facts, sourceState: statement.values.sourceState },
    };
  });
}

function unreadableDeadlines(readouts: CourseReadout[], now: number): string | undefined {
  const current = readouts.filter(
    ({ course }) => !isEndedBySource(course) && now <= closesAt(course),
  );
  const unread = current.filter(({ course, deadlineLost }) => deadlineLost || course.applyText);
  if (unread.length * 2 <= current.length) return undefined;
  if (unread.length < UNREADABLE_FROM && !unread.some(({ deadlineLost }) => deadlineLost)) {
    return undefined;
  }
  const wording = unread.find(({ course }) => course.applyText)?.course.applyText;
  const example = wording ? `, such as "${wording}"` : "";
  return `${unread.length} of ${current.length} deadlines cannot be read${example}; known ones are kept`;
}

const foundNoPeriod = (entries: ListEntry[], courses: CourseContent[]): boolean =>
  entries.length > 0 &&
  entries.every(({ texts }) => !texts.applyPeriod && !texts.applyEnd) &&
  courses.every(({ applyStart, applyEnd }) => !applyStart && !applyEnd);

/** Reads a source's whole list, or throws a `SourceFailure`: it never returns part of one. */
export async function readCourses(
  source: InstitutionSource,
  options: ReadOptions,
): Promise<CourseReading> {
  const { now } = options;
  const reader = READERS[source.reader];
  const list = await readList(reader, source, options);
  const entries = withWaitsSettled(underStoredIds(list.entries, options), now);
  const pages = await readCoursePages(reader, entries, options);
  const readouts = entries.map((entry) => courseReadout(entry, pages.texts.get(entry), options));

  const courses = readouts.map(({ course }) => course);
  const warnings = [list, pages, ...readouts].flatMap((part) => part.warnings);
  if (source.reader === "course-list" && foundNoPeriod(entries, courses)) {
    warnings.push('No registration period was found; the source may need "columns" or "selectors"');
  }
  return {
    courses,
    visits: new Map(readouts.map(({ course, visit }) => [course.externalId, visit])),
    warnings,
    failure: pages.failure ?? unreadableDeadlines(readouts, now),
  };
}
