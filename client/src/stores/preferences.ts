import type { Scheme } from "../theme/palette";
import { persistedStore } from "./persistedStore";

export type Language = "ko" | "en";

export interface Preferences {
  theme: Scheme | "system";
  language: Language | "system";
}

export const usePreferences = persistedStore<Preferences>("preferences", {
  theme: "system",
  language: "system",
});
