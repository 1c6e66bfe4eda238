import { randomUUID } from "node:crypto";
import type { Db } from "./database";

export async function readMarks(db: Db): Promise<Map<string, string>> {
  const rows = await db.selectFrom("marks").selectAll().execute();
  return new Map(rows.map(({ name, value }) => [name, value]));
}

/** Call in the transaction that changes `subject`, so that every server rebuilds its replies. */
export async function markChanged(
  db: Db,
  subject: string,
  value: string = randomUUID(),
): Promise<void> {
  await db
    .insertInto("marks")
    .values({ name: subject, value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

/** Sets the mark unless it is already set, and returns the value that holds. */
export async function markOnce(db: Db, name: string, value: string): Promise<string | undefined> {
  await db
    .insertInto("marks")
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readMarks(db)).get(name);
}

/** Marks `subject` as changed only if its mark is still `seen`, and says whether it was. */
export async function markChangedIf(
  db: Db,
  subject: string,
  seen: string,
  value: string = randomUUID(),
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("marks")
    .set({ value })
    .where((row) => row.and({ name: subject, value: seen }))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
