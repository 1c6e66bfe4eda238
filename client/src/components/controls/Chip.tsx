import type { ReactNode } from "react";
import { Pressable, ScrollView, View, type PressableProps } from "react-native";
import { AppText } from "../text/AppText";
import { Icon, type Glyph } from "../text/Icon";

interface Props extends Omit<PressableProps, "children"> {
  label: string;
  selected?: boolean;
  /** Shown after the label, unless it is 0. */
  count?: number;
  endIcon?: Glyph;
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}

/** Drawn 40 high inside a touch target of 48. */
export function Chip({ label, selected, count = 0, endIcon, ...props }: Props): ReactNode {
  const tone = selected ? "onAccent" : "ink";
  const look = selected
    ? "border-accent bg-accent group-active:bg-accentPressed"
    : "border-outline group-active:bg-pressed";
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="group min-h-12 max-w-full justify-center py-1"
      {...props}
    >
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-0.5 rounded-full border pl-3 ${endIcon || count > 0 ? "pr-2" : "pr-3"} ${look}`}
      >
        <AppText size={14} bold tone={tone} className="shrink">
          {label}
        </AppText>
        {count > 0 && (
          <View className="ml-0.5 min-w-6 items-center rounded-full bg-urgent px-1.5 py-0.5">
            <AppText size={14} bold tone="onBadge">
              {count}
            </AppText>
          </View>
        )}
        {endIcon && <Icon glyph={endIcon} size={18} tone={tone} />}
      </View>
    </Pressable>
  );
}
