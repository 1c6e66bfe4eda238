import { searchWords } from "@local-courses/core/rules/newsSearch";
import { NO_VISITS } from "@local-courses/core/rules/newsUnread";
import type { NewsItem, NewsStory } from "@local-courses/core/schemas/news";
import { openInBrowser } from "../../services/browser";
import { upgradeStory, type Version1Story } from "../../services/newsVersion1";
import { persistedStore, storeRestored } from "../../stores/persistedStore";
import { usePreferences, type TextSizeName } from "../../stores/preferences";

export const MARK_LIMIT = 3000;
export const SAVED_LIMIT = 300;
export const WORD_LIMITS = { followedWords: 20, mutedWords: 50 };
export const WORD_LENGTH_LIMIT = 30;

export type WordList = keyof typeof WORD_LIMITS;

const SETTINGS = {
  followedWords: [] as string[],
  mutedWords: [] as string[],
  layout: "summaries" as "summaries" | "headlines",
  unreadOnly: false,
};

export const useNewsSettings = persistedStore("newsSettings", SETTINGS, {
  version: 2,
  // Version 1 held the text size, which is now the whole app's.
  async migrate(stored) {
    const { textSize, mutedWords } = stored as { textSize: TextSizeName; mutedWords: string[] };
    await storeRestored(usePreferences);
    usePreferences.setState({ textSize });
    return { ...SETTINGS, mutedWords };
  },
});

export const useNewsVisits = persistedStore("seenNews", NO_VISITS);

/** New stories that have been on screen. */
export const useSeenStories = persistedStore("seenStories", { ids: [] as string[] });

/** Stories whose article was opened. */
export const useReadStories = persistedStore("readStories", { ids: [] as string[] });

/** Whole copies, which outlive the server's. */
export const useSavedStories = persistedStore(
  "savedStories",
  { stories: [] as NewsStory[] },
  {
    version: 2,
    migrate: (stored) => ({
      stories: (stored as { stories: Version1Story[] }).stories.map(upgradeStory),
    }),
  },
);

export function addMarks(store: typeof useReadStories, storyIds: string[]): void {
  const { ids } = store.getState();
  const added = storyIds.filter((id) => !ids.includes(id));
  if (added.length > 0) store.setState({ ids: [...ids, ...added].slice(-MARK_LIMIT) });
}

export function openArticle({ storyId, url }: NewsItem): void {
  openInBrowser(url);
  addMarks(useReadStories, [storyId]);
}

/** False when there is no room: nothing that the reader saved is dropped to make some. */
export function saveStory(story: NewsStory): boolean {
  const others = useSavedStories.getState().stories.filter(({ id }) => id !== story.id);
  if (others.length >= SAVED_LIMIT) return false;
  useSavedStories.setState({ stories: [...others, story] });
  return true;
}

export function unsaveStory(storyId: string): void {
  useSavedStories.setState(({ stories }) => ({
    stories: stories.filter(({ id }) => id !== storyId),
  }));
}

/** Returns why not, if the word cannot be added. */
export function addWord(list: WordList, typed: string): "empty" | "repeated" | "full" | undefined {
  const words = useNewsSettings.getState()[list];
  const spelling = (word: string): string => searchWords(word).join(" ");
  if (spelling(typed) === "") return "empty";
  if (words.map(spelling).includes(spelling(typed))) return "repeated";
  if (words.length >= WORD_LIMITS[list]) return "full";
  useNewsSettings.setState({ [list]: [...words, typed.trim()] });
}

export function removeWord(list: WordList, word: string): void {
  useNewsSettings.setState((settings) => ({
    [list]: settings[list].filter((other) => other !== word),
  }));
}
