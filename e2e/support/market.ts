import { expect, type Locator, type Page } from "@playwright/test";
import type { Order } from "../../core/src/schemas/order";
import type { Product } from "../../core/src/schemas/product";
import { addProduct, ADDRESS, shopper, type Shopper } from "../../server/src/testing/marketRecords";
import type { TestServer } from "../../server/src/testing/testServer";
import { openSignedIn } from "./signIn";

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true });

/** Screens beneath the top one stay in the page, so text is looked for among the visible. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const field = (page: Page, name: string): Locator =>
  page.getByRole("textbox", { name, exact: true });

/** Checks the value that stands beside a label. */
export async function expectFact(page: Page, label: string, value: string): Promise<void> {
  await expect(shown(page, label).locator("xpath=following-sibling::*[1]")).toHaveText(value);
}

export async function answerCardPage(page: Page, answer: "Pay" | "Cancel"): Promise<void> {
  await page.frameLocator("iframe").getByRole("button", { name: answer }).click();
}

/** A resident with an address, and with `qty` of the product in the cart. */
export async function residentWith(
  server: TestServer,
  { id }: Product,
  qty: number,
): Promise<Shopper> {
  const buyer = await shopper(server);
  await buyer.call("POST", "/addresses", ADDRESS);
  await buyer.call("PUT", `/cart/${id}`, { qty });
  return buyer;
}

export const ordersOf = async (buyer: Shopper): Promise<Order[]> =>
  (await buyer.call("GET", "/orders")).body.orders;

/** Checkout, for a resident with two of the product in the cart. */
export async function openCheckout(
  { page, server }: { page: Page; server: TestServer },
  chosen?: Product,
): Promise<{ product: Product; buyer: Shopper }> {
  const product = chosen ?? (await addProduct(server));
  const buyer = await residentWith(server, product, 2);
  await openSignedIn(page, "/checkout", buyer);
  await expect(button(page, /^Pay ₩/)).toBeVisible();
  return { product, buyer };
}
