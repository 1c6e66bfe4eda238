/**
 * One conditional request for the first page tells whether anything changed. The lists are read as
 * they stood at a `listedUntil`, so that reading their pages again never lets a new story in.
 */
import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { isFiltered, type NewsFilter } from "@local-courses/core/rules/newsStories";
import type { SeenMark } from "@local-courses/core/rules/newsUnread";
import type { NewsStory, StoryPage } from "@local-courses/core/schemas/news";
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { call, request } from "./call";
import { cityQuery } from "./city";
import { PUBLIC_LIST, queryClient } from "./queryClient";

const LISTS = "newsLists";
const PAGES_KEPT = 5;
const MOST_UNREAD = 1000;

type FirstPage = StoryPage & { etag?: string };

const rereadLists = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [LISTS] }, { cancelRefetch: false });

export const firstPageQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: ["newsFirstPage"],
  refetchInterval: 5 * MINUTE,
  refetchOnWindowFocus: "always",
  async queryFn({ client, queryKey }): Promise<FirstPage> {
    const cached = client.getQueryData<FirstPage>(queryKey);
    const { status, data, headers } = await request("GET /news/stories", {
      headers: { "If-None-Match": cached?.etag },
      validateStatus: (code) => code === 200 || code === 304,
    });
    if (status === 304 && cached) return cached;
    if (cached) void rereadLists();
    return { ...data, etag: headers.etag };
  },
});

/** Only the unfiltered feed is kept on the device. It starts from the first page, where that fits. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the library infers it
export function feedQuery(filter: NewsFilter, listedUntil: string | undefined) {
  const { kind, topic, publisherIds, search } = filter;
  const query = {
    kind,
    topic,
    publisher: publisherIds?.join(",") || undefined,
    q: search || undefined,
  };
  const { data: first, dataUpdatedAt } = queryClient.getQueryState(firstPageQuery.queryKey) ?? {};
  const opening = !isFiltered(filter) && first?.listedUntil === listedUntil ? first : undefined;
  return infiniteQueryOptions({
    ...(isFiltered(filter) ? { gcTime: 0 } : PUBLIC_LIST),
    queryKey: [LISTS, "feed", listedUntil, query],
    enabled: listedUntil !== undefined,
    queryFn: ({ pageParam }): Promise<StoryPage> =>
      call("GET /news/stories", {
        query: { ...query, listedUntil, cursor: pageParam ?? undefined },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    initialData: opening && { pages: [opening], pageParams: [null] },
    initialDataUpdatedAt: dataUpdatedAt,
  });
}

export const dropUnusedFeeds = (): void =>
  queryClient.removeQueries({
    queryKey: [LISTS, "feed"],
    predicate: (query) => query.getObserversCount() === 0,
  });

/** Every story beyond the reader's mark, on whatever page of the feed it lies. */
export const arrivalsQuery = ({
  sortKey,
  firstSeenAt,
}: SeenMark): UseQueryOptions<NewsStory[]> => ({
  queryKey: [LISTS, "arrivals", sortKey, firstSeenAt],
  enabled: firstSeenAt !== "",
  // A changed first page renews it.
  staleTime: Infinity,
  async queryFn() {
    const query = { listedAfter: firstSeenAt, orAbove: sortKey, limit: 100 };
    const stories: NewsStory[] = [];
    let cursor: string | undefined;
    do {
      const page = await call("GET /news/stories", { query: { ...query, cursor } });
      stories.push(...page.stories);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && stories.length < MOST_UNREAD);
    return stories;
  },
});

export const noticesQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: [LISTS, "notices"],
  queryFn: () => call("GET /news/notices"),
});

/** Reads everything on the tab again. The city's reply says which sources are failing. */
export const rereadNews = (): Promise<unknown> =>
  Promise.all([rereadLists(), queryClient.refetchQueries({ queryKey: cityQuery.queryKey })]);

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pages" in data;

/** Cuts a feed to what the device keeps, and leaves any other list as it is. */
export const trimFeed = (data: unknown): unknown =>
  isPaged(data)
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;
