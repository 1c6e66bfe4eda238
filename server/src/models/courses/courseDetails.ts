import { batches, type Db } from "../database";
import type { CourseDetailRow } from "./tables";

export const findCourseDetail = (db: Db, courseId: string): Promise<CourseDetailRow | undefined> =>
  db.selectFrom("courseDetails").selectAll().where("courseId", "=", courseId).executeTakeFirst();

export const courseDetailsOf = (db: Db, institutionId: string): Promise<CourseDetailRow[]> =>
  db
    .selectFrom("courseDetails")
    .innerJoin("courses", "courses.id", "courseId")
    .selectAll("courseDetails")
    .where("institutionId", "=", institutionId)
    .execute();

/** Replaces each course's row whole: what is left out becomes null. */
export async function saveCourseDetails(
  db: Db,
  rows: (Partial<CourseDetailRow> & { courseId: string })[],
): Promise<void> {
  for (const batch of batches(rows)) {
    const ids = batch.map(({ courseId }) => courseId);
    await db.deleteFrom("courseDetails").where("courseId", "in", ids).execute();
    await db.insertInto("courseDetails").values(batch).execute();
  }
}
