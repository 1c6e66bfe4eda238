import { isFiltered, passesFilter, type NewsFilter } from "@local-courses/core/rules/newsStories";
import type { NewsStory, StoryPage } from "@local-courses/core/schemas/news";
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { dropUnusedFeeds, feedQuery } from "../../services/news";
import { useConnected } from "../../stores/connection";

export interface NewsFeed {
  stories: NewsStory[];
  /** The unfiltered stories that the device holds. */
  onDevice: NewsStory[];
  /** Who applied the filter: the server, nobody yet, or the device for want of an answer. */
  answer: "server" | "pending" | "device";
  older: "none" | "ready" | "loading" | "failed";
  isFetching: boolean;
  loadOlder(): void;
}

const NONE: NewsStory[] = [];
const select = ({ pages }: InfiniteData<StoryPage>): NewsStory[] =>
  pages.flatMap(({ stories }) => stories);

/** The stories that pass a filter, from the server or, failing that, from the device. */
export function useNewsFeed(filter: NewsFilter, listedUntil: string | undefined): NewsFeed {
  const connected = useConnected();
  const kept = { select, placeholderData: keepPreviousData };
  const onDevice = useInfiniteQuery({ ...feedQuery({}, listedUntil), ...kept }).data ?? NONE;
  const query = useInfiniteQuery({ ...feedQuery(filter, listedUntil), ...kept });
  useEffect(() => {
    if (listedUntil) dropUnusedFeeds();
  }, [listedUntil]);

  const answered = query.data !== undefined && !query.isPlaceholderData;
  const unanswerable = isFiltered(filter) && (query.isError || !connected);
  const answer = answered ? "server" : unanswerable ? "device" : "pending";
  const answers = answered ? query.data : undefined;
  const stories = useMemo(
    () => answers ?? onDevice.filter((story) => passesFilter(story, filter)),
    [answers, onDevice, filter],
  );

  const { isFetching, isFetchNextPageError } = query;
  const nextPage = isFetching ? "loading" : isFetchNextPageError ? "failed" : "ready";
  return {
    stories,
    onDevice,
    answer,
    older: answered && query.hasNextPage ? nextPage : "none",
    isFetching,
    loadOlder: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
