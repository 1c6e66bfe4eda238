import { sortKeyAt } from "@local-courses/core/rules/newsOrder";
import { batches, type Db } from "../database";
import type { StoredNews } from "./tables";

/** The part of an item that its publisher may edit. */
export type NewsWords = Pick<StoredNews, "id" | "headline" | "summary" | "url">;

export interface NewNews extends Omit<StoredNews, "storyId"> {
  storyId: string | null;
  leadDue?: boolean;
}

const WORDS = ["id", "headline", "summary", "url"] as const;

export async function insertNews(db: Db, items: NewNews[]): Promise<void> {
  for (const batch of batches(items, 100)) {
    const rows = batch.map((item) => ({
      ...item,
      hasTime: Number(item.hasTime),
      hidden: Number(item.hidden),
      listedAt: item.firstSeenAt,
      foldDue: Number(item.storyId === null),
      leadDue: Number(item.leadDue ?? false),
    }));
    await db.insertInto("newsItems").values(rows).execute();
  }
}

export async function newsWordsOf(db: Db, ids: string[]): Promise<Map<string, NewsWords>> {
  const found = new Map<string, NewsWords>();
  for (const batch of batches(ids)) {
    const rows = await db.selectFrom("newsItems").select(WORDS).where("id", "in", batch).execute();
    for (const row of rows) found.set(row.id, row);
  }
  return found;
}

export async function updateNewsWords(db: Db, items: NewsWords[]): Promise<void> {
  for (const { id, ...words } of items) {
    await db
      .updateTable("newsItems")
      .set({ ...words, foldDue: 1 })
      .$if(words.summary !== null, (query) => query.set({ leadDue: 0 }))
      .where("id", "=", id)
      .execute();
  }
}

/** The publisher's newest items whose article pages are still to be read. */
export function newsAwaitingLead(db: Db, publisherId: string, limit: number): Promise<NewsWords[]> {
  return db
    .selectFrom("newsItems")
    .select(WORDS)
    .where((row) => row.and({ leadDue: 1, publisherId }))
    .orderBy("sortKey", "desc")
    .limit(limit)
    .execute();
}

export async function markLeadsRead(db: Db, ids: string[]): Promise<void> {
  for (const batch of batches(ids)) {
    await db.updateTable("newsItems").set({ leadDue: 0 }).where("id", "in", batch).execute();
  }
}

/** A story goes whole, with its last article, so that what is left never changes its look or place. */
export async function deleteNewsBefore(db: Db, instant: number): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom("newsItems")
    .where("sortKey", "<", sortKeyAt(instant))
    .where(
      ({ fn }) => fn.coalesce("storyId", "id"),
      "not in",
      db
        .selectFrom("newsItems")
        .select("storyId")
        .where("storyId", "is not", null)
        .where("sortKey", ">=", sortKeyAt(instant)),
    )
    .executeTakeFirst();
  return Number(numDeletedRows);
}
