import type { AlertedCourse } from "@local-courses/core/rules/courseAlerts";
import { LINGER } from "@local-courses/core/rules/courseStatus";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { CourseNotice } from "@local-courses/core/schemas/notification";
import { courseFromRow } from "../courses/courses";
import type { StoredCourse } from "../courses/tables";
import { batches, type Db } from "../database";
import type { FollowRow } from "./tables";

export const NOTIFIED_COLUMN = {
  courseOpen: "notifiedOpenFor",
  courseClose: "notifiedCloseFor",
} as const;

/** Follows with their courses, leaving out courses that were over or removed by `cutoff`. */
const followsAliveAt = (db: Db, cutoff: number) =>
  db
    .selectFrom("follows")
    .innerJoin("courses", "courses.id", "follows.courseId")
    .where((row) => row(row.fn.coalesce("applyEnd", row.val(toIso(cutoff))), ">=", toIso(cutoff)))
    .where((row) => row.or([row("removedAt", "is", null), row("removedAt", ">", toIso(cutoff))]));

/** Following twice changes nothing. */
export async function insertFollow(db: Db, follow: FollowRow): Promise<void> {
  await db
    .insertInto("follows")
    .values(follow)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFollow(db: Db, userId: string, courseId: string): Promise<void> {
  await db
    .deleteFrom("follows")
    .where((row) => row.and({ userId, courseId }))
    .execute();
}

export async function recentFollowsOf(
  db: Db,
  ownerId: string,
  now: number,
): Promise<(FollowRow & { course: StoredCourse })[]> {
  const rows = await followsAliveAt(db, now - LINGER)
    .selectAll()
    .where("userId", "=", ownerId)
    .orderBy("createdAt", "desc")
    .execute();
  return rows.map(({ userId, courseId, createdAt, notifiedOpenFor, notifiedCloseFor, ...row }) => ({
    userId,
    courseId,
    createdAt,
    notifiedOpenFor,
    notifiedCloseFor,
    course: courseFromRow(row),
  }));
}

export interface FollowedCourse
  extends AlertedCourse, Pick<FollowRow, "notifiedOpenFor" | "notifiedCloseFor"> {
  firstFollowedAt: string;
}

/** One row per course and state of its follows, however many followers share that state. */
export async function followedCourses(db: Db, now: number): Promise<FollowedCourse[]> {
  const rows = await followsAliveAt(db, now)
    .select(["id", "title", "sourceState", "closedAt", "removedAt"])
    .select(["applyStart", "applyStartHasTime", "applyEnd", "applyEndHasTime", "rounds"])
    .select(["notifiedOpenFor", "notifiedCloseFor"])
    .select((row) => row.fn.min("createdAt").as("firstFollowedAt"))
    .groupBy(["id", "notifiedOpenFor", "notifiedCloseFor"])
    .execute();
  return rows.map((row) => ({
    ...row,
    rounds: JSON.parse(row.rounds),
    applyStartHasTime: row.applyStartHasTime === 1,
    applyEndHasTime: row.applyEndHasTime === 1,
  }));
}

/** Marks the follows that this alert has yet to reach, and returns them. */
export async function claimFollows(
  trx: Db,
  courseIds: string[],
  { kind, at, occasion }: { kind: CourseNotice["kind"]; at: number | null; occasion: string },
): Promise<Pick<FollowRow, "userId" | "courseId">[]> {
  const column = NOTIFIED_COLUMN[kind];
  const claimed = [];
  for (const batch of batches(courseIds)) {
    const update = trx
      .updateTable("follows")
      .set(column, occasion)
      .where("courseId", "in", batch)
      .returning(["userId", "courseId"]);
    const waiting =
      at === null
        ? update.where(column, "is", null)
        : update.where(column, "is distinct from", occasion).where("createdAt", "<", toIso(at));
    claimed.push(await waiting.execute());
  }
  return claimed.flat();
}
