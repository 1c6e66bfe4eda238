import type { Preferences } from "../stores/preferences";

/** Makes scroll bars, fonts and screen readers follow the app's choices. */
export function applyToSystem({ theme, language }: Pick<Preferences, "theme" | "language">): void {
  document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
  document.documentElement.lang = language;
}
