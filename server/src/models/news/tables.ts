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

export interface NewsTables {
  newsItems: NewsRow;
  /** The digests by which items are recognised. They outlive their items, which so never return. */
  newsKeys: { key: string; itemId: string };
}
