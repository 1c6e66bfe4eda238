import { LINGER } from "@local-courses/core/rules/courseStatus";
import { toIso } from "@local-courses/core/rules/koreaTime";
import { batches, type Db } from "../database";
import type { CorrectableCourse, CourseRow, StoredCorrection, StoredCourse } from "./tables";

export function courseFromRow(columns: CourseRow): StoredCourse {
  const { announced: _announced, correction: _correction, ...row } = columns;
  return {
    ...row,
    audiences: JSON.parse(row.audiences),
    birthYears: JSON.parse(row.birthYears ?? "null"),
    rounds: JSON.parse(row.rounds),
    sessions: JSON.parse(row.sessions),
    applyStartHasTime: row.applyStartHasTime === 1,
    applyEndHasTime: row.applyEndHasTime === 1,
  };
}

export function correctableFromRow(row: CourseRow): CorrectableCourse {
  if (!row.correction) return { scraped: courseFromRow(row), correction: null };
  const { covered, ...correction }: StoredCorrection = JSON.parse(row.correction);
  return { scraped: { ...courseFromRow(row), ...covered }, correction };
}

export function courseToRow(course: StoredCourse): Omit<CourseRow, "announced" | "correction"> {
  return {
    ...course,
    audiences: JSON.stringify(course.audiences),
    birthYears: course.birthYears && JSON.stringify(course.birthYears),
    rounds: JSON.stringify(course.rounds),
    sessions: JSON.stringify(course.sessions),
    applyStartHasTime: Number(course.applyStartHasTime),
    applyEndHasTime: Number(course.applyEndHasTime),
  };
}

export async function findCourse(db: Db, id: string): Promise<StoredCourse | undefined> {
  const row = await db.selectFrom("courses").selectAll().where("id", "=", id).executeTakeFirst();
  return row && courseFromRow(row);
}

/** As the source has them, with no correction. */
export async function coursesOf(db: Db, institutionId: string): Promise<StoredCourse[]> {
  const rows = await db
    .selectFrom("courses")
    .selectAll()
    .where("institutionId", "=", institutionId)
    .execute();
  return rows.map((row) => correctableFromRow(row).scraped);
}

/** One institution's courses without its archive: a superset of those that `isListed` accepts. */
export async function recentCoursesOf(
  db: Db,
  institutionId: string,
  now: number,
): Promise<StoredCourse[]> {
  const cutoff = toIso(now - LINGER);
  const rows = await db
    .selectFrom("courses")
    .selectAll()
    .where("institutionId", "=", institutionId)
    .where((row) => row.or([row("applyEnd", "is", null), row("applyEnd", ">", cutoff)]))
    .where((row) => row.or([row("removedAt", "is", null), row("removedAt", ">", cutoff)]))
    .execute();
  return rows.map(courseFromRow);
}

export async function insertCourses(
  db: Db,
  courses: StoredCourse[],
  { announced }: { announced: boolean },
): Promise<void> {
  for (const batch of batches(courses)) {
    const rows = batch.map((course) => ({ ...courseToRow(course), announced: Number(announced) }));
    await db.insertInto("courses").values(rows).execute();
  }
}

export async function updateCourses(db: Db, courses: StoredCourse[]): Promise<void> {
  for (const course of courses) {
    const { id, ...columns } = courseToRow(course);
    await db.updateTable("courses").set(columns).where("id", "=", id).execute();
  }
}
