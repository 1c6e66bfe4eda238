import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Db } from "../database";
import type { AccountTables } from "./tables";

export function runningCounts(
  db: Db,
  counters: string[],
  now: number,
): Promise<AccountTables["passwordAttempts"][]> {
  return db
    .selectFrom("passwordAttempts")
    .selectAll()
    .where("counter", "in", counters)
    .where("expiresAt", ">", toIso(now))
    .execute();
}

/** Counts one attempt. The first one starts a period, at whose end the count starts again. */
export async function countAttempt(
  trx: Db,
  counter: string,
  { now, period }: { now: number; period: number },
): Promise<void> {
  const lastAt = toIso(now);
  await trx
    .deleteFrom("passwordAttempts")
    .where("counter", "=", counter)
    .where("expiresAt", "<=", lastAt)
    .execute();
  await trx
    .insertInto("passwordAttempts")
    .values({ counter, count: 1, lastAt, expiresAt: toIso(now + period) })
    .onConflict((conflict) =>
      conflict
        .column("counter")
        .doUpdateSet((row) => ({ count: row("passwordAttempts.count", "+", 1), lastAt })),
    )
    .execute();
}

export async function deleteCountersStartingWith(db: Db, prefix: string): Promise<void> {
  await db.deleteFrom("passwordAttempts").where("counter", "like", `${prefix}%`).execute();
}

export async function deleteExpiredAttempts(db: Db, now: number): Promise<void> {
  await db.deleteFrom("passwordAttempts").where("expiresAt", "<=", toIso(now)).execute();
}
