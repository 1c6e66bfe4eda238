import type { StaffNewsItem } from "@local-courses/core/schemas/news";

/** The publisher's name and kind come from the city file, so they are never stored. */
export type StoredNews = Omit<StaffNewsItem, "source" | "publisher">;

export interface NewsRow extends Omit<StoredNews, "storyId" | "hasTime" | "hidden"> {
  /** Null until the item is first folded, and until then it is not listed. */
  storyId: string | null;
  hasTime: number;
  hidden: number;
  searchText: string;
  /** 1 while the item's words have not been compared with its neighbours'. */
  foldDue: number;
  /** 1 while the article page is still to be read for a summary. */
  leadDue: number;
}

/** A digest by which an item is recognised. Keys outlive their items, so pruned ones never return. */
export interface NewsKey {
  key: string;
  itemId: string;
}

export interface NewsTables {
  newsItems: NewsRow;
  newsKeys: NewsKey;
}
