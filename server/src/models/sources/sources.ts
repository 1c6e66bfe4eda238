import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { sql, type Expression } from "kysely";
import type { Db } from "../database";
import type { SourceKey, SourceRow } from "./tables";

export interface Lease extends SourceKey {
  leaseId: string;
}

/** No lease is given for this long, so one that ends later dates from a clock that ran ahead. */
const IMPOSSIBLE_LEASE = 10 * MINUTE;

const isHeld = (now: number): Expression<boolean> =>
  sql`coalesce("leaseUntil", '') between ${toIso(now)} and ${toIso(now + IMPOSSIBLE_LEASE)}`;
const isFree = (now: number): Expression<boolean> => sql`not (${isHeld(now)})`;
const isDue = (now: number): Expression<boolean> =>
  sql`("nextRunAt" <= ${toIso(now)} and ${isFree(now)})`;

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

const sourcesThat =
  (test: (now: number) => Expression<boolean>) =>
  (db: Db, now: number): Promise<SourceRow[]> =>
    db.selectFrom("sources").selectAll().where(test(now)).execute();

export const heldSources = sourcesThat(isHeld);
export const freeSources = sourcesThat(isFree);
export const dueSources = sourcesThat(isDue);

/** Changes nothing if a read has given the source another time since `source` was loaded. */
export async function makeDue(db: Db, source: SourceRow, now: number): Promise<void> {
  const { topic, id, nextRunAt } = source;
  await db
    .updateTable("sources")
    .set({ nextRunAt: toIso(now) })
    .where((row) => row.and({ topic, id, nextRunAt }))
    .execute();
}

/** Returns false, and changes nothing, if a read has replaced the memory that `source` holds. */
export async function leaveMemoryAndMakeDue(
  db: Db,
  source: SourceRow,
  memory: string,
  now: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("sources")
    .set({ memory, nextRunAt: toIso(now) })
    .where((row) => row.and({ topic: source.topic, id: source.id, memory: source.memory }))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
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
    .$if(!force, (query) => query.where(isDue(now)))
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

/** Makes this transaction take turns with the one that stores a read of the source. */
export async function lockSource(trx: Db, { topic, id }: SourceKey): Promise<void> {
  await trx
    .updateTable("sources")
    .set((row) => ({ failures: row.ref("failures") }))
    .where((row) => row.and({ topic, id }))
    .execute();
}
