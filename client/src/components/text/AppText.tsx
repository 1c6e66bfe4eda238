import { memo, type ReactNode } from "react";
import { Text, type TextProps } from "react-native";

const SIZES = {
  14: "text-sm",
  16: "text-base",
  18: "text-lg",
  20: "text-xl",
  24: "text-2xl",
};
const TONES = {
  ink: "text-ink",
  inkSoft: "text-inkSoft",
  /** On the canvas only: it is too faint on a card. */
  accent: "text-accent",
  onAccent: "text-onAccent",
  onBadge: "text-onBadge",
  canvas: "text-canvas",
};

export type TextSize = keyof typeof SIZES;
export type Tone = keyof typeof TONES;

export interface AppTextProps extends TextProps {
  size?: TextSize;
  tone?: Tone;
  bold?: boolean;
}

/** Memoised, since a list row that is reused for another item keeps much of its text. */
export const AppText = memo(function AppText({
  size = 16,
  tone = "ink",
  bold,
  className = "",
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      className={`max-w-full ${SIZES[size]} ${TONES[tone]} ${bold ? "font-bold" : "font-normal"} ${className}`}
      {...props}
    />
  );
});
