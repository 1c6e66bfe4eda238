import { expect, type Locator, type Page } from "@playwright/test";
import { MINUTE, toIso } from "../../core/src/rules/koreaTime";
import { at } from "../../core/src/testing/courses";
import { shownTitles } from "./courses";

export const expectHeadlines = (page: Page, headlines: string[]): Promise<void> =>
  expect.poll(() => shownTitles(page, "story-headline")).toEqual(headlines);

export const storyCard = (page: Page, headline: string): Locator =>
  page.getByTestId("story-card").filter({ has: page.getByText(headline, { exact: true }) });

export const markedNew = (page: Page, headline: string): Locator =>
  page.getByRole("link", { name: `${headline}, New,` });

export const chip = (page: Page, name: string): Locator =>
  page.getByRole("radio", { name, exact: true });

export const pill = (page: Page, count: number): Locator =>
  page.getByRole("button", { name: `${count} new`, exact: true });

/** The count above the list, as "3 new" or "Nothing new". */
export const unreadSwitch = (page: Page, count: string): Locator =>
  page.getByRole("checkbox", { name: `${count}. Unread only`, exact: true });

/** Too long ago to be new on a first visit. */
export const LAST_WEEK = "2027-01-01 12:00";

/** "`name` 1" and onwards, each a minute older than the last. */
export const numberedNews = (count: number, name: string, from = "2027-01-06 12:00") =>
  Array.from({ length: count }, (_, index) => ({
    headline: `${name} ${index + 1}`,
    publishedAt: toIso(at(from) - index * MINUTE),
  }));

export async function inViewSheet(page: Page, action: () => Promise<void>): Promise<void> {
  await page.getByRole("button", { name: "View", exact: true }).click();
  await action();
  await page.getByRole("button", { name: "Close", exact: true }).click();
}

const addWord = (page: Page, list: string, word: string): Promise<void> =>
  inViewSheet(page, async () => {
    await page.getByRole("textbox", { name: list }).fill(word);
    await page.keyboard.press("Enter");
  });

export const mute = (page: Page, word: string): Promise<void> => addWord(page, "Muted words", word);
export const follow = (page: Page, word: string): Promise<void> => addWord(page, "My words", word);

/** Makes the app look for news by itself, as it does every five minutes. */
export const returnToApp = (page: Page): Promise<unknown> =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

export const expectSeen = (page: Page, { id }: { id: string }): Promise<void> =>
  expect.poll(() => page.evaluate(() => localStorage.getItem("seenStories"))).toContain(id);
