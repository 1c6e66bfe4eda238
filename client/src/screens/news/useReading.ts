import {
  byNewest,
  isMuted,
  passesFilter,
  type NewsFilter,
} from "@local-courses/core/rules/newsStories";
import type { NewsStory, StoryPage } from "@local-courses/core/schemas/news";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useDebounced } from "../../hooks/useDebounced";
import { firstPageQuery, rereadNews } from "../../services/news";
import { useNewsSettings, useReadStories, useSavedStories } from "./newsReader";
import { filterOf, useNewsView } from "./newsView";
import { useNewsFeed, type NewsFeed } from "./useNewsFeed";
import { useNewStories, type NewStories } from "./useNewStories";

/** Everything that the tab shows. */
export interface Reading {
  source: "feed" | "unread" | "saved";
  filter: NewsFilter;
  /** The list holds the stories listed until then. Later ones wait until the reader asks. */
  listedUntil: string | undefined;
  stories: NewsStory[];
  muted: NewsStory[];
  /** The list's new stories that were not opened, on whatever page they lie. */
  unread: NewsStory[];
  waiting: NewsStory[];
  firstPage: UseQueryResult<StoryPage>;
  feed: NewsFeed;
  news: NewStories;
  unreadAbout(word: string): number;
  bringIn(): void;
  refresh(): Promise<{ error: unknown }>;
}

const NO_FILTER: NewsFilter = {};

export function useReading(): Reading {
  const chip = useNewsView((view) => view.chip);
  const publisherIds = useNewsView((view) => view.publisherIds);
  const search = useDebounced(useNewsView((view) => view.search.trim()));
  const filter = useMemo(
    () => filterOf({ chip, publisherIds, search }),
    [chip, publisherIds, search],
  );
  const { mutedWords, unreadOnly } = useNewsSettings();
  // A search looks through read stories too.
  const source = chip === "saved" ? "saved" : unreadOnly && !search ? "unread" : "feed";

  const firstPage = useQuery(firstPageQuery);
  const latest = firstPage.data?.listedUntil;
  const [held, setHeld] = useState({ filter, listedUntil: latest });
  const bringInUntil = (listedUntil: string | undefined): void => setHeld({ filter, listedUntil });
  const listedUntil = held.filter === filter ? held.listedUntil : latest;
  const feed = useNewsFeed(source === "feed" ? filter : NO_FILTER, listedUntil);
  // With another filter, or with no story yet, the reader has no place to lose.
  if (held.filter !== filter || (feed.onDevice.length === 0 && listedUntil !== latest)) {
    bringInUntil(latest);
  }

  const news = useNewStories(listedUntil, feed.onDevice);
  const readIds = useReadStories(({ ids }) => ids);
  const unopened = useMemo(() => {
    const read = new Set(readIds);
    return news.all.filter((story) => !read.has(story.id) && !isMuted(story, mutedWords));
  }, [news.all, readIds, mutedWords]);
  const [unread, waiting] = useMemo(() => {
    const passing = source === "saved" ? [] : unopened.filter((one) => passesFilter(one, filter));
    const isWaiting = ({ listedAt }: NewsStory): boolean => listedAt > (listedUntil ?? "");
    return [passing.filter((story) => !isWaiting(story)), passing.filter(isWaiting)];
  }, [source, unopened, filter, listedUntil]);

  const saved = useSavedStories(({ stories }) => stories);
  const [stories, muted] = useMemo(() => {
    const passes = (story: NewsStory): boolean => passesFilter(story, filter);
    if (source === "saved") return [saved.filter(passes).sort(byNewest), []];
    const listed =
      source === "feed"
        ? feed.stories
        : news.all.filter((story) => story.listedAt <= (listedUntil ?? "") && passes(story));
    const hidden = new Set(listed.filter((story) => isMuted(story, mutedWords)));
    return [listed.filter((story) => !hidden.has(story)), [...hidden]];
  }, [source, saved, feed.stories, news.all, listedUntil, filter, mutedWords]);

  return {
    source,
    filter,
    listedUntil,
    stories,
    muted,
    unread,
    waiting,
    firstPage,
    feed,
    news,
    unreadAbout: (word) => unopened.filter((one) => passesFilter(one, { search: word })).length,
    // The arrivals may have been read a moment after the first page.
    bringIn: () => bringInUntil([latest, ...waiting.map(({ listedAt }) => listedAt)].sort().at(-1)),
    async refresh() {
      const [result] = await Promise.all([firstPage.refetch(), rereadNews()]);
      setHeld((before) => ({ ...before, listedUntil: result.data?.listedUntil }));
      return result;
    },
  };
}
