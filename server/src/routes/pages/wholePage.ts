import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { en } from "@local-courses/core/wording/en/index";
import { joinFacts } from "@local-courses/core/wording/formats";
import { ko } from "@local-courses/core/wording/ko/index";
import { createInstance, type TFunction } from "i18next";
import { WEB_APP_DIR } from "../../config/packageInfo";
import type { Context } from "../../context";
import { Markup, markup } from "../../markup";
import { BOOT_SCRIPT } from "./bootScript";
import { PAGE_STYLE } from "./pageStyle";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  initAsync: false,
  // `markup` escapes every string, once.
  interpolation: { escapeValue: false },
});

export interface Page {
  /** Chat apps keep a preview for days, so it says nothing that goes by the clock. */
  preview(t: TFunction): { title: string; description: string; image?: string };
  screen(t: TFunction): Markup[];
}

const LONGEST_DESCRIPTION = 200;

let frame: string | undefined;

/** The page in both languages, of which the browser shows one, in the frame of the web build. */
export async function wholePage({ city, publicUrl = "" }: Context, page: Page): Promise<string> {
  const korean = i18n.getFixedT("ko");
  const { title, description, image = "/icon-512.png" } = page.preview(korean);
  const site = joinFacts(city.name, korean("shell.appName"));
  const summary = [...description].slice(0, LONGEST_DESCRIPTION).join("");
  const head = markup`<title>${joinFacts(title, korean("shell.appName"))}</title>
<meta name="description" content="${summary}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="${site}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${summary}">
<meta property="og:image" content="${publicUrl + image}">
<script>${new Markup(BOOT_SCRIPT)}</script>
<style>${new Markup(PAGE_STYLE)}</style>`;
  const screens = ["ko", "en"].map(
    (language) =>
      markup`<div lang="${language}" class="screen">${page.screen(i18n.getFixedT(language))}</div>`,
  );
  const slots = { head, page: markup`<main id="prepared">${screens}</main>` };
  frame ??= await readFile(join(WEB_APP_DIR, "frame.html"), "utf8");
  return frame.replace(/<!--(head|page)-->/g, (_, slot: keyof typeof slots) => slots[slot].text);
}
