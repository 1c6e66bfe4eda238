import { sql } from "kysely";
import type { Db } from "../database";
import type { StoredNews } from "./tables";

export interface NewsFilter {
  publisherIds: string[];
  /** Folded words, all of which an item must hold. */
  words: string[];
  withHidden: boolean;
  /** Only items whose sort key is below this one. */
  before?: string;
  limit: number;
}

const containing = (word: string): string => `%${word.replace(/[%_!]/g, "!$&")}%`;

export async function newestNews(
  db: Db,
  { publisherIds, words, withHidden, before, limit }: NewsFilter,
): Promise<StoredNews[]> {
  if (publisherIds.length === 0) return [];
  let query = db
    .selectFrom("newsItems")
    .select(["id", "publisherId", "headline", "summary", "url", "publishedAt", "hasTime"])
    .select(["firstSeenAt", "storyId", "sortKey", "hidden"])
    .where("storyId", "is not", null)
    .$narrowType<{ storyId: string }>()
    .where("publisherId", "in", publisherIds)
    .orderBy("sortKey", "desc")
    .limit(limit);
  if (!withHidden) query = query.where("hidden", "=", 0);
  if (before) query = query.where("sortKey", "<", before);
  for (const word of words) {
    query = query.where(sql<boolean>`"searchText" like ${containing(word)} escape '!'`);
  }
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, hasTime: row.hasTime === 1, hidden: row.hidden === 1 }));
}

/** Returns false when there is no such item. */
export async function updateHidden(db: Db, id: string, hidden: boolean): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("newsItems")
    .set({ hidden: Number(hidden) })
    .where("id", "=", id)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
