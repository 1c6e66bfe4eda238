import type { Scheme } from "@local-courses/core/look/palette";
import type { TEXT_SIZES } from "@local-courses/core/look/textSizes";
import { persistedStore } from "./persistedStore";

export type Language = "ko" | "en";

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
