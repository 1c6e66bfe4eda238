import { signedIn } from "../server/src/testing/accounts";
import { addProduct, ADDRESS, shopper } from "../server/src/testing/marketRecords";
import { heading } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { answerCardPage, button, field, residentWith, shown } from "./support/market";
import { fillSignIn, openSignedIn } from "./support/signIn";

const expireTokens = (server) => server.context.db.deleteFrom("tokens").execute();

async function startPost({ page, server }) {
  await openSignedIn(page, "/feedback", await signedIn(server));
  await button(page, "Write feedback").click();
  await field(page, "Your feedback").fill("A few words");
}

/** Holds back the next post until the returned function is called. */
async function holdPost(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/api/feedback", (route) => released.then(() => route.continue()), {
    times: 1,
  });
  await button(page, "Post").click();
  return release;
}

test("Back during a slow save asks first, and the question goes once it is saved", async ({
  page,
  server,
}) => {
  await startPost({ page, server });
  const release = await holdPost(page);
  await button(page, "Back").click();
  await expect(heading(page, "Discard what you typed?")).toBeVisible();
  release();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL("/feedback");
});

test("a save that ends after its screen was left closes no other screen", async ({
  page,
  server,
}) => {
  await startPost({ page, server });
  const release = await holdPost(page);
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(field(page, "Your feedback")).toHaveCount(0);
  release();
  await expect(shown(page, "A few words")).toBeVisible();
  await button(page, "Edit").click();
  await expect(field(page, "Your feedback")).toHaveValue("A few words");
});

test("the browser's Back and reload both ask before a draft is lost", async ({ page, server }) => {
  await startPost({ page, server });
  await page.evaluate(() => history.back());
  await button(page, "Cancel").click();
  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(field(page, "Your feedback")).toHaveValue("A few words");
});

test("offline, a form says why it cannot be saved", async ({ page, context, server }) => {
  await startPost({ page, server });
  await context.setOffline(true);
  await expect(button(page, "Post")).toBeDisabled();
  await expect(shown(page, /^Offline\./)).toBeVisible();
});

test("a token that expires at checkout keeps the chosen address and the typed name", async ({
  page,
  server,
}) => {
  const buyer = await residentWith(server, await addProduct(server), 1);
  await buyer.call("POST", "/addresses", { ...ADDRESS, line1: "별빛로 2", isDefault: false });
  await openSignedIn(page, "/checkout", buyer);
  await page.getByRole("radio", { name: "별빛로 2" }).click();
  await field(page, "Recipient").fill("경비실");
  await expireTokens(server);
  await button(page, /^Pay/).click();
  await fillSignIn(page, buyer);

  await expect(page.getByRole("radio", { name: "별빛로 2" })).toBeChecked();
  await button(page, /^Pay/).click();
  await answerCardPage(page, "Pay");
  await expect(shown(page, /^경비실 · /)).toBeVisible();
});

test("Add to cart resumes after a token has expired", async ({ page, server }) => {
  const { name } = await addProduct(server);
  const account = await signedIn(server);
  await openSignedIn(page, "/more", account);
  await page.getByRole("tab", { name: "Market" }).click();
  await page.getByRole("button", { name }).click();
  await expect(button(page, "Add to cart")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await expireTokens(server);
  await button(page, "Add to cart").click();
  await fillSignIn(page, account);
  await expect(button(page, "Cart (1)")).toBeVisible();
});

test("an open order moves on when its notification arrives", async ({ page, server }) => {
  const buyer = await shopper(server);
  const { id } = await buyer.buy([[await addProduct(server), 1]]);
  await page.clock.install({ time: server.clock.now });
  await openSignedIn(page, `/orders/${id}`, buyer);
  await expect(button(page, "Cancel order")).toBeVisible();
  const staff = await shopper(server, "staff");
  await staff.call("PATCH", `/admin/orders/${id}`, { status: "preparing" });
  await page.clock.fastForward("00:21");
  await expect(button(page, "Cancel order")).toHaveCount(0);
});

test("a double tap does not answer the question that it opened", async ({ page, server }) => {
  const { id } = await (await shopper(server)).buy([[await addProduct(server), 1]]);
  await page.clock.install({ time: server.clock.now });
  await openSignedIn(page, `/admin/orders/${id}`, await shopper(server, "staff"));
  const step = button(page, "Mark as: Preparing");
  await step.click({ trial: true });
  const { x, y, width, height } = await step.boundingBox();
  const tap = () => page.mouse.click(x + width - 30, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await expect(button(page, "Confirm")).toBeVisible();
  await tap();
  await page.clock.resume();
  await button(page, "Cancel").click();
  await expect(step).toBeEnabled();
});

for (const link of ["/courses/cut-short", "/products/11111111-1111-4111-8111-111111111111"]) {
  test(`${link} says that nothing is there, and offers no retry`, async ({ page }) => {
    await page.goto(link);
    await expect(shown(page, "This is no longer there.")).toBeVisible();
    await expect(button(page, "Try again")).toHaveCount(0);
  });
}
