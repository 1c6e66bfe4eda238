import { HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import { insertCourses } from "../models/courses/courses";
import type { StoredCourse } from "../models/courses/tables";
import { markChanged } from "../models/marks";
import { storedCourse } from "./fixedRecords";
import type { TestServer } from "./testServer";

/** Leaves the database as a finished sweep does: these courses are new, and no source is due. */
export async function addNewCourses(
  { context, clock }: TestServer,
  ...overrides: Partial<StoredCourse>[]
): Promise<StoredCourse[]> {
  const firstSeenAt = toIso(clock.now);
  const courses = overrides.map((course) => storedCourse({ firstSeenAt, ...course }));
  await insertCourses(context.db, courses, { announced: false });
  await context.db
    .updateTable("sources")
    .set({ nextRunAt: toIso(clock.now + HOUR) })
    .execute();
  await markChanged(context.db, "courses");
  return courses;
}
