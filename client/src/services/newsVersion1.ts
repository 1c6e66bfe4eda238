// Version 1 of the device's data held single articles, which the app folded into stories itself.
import { byNewest } from "@local-courses/core/rules/newsStories";
import type { NewsItem, NewsPage, NewsStory } from "@local-courses/core/schemas/news";
import { firstPageQuery } from "./news";
import { queryClient } from "./queryClient";

const FEED_KEY = ["news", {}];

export interface Version1Story {
  id: string;
  face: NewsItem;
  reprints: NewsItem[];
}

export const upgradeStory = ({ id, face, reprints }: Version1Story): NewsStory => ({
  id,
  sortKey: face.sortKey,
  listedAt: face.firstSeenAt,
  article: face,
  // Those folds were made by a looser rule, so any other headline may say more.
  reprints: reprints.map((item) => ({ ...item, saysMore: item.headline !== face.headline })),
});

/** Turns a restored list of articles into one long first page. */
export function upgradeCachedNews(): void {
  const { data, dataUpdatedAt } = queryClient.getQueryState<NewsPage>(FEED_KEY) ?? {};
  if (!data) return;
  const groups = new Map<string, NewsItem[]>();
  for (const item of data.items) {
    groups.set(item.storyId, [item, ...(groups.get(item.storyId) ?? [])]);
  }
  const stories = [...groups].map(([id, items]) => {
    const face = items.find((item) => item.id === id) ?? items[0]!;
    return upgradeStory({ id, face, reprints: items.filter((item) => item !== face) });
  });
  const listedUntil = stories
    .map(({ listedAt }) => listedAt)
    .sort()
    .at(-1);
  if (listedUntil) {
    const page = { stories: stories.sort(byNewest), nextCursor: data.nextCursor, listedUntil };
    queryClient.setQueryData(firstPageQuery.queryKey, page, { updatedAt: dataUpdatedAt });
  }
  queryClient.removeQueries({ queryKey: FEED_KEY });
}
