import { isFiltered, markSeen } from "@local-courses/core/rules/newsStories";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect } from "react";
import { useSeenNews } from "../stores/newsReader";
import { useNewsPlace } from "../stores/newsView";
import type { NewsSource } from "./useNewsFeed";

/** Records that the tab is open, and how far the whole feed reached while it was in front. */
export function useNewsVisit({ feed, filter, showsSaved }: NewsSource): void {
  const focused = useIsFocused();
  // Before the queries' own effects, so that the refresh on opening knows of the reader.
  useLayoutEffect(() => useNewsPlace.setState({ tab: focused ? "inFront" : "behind" }), [focused]);

  const inView = focused && !showsSaved && !isFiltered(filter) ? feed : undefined;
  useEffect(() => {
    if (!inView) return;
    const waiting = new Set(inView.waitingIds);
    const shown = inView.items.filter(({ id }) => !waiting.has(id));
    useSeenNews.setState((mark) => markSeen(mark, shown));
  }, [inView]);
}
