import { isCurrent } from "@local-courses/core/rules/courseStatus";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import { homepageOf, type InstitutionSource } from "../../config/institutionSource";
import type { Context } from "../../context";
import { coursesOf, insertCourses, updateCourses } from "../../models/courses/courses";
import type { Db } from "../../models/database";
import type { CourseReading } from "../../scraper/courses/readCourses";
import { NO_COUNTS, type RunResult, type RunStart, type SourceTask } from "../sources/sourceRun";
import { nextReadAt, retryDelay, SWEEP_INTERVAL } from "./readSchedule";
import { reconcile } from "./reconcile";
import { holdBackRemoval, RECHECK_DELAY, suspectRemovalOf } from "./removalGuard";
import type { StoredCourse } from "../../models/courses/tables";

async function storeReading(
  trx: Db,
  stored: StoredCourse[],
  { courses, warnings }: CourseReading,
  { source, startedAt }: RunStart,
  now: number,
): Promise<RunResult> {
  const { added, changed, removed } = reconcile(source.id, stored, courses, now);
  const currentCount = stored.filter((course) => isCurrent(course, now)).length;
  const heldBack = holdBackRemoval(
    { ids: removed.map(({ id }) => id), currentCount, now },
    suspectRemovalOf(source),
  );
  if (heldBack) {
    return {
      ...NO_COUNTS,
      found: courses.length,
      warnings,
      failure: `${removed.length} of ${currentCount} current courses are missing; they stay until a second read agrees`,
      memory: heldBack,
      nextRunAt: heldBack.seenAt + RECHECK_DELAY,
    };
  }

  // A source's first import is silent: its courses are new to this server, not to residents.
  await insertCourses(trx, added, { announced: source.lastFetchedAt === null });
  await updateCourses(trx, [...changed, ...removed]);
  const deadlines = courses.flatMap(({ applyEnd }) => (applyEnd ? Date.parse(applyEnd) : []));
  return {
    found: courses.length,
    added: added.length,
    changed: changed.length,
    removed: removed.length,
    warnings,
    memory: null,
    nextRunAt: nextReadAt(startedAt, deadlines),
  };
}

export function courseTask(context: Context, institution: InstitutionSource): SourceTask {
  async function read(known: CourseFacts[]): Promise<CourseReading> {
    // Loaded here, because the server lists its sources and leaves their reading to a child process.
    const { readCourses } = await import("../../scraper/courses/readCourses");
    return readCourses(institution, {
      fetchPage: context.fetcher.open(institution),
      now: context.now(),
      known: new Map(known.map((course) => [course.externalId, course])),
    });
  }

  return {
    topic: "courses",
    id: institution.id,
    name: institution.name,
    url: homepageOf(institution),
    interval: SWEEP_INTERVAL,
    retryDelay,
    async read(start) {
      // The lease makes this the only writer, so these rows still hold when the result is stored.
      const stored = await coursesOf(context.db, institution.id);
      const reading = await read(stored);
      return (trx) => storeReading(trx, stored, reading, start, context.now());
    },
    async check() {
      const { courses, warnings } = await read([]);
      return { found: courses.length, warnings };
    },
  };
}
