import { SECOND } from "@local-courses/core/rules/koreaTime";
import { t } from "i18next";
import { openBrowserWindow } from "./browserWindow";
import { showToast } from "./toast";

let last = { url: "", at: 0 };

/** A browser takes a moment to appear, so the same page asked for within a second is a double tap. */
export function openInBrowser(url: string): void {
  const at = performance.now();
  if (url === last.url && at - last.at < SECOND) return;
  last = { url, at };
  openBrowserWindow(url).catch(() => showToast(t("common.cannotOpen")));
}
