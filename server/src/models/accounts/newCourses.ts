import { courseFromRow } from "../courses/courses";
import type { StoredCourse } from "../courses/tables";
import { batches, type Db } from "../database";

/** When the longest-waiting course that no keyword alert has met was first seen. */
export async function unannouncedSince(db: Db): Promise<number | undefined> {
  const { since } = await db
    .selectFrom("courses")
    .select((row) => row.fn.min<string | null>("firstSeenAt").as("since"))
    .where("announced", "=", 0)
    .executeTakeFirstOrThrow();
  return since ? Date.parse(since) : undefined;
}

export async function claimUnannounced(trx: Db): Promise<StoredCourse[]> {
  const rows = await trx
    .updateTable("courses")
    .set({ announced: 1 })
    .where("announced", "=", 0)
    .returningAll()
    .execute();
  return rows.map(courseFromRow);
}

export async function findCourses(db: Db, ids: string[]): Promise<Map<string, StoredCourse>> {
  const found = new Map<string, StoredCourse>();
  for (const batch of batches(ids)) {
    const rows = await db.selectFrom("courses").selectAll().where("id", "in", batch).execute();
    for (const row of rows) found.set(row.id, courseFromRow(row));
  }
  return found;
}
