import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";
import { usePalette } from "../../hooks/useTheme";
import { AppText, type Tone } from "../text/AppText";
import { Icon, type Glyph } from "../text/Icon";

const KINDS = {
  /** The screen's or card's main action. */
  main: "border-transparent bg-accent active:bg-accentPressed",
  /** Any other action on a card. */
  onCard: "border-transparent bg-canvas active:bg-pressed",
  /** Any other action on the canvas. */
  outlined: "border-outline active:bg-pressed",
  /** A toggle that is on. */
  chosen: "border-transparent bg-ink active:bg-inkSoft",
  bare: "border-transparent active:bg-pressed",
};

const TONES: Partial<Record<keyof typeof KINDS, Tone>> = { main: "onAccent", chosen: "canvas" };

export interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** Shown after the label, for an action that leaves the app or moves the list. */
  endIcon?: Glyph;
  /** Shows only the icon; the label is still read out. */
  iconOnly?: boolean;
  /** For a one-word label in a row that has little room. */
  narrow?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = "main",
  icon,
  endIcon,
  iconOnly,
  narrow,
  busy,
  disabled,
  className = "",
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const tone = disabled ? "inkSoft" : (TONES[kind] ?? "ink");
  const look = disabled ? "border-dashed border-inkSoft" : KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-md border ${iconOnly ? "" : narrow ? "px-2" : "px-4 py-2"} ${look} ${className}`}
      {...props}
    >
      {busy && <ActivityIndicator color={palette[tone]} />}
      {icon && !busy && <Icon glyph={icon} tone={tone} size={iconOnly ? 24 : 20} />}
      {!iconOnly && (
        <AppText bold tone={tone} className="shrink text-center">
          {label}
        </AppText>
      )}
      {endIcon && <Icon glyph={endIcon} tone={tone} size={18} />}
    </Pressable>
  );
}
