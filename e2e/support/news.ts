import { expect, type Locator, type Page } from "@playwright/test";
import { MINUTE, toIso } from "../../core/src/rules/koreaTime";
import { at } from "../../core/src/testing/courses";
import { shownTitles } from "./courses";

export const expectHeadlines = (page: Page, headlines: string[]): Promise<void> =>
  expect.poll(() => shownTitles(page, "story-headline")).toEqual(headlines);

export const storyCard = (page: Page, headline: string): Locator =>
  page.getByTestId("story-card").filter({ has: page.getByText(headline, { exact: true }) });

export const topOf = async (locator: Locator): Promise<number> =>
  Math.round((await locator.boundingBox())!.y);

/** "`name` 1" and onwards, each a minute older than the last. */
export const numberedNews = (count: number, name: string, from = "2027-01-06 12:00") =>
  Array.from({ length: count }, (_, index) => ({
    headline: `${name} ${index + 1}`,
    publishedAt: toIso(at(from) - index * MINUTE),
  }));

/** Repeats the refresh, because the server may take a moment to notice a change. */
export async function refreshUntil(page: Page, shown: Locator): Promise<void> {
  await expect(async () => {
    await page.getByRole("button", { name: /^Refresh/ }).click();
    await expect(shown).toBeVisible({ timeout: 1500 });
  }).toPass();
}

export async function scrollTo(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(target).toBeInViewport({ timeout: 120 });
  }).toPass({ intervals: [0] });
}

export async function mute(page: Page, word: string): Promise<void> {
  await page.getByRole("button", { name: /^Muted words/ }).click();
  await page.getByRole("textbox", { name: "Word to mute" }).fill(word);
  await page.getByRole("button", { name: "Mute", exact: true }).click();
  await page.getByRole("button", { name: "Close" }).click();
}
