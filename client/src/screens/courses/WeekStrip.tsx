import { weekdayOf } from "@local-courses/core/rules/koreaTime";
import type { ClosingDay } from "@local-courses/core/rules/weekOutlook";
import { dayHeading, weekdayName } from "@local-courses/core/wording/formats";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { BarText } from "../../components/text/Titles";
import { useTextScale } from "../../services/textScale";

/** Below this width, counted in normal-sized text, a column holds the weekday alone. */
const DATES_FROM = 380;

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
  const weekday = weekdayName(t, weekdayOf(day));
  const narrow = useWindowDimensions().width / useTextScale() < DATES_FROM;
  const label = day === today ? t("dates.today") : `${weekday} ${Number(day.slice(8))}`;
  return (
    <View className="items-center">
      <BarText
        size={14}
        growth={1.15}
        tone={day === today ? "accent" : day < today ? "inkSoft" : "ink"}
        bold={day === today}
      >
        {narrow ? weekday : label}
      </BarText>
      <View
        className={`min-w-6 items-center rounded-full px-1.5 ${count > 0 ? "bg-urgent" : "bg-transparent"}`}
      >
        <BarText size={14} growth={1.15} bold tone={count > 0 ? "onBadge" : "inkSoft"}>
          {count > 0 ? count : "·"}
        </BarText>
      </View>
    </View>
  );
});

interface Props {
  days: ClosingDay[];
  today: string;
  onPick(day: string): void;
}

/** Monday to Sunday, with the count of each day's deadlines. */
export function WeekStrip({ days, today, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      {days.map(({ day, courses }, index) => (
        <Pressable
          key={day}
          role="button"
          aria-label={t("courses.dayCount", {
            date: dayHeading(t, day, today),
            count: courses.length,
          })}
          disabled={courses.length === 0}
          className="min-h-12 flex-1 justify-end active:bg-pressed"
          onPress={() => onPick(day)}
        >
          <View className={index > 0 ? "border-l border-panel" : ""}>
            <DayColumn day={day} count={courses.length} today={today} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
