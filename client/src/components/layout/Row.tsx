import { LARGE_TEXT } from "@local-courses/core/look/textSizes";
import Chevron from "@material-design-icons/svg/filled/chevron_right.svg";
import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { useTextScale } from "../../services/textScale";
import { AppText } from "../text/AppText";
import { Icon, type Glyph } from "../text/Icon";

interface Props extends Omit<PressableProps, "children"> {
  label: string;
  detail?: string;
  icon?: Glyph;
  /** A chevron by default. */
  endIcon?: Glyph | null;
}

/** A row of a `RowGroup` that can be tapped. */
export function Row({ label, detail, icon, endIcon = Chevron, ...props }: Props): ReactNode {
  const tone = props.disabled ? "inkSoft" : "ink";
  // Large text needs the room of icons that only decorate, to keep its words whole.
  const plain = useTextScale() >= LARGE_TEXT;
  const showsChoice = props["aria-checked"] !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      className="min-h-12 flex-row items-center gap-3 rounded-md px-4 py-3 active:bg-pressed"
      {...props}
    >
      {icon && (showsChoice || !plain) && <Icon glyph={icon} size={22} tone={tone} />}
      <View className="flex-1">
        <AppText size={18} bold={!props.disabled} tone={tone}>
          {label}
        </AppText>
        {detail ? (
          <AppText size={14} tone="inkSoft">
            {detail}
          </AppText>
        ) : null}
      </View>
      {endIcon && !(plain && endIcon === Chevron) && <Icon glyph={endIcon} size={22} tone={tone} />}
    </Pressable>
  );
}
