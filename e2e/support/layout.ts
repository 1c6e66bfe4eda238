import type { Locator, Page } from "@playwright/test";

/** Scales text as a browser's or phone's text-size setting does. */
export async function setTextScale(page: Page, percent: number): Promise<void> {
  await page.addStyleTag({ content: `html { font-size: ${percent}% }` });
}

export const bottomOf = (element: Locator): Promise<number> =>
  element.evaluate((found) => found.getBoundingClientRect().bottom);

/** Visible texts that overflow their own box, an ancestor's, or the window's width. */
export function clippedText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>("[dir=auto]:not(input, textarea)")]
      .filter((text) => text.checkVisibility({ opacityProperty: true }) && text.innerText !== "")
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        if (text.scrollWidth > text.clientWidth + 1) return true;
        for (let box = text.parentElement; box; box = box.parentElement) {
          // A row of chips scrolls sideways on purpose.
          if (getComputedStyle(box).overflowX === "auto") break;
          const frame = box.getBoundingClientRect();
          const clips = getComputedStyle(box).overflowX !== "visible" || box.role !== null;
          if (clips && frame.width > 0 && (left < frame.left - 1 || right > frame.right + 1))
            return true;
        }
        return false;
      })
      .map((text) => text.innerText),
  );
}
