import { PER_CALLER } from "../server/src/controllers/accounts/guessLimits";
import { TOKEN_LIFETIME } from "../server/src/controllers/accounts/tokens";
import { announceNewCourses } from "../server/src/controllers/alerts/announceNewCourses";
import { signedIn } from "../server/src/testing/accounts";
import { addProduct, shopper } from "../server/src/testing/marketRecords";
import { addNewCourses } from "../server/src/testing/newCourses";
import { expect, test } from "./support/fixtures";
import { fillSignIn, openSignedIn, giveConsent } from "./support/signIn";

const button = (page, name) => page.getByRole("button", { name });
const box = (page, name) => page.getByRole("textbox", { name, exact: true });
const confirm = (page, name) => page.getByRole("dialog").getByRole("button", { name }).click();
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("a new resident signs up from a card, and the follow outlives the token", async ({
  page,
  server,
}) => {
  const [course] = await server.addCourses({});
  await signedIn(server, { username: "taken" });
  const notifyMe = page.getByRole("switch", { name: "Notify me" });
  await page.goto("/");
  await notifyMe.click();
  await button(page, "Create an account").click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toHaveCount(0);
  await giveConsent(page);
  await box(page, "Username").fill("Taken");
  await box(page, "Password").fill("short");
  await button(page, "Create account").click();
  await expect(page.getByText("This is too short.")).toBeVisible();
  await box(page, "Password").fill("long enough");
  await button(page, "Create account").click();
  await expect(page.getByText("Someone has this username already.")).toBeVisible();
  await box(page, "Username").fill("reader");
  const reply = page.waitForResponse("**/auth/sign-up");
  await button(page, "Create account").click();
  await expect(notifyMe).toBeChecked();

  const { token } = await (await reply).json();
  expect(await stored(page)).not.toContain(token);
  await page.reload();
  await expect(notifyMe).toBeChecked();

  await page.goto("/settings");
  await button(page, /^Sign in/).click();
  await expect(box(page, "Username")).toHaveValue("reader");
  await box(page, "Password").fill("a wrong guess");
  await box(page, "Password").press("Enter");
  await expect(page.getByText("The username or password is wrong.")).toBeVisible();
  await fillSignIn(page, { username: "reader", password: "long enough" });
  await button(page, "Sign out").click();
  await expect(page.getByText("Not allowed yet")).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.follows)).not.toContain(course.id);
  await expect
    .poll(() => server.context.db.selectFrom("tokens").selectAll().execute())
    .toHaveLength(2);
});

test("blocked notifications show the prompt in place of a follow", async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions([]);
  const account = await signedIn(server);
  await server.addCourses({});
  await page.goto("/");
  await page.getByRole("switch", { name: "Notify me" }).click();
  await fillSignIn(page, account);
  await expect(page.getByRole("heading", { name: "Turn on notifications" })).toBeVisible();
  expect((await server.call("GET", "/api/follows", account)).body.follows).toEqual([]);
});

test("a draft survives being offline and an expired token", async ({ page, context, server }) => {
  const account = await signedIn(server);
  const body = { category: "bug", body: "The first wording" };
  await server.call("POST", "/api/feedback", { ...account, body });
  await openSignedIn(page, "/feedback", account);
  await button(page, "Edit").click();
  await box(page, "Your feedback").fill("The second wording");
  await context.setOffline(true);
  await expect(button(page, "Save")).toBeDisabled();

  server.clock.now += TOKEN_LIFETIME;
  await context.setOffline(false);
  await fillSignIn(page, account);
  await expect(box(page, "Your feedback")).toHaveValue("The second wording");
  await button(page, "Save").click();
  await expect(page).toHaveURL("/feedback");
  await expect(box(page, "Your feedback")).toHaveCount(0);
  await expect(page.getByText("The second wording")).toBeVisible();
});

test("a grouped keyword notification opens its list", async ({ page, server }) => {
  const account = await signedIn(server);
  await server.call("POST", "/api/keyword-alerts", { ...account, body: { keyword: "코딩" } });
  await addNewCourses(server, { title: "블록 코딩" }, { title: "주말 코딩" }, { title: "서예" });
  await announceNewCourses(server.context);
  await openSignedIn(page, "/alerts", account);
  await button(page, "2 new courses for “코딩”").click();
  await expect(button(page, "중앙도서관")).toHaveCount(2);
  await button(page, "주말 코딩, 중앙도서관").click();
  await expect(page.getByRole("heading", { name: "주말 코딩" })).toBeVisible();
});

test("a resident changes their password, then deletes the account once no order is under way", async ({
  page,
  server,
}) => {
  const buyer = await shopper(server);
  const order = await buyer.buy([[await addProduct(server), 1]]);
  await openSignedIn(page, "/settings", buyer);
  await button(page, "Delete account").click();
  await confirm(page, "Delete");
  await expect(page.getByRole("alert")).toContainText(/cancel/i);
  await buyer.call("POST", `/orders/${order.id}/cancel`);

  await button(page, "Change password").click();
  await box(page, "Current password").fill(buyer.password);
  await box(page, "New password").fill("a new password");
  await button(page, "Save").click();
  await expect.poll(async () => (await buyer.call("GET", "/account")).status).toBe(401);

  await button(page, "Delete account").click();
  await confirm(page, "Delete");
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await server.context.db.selectFrom("users").selectAll().execute()).toEqual([]);
  expect(await stored(page)).not.toContain(buyer.username);
});

test("a stranger's wrong passwords do not keep out a device that has signed in", async ({
  page,
  server,
}) => {
  const owner = await signedIn(server);
  await openSignedIn(page, "/feedback", owner);
  const guess = () =>
    server.call("POST", "/api/auth/sign-in", {
      body: { username: owner.username, password: "a guess" },
    });
  for (let count = 0; count < PER_CALLER.allowed; count++) await guess();
  expect((await guess()).status).toBe(429);

  await openSignedIn(page, "/feedback", owner);
  await expect(button(page, "Write feedback")).toBeVisible();
});

test("the only staff account is told why it cannot be deleted", async ({ page, server }) => {
  await openSignedIn(page, "/settings", await signedIn(server, { role: "staff" }));
  await button(page, "Delete account").click();
  await confirm(page, "Delete");
  await expect(page.getByRole("alert")).toContainText("only staff account");
});

test("an open feedback list shows a reply as it comes, and an edit opens the post again", async ({
  page,
  server,
}) => {
  const [author, staff] = [await shopper(server), await shopper(server, "staff")];
  const post = { category: "bug", body: "A date is wrong" };
  const { id } = (await author.call("POST", "/feedback", post)).body;
  await page.clock.install({ time: server.clock.now });
  await openSignedIn(page, "/feedback", author);
  await expect(page.getByText(post.body)).toBeVisible();
  await staff.call("PUT", `/admin/feedback/${id}`, { status: "done", reply: "Corrected today" });
  await page.clock.fastForward("01:00");
  await expect(page.getByText("Corrected today")).toBeVisible();

  await button(page, "Edit").click();
  await box(page, "Your feedback").fill("A fee is wrong");
  await button(page, "Save").click();
  await expect(page.getByText(/Edited/)).toBeVisible();
  await expect(page.getByText("Open", { exact: true })).toBeVisible();
});
