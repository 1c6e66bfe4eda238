import type { Published } from "@local-courses/core/rules/newsOrder";
import type { NewsSource } from "../../config/newsSource";

/** One article as its source lists it. */
export interface Article {
  headline: string;
  url: string;
  summary: string | null;
  /** The description before it was cut, for the source's word filters. It is never stored. */
  description: string;
  published: Published | null;
  /** What the source calls the article apart from its link. Sources repeat these, so it is a hint. */
  guid: string | null;
}

export interface ArticleList {
  articles: Article[];
  warnings: string[];
}

export type PageHints = Pick<NewsSource, "linkTemplate" | "pageParameter" | "selectors">;

/** Longer addresses are dropped with their articles. */
export const LINK_LIMIT = 2000;
