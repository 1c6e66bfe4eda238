import { batches, type Db } from "../database";
import type { NewsKey } from "./tables";

/** Maps each known key to its item's id. The item may have been pruned since. */
export async function itemIdsByKey(db: Db, keys: string[]): Promise<Map<string, string>> {
  const found = new Map<string, string>();
  for (const batch of batches(keys)) {
    const rows = await db.selectFrom("newsKeys").selectAll().where("key", "in", batch).execute();
    for (const { key, itemId } of rows) found.set(key, itemId);
  }
  return found;
}

export async function insertNewsKeys(db: Db, keys: NewsKey[]): Promise<void> {
  for (const batch of batches(keys)) {
    await db
      .insertInto("newsKeys")
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
