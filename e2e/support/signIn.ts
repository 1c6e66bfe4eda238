import { expect, type Page } from "@playwright/test";
import type { Credentials } from "../../core/src/schemas/user";

/** Fills in the Sign-in screen, which must be open or opening, and waits until it has closed. */
export async function fillSignIn(page: Page, { username, password }: Credentials): Promise<void> {
  const passwordBox = page.getByLabel("Password", { exact: true });
  await page.getByRole("textbox", { name: "Username" }).fill(username);
  await passwordBox.fill(password);
  await passwordBox.press("Enter");
  await expect(passwordBox).toHaveCount(0);
}

/** Loads a screen that offers "Sign in", and signs in there. A later `goto` signs out again. */
export async function openSignedIn(page: Page, path: string, account: Credentials): Promise<void> {
  await page.goto(path);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await fillSignIn(page, account);
}

export async function giveConsent(page: Page): Promise<void> {
  for (const name of [/14 or older/, /the terms/, /use of my data/]) {
    await page.getByRole("checkbox", { name }).click();
  }
}
