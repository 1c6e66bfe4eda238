import type { NewsStory } from "@local-courses/core/schemas/news";
import Stop from "@material-design-icons/svg/filled/stop.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "./NewsMarkers";
import { StoryList } from "./StoryList";
import { useReadAloud } from "./useReadAloud";
import type { Reading } from "./useReading";

/** The list, and the pill over it that brings new stories in or stops the voice. */
export function NewsList({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const { source, filter, listedUntil, waiting, unread, feed } = reading;
  const aloud = useReadAloud(reading.news.noteSeen);
  const [target, setTarget] = useState<NewsStory>();

  function goToNew(): void {
    setTarget(waiting[0]);
    reading.bringIn();
  }

  const stopAction = aloud.progress && {
    kind: "chosen" as const,
    icon: Stop,
    label: t("news.aloud.stop", aloud.progress),
    "aria-label": t("news.aloud.stopLabel"),
    onPress: aloud.stop,
  };
  const newAction = { label: t("news.newCount", { count: waiting.length }), onPress: goToNew };
  return (
    <View className="flex-1">
      <StoryList
        // Another list starts at its top, with none of the former one's measurements.
        key={JSON.stringify([source, filter, listedUntil, feed.answer === "pending"])}
        reading={reading}
        target={target}
        onReachTarget={() => setTarget(undefined)}
        onReadAloud={() => aloud.start(unread)}
      />
      <Pill action={stopAction ?? (waiting.length > 0 ? newAction : undefined)} />
    </View>
  );
}
