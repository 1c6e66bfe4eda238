import { addProduct, ADDRESS, shopper, stockOf } from "../server/src/testing/marketRecords";
import { expect, test } from "./support/fixtures";
import { clippedText, setTextScale } from "./support/layout";
import {
  answerCardPage,
  button,
  expectFact,
  field,
  openCheckout,
  ordersOf,
  residentWith,
  shown,
} from "./support/market";
import { fillSignIn, openSignedIn } from "./support/signIn";

test("a price that changes during checkout is shown before anything is paid", async ({
  page,
  server,
}) => {
  const { product, buyer } = await openCheckout({ page, server });
  const staff = await shopper(server, "staff");
  await staff.call("PUT", `/admin/products/${product.id}`, {
    ...product,
    stockSeen: 10,
    price: 13_000,
  });
  await button(page, "Pay ₩28,000 by card").click();

  await expect(shown(page, "Price changed from ₩12,500 to ₩13,000")).toBeVisible();
  await expect(button(page, "Pay ₩29,000 by card")).toBeEnabled();
  expect(await ordersOf(buyer)).toEqual([]);
});

test("a lost reply and a failed payment call still end in one order, paid once", async ({
  page,
  server,
}) => {
  const { product, buyer } = await openCheckout({ page, server });
  const failure = { status: 500, json: { code: "internal", message: "" } };
  const loseReply = async (route) => {
    await route.fetch();
    await route.fulfill(failure);
  };
  await page.route("**/api/orders", loseReply, { times: 1 });
  await page.route("**/api/orders/*/pay", loseReply, { times: 1 });

  await button(page, /^Pay/).click();
  await expect(shown(page, /^Something went wrong/)).toBeVisible();
  await button(page, /^Pay/).click();
  await button(page, "Try paying again").click();
  await answerCardPage(page, "Pay");

  await expect(shown(page, "Your order is placed")).toBeVisible();
  expect(await ordersOf(buyer)).toMatchObject([{ status: "paid" }]);
  expect(await stockOf(server, product)).toBe(8);
});

test("going back from the card page fails the order and returns to checkout", async ({
  page,
  server,
}) => {
  const { buyer } = await openCheckout({ page, server });
  await field(page, "Recipient").fill("경비실");
  await button(page, /^Pay/).click();
  await expect(page.frameLocator("iframe").getByText("₩28,000")).toBeVisible();
  await button(page, "Back").click();

  await expect(shown(page, /^You left the payment/)).toBeVisible();
  await expect(field(page, "Recipient")).toHaveValue("경비실");
  expect(await ordersOf(buyer)).toMatchObject([{ status: "failed", recipient: "경비실" }]);
});

test.describe("a city without card payment", () => {
  test.use({ serverOptions: { city: { market: {} } } });

  test("says so at checkout", async ({ page, server }) => {
    await openCheckout({ page, server });
    await expect(shown(page, /^Card payment is not set up/)).toBeVisible();
    await expect(button(page, /^Pay/)).toBeDisabled();
  });
});

test("offline, the saved products stay and nothing can be added", async ({
  page,
  context,
  server,
}) => {
  await addProduct(server);
  await page.goto("/market");
  await button(page, /^아침 딸기/).click();
  await expect(button(page, "Add to cart")).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, "Add to cart")).toBeDisabled();
  await button(page, "Back").click();
  await expect(button(page, /^아침 딸기/)).toBeVisible();
  await expect(shown(page, /^Last updated/)).toBeVisible();
});

test("a shared link opens its product, and says when the sale has ended", async ({
  page,
  context,
  server,
}) => {
  const product = await addProduct(server);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/market");
  await button(page, /^아침 딸기/).click();
  await button(page, "Share").click();
  await expect(shown(page, /^Copied/)).toBeVisible();
  const link = (await page.evaluate(() => navigator.clipboard.readText())).split("\n")[1];

  server.clock.now = Date.parse(product.saleDeadline);
  await page.goto(link);
  await expect(shown(page, "The pre-order for this product has ended.")).toBeVisible();
  await expect(button(page, "Add to cart")).toHaveCount(0);
});

test("adding to a line at its limit says how many went in", async ({ page, server }) => {
  const product = await addProduct(server, { stock: 500 });
  await openSignedIn(page, "/more", await residentWith(server, product, 98));
  await page.getByRole("tab", { name: "Market" }).click();
  await button(page, /^아침 딸기/).click();
  await button(page, /^One more/).click();
  await button(page, "Add to cart").click();
  await expect(shown(page, /^Added only 1:/)).toBeVisible();
  await button(page, "Add to cart").click();
  await expect(shown(page, /^Nothing was added/)).toBeVisible();
});

test("the buyer cancels a paid order and is refunded", async ({ page, server }) => {
  const [product, buyer] = [await addProduct(server), await shopper(server)];
  await openSignedIn(page, "/orders", buyer);
  await expect(shown(page, "Your orders will appear here")).toBeVisible();

  const { id } = await buyer.buy([[product, 2]]);
  await openSignedIn(page, `/orders/${id}`, buyer);
  await button(page, "Cancel order").click();
  await button(page, "Cancel and refund").click();
  await expect(shown(page, "₩25,000 has been refunded.")).toBeVisible();
  expect(await stockOf(server, product)).toBe(10);
});

test("a stock edit stops at a sale made meanwhile, and keeps what was typed", async ({
  page,
  server,
}) => {
  const product = await addProduct(server);
  await openSignedIn(page, `/admin/products/${product.id}`, await shopper(server, "staff"));
  await field(page, "Stock left").fill("20");
  await (await shopper(server)).buy([[product, 3]]);
  await button(page, "Save").click();

  await expect(shown(page, "Unsold now: 7")).toBeVisible();
  await expect(field(page, "Stock left")).toHaveValue("20");
  expect(await stockOf(server, product)).toBe(7);
  await button(page, "Save").click();
  await expect.poll(() => stockOf(server, product)).toBe(20);
});

test("addresses are edited and deleted, and the next user sees neither them nor the cart", async ({
  page,
  server,
}) => {
  const buyer = await residentWith(server, await addProduct(server), 1);
  await buyer.call("POST", "/addresses", { ...ADDRESS, line1: "한빛시 장터길 2" });
  await openSignedIn(page, "/more", buyer);
  await button(page, "Addresses").click();
  await button(page, /^Edit: 한빛시 장터길/).click();
  await field(page, "Building and unit (optional)").fill("2층");
  await button(page, "Save").click();
  await button(page, /^Delete: 한빛시 호수로/).click();
  await button(page, "Delete").click();
  await expect(button(page, /^Edit/)).toHaveCount(1);
  await expect(button(page, /^Edit/)).toHaveAccessibleName("Edit: 한빛시 장터길 2 2층 (12345)");
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Market" }).click();
  await expect(button(page, "Cart (1)")).toBeVisible();

  await page.getByRole("tab", { name: "More" }).click();
  await button(page, "Settings").click();
  await button(page, /^Sign out/).click();
  await button(page, "Back").click();
  await button(page, "Addresses").click();
  await fillSignIn(page, await shopper(server));
  await expect(shown(page, "Your addresses will appear here")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Market" }).click();
  await expect(button(page, "Cart")).toBeVisible();
});

test("nothing is clipped from the grid to the order, at 200% text on a small phone", async ({
  page,
  server,
}) => {
  const name = "할머니 손맛 그대로 담근 한빛 들깨 강정 선물 꾸러미 (대)";
  const buyer = await residentWith(server, await addProduct(server, { name, price: 1_250_000 }), 1);
  await page.setViewportSize({ width: 320, height: 640 });
  await openSignedIn(page, "/more", buyer);
  await setTextScale(page, 200);
  await page.getByRole("tab", { name: "Market" }).click();
  for (const next of [/^할머니/, /^Cart/, /^Check out/, /^Pay/]) {
    await expect(button(page, next)).toBeVisible();
    await expect.poll(() => clippedText(page)).toEqual([]);
    await button(page, next).click();
  }
  await answerCardPage(page, "Pay");
  await expect(shown(page, "Your order is placed")).toBeVisible();
  await expectFact(page, "Total", "₩1,250,000");
  expect(await clippedText(page)).toEqual([]);
});
