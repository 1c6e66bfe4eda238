import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Db } from "../database";

/** Counts one attempt, and returns how many the running period holds. A first one starts a period. */
export async function countAttempt(
  db: Db,
  usernameDigest: string,
  { now, period }: { now: number; period: number },
): Promise<number> {
  await db
    .deleteFrom("passwordAttempts")
    .where("usernameDigest", "=", usernameDigest)
    .where("expiresAt", "<=", toIso(now))
    .execute();
  const { count } = await db
    .insertInto("passwordAttempts")
    .values({ usernameDigest, count: 1, expiresAt: toIso(now + period) })
    .onConflict((conflict) =>
      conflict
        .column("usernameDigest")
        .doUpdateSet((row) => ({ count: row("passwordAttempts.count", "+", 1) })),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  return count;
}

export async function clearAttempts(db: Db, usernameDigest: string): Promise<void> {
  await db.deleteFrom("passwordAttempts").where("usernameDigest", "=", usernameDigest).execute();
}

export async function deleteExpiredAttempts(db: Db, now: number): Promise<void> {
  await db.deleteFrom("passwordAttempts").where("expiresAt", "<=", toIso(now)).execute();
}
