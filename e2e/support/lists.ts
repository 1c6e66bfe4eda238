import { expect, type Locator, type Page } from "@playwright/test";

export const topOf = async (locator: Locator): Promise<number> =>
  Math.round((await locator.boundingBox())!.y);

/** Where a row comes to rest once scrolling and measuring have stopped moving it. */
export async function restingTopOf(locator: Locator): Promise<number> {
  await (await locator.elementHandle())!.waitForElementState("stable");
  return topOf(locator);
}

export async function refreshUntil(page: Page, shown: Locator): Promise<void> {
  // The last is in the heading that sticks, where there is one.
  await page
    .getByRole("button", { name: /^Refresh/ })
    .last()
    .click();
  await expect(shown.first()).toBeAttached();
}

export async function scrollTo(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(target).toBeInViewport({ timeout: 120 });
  }).toPass({ intervals: [0] });
}

/** The lists and choices that the device holds, as text. */
export const savedText = (page: Page): Promise<string> =>
  page.evaluate(() => Object.values(localStorage).join());
