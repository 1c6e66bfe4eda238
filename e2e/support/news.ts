import { expect, type Locator, type Page } from "@playwright/test";
import { MINUTE, toIso } from "../../core/src/rules/koreaTime";
import { at } from "../../core/src/testing/courses";
import { shownTitles } from "./courses";

export const expectHeadlines = (page: Page, headlines: string[]): Promise<void> =>
  expect.poll(() => shownTitles(page, "story-headline")).toEqual(headlines);

export const storyCard = (page: Page, headline: string): Locator =>
  page.getByTestId("story-card").filter({ has: page.getByText(headline, { exact: true }) });

/** "`name` 1" and onwards, each a minute older than the last. */
export const numberedNews = (count: number, name: string, from = "2027-01-06 12:00") =>
  Array.from({ length: count }, (_, index) => ({
    headline: `${name} ${index + 1}`,
    publishedAt: toIso(at(from) - index * MINUTE),
  }));

export async function mute(page: Page, word: string): Promise<void> {
  await page.getByRole("button", { name: /^Muted words/ }).click();
  await page.getByRole("textbox", { name: "Word to mute" }).fill(word);
  await page.getByRole("button", { name: "Mute", exact: true }).click();
  await page.getByRole("button", { name: "Close" }).click();
}
