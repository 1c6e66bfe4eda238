import { getLocales } from "expo-localization";
import { usePreferences, type Language } from "../stores/preferences";
import { i18n } from "../translations";

/** Switches to the chosen language, or else the device's, and returns it. */
export function applyLanguage(): Language {
  const { language: chosen } = usePreferences.getState();
  const deviceLanguage = getLocales()[0]?.languageCode === "ko" ? "ko" : "en";
  const language = chosen === "system" ? deviceLanguage : chosen;
  void i18n.changeLanguage(language);
  return language;
}
