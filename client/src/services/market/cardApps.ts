// A Korean card page hands over to the card issuer's app, by a scheme of its own or, on Android,
// by an `intent:` link, which only a browser understands.
import { openURL } from "expo-linking";
import { t } from "i18next";
import { showToast } from "../toast";

const PAGE_LINK = /^(https?|about|blob|data|javascript):/i;
const DEVICE_FILE = /^(file|content):/i;
const INTENT = /^intent:(.*)#Intent;(.*)$/is;

export const isAppLink = (url: string): boolean => !PAGE_LINK.test(url);

/** Reads `intent://pay#Intent;scheme=card;package=…;end` and `intent:card://pay#Intent;…;end`. */
function readAppLink(link: string): { url: string; appId?: string } {
  const [, target, settings] = INTENT.exec(link) ?? [];
  if (target === undefined) return { url: link };
  const setting = (name: string): string | undefined =>
    settings!
      .split(";")
      .find((each) => each.startsWith(`${name}=`))
      ?.slice(name.length + 1);
  const scheme = setting("scheme");
  return { url: scheme ? `${scheme}:${target}` : target, appId: setting("package") };
}

/** Tries without asking first: a phone answers `canOpenURL` only for apps named in the build. */
export async function openCardApp(link: string): Promise<void> {
  const { url, appId } = readAppLink(link);
  if (DEVICE_FILE.test(url)) return;
  try {
    await openURL(url);
  } catch {
    const inStore = `https://play.google.com/store/apps/details?id=${appId}`;
    const install = { label: t("checkout.installCardApp"), run: () => void openCardApp(inStore) };
    showToast(t("checkout.noCardApp"), appId ? install : undefined);
  }
}
