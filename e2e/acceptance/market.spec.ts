import { at } from "../../server/src/testing/fixedRecords";
import { addProduct, stockOf } from "../../server/src/testing/marketRecords";
import { expect, test } from "../support/fixtures";
import { answerCardPage, button, expectFact, residentWith, shown } from "../support/market";
import { fillSignIn, openSignedIn } from "../support/signIn";

test("check 7: 25,000 won totals 28,000 with delivery and 25,000 with pickup", async ({
  page,
  server,
}) => {
  const buyer = await residentWith(server, await addProduct(server, { price: 12_500 }), 2);
  await openSignedIn(page, "/cart", buyer);
  await expect(page.getByRole("radio", { name: /^Delivery/ })).toBeChecked();
  await button(page, /^Check out/).click();

  await expect(page.getByRole("heading", { name: "Checkout" })).toBeVisible();
  await expectFact(page, "Subtotal", "₩25,000");
  await expectFact(page, "Total", "₩28,000");

  await page.getByRole("radio", { name: /^Pickup, 시청 앞 광장/ }).click();
  await expectFact(page, "Total", "₩25,000");
  await expect(button(page, "Pay ₩25,000 by card")).toBeEnabled();
});

test("check 8: a product past its deadline is not listed, and blocks checkout by name", async ({
  page,
  server,
}) => {
  const ended = await addProduct(server, { name: "아침 딸기" });
  const later = { saleDeadline: "2027-01-15T09:00:00.000Z", deliveryDate: "2027-01-17" };
  const open = await addProduct(server, { name: "유정란", ...later });
  const buyer = await residentWith(server, ended, 1);
  await buyer.call("PUT", `/cart/${open.id}`, { qty: 1 });
  server.clock.now = at("2027-01-08 18:00");

  await page.goto("/market");
  await expect(button(page, "유정란, ₩12,500, Pre-order until Fri, Jan 15")).toBeVisible();
  await expect(page.getByText("아침 딸기")).toHaveCount(0);

  await button(page, "Cart").click();
  await fillSignIn(page, buyer);
  await expect(
    shown(page, "아침 딸기: Pre-order ended. Change your cart to check out."),
  ).toBeVisible();
  await expect(button(page, /^Check out/)).toBeDisabled();

  await button(page, "Remove 아침 딸기").click();
  await expect(button(page, "Check out · ₩15,500")).toBeEnabled();
});

test("check 9: cancelling on the card page fails the order and keeps the cart", async ({
  page,
  server,
}) => {
  const product = await addProduct(server);
  const buyer = await residentWith(server, product, 2);
  await openSignedIn(page, "/checkout", buyer);
  await button(page, "Pay ₩28,000 by card").click();
  await answerCardPage(page, "Cancel");

  await expect(shown(page, /^The payment was cancelled or declined/)).toBeVisible();
  expect((await buyer.call("GET", "/orders")).body.orders).toMatchObject([{ status: "failed" }]);
  expect((await buyer.call("GET", "/cart")).body.lines).toMatchObject([{ product, qty: 2 }]);

  await button(page, "Try again").click();
  await expectFact(page, "아침 딸기 × 2", "₩25,000");
  await button(page, "Pay ₩28,000 by card").click();
  await answerCardPage(page, "Pay");
  await expect(shown(page, "Your order is placed")).toBeVisible();
  expect(await stockOf(server, product)).toBe(8);
});
