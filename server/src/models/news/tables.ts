import type { NewsItem } from "@local-courses/core/schemas/news";

/** The publisher's name and kind come from the city file, so they are never stored. */
export type StoredNews = Omit<NewsItem, "source" | "publisher"> & {
  /** One hidden article hides its story, and so the reprints that join it later. */
  hidden: boolean;
};

export interface NewsRow extends Omit<StoredNews, "storyId" | "hasTime" | "hidden"> {
  /** The id of the article that stands for the story. Null, and unlisted, until first folded. */
  storyId: string | null;
  hasTime: number;
  hidden: number;
  /** On the article that stands for a story: when the story first appeared. */
  listedAt: string;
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
