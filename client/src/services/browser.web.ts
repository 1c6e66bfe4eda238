/** A new tab, where expo-web-browser would open a small pop-up that can reach back to the app. */
export function openInBrowser(url: string): void {
  window.open(url, "_blank", "noopener");
}
