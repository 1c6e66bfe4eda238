import type { Db } from "../database";
import type { StoredNews } from "./tables";

export type ListedNews = StoredNews & { listedAt: string };

/** Every article that is in a story, newest first, in batches. */
export async function* listedNews(db: Db): AsyncGenerator<ListedNews[]> {
  const all = db
    .selectFrom("newsItems")
    .select(["id", "publisherId", "headline", "summary", "url", "publishedAt", "hasTime"])
    .select(["firstSeenAt", "storyId", "sortKey", "hidden", "listedAt"])
    .where("storyId", "is not", null)
    .$narrowType<{ storyId: string }>()
    .orderBy("sortKey", "desc")
    .limit(200);
  let rows = await all.execute();
  while (rows.length > 0) {
    yield rows.map((row) => ({ ...row, hasTime: row.hasTime === 1, hidden: row.hidden === 1 }));
    rows = await all.where("sortKey", "<", rows.at(-1)!.sortKey).execute();
  }
}

/** Marks every article in the story of article `id`. Returns false when there is no such article. */
export async function updateStoryHidden(db: Db, id: string, hidden: boolean): Promise<boolean> {
  const storyId = db.selectFrom("newsItems").select("storyId").where("id", "=", id);
  const { numUpdatedRows } = await db
    .updateTable("newsItems")
    .set({ hidden: Number(hidden) })
    .where("storyId", "=", storyId)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
