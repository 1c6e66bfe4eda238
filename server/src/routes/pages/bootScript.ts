import { createHash } from "node:crypto";
import { LARGE_TEXT, TEXT_SIZES } from "@local-courses/core/look/textSizes";

/**
 * One page serves everyone, so this applies what the app has saved in the browser before anything
 * is drawn. It starts the app only after the first paint, which a cached app would hold up.
 */
export const BOOT_SCRIPT = `{
const saved = (store) => { try { return JSON.parse(localStorage[store]).state } catch { return {} } };
const { theme = "system", language = "system", textSize } = saved("preferences");
const root = document.documentElement;
const scale = ${JSON.stringify(TEXT_SIZES)}[textSize];
if (scale > 1) root.style.fontSize = scale * 100 + "%";
root.lang = language !== "system" ? language : /^ko\\b/.test(navigator.language) ? "ko" : "en";
root.toggleAttribute("data-dark", theme === "system" ? matchMedia("(prefers-color-scheme: dark)").matches : theme === "dark");
root.toggleAttribute("data-large", parseFloat(getComputedStyle(root).fontSize) / 16 >= ${LARGE_TEXT});
root.toggleAttribute("data-filtered", Object.values(saved("courseFilter")).some((chosen) => chosen.length ?? chosen));
addEventListener("DOMContentLoaded", () => requestAnimationFrame(() => setTimeout(() => {
  for (const { href } of document.querySelectorAll("link[as=script]"))
    document.body.append(Object.assign(document.createElement("script"), { src: href, async: false }));
})));
}`;

/** What the content security policy knows it by. */
export const BOOT_SCRIPT_SOURCE = `'sha256-${createHash("sha256").update(BOOT_SCRIPT).digest("base64")}'`;
