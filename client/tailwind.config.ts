import { PALETTES } from "@local-courses/core/look/palette";
import type { Config } from "tailwindcss";
import nativewind from "nativewind/preset";

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 28, 32, 40, 48, 64];
const rem = (points: number): string => `${points / 16}rem`;
const type = (size: number, line: number): [string, string] => [rem(size), rem(line)];

export default {
  content: ["./src/**/*.{ts,tsx}"],
  darkMode: "class",
  presets: [nativewind],
  theme: {
    // The values are set by `Themed`, so no class needs a dark twin.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    // Only type is in rem: a browser's text size then scales what a phone's does, and no more.
    spacing: { px: "1px", ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    fontSize: {
      sm: type(14, 20),
      base: type(16, 24),
      lg: type(18, 26),
      xl: type(20, 28),
      "2xl": type(24, 32),
    },
    borderRadius: { none: "0px", sm: "8px", md: "12px", lg: "16px", full: "9999px" },
    extend: { maxWidth: { column: "640px" } },
  },
} satisfies Config;
