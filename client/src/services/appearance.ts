import { Appearance } from "react-native";
import type { Preferences } from "../stores/preferences";

/** Makes the keyboard, share sheet and other system parts follow the app's choices. */
export function applyToSystem({ theme }: Pick<Preferences, "theme" | "language">): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
