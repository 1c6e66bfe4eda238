import { isDeepStrictEqual } from "node:util";
import { isCurrent } from "@local-courses/core/rules/courseStatus";
import { saveCourseDetails } from "../../models/courses/courseDetails";
import { insertCourses } from "../../models/courses/courses";
import type { CourseDetailRow, StoredCourse } from "../../models/courses/tables";
import type { Db } from "../../models/database";
import type { CourseReading } from "../../scraper/courses/readCourses";
import { NO_COUNTS, type RunResult, type RunStart } from "../sources/sourceRun";
import { storeUnderCorrections } from "./corrections";
import { notesOf, withoutNotes } from "./courseNotes";
import { deadlinesOf, nextReadAt, retryDelay } from "./readSchedule";
import { reconcile } from "./reconcile";
import { holdBackRemoval, RECHECK_DELAY, suspectRemovalOf } from "./removalGuard";

/** One institution's rows. */
export interface StoredCourses {
  courses: StoredCourse[];
  /** By `courseId`. */
  details: Map<string, CourseDetailRow>;
}

function changedDetails(
  records: StoredCourse[],
  { courses, visits }: CourseReading,
  stored: StoredCourses["details"],
): CourseDetailRow[] {
  const ids = new Map(records.map(({ externalId, id }) => [externalId, id]));
  return courses
    .map((course) => ({
      courseId: ids.get(course.externalId)!,
      ...notesOf(course),
      ...visits.get(course.externalId)!,
    }))
    .filter((row) => !isDeepStrictEqual(row, { ...stored.get(row.courseId) }));
}

/** Writes what differs between a source's stored courses and a complete read of it. */
export async function storeReading(
  trx: Db,
  stored: StoredCourses,
  reading: CourseReading,
  { source, startedAt }: RunStart,
  now: number,
): Promise<RunResult> {
  const { courses, warnings, failure } = reading;
  const found = courses.length;
  // Its courses are new to this server, not to residents: they are not announced, and none is newer.
  const isFirstImport = source.lastFetchedAt === null && stored.details.size === 0;
  const { added, changed, removed } = reconcile(
    source.id,
    stored.courses,
    courses.map(withoutNotes),
    isFirstImport ? startedAt : now,
  );
  const currentCount = stored.courses.filter((course) => isCurrent(course, now)).length;
  const heldBack = holdBackRemoval(
    { ids: removed.map(({ id }) => id), currentCount, now },
    suspectRemovalOf(source),
  );
  if (heldBack) {
    return {
      ...NO_COUNTS,
      found,
      warnings,
      failure: {
        kind: "massRemoval",
        message: `${removed.length} of ${currentCount} current courses are missing; they stay until a second read agrees`,
      },
      memory: heldBack,
      nextRunAt: heldBack.seenAt + RECHECK_DELAY,
    };
  }

  await insertCourses(trx, added, { announced: isFirstImport });
  await storeUnderCorrections(trx, source.id, [...changed, ...removed]);
  await saveCourseDetails(
    trx,
    changedDetails([...stored.courses, ...added], reading, stored.details),
  );
  return {
    found,
    added: isFirstImport ? found : added.length,
    changed: isFirstImport ? 0 : changed.length,
    removed: removed.length,
    warnings,
    failure: failure ? { kind: "incomplete", message: failure } : undefined,
    memory: null,
    nextRunAt: failure
      ? now + retryDelay(source.failures + 1)
      : nextReadAt(startedAt, courses.flatMap(deadlinesOf)),
  };
}
