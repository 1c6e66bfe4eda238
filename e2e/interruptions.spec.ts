import { signedIn } from "../server/src/testing/accounts";
import { addProduct, ADDRESS, shopper } from "../server/src/testing/marketRecords";
import { heading } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { answerCardPage, button, field, residentWith, shown } from "./support/market";
import { fillSignIn, openSignedIn, giveConsent } from "./support/signIn";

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

/** The server gets the next write to `path`, and the app never hears back. */
async function loseReply(page, path) {
  let lost = false;
  await page.route(`**/api${path}`, async (route) => {
    if (lost || route.request().method() === "GET") return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

const rowsIn = (server, table) => server.context.db.selectFrom(table).selectAll().execute();

async function pressUnanswered(page, path, name) {
  await loseReply(page, path);
  await button(page, name).click();
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
}

test("a post whose reply was lost is not posted twice", async ({ page, server }) => {
  await startPost({ page, server });
  await pressUnanswered(page, "/feedback", "Post");
  await button(page, "Post").click();
  await expect(page).toHaveURL("/feedback");
  expect(await rowsIn(server, "feedback")).toHaveLength(1);
});

test("a post reworded after a lost reply says that the first was saved, and keeps the draft", async ({
  page,
  server,
}) => {
  await startPost({ page, server });
  await pressUnanswered(page, "/feedback", "Post");
  await field(page, "Your feedback").fill("Other words");
  await button(page, "Post").click();
  await expect(page.getByRole("alert")).toContainText("Your earlier try was saved");
  expect(await rowsIn(server, "feedback")).toHaveLength(1);
  await button(page, "Post").click();
  await expect(page).toHaveURL("/feedback");
  await expect(shown(page, "A few words")).toBeVisible();
  expect(await rowsIn(server, "feedback")).toHaveLength(2);
});

test("a sign-up and a password change whose replies were lost succeed on the next try", async ({
  page,
}) => {
  await page.goto("/settings");
  await button(page, /^Sign in/).click();
  await button(page, /Create an account/).click();
  await expect(heading(page, "Sign in")).toHaveCount(0);
  await field(page, "Username").fill("newcomer");
  await field(page, "Password").fill("long enough");
  await giveConsent(page);
  await pressUnanswered(page, "/auth/sign-up", "Create account");
  await button(page, "Create account").click();

  await button(page, /^Change password/).click();
  await field(page, "Current password").fill("long enough");
  await field(page, "New password").fill("a new password");
  await pressUnanswered(page, "/account/password", "Save");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Password changed");
});

test("an order changed after a lost reply goes on to payment as the only open one", async ({
  page,
  server,
}) => {
  await openSignedIn(page, "/checkout", await residentWith(server, await addProduct(server), 1));
  await pressUnanswered(page, "/orders", /^Pay/);
  await field(page, "Recipient").fill("경비실");
  await button(page, /^Pay/).click();
  await answerCardPage(page, "Pay");
  await expect(shown(page, /^경비실 · /)).toBeVisible();
  const statuses = (await rowsIn(server, "orders")).map(({ status }) => status);
  expect(statuses.sort()).toEqual(["failed", "paid"]);
});

test("a double tap on Post does not open a blank form", async ({ page, server }) => {
  await page.clock.install({ time: server.clock.now });
  await startPost({ page, server });
  await button(page, "Post").click({ trial: true });
  const { x, y, width, height } = await button(page, "Post").boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await expect(field(page, "Your feedback")).toHaveCount(0);
  await tap();
  await page.clock.resume();
  await button(page, "Edit").click();
  await expect(field(page, "Your feedback")).toHaveValue("A few words");
});

test("a post of invisible characters is refused beside its field", async ({ page, server }) => {
  await startPost({ page, server });
  await field(page, "Your feedback").fill("\u3164\u200b".repeat(4));
  await button(page, "Post").click();
  await expect(shown(page, "Please fill this in.")).toBeVisible();
  expect(await rowsIn(server, "feedback")).toEqual([]);
});

for (const link of ["/courses/cut-short", "/products/11111111-1111-4111-8111-111111111111"]) {
  test(`${link} says that nothing is there, and offers no retry`, async ({ page }) => {
    await page.goto(link);
    await expect(shown(page, "This is no longer there.")).toBeVisible();
    await expect(button(page, "Try again")).toHaveCount(0);
  });
}
