import { addDays } from "@local-courses/core/rules/koreaTime";
import { dayHeading, fullDate } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button, type ButtonProps } from "../../components/controls/Button";
import { AppText } from "../../components/text/AppText";
import { Icon, type Glyph } from "../../components/text/Icon";
import { SectionTitle } from "../../components/text/Titles";
import { useToday } from "../../hooks/useNow";

/** `stuck` is the copy at the top of the list, which a screen reader need not hear again. */
export function DayHeading({ day, stuck }: { day: string; stuck: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // A saved story can be years old.
  const recent = day.slice(0, 4) === today.slice(0, 4) || day === addDays(today, -1);
  return (
    <View aria-hidden={stuck} className="bg-canvas px-4 py-1">
      <SectionTitle size={16}>{recent ? dayHeading(t, day, today) : fullDate(t, day)}</SectionTitle>
    </View>
  );
}

interface TextActionProps {
  label: string;
  icon?: Glyph;
  onPress(): void;
}

/** A quiet action beside a heading. */
export function TextAction({ label, icon, onPress }: TextActionProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-12 max-w-full flex-row items-center gap-1 rounded-md px-2 active:bg-pressed"
      onPress={onPress}
    >
      {icon && <Icon glyph={icon} size={18} tone="inkSoft" />}
      <AppText size={14} tone="inkSoft" className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}

/** Floats over the foot of the list, within a thumb's reach. */
export function Pill({ action }: { action: ButtonProps | undefined }): ReactNode {
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute inset-x-4 bottom-3 items-center"
    >
      {action && <Button className="!rounded-full" {...action} />}
    </View>
  );
}
