/** A new tab, where expo-web-browser would open a small pop-up that can reach back to the app. */
export async function openBrowserWindow(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}
