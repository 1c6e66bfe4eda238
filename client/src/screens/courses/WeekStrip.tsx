import { weekdayOf } from "@local-courses/core/rules/koreaTime";
import type { ClosingDay } from "@local-courses/core/rules/weekOutlook";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../components/text/AppText";
import { dayHeading, weekdayName } from "../../translations/formats";

const DayColumn = memo(function DayColumn({
  day,
  count,
  today,
}: {
  day: string;
  count: number;
  today: string;
}): ReactNode {
  const { t } = useTranslation();
  const tone = day < today ? "inkSoft" : "ink";
  return (
    <View
      className={`items-center border-b-4 px-0.5 pb-1 ${day === today ? "border-accent" : "border-transparent"}`}
    >
      <AppText size={14} tone={tone} bold={day === today}>
        {day === today ? t("dates.today") : weekdayName(t, weekdayOf(day))}
      </AppText>
      <AppText size={14} tone={tone} bold={day === today}>
        {Number(day.slice(8))}
      </AppText>
      <View
        className={`min-w-6 items-center rounded-full px-1.5 ${count > 0 ? "bg-urgent" : "bg-transparent"}`}
      >
        <AppText size={14} bold tone={count > 0 ? "onBadge" : "inkSoft"}>
          {count > 0 ? count : "·"}
        </AppText>
      </View>
    </View>
  );
});

interface Props {
  days: ClosingDay[];
  today: string;
  onPick(day: string): void;
}

/** Monday to Sunday with a count each. At large text, Friday to Sunday move to a second line. */
export function WeekStrip({ days, today, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const columns = days.map(({ day, courses }, index) => (
    <Pressable
      key={day}
      role="button"
      aria-label={t("courses.dayCount", { date: dayHeading(t, day, today), count: courses.length })}
      disabled={courses.length === 0}
      className={`min-w-[44px] grow active:bg-pressed ${index > 0 ? "border-l border-panel" : ""}`}
      onPress={() => onPick(day)}
    >
      <DayColumn day={day} count={courses.length} today={today} />
    </Pressable>
  ));
  return (
    <View className="-mx-4 flex-row flex-wrap gap-y-2">
      <View className="max-w-full grow-[4] flex-row flex-wrap">{columns.slice(0, 4)}</View>
      <View className="max-w-full grow-[3] flex-row flex-wrap">{columns.slice(4)}</View>
    </View>
  );
}
