import { PALETTES, type Palette, type Scheme } from "@local-courses/core/look/palette";
import { useColorScheme } from "react-native";
import { usePreferences } from "../stores/preferences";

export function useScheme(): Scheme {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const chosen = usePreferences((preferences) => preferences.theme);
  return chosen === "system" ? system : chosen;
}

/** For the few props that take a colour and no class. */
export const usePalette = (): Palette => PALETTES[useScheme()];
