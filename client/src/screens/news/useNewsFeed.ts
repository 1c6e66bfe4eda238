import type { NewsFeed } from "@local-courses/core/rules/newsFeed";
import {
  ALL_NEWS,
  isFiltered,
  passesFilter,
  type NewsFilter,
} from "@local-courses/core/rules/newsStories";
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { useDebounced } from "../../hooks/useDebounced";
import { admitWaitingNews, loadOlderNews, newsQuery } from "../../services/news";
import { useConnected } from "../../stores/connection";
import { useNewsFilter } from "../../stores/newsView";

export interface NewsSource {
  filter: NewsFilter;
  showsSaved: boolean;
  /** The unfiltered feed's query. */
  whole: UseQueryResult<NewsFeed>;
  feed: NewsFeed | undefined;
  /** Who applied the filter: the server, nobody yet, or the device for want of an answer. */
  answer: "server" | "pending" | "device";
  isFetching: boolean;
  olderFailed: boolean;
  refetch(): Promise<{ error: unknown }>;
  loadOlder(): void;
  admitWaiting(): void;
}

/** The items for the chosen filter, from the server or, failing that, from the device. */
export function useNewsFeed(): NewsSource {
  const chip = useNewsFilter((chosen) => chosen.chip);
  const publisherIds = useNewsFilter((chosen) => chosen.publisherIds);
  const search = useDebounced(useNewsFilter((chosen) => chosen.search.trim()));
  const showsSaved = chip === "saved";
  const kind = showsSaved || chip === "all" ? null : chip;
  const filter = useMemo(() => ({ kind, publisherIds, search }), [kind, publisherIds, search]);
  const asked = showsSaved ? ALL_NEWS : filter;

  const connected = useConnected();
  const whole = useQuery({ ...newsQuery(ALL_NEWS), refetchOnMount: "always" });
  const query = useQuery({ ...newsQuery(asked), placeholderData: keepPreviousData });
  const answered = !isFiltered(asked) || (query.data !== undefined && !query.isPlaceholderData);
  const answer = answered ? "server" : query.isError || !connected ? "device" : "pending";

  // A search keeps its previous results while it waits; a chip shows what the device has at once.
  const fromDevice = answer === "device" || (answer === "pending" && search === "");
  const feed = useMemo(() => {
    if (!fromDevice) return query.data;
    const items = whole.data?.items.filter((item) => passesFilter(item, asked)) ?? [];
    return { items, nextCursor: null, waitingIds: [] };
  }, [fromDevice, query.data, whole.data, asked]);

  const cursor = answered && !showsSaved ? feed?.nextCursor : null;
  const older = useMutation({
    mutationFn: (page: Parameters<typeof loadOlderNews>) => loadOlderNews(...page),
  });
  const triedCursor = older.variables?.[0] === asked && older.variables[1] === cursor;

  return {
    filter,
    showsSaved,
    whole,
    feed,
    answer,
    isFetching: query.isFetching,
    olderFailed: triedCursor && older.isError,
    async refetch() {
      if (isFiltered(asked)) void whole.refetch();
      return query.refetch();
    },
    loadOlder() {
      if (cursor && !(triedCursor && older.isPending)) older.mutate([asked, cursor]);
    },
    admitWaiting() {
      admitWaitingNews(asked);
    },
  };
}
