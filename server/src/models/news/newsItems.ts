import { searchableText } from "@local-courses/core/rules/newsSearch";
import { batches, type Db } from "../database";
import type { StoredNews } from "./tables";

export interface NewNews extends Omit<StoredNews, "storyId"> {
  storyId: string | null;
}

export async function insertNews(db: Db, items: NewNews[]): Promise<void> {
  for (const batch of batches(items)) {
    const rows = batch.map((item) => ({
      ...item,
      hasTime: Number(item.hasTime),
      hidden: Number(item.hidden),
      searchText: searchableText(item),
      foldDue: Number(item.storyId === null),
      leadDue: 0,
    }));
    await db.insertInto("newsItems").values(rows).execute();
  }
}
