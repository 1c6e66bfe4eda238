import { ALL_NEWS, arrangeStories, isUnseen } from "@local-courses/core/rules/newsStories";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { newsQuery } from "../../services/news";
import { useNewsSettings, useSeenNews } from "./newsReader";

/** Whether the feed holds a story that the reader has not been shown and has not muted. */
export function useNewsDot(): boolean {
  const feed = useQuery(newsQuery(ALL_NEWS)).data;
  const mutedWords = useNewsSettings((settings) => settings.mutedWords);
  const seen = useSeenNews();
  return useMemo(() => {
    if (!feed) return false;
    const { stories, waitingIds } = arrangeStories(feed.items, feed.waitingIds, mutedWords);
    return waitingIds.length > 0 || stories.some((story) => isUnseen(story, seen));
  }, [feed, mutedWords, seen]);
}
