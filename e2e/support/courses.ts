import { expect, type Locator, type Page } from "@playwright/test";
import { savedText } from "./lists";

/** The mounted titles from top to bottom. The list recycles rows, so DOM order says nothing. */
export function shownTitles(page: Page, testId = "course-title"): Promise<string[]> {
  return page.getByTestId(testId).evaluateAll((titles) =>
    titles
      .filter((title) => title.checkVisibility({ opacityProperty: true }))
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((title) => title.textContent ?? ""),
  );
}

export const expectTitles = (page: Page, titles: string[]): Promise<void> =>
  expect.poll(() => shownTitles(page)).toEqual(titles);

export const courseCard = (page: Page, title: string): Locator =>
  page.getByTestId("course-card").filter({ has: page.getByText(title, { exact: true }) });

export const heading = (page: Page, name: string): Locator =>
  page.getByRole("heading", { name, exact: true });

/** An item of the section switch, named with its count. */
export const sectionTab = (page: Page, name: string): Locator =>
  page.getByRole("tab", { name, exact: true });

export async function chooseFilter(page: Page, group: string, ...choices: string[]): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${group}`) }).click();
  for (const name of choices)
    await page.getByRole("dialog").getByRole("checkbox", { name }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

/** Waits until the device holds `text` among its saved lists. */
export const expectSaved = (page: Page, text: string): Promise<void> =>
  expect.poll(() => savedText(page)).toContain(text);
