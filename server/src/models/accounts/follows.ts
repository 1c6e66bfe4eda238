import type { AlertedCourse, AlertKind } from "@local-courses/core/rules/courseAlerts";
import { LINGER } from "@local-courses/core/rules/courseStatus";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Application } from "@local-courses/core/schemas/alert";
import type { StoredCourse } from "../courses/tables";
import { batches, type Db } from "../database";
import { findCourses } from "./newCourses";
import type { FollowRow } from "./tables";

const NOTIFIED_COLUMN = {
  courseOpen: "notifiedOpenFor",
  courseClose: "notifiedCloseFor",
  courseCancelled: "notifiedCancelFor",
} as const;
const NOTIFIED_COLUMNS = Object.values(NOTIFIED_COLUMN);
type Notified = Pick<FollowRow, (typeof NOTIFIED_COLUMNS)[number]>;

export const occasionsTold = (follow: Notified, kind: AlertKind): string[] =>
  follow[NOTIFIED_COLUMN[kind]]?.split(" ") ?? [];

/** Follows with their courses, leaving out courses that were over or removed by `cutoff`. */
const followsAliveAt = (db: Db, cutoff: number) =>
  db
    .selectFrom("follows")
    .innerJoin("courses", "courses.id", "follows.courseId")
    .where((row) => row(row.fn.coalesce("applyEnd", row.val(toIso(cutoff))), ">=", toIso(cutoff)))
    .where((row) => row.or([row("removedAt", "is", null), row("removedAt", ">", toIso(cutoff))]));

/** Following twice changes nothing. */
export async function insertFollow(
  db: Db,
  follow: Pick<FollowRow, "userId" | "courseId" | "createdAt" | "notifiedOpenFor">,
): Promise<void> {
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

export async function updateApplication(
  db: Db,
  key: Pick<FollowRow, "userId" | "courseId">,
  application: Application | null,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("follows")
    .set({ application })
    .where((row) => row.and(key))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function recentFollowsOf(
  db: Db,
  userId: string,
  now: number,
): Promise<(FollowRow & { course: StoredCourse })[]> {
  const follows = await followsAliveAt(db, now - LINGER)
    .selectAll("follows")
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .execute();
  const courses = await findCourses(
    db,
    follows.map(({ courseId }) => courseId),
  );
  return follows.flatMap((follow) => {
    const course = courses.get(follow.courseId);
    return course ? { ...follow, course } : [];
  });
}

/** A course with the follows that share one state, however many they are. */
export interface FollowGroup extends AlertedCourse, Notified, Pick<FollowRow, "application"> {
  firstFollowedAt: string;
}

export async function followGroups(db: Db, now: number): Promise<FollowGroup[]> {
  const rows = await followsAliveAt(db, now - LINGER)
    .select(["id", "title", "sourceState", "closedAt", "removedAt"])
    .select(["applyStart", "applyStartHasTime", "applyEnd", "applyEndHasTime", "rounds"])
    .select(["application", ...NOTIFIED_COLUMNS])
    .select((row) => row.fn.min("createdAt").as("firstFollowedAt"))
    .groupBy(["id", "application", ...NOTIFIED_COLUMNS])
    .execute();
  return rows.map((row) => ({
    ...row,
    rounds: JSON.parse(row.rounds),
    applyStartHasTime: row.applyStartHasTime === 1,
    applyEndHasTime: row.applyEndHasTime === 1,
  }));
}

/** Which follows an alert is for, and the occasion to record on them. */
export interface FollowClaim {
  kind: AlertKind;
  occasion: string;
  told: string[];
  application: Application | null;
  followedBefore: number | null;
}

/** Marks the follows that are still in the claimed state, and returns them. */
export async function claimFollows(
  trx: Db,
  courseIds: string[],
  { kind, occasion, told, application, followedBefore }: FollowClaim,
): Promise<Pick<FollowRow, "userId" | "courseId">[]> {
  const column = NOTIFIED_COLUMN[kind];
  const claimed = [];
  for (const batch of batches(courseIds)) {
    const update = trx
      .updateTable("follows")
      .set(column, [...told.filter((earlier) => earlier !== occasion), occasion].join(" "))
      .where("courseId", "in", batch)
      .where(column, "is not distinct from", told.join(" ") || null)
      .where("application", "is not distinct from", application)
      .returning(["userId", "courseId"]);
    const inTime =
      followedBefore === null ? update : update.where("createdAt", "<", toIso(followedBefore));
    claimed.push(await inTime.execute());
  }
  return claimed.flat();
}
