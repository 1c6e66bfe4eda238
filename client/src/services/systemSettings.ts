import { openSettings } from "expo-linking";

/** Opens the app's page in the phone's settings, where permissions are given. */
export const openSystemSettings = (): void => void openSettings();
