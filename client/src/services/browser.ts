import { openBrowserAsync } from "expo-web-browser";
import { t } from "i18next";
import { showToast } from "./toast";

export function openInBrowser(url: string): void {
  openBrowserAsync(url).catch(() => showToast(t("common.cannotOpen")));
}
