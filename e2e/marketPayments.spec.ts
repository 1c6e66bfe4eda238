import { OUTAGES, troubleCards } from "../server/src/testing/cardTroubles";
import { addProduct, editAs, press, shopper, stockOf } from "../server/src/testing/marketRecords";
import { expect, test } from "./support/fixtures";
import {
  answerCardPage,
  button,
  expectFact,
  openCheckout,
  ordersOf,
  shown,
} from "./support/market";
import { openSignedIn } from "./support/signIn";

const UNKNOWN = "The result of the payment is not known yet";

async function openCardPage({ page, server }) {
  const checkout = await openCheckout({ page, server });
  await button(page, /^Pay/).click();
  await expect(page.frameLocator("iframe").getByText("₩28,000")).toBeVisible();
  return checkout;
}

test("the loser of the last item is told that nothing was charged", async ({ page, server }) => {
  const { product } = await openCardPage({ page, server });
  await (await shopper(server)).buy([[product, 9]]);
  await answerCardPage(page, "Pay");
  await expect(shown(page, "The stock ran out before the payment was done.")).toBeVisible();
  await expect(shown(page, "Your card was not charged.")).toBeVisible();
});

test("an app that was closed on the card page leaves one order to pay", async ({
  page,
  server,
}) => {
  const { buyer } = await openCardPage({ page, server });
  const [first] = await ordersOf(buyer);
  await openSignedIn(page, "/checkout", buyer);
  await button(page, /^Pay/).click();
  await answerCardPage(page, "Pay");
  await expect(shown(page, "Your order is placed")).toBeVisible();

  await openSignedIn(page, `/orders/${first.id}`, buyer);
  await expect(shown(page, /^The payment was not finished/)).toBeVisible();
  await expect(button(page, "Try paying again")).toHaveCount(0);
});

test("a Checkout left open cannot pay for a cart that was paid elsewhere", async ({
  page,
  server,
}) => {
  const { buyer, product } = await openCheckout({ page, server });
  await press(server, (await buyer.checkOut([[product, 2]])).url, "success");
  await button(page, /^Pay/).click();
  await expect(shown(page, "Your cart is empty")).toBeVisible();
  expect(await ordersOf(buyer)).toHaveLength(1);
});

test("while the card service is silent the result is unknown, and Back cannot pay again", async ({
  page,
  server,
}) => {
  const { troubles } = troubleCards(server.context);
  const { buyer, product } = await openCardPage({ page, server });
  troubles.capture = (act) => (troubles.confirm = OUTAGES["acts, then fails"])(act);
  await answerCardPage(page, "Pay");
  await expect(shown(page, UNKNOWN)).toBeVisible();
  await expect(button(page, "Check the order again")).toBeVisible();

  await button(page, "Back").click();
  await button(page, /^Pay/).click();
  await expect(shown(page, /^An earlier payment is still being checked/)).toBeVisible();
  await expect(shown(page, UNKNOWN)).toBeVisible();

  delete troubles.confirm;
  await expect(shown(page, "Your order is placed")).toBeVisible();
  expect(await ordersOf(buyer)).toHaveLength(1);
  expect(await stockOf(server, product)).toBe(8);
});

test("a delivery date that changes during Checkout is shown before anything is paid", async ({
  page,
  server,
}) => {
  const { buyer, product } = await openCheckout({ page, server });
  await editAs(await shopper(server, "staff"), product, { deliveryDate: "2027-01-20" });
  await button(page, /^Pay/).click();
  await expect(shown(page, /^Changed just now: arrival \(Wed, Jan 20\)\./)).toBeVisible();
  await expectFact(page, "Expected delivery", "Wed, Jan 20");
  expect(await ordersOf(buyer)).toEqual([]);

  await button(page, /^Pay/).click();
  await answerCardPage(page, "Pay");
  await expect(shown(page, "Your order is placed")).toBeVisible();
});

test("the same total made up differently is shown before anything is paid", async ({
  page,
  server,
}) => {
  const product = await addProduct(server, { price: 13_500 });
  const { buyer } = await openCheckout({ page, server }, product);
  await editAs(await shopper(server, "staff"), product, { price: 15_000 });
  await button(page, "Pay ₩30,000 by card").click();
  await expect(
    shown(page, /^Changed just now: product or price, delivery fee \(₩0\)\./),
  ).toBeVisible();
  expect(await ordersOf(buyer)).toEqual([]);
});
