import { addDays } from "@local-courses/core/rules/koreaTime";
import { dayHeading, fullDate } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { AppText } from "../../components/text/AppText";
import { SectionTitle } from "../../components/text/Titles";
import { useToday } from "../../hooks/useNow";

/** `stuck` is the copy at the top of the list, which a screen reader need not hear again. */
export function DayHeading({ day, stuck }: { day: string; stuck: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // A saved story can be years old.
  const recent = day.slice(0, 4) === today.slice(0, 4) || day === addDays(today, -1);
  return (
    <View aria-hidden={stuck} className="bg-canvas px-4 py-1.5">
      <SectionTitle size={16}>{recent ? dayHeading(t, day, today) : fullDate(t, day)}</SectionTitle>
    </View>
  );
}

export function ReadLine(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3">
      <View className="h-0.5 min-w-4 flex-1 bg-accent" />
      <AppText size={14} tone="inkSoft" className="shrink text-center">
        {t("news.readUpToHere")}
      </AppText>
      <View className="h-0.5 min-w-4 flex-1 bg-accent" />
    </View>
  );
}

/** Floats over the foot of the list, within a thumb's reach and clear of the search box. */
export function NewPill({ count, onPress }: { count: number; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute inset-x-4 bottom-3 items-center"
    >
      {count > 0 && (
        <Button label={t("news.waiting", { count })} className="!rounded-full" onPress={onPress} />
      )}
    </View>
  );
}
