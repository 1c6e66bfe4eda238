import { memo, type ComponentType, type ReactNode } from "react";
import { View } from "react-native";
import type { SvgProps } from "react-native-svg";
import { usePalette } from "../../hooks/useTheme";
import { useTextScale } from "../../services/textScale";
import type { Tone } from "./AppText";

/** A Material icon, imported from `@material-design-icons/svg`. */
export type Glyph = ComponentType<SvgProps>;

/** Icons grow with the text, as far as one still fits a touch target. */
const MOST_GROWTH = 1.5;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

/** Memoised, since a list row that is reused for another item keeps its icons. */
export const Icon = memo(function Icon({
  glyph: Shape,
  size = 24,
  tone = "ink",
}: Props): ReactNode {
  const palette = usePalette();
  const length = size * Math.min(useTextScale(), MOST_GROWTH);
  return (
    <View aria-hidden>
      <Shape width={length} height={length} viewBox="0 0 24 24" fill={palette[tone]} />
    </View>
  );
});
