import { sql } from "kysely";
import type { Db } from "../database";
import { correctableFromRow, courseToRow } from "./courses";
import type { CorrectableCourse, StoredCourse } from "./tables";

const newestFirst = (db: Db) =>
  db.selectFrom("courses").selectAll().orderBy("firstSeenAt", "desc").orderBy("id");

export async function findCorrectable(db: Db, id: string): Promise<CorrectableCourse | undefined> {
  const row = await newestFirst(db).where("id", "=", id).executeTakeFirst();
  return row && correctableFromRow(row);
}

export async function correctedCourses(
  db: Db,
  institutionId?: string,
): Promise<CorrectableCourse[]> {
  let query = newestFirst(db).where("correction", "is not", null);
  if (institutionId) query = query.where("institutionId", "=", institutionId);
  return (await query.execute()).map(correctableFromRow);
}

/** Ended and hidden courses too. Case and spaces do not count. */
export async function coursesTitled(
  db: Db,
  words: string,
  limit: number,
): Promise<CorrectableCourse[]> {
  const pattern = `%${words.replace(/\s/g, "").replace(/[!%_]/g, "!$&")}%`;
  const rows = await newestFirst(db)
    .where(sql<boolean>`lower(replace(title, ' ', '')) like lower(${pattern}) escape '!'`)
    .limit(limit)
    .execute();
  return rows.map(correctableFromRow);
}

/** Stores the course with `cover` laid over it, and keeps what lies beneath with the correction. */
export async function saveCovered(
  db: Db,
  { scraped, correction }: CorrectableCourse,
  cover: Partial<StoredCourse>,
): Promise<void> {
  const covered = Object.fromEntries(Object.entries(scraped).filter(([key]) => key in cover));
  const { id, ...columns } = courseToRow({ ...scraped, ...cover });
  await db
    .updateTable("courses")
    .set({ ...columns, correction: correction && JSON.stringify({ ...correction, covered }) })
    .where("id", "=", id)
    .execute();
}
