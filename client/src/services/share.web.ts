import { t } from "i18next";
import { showToast } from "./toast";

/** The share sheet where the browser has one, and otherwise the clipboard. */
export async function shareText(text: string): Promise<void> {
  try {
    if (navigator.share) return await navigator.share({ text });
    await navigator.clipboard.writeText(text);
    showToast(t("common.copied"));
  } catch (error) {
    if ((error as Error).name !== "AbortError") showToast(t("common.cannotShare"));
  }
}
