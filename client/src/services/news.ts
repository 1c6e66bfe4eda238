import { MINUTE } from "@local-courses/core/rules/koreaTime";
import {
  firstItems,
  holdArrivals,
  joinPages,
  overlay,
  reread,
  type NewsFeed,
} from "@local-courses/core/rules/newsFeed";
import { isFiltered, type NewsFilter } from "@local-courses/core/rules/newsStories";
import type { NewsPage, NewsQuery } from "@local-courses/core/schemas/news";
import type { QueryKey, UseQueryOptions } from "@tanstack/react-query";
import { useNewsPlace } from "../stores/newsView";
import { call, request } from "./call";
import { PUBLIC_LIST, queryClient } from "./queryClient";

const ITEMS_KEPT = 150;

export interface CachedFeed extends NewsFeed {
  /** Of the first page. */
  etag?: string;
}

const paramsOf = ({ kind, publisherIds, search }: NewsFilter): NewsQuery => ({
  kind: kind ?? undefined,
  publisher: publisherIds.join(",") || undefined,
  q: search.trim() || undefined,
});

const keyOf = (filter: NewsFilter): QueryKey => ["news", paramsOf(filter)];

const cachedFeed = (filter: NewsFilter): CachedFeed | undefined =>
  queryClient.getQueryData(keyOf(filter));

const fetchPage = (filter: NewsFilter, cursor: string, limit?: number): Promise<NewsPage> =>
  call("GET /news", { query: { ...paramsOf(filter), cursor, limit } });

/** Away from the tab, and with nothing new, this is one conditional request. */
async function refreshFeed(filter: NewsFilter): Promise<CachedFeed> {
  const inFront = useNewsPlace.getState().tab === "inFront";
  const { status, data, headers } = await request("GET /news", {
    query: paramsOf(filter),
    // An unchanged first page says nothing of the later ones, which a reader may be looking at.
    headers: { "If-None-Match": inFront ? undefined : cachedFeed(filter)?.etag },
    validateStatus: (code) => code === 200 || code === 304,
  });
  const known = cachedFeed(filter);
  const { tab, sortKey } = useNewsPlace.getState();
  const { etag } = headers;
  if (!known) return { ...data, etag, waitingIds: [] };
  if (status === 304) return tab === "unopened" ? { ...known, waitingIds: [] } : known;
  if (tab === "unopened") return { ...overlay(data, known), etag, waitingIds: [] };

  const fresh = await reread(data, known, sortKey, (...page) => fetchPage(filter, ...page));
  // The reader may have asked for the waiting items meanwhile.
  return { ...holdArrivals(fresh, cachedFeed(filter) ?? known), etag };
}

/** Only the unfiltered feed is kept on the device. */
export const newsQuery = (filter: NewsFilter): UseQueryOptions<CachedFeed> => ({
  ...(isFiltered(filter) ? { gcTime: 0 } : PUBLIC_LIST),
  queryKey: keyOf(filter),
  queryFn: () => refreshFeed(filter),
  refetchInterval: 5 * MINUTE,
});

function changeFeed(filter: NewsFilter, change: (feed: CachedFeed) => Partial<NewsFeed>): void {
  const { data, dataUpdatedAt } = queryClient.getQueryState<CachedFeed>(keyOf(filter)) ?? {};
  if (!data) return;
  // Neither an older page nor the pill makes the list any fresher.
  queryClient.setQueryData(
    keyOf(filter),
    { ...data, ...change(data) },
    { updatedAt: dataUpdatedAt },
  );
}

export async function loadOlderNews(filter: NewsFilter, cursor: string): Promise<void> {
  const page = await fetchPage(filter, cursor);
  changeFeed(filter, (feed) => (feed.nextCursor === cursor ? joinPages(feed, page) : {}));
}

export const admitWaitingNews = (filter: NewsFilter): void =>
  changeFeed(filter, () => ({ waitingIds: [] }));

const isFeed = (data: unknown): data is CachedFeed =>
  typeof data === "object" && data !== null && "waitingIds" in data;

/** Cuts a feed to what the device keeps, and leaves any other list as it is. */
export const trimFeed = (data: unknown): unknown =>
  isFeed(data) ? { ...data, ...firstItems(data, ITEMS_KEPT) } : data;
