import { storesRestored } from "../stores/persistedStore";
import { usePreferences, type Preferences } from "../stores/preferences";
import { applyToSystem } from "./appearance";
import { coursesQuery } from "./courses";
import { applyLanguage } from "./language";
import { marketInfoQuery } from "./market/products";
import { openOfflineCache } from "./offlineCache/offlineCache";
import { queryClient } from "./queryClient";

function applyPreferences({ theme }: Preferences): void {
  applyToSystem({ theme, language: applyLanguage() });
}

/** Everything that the first screen waits for. All of it is on the device. */
export async function startUp(): Promise<void> {
  await Promise.all([storesRestored(), openOfflineCache()]);
  // Asked for now, so that the answers travel while the first screen is drawn.
  void queryClient.prefetchQuery(coursesQuery);
  void queryClient.prefetchQuery(marketInfoQuery);
  applyPreferences(usePreferences.getState());
  usePreferences.subscribe(applyPreferences);
}
