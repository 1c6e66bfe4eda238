import { homepageOf, type InstitutionSource } from "../../config/institutionSource";
import type { Context } from "../../context";
import { courseDetailsOf } from "../../models/courses/courseDetails";
import { coursesOf, insertCourses } from "../../models/courses/courses";
import type { StoredCourse } from "../../models/courses/tables";
import type { CourseReading } from "../../scraper/courses/readCourses";
import type { ReadOptions, Visit } from "../../scraper/courses/readOptions";
import type { CourseContent } from "../../scraper/fields/statement";
import { SourceFailure } from "../../scraper/SourceFailure";
import type { RunStart, SourceTask } from "../sources/sourceRun";
import { notesOf, withoutNotes } from "./courseNotes";
import { retryDelay, SWEEP_INTERVAL } from "./readSchedule";
import { newRecord } from "./reconcile";
import { storeReading, type StoredCourses } from "./storeReading";

export function courseTask(context: Context, institution: InstitutionSource): SourceTask {
  async function read(options: Omit<ReadOptions, "fetchPage" | "now">): Promise<CourseReading> {
    // Loaded here, because the server lists its sources and leaves their reading to a child process.
    const { readCourses } = await import("../../scraper/courses/readCourses");
    const fetchPage = context.fetcher.open(institution);
    return readCourses(institution, { ...options, fetchPage, now: context.now() });
  }

  function readAgainst(stored: StoredCourses, start: RunStart): Promise<CourseReading> {
    const known = new Map<string, CourseContent>();
    const visits = new Map<string, Visit>();
    function remember(course: StoredCourse): void {
      const detail = stored.details.get(course.id);
      const { rowKey = null, pageReadAt = null, readAt = null } = detail ?? {};
      known.set(course.externalId, { ...course, ...notesOf(detail) });
      visits.set(course.externalId, {
        rowKey,
        pageReadAt,
        readAt: readAt ?? start.source.lastFetchedAt,
      });
    }
    stored.courses.forEach(remember);

    /** A new source's pages take minutes, so its courses show as soon as their deadlines are read. */
    async function listEarly(courses: CourseContent[]): Promise<void> {
      const records = courses
        .filter(({ applyEnd, externalId }) => applyEnd && !known.has(externalId))
        .map((course) => newRecord(institution.id, withoutNotes(course), start.startedAt));
      if (records.length === 0) return;
      await start.storeEarly((trx) => insertCourses(trx, records, { announced: true }));
      stored.courses = stored.courses.concat(records);
      records.forEach(remember);
    }

    const isNewSource = start.source.lastFetchedAt === null && stored.courses.length === 0;
    return read({ known, visits, full: start.full, onListed: isNewSource ? listEarly : undefined });
  }

  return {
    topic: "courses",
    id: institution.id,
    name: institution.name,
    url: homepageOf(institution),
    interval: SWEEP_INTERVAL,
    retryDelay,
    async read(start) {
      // Under the lease only this changes the source's own values, so they hold until it stores.
      const details = await courseDetailsOf(context.db, institution.id);
      const stored = {
        courses: await coursesOf(context.db, institution.id),
        details: new Map(details.map((row) => [row.courseId, row])),
      };
      const reading = await readAgainst(stored, start);
      return (trx) => storeReading(trx, stored, reading, start, context.now());
    },
    async check() {
      const { courses, warnings, failure } = await read({ known: new Map() });
      if (failure) throw new SourceFailure("incomplete", failure);
      return { found: courses.length, warnings };
    },
  };
}
