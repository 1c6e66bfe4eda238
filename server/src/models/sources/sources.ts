import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Db } from "../database";
import type { SourceKey, SourceRow } from "./tables";

export interface Lease extends SourceKey {
  leaseId: string;
}

export async function registerSources(db: Db, keys: SourceKey[], now: number): Promise<void> {
  if (keys.length === 0) return;
  const fresh = { registeredAt: toIso(now), nextRunAt: toIso(now), failures: 0 };
  await db
    .insertInto("sources")
    .values(keys.map(({ topic, id }) => ({ topic, id, lastStatus: "ok" as const, ...fresh })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function allSources(db: Db): Promise<SourceRow[]> {
  return db.selectFrom("sources").selectAll().execute();
}

/** Takes the source if it is due and nobody holds it; with `force`, from whoever does. */
export function takeLease(
  db: Db,
  { topic, id, leaseId }: Lease,
  { now, until, force }: { now: number; until: number; force: boolean },
): Promise<SourceRow | undefined> {
  return db
    .updateTable("sources")
    .set({ leaseId, leaseUntil: toIso(until) })
    .where((row) => row.and({ topic, id }))
    .$if(!force, (query) =>
      query
        .where("nextRunAt", "<=", toIso(now))
        .where((row) =>
          row.or([row("leaseUntil", "is", null), row("leaseUntil", "<", toIso(now))]),
        ),
    )
    .returningAll()
    .executeTakeFirst();
}

/** Returns false, and changes nothing, when another run has taken the source. */
export async function updateLeased(
  db: Db,
  { topic, id, leaseId }: Lease,
  columns: Partial<SourceRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("sources")
    .set(columns)
    .where((row) => row.and({ topic, id, leaseId }))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
