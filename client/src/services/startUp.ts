import { storesRestored } from "../stores/persistedStore";
import { usePreferences, type Preferences } from "../stores/preferences";
import { applyToSystem } from "./appearance";
import { applyLanguage } from "./language";
import { openOfflineCache } from "./offlineCache/offlineCache";

function applyPreferences({ theme }: Preferences): void {
  applyToSystem({ theme, language: applyLanguage() });
}

/** Everything that the first screen waits for. All of it is on the device. */
export async function startUp(): Promise<void> {
  await Promise.all([storesRestored(), openOfflineCache()]);
  applyPreferences(usePreferences.getState());
  usePreferences.subscribe(applyPreferences);
}
