import {
  arrangeStories,
  itemsOf,
  newestFirst,
  passesFilter,
  type Reading,
} from "@local-courses/core/rules/newsStories";
import { useMemo, useState } from "react";
import { useNewsSettings, useSavedStories } from "./newsReader";
import type { NewsSource } from "./useNewsFeed";

/** The cards to show. Each arrangement builds on the last, so that no card moves. */
export function useNewsStories({ feed, filter, showsSaved }: NewsSource): Reading {
  const mutedWords = useNewsSettings((settings) => settings.mutedWords);
  const arrange = (before?: Reading): Reading =>
    arrangeStories(feed?.items ?? [], feed?.waitingIds ?? [], mutedWords, before?.stories);

  const [last, setLast] = useState(() => ({ feed, filter, mutedWords, reading: arrange() }));
  let { reading } = last;
  if (last.feed !== feed || last.mutedWords !== mutedWords) {
    reading = arrange(last.filter === filter ? reading : undefined);
    setLast({ feed, filter, mutedWords, reading });
  }

  const saved = useSavedStories(({ stories }) => (showsSaved ? stories : undefined));
  return useMemo(() => {
    if (!saved) return reading;
    const stories = saved
      .filter((story) => itemsOf(story).some((item) => passesFilter(item, filter)))
      .sort(newestFirst);
    return { stories, waitingIds: [], mutedCount: 0 };
  }, [saved, filter, reading]);
}
