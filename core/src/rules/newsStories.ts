import type { NewsItem, NewsKind } from "../schemas/news";
import { matchesSearch, mentionsAny } from "./newsSearch";

/** One card: an article, and the other publishers' reprints of it. */
export interface Story {
  id: string;
  face: NewsItem;
  reprints: NewsItem[];
}

export interface NewsFilter {
  kind: NewsKind | null;
  publisherIds: string[];
  search: string;
}

export const ALL_NEWS: NewsFilter = { kind: null, publisherIds: [], search: "" };

export const isFiltered = ({ kind, publisherIds, search }: NewsFilter): boolean =>
  kind !== null || publisherIds.length > 0 || search.trim() !== "";

/** The server's filter, for items that are already on the device. */
export const passesFilter = (item: NewsItem, { kind, publisherIds, search }: NewsFilter): boolean =>
  (kind === null || item.source === kind) &&
  (publisherIds.length === 0 || publisherIds.includes(item.publisherId)) &&
  (search === "" || matchesSearch(item, search));

export const itemsOf = ({ face, reprints }: Story): NewsItem[] => [face, ...reprints];

export const newestFirst = (a: Story, b: Story): number =>
  a.face.sortKey < b.face.sortKey ? 1 : -1;

/**
 * Folds items, given newest first. A story stands where its face does: the city's own release, or
 * else the earliest article. One that is already `shown` keeps its face, so that it never moves.
 */
export function foldStories(items: NewsItem[], shown: Story[] = []): Story[] {
  const groups = new Map<string, NewsItem[]>();
  for (const item of items) {
    const group = groups.get(item.storyId);
    if (group) group.push(item);
    else groups.set(item.storyId, [item]);
  }
  const earlier = new Map(shown.map((story) => [story.id, story]));

  return [...groups]
    .map(([id, group]): Story => {
      const before = earlier.get(id);
      const face =
        group.find((item) => item.id === before?.face.id) ??
        group.findLast((item) => item.source === "cityPress") ??
        group.at(-1)!;
      const reprints = group.filter((item) => item !== face);
      const unchanged =
        before?.face === face &&
        before.reprints.length === reprints.length &&
        reprints.every((item, index) => item === before.reprints[index]);
      return unchanged ? before : { id, face, reprints };
    })
    .sort(newestFirst);
}

export interface Reading {
  stories: Story[];
  /** The stories that are held back until the reader asks for them. */
  waitingIds: string[];
  mutedCount: number;
}

/** What a reader sees of `items`. A waiting reprint of a story in view joins its card at once. */
export function arrangeStories(
  items: NewsItem[],
  waitingItemIds: string[],
  mutedWords: string[],
  shown?: Story[],
): Reading {
  const waiting = new Set(waitingItemIds);
  const audible = items.filter((item) => !mentionsAny(item, mutedWords));
  const all = foldStories(audible, shown);
  const isWaiting = (story: Story): boolean => itemsOf(story).every(({ id }) => waiting.has(id));
  return {
    stories: all.filter((story) => !isWaiting(story)),
    waitingIds: all.filter(isWaiting).map(({ id }) => id),
    mutedCount: new Set(items.map(({ storyId }) => storyId)).size - all.length,
  };
}

/** How far the feed reached when the reader last looked at it. */
export type SeenMark = Pick<NewsItem, "sortKey" | "firstSeenAt">;

export const NOTHING_SEEN: SeenMark = { sortKey: "", firstSeenAt: "" };

const later = (a: string, b: string): string => (a > b ? a : b);

export const markSeen = (mark: SeenMark, items: NewsItem[]): SeenMark =>
  items.reduce(
    (seen, item) => ({
      sortKey: later(seen.sortKey, item.sortKey),
      firstSeenAt: later(seen.firstSeenAt, item.firstSeenAt),
    }),
    mark,
  );

/** True for a late arrival too, and false for a fresh reprint of a story that was seen. */
export const isUnseen = (story: Story, mark: SeenMark): boolean =>
  itemsOf(story).every(
    ({ sortKey, firstSeenAt }) => sortKey > mark.sortKey || firstSeenAt > mark.firstSeenAt,
  );
