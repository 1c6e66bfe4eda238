import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../text/AppText";
import { Icon, type Glyph } from "../text/Icon";

interface Props {
  icon: Glyph;
  text: string;
  detail?: string;
  /** Makes the whole notice a button, with this label at its end. */
  action?: { label: string; onPress(): void };
}

const FRAME = "flex-row items-center gap-2 rounded-md border border-outline px-3 py-2";

export function Notice({ icon, text, detail, action }: Props): ReactNode {
  const content = (
    <>
      <Icon glyph={icon} size={20} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText size={14} bold={Boolean(detail)}>
          {text}
        </AppText>
        {detail && (
          <AppText size={14} tone="inkSoft" className="w-full">
            {detail}
          </AppText>
        )}
        {action && (
          <AppText size={14} bold tone="accent">
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );
  if (!action)
    return (
      <View accessible className={FRAME}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      className={`${FRAME} min-h-12 active:bg-pressed`}
      onPress={action.onPress}
    >
      {content}
    </Pressable>
  );
}
