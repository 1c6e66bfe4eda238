import { getLocales } from "expo-localization";
import { storesRestored } from "../stores/persistedStore";
import { usePreferences, type Preferences } from "../stores/preferences";
import { i18n } from "../translations";
import { applyToSystem } from "./appearance";
import { openOfflineCache } from "./offlineCache/offlineCache";

function applyPreferences({ theme, language: chosen }: Preferences): void {
  const deviceLanguage = getLocales()[0]?.languageCode === "ko" ? "ko" : "en";
  const language = chosen === "system" ? deviceLanguage : chosen;
  void i18n.changeLanguage(language);
  applyToSystem({ theme, language });
}

/** Everything that the first screen waits for. All of it is on the device. */
export async function startUp(): Promise<void> {
  await Promise.all([storesRestored(), openOfflineCache()]);
  applyPreferences(usePreferences.getState());
  usePreferences.subscribe(applyPreferences);
}
