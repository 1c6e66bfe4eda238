import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { byNewest } from "@local-courses/core/rules/newsStories";
import { afterLooking, isBeyond } from "@local-courses/core/rules/newsUnread";
import type { NewsStory } from "@local-courses/core/schemas/news";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { trueNow } from "../../services/clock";
import { onReturnToApp } from "../../services/foreground";
import { arrivalsQuery } from "../../services/news";
import { addMarks, useNewsVisits, useReadStories, useSeenStories } from "./newsReader";
import { useNewsView } from "./newsView";

/** A reader who returns to the app after this long is on another visit. */
const VISIT_GAP = 30 * MINUTE;

export interface NewStories {
  /** Newest first, under any filter and on any page. */
  all: NewsStory[];
  arrivals: UseQueryResult<NewsStory[]>;
  isNew(story: NewsStory): boolean;
  noteSeen(stories: NewsStory[]): void;
  markAllSeen(): void;
}

const knownIds = (): Set<string> =>
  new Set([...useSeenStories.getState().ids, ...useReadStories.getState().ids]);

/**
 * What is new on this visit. A story that has been on screen keeps its mark until the next one, so
 * that marks do not vanish as they are looked at. Seen under a filter, it loses it with the filter.
 */
export function useNewStories(listedUntil: string | undefined, onDevice: NewsStory[]): NewStories {
  const [known, setKnown] = useState(knownIds);
  // A mark set before a new server's first collection would make all ninety days of it new.
  const isLooking = useIsFocused() && onDevice.length > 0;
  useLayoutEffect(() => {
    if (!isLooking || !listedUntil) return;
    useNewsVisits.setState((visits) => afterLooking(visits, listedUntil, trueNow()));
  }, [isLooking, listedUntil, known]);

  const lastSeenAt = useRef(0);
  const seenUnderFilter = useRef<string[]>([]);
  useEffect(() => {
    const stopWatching = onReturnToApp(() => {
      if (trueNow() - lastSeenAt.current > VISIT_GAP) setKnown(knownIds());
    });
    const stopListening = useNewsView.subscribe(() => {
      const ids = seenUnderFilter.current.splice(0);
      if (ids.length > 0) setKnown((before) => new Set([...before, ...ids]));
    });
    lastSeenAt.current = trueNow();
    return () => {
      stopWatching();
      stopListening();
    };
  }, []);

  const sortKey = useNewsVisits((visits) => visits.sortKey);
  const firstSeenAt = useNewsVisits((visits) => visits.firstSeenAt);
  const isNew = useCallback(
    (story: NewsStory) =>
      firstSeenAt !== "" && isBeyond(story, { sortKey, firstSeenAt }) && !known.has(story.id),
    [sortKey, firstSeenAt, known],
  );
  const arrivals = useQuery({
    ...arrivalsQuery({ sortKey, firstSeenAt }),
    placeholderData: keepPreviousData,
  });
  const all = useMemo(() => {
    const byId = new Map([...onDevice, ...(arrivals.data ?? [])].map((story) => [story.id, story]));
    return [...byId.values()].filter(isNew).sort(byNewest);
  }, [arrivals.data, onDevice, isNew]);

  function noteSeen(stories: NewsStory[]): void {
    const ids = stories.filter(isNew).map(({ id }) => id);
    addMarks(useSeenStories, ids);
    lastSeenAt.current = trueNow();
    const { chip, search, publisherIds } = useNewsView.getState();
    if (chip !== "all" || search || publisherIds.length > 0) seenUnderFilter.current.push(...ids);
  }

  function markAllSeen(): void {
    noteSeen(all);
    setKnown(knownIds());
  }

  return { all, arrivals, isNew, noteSeen, markAllSeen };
}
