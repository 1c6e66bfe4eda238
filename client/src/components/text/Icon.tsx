import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import type { SvgProps } from "react-native-svg";
import { usePalette } from "../../hooks/useTheme";
import type { Tone } from "./AppText";

/** A Material icon, imported from `@material-design-icons/svg`. */
export type Glyph = ComponentType<SvgProps>;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

export function Icon({ glyph: Shape, size = 24, tone = "ink" }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape width={size} height={size} viewBox="0 0 24 24" fill={palette[tone]} />
    </View>
  );
}
