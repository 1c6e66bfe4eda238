import type { Scheme } from "../theme/palette";
import { persistedStore } from "./persistedStore";

export type Language = "ko" | "en";

/** What the app's own setting multiplies the system's text size by. */
export const TEXT_SIZES = { normal: 1, large: 1.125, larger: 1.3125, largest: 1.5 };
export type TextSizeName = keyof typeof TEXT_SIZES;

export interface Preferences {
  theme: Scheme | "system";
  language: Language | "system";
  textSize: TextSizeName;
}

export const usePreferences = persistedStore<Preferences>("preferences", {
  theme: "system",
  language: "system",
  textSize: "normal",
});
