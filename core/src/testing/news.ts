import { toIso } from "../rules/koreaTime";
import { sortKeyAt } from "../rules/newsOrder";
import type { NewsItem, NewsStory, Reprint } from "../schemas/news";
import { TEST_NOW } from "./courses";

/** A paper's article. A higher `rank` is newer. */
export const newsItem = (rank: number, overrides: Partial<NewsItem> = {}): NewsItem => ({
  id: `item ${rank}`,
  source: "localPaper",
  publisherId: "daily",
  publisher: "한빛일보",
  headline: `소식 ${rank}`,
  summary: null,
  url: `http://127.0.0.1:9/news/${rank}`,
  publishedAt: toIso(TEST_NOW + rank),
  hasTime: true,
  firstSeenAt: toIso(TEST_NOW + rank),
  storyId: `story ${rank}`,
  sortKey: sortKeyAt(TEST_NOW + rank),
  ...overrides,
});

/** The story of `newsItem(rank, overrides)`. */
export function newsStory(
  rank: number,
  overrides: Partial<NewsItem> = {},
  reprints: Reprint[] = [],
): NewsStory {
  const article = newsItem(rank, overrides);
  const { storyId: id, sortKey, firstSeenAt: listedAt } = article;
  return { id, sortKey, listedAt, article, reprints };
}
