import type { NewsStory } from "@local-courses/core/schemas/news";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { say, stopSpeaking } from "../../services/speech";
import { showToast } from "../../services/toast";

export interface ReadAloud {
  /** Which headline of how many is being said. */
  progress: { place: number; total: number } | undefined;
  start(stories: NewsStory[]): void;
  stop(): void;
}

/** Says headlines one after another, until the last, a stop, or the reader leaves the tab. */
export function useReadAloud(onHeard: (stories: NewsStory[]) => void): ReadAloud {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<ReadAloud["progress"]>();
  const current = useRef<object>(undefined);

  const stop = useCallback(() => {
    if (!current.current) return;
    current.current = undefined;
    setProgress(undefined);
    stopSpeaking();
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function readOut(stories: NewsStory[]): Promise<void> {
    stop();
    const run = (current.current = {});
    try {
      for (const [index, story] of stories.entries()) {
        setProgress({ place: index + 1, total: stories.length });
        await say(story.article.headline);
        if (current.current !== run) return;
        onHeard([story]);
      }
    } catch {
      showToast(t("news.aloud.failed"));
    }
    stop();
  }

  return { progress, start: (stories) => void readOut(stories), stop };
}
