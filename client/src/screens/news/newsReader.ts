import { NOTHING_SEEN, type Story } from "@local-courses/core/rules/newsStories";
import { foldText } from "@local-courses/core/rules/searchText";
import { persistedStore, storeRestored } from "../../stores/persistedStore";
import { usePreferences, type TextSizeName } from "../../stores/preferences";

export const READ_LIMIT = 3000;
export const SAVED_LIMIT = 300;
export const MUTED_LIMIT = 50;
export const MUTED_LENGTH_LIMIT = 30;

export const useNewsSettings = persistedStore(
  "newsSettings",
  { mutedWords: [] as string[] },
  {
    version: 2,
    // Version 1 held the text size, which is now the whole app's.
    async migrate(stored) {
      const { textSize, mutedWords } = stored as { textSize: TextSizeName; mutedWords: string[] };
      await storeRestored(usePreferences);
      usePreferences.setState({ textSize });
      return { mutedWords };
    },
  },
);

export const useSeenNews = persistedStore("seenNews", NOTHING_SEEN);

export const useReadStories = persistedStore("readStories", { ids: [] as string[] });

/** Whole copies, which outlive the server's. */
export const useSavedStories = persistedStore("savedStories", { stories: [] as Story[] });

export function markRead(storyId: string): void {
  useReadStories.setState(({ ids }) => ({
    ids: [...ids.filter((id) => id !== storyId), storyId].slice(-READ_LIMIT),
  }));
}

/** False when there is no room: nothing that the reader saved is dropped to make some. */
export function saveStory(story: Story): boolean {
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

/** Returns why not, if the word cannot be muted. */
export function muteWord(typed: string): "empty" | "repeated" | "full" | undefined {
  const { mutedWords } = useNewsSettings.getState();
  const folded = foldText(typed);
  if (folded === "") return "empty";
  if (mutedWords.some((word) => foldText(word) === folded)) return "repeated";
  if (mutedWords.length >= MUTED_LIMIT) return "full";
  useNewsSettings.setState({ mutedWords: [typed.trim(), ...mutedWords] });
}

export function unmuteWord(word: string): void {
  useNewsSettings.setState(({ mutedWords }) => ({
    mutedWords: mutedWords.filter((other) => other !== word),
  }));
}
