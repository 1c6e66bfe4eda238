import { sweep } from "../server/src/controllers/sources/sweep";
import { findUserByName } from "../server/src/models/accounts/users";
import { signedIn } from "../server/src/testing/accounts";
import { startCourseSite } from "../server/src/testing/courseSite";
import { isoAt } from "../server/src/testing/fixedRecords";
import { expect, test as base } from "./support/fixtures";
import { fillSignIn, giveConsent, openSignedIn } from "./support/signIn";

const TITLE = "독서 교실 1반";
const button = (page, name) => page.getByRole("button", { name });
const staffOf = (server) => signedIn(server, { role: "staff" });
const listed = async (server) => (await server.call("GET", "/api/courses")).body.courses;

async function readNow(server) {
  server.clock.now += 1000;
  await sweep(server.context, { force: true });
}

const test = base.extend({
  async site({}, use) {
    const site = await startCourseSite("central", 1);
    await use(site);
    await site.close();
  },
  serverOptions: ({ site }, use) => use({ city: { institutions: [site.institution], news: [] } }),
});

test.beforeEach(({ server }) => readNow(server));

test("a guest reports a wrong deadline, and staff correct it from the post", async ({
  page,
  server,
}) => {
  const [{ id }] = await listed(server);
  await page.goto(`/courses/${id}`);
  await button(page, "Report wrong information").click();
  await fillSignIn(page, await signedIn(server));
  await page.getByRole("textbox").fill("It closes this Friday");
  await button(page, "Post").click();
  await expect(page).toHaveURL(`/courses/${id}`);

  await openSignedIn(page, "/admin/feedback", await staffOf(server));
  await expect(page.getByText(`Course: ${TITLE}`)).toBeVisible();
  await button(page, "Correct a course").click();
  const deadline = page.getByLabel("Closes on", { exact: true });
  await deadline.fill("2027-01-02");
  await button(page, "Save").click();
  await expect(page.getByText("Registration must close after it opens.")).toBeVisible();
  await deadline.fill("2027-01-08");
  await button(page, "Save").click();
  await expect(page).toHaveURL("/admin/feedback");

  await readNow(server);
  expect(await listed(server)).toMatchObject([{ applyEnd: isoAt("2027-01-08 18:00") }]);
  await page.goto("/");
  await expect(button(page, "Closes Fri, Jan 8 18:00")).toBeVisible();
});

test("rounds are added, flagged when the source changes, and given up for the source's", async ({
  page,
  server,
  site,
}) => {
  const staff = await staffOf(server);
  await openSignedIn(page, "/admin/courses", staff);
  await page.getByLabel("Search all courses by title").fill("독서");
  await button(page, TITLE).click();
  await button(page, "Add a round").click();
  await button(page, "Set: Closes on").click();
  await page.getByLabel("Closes on", { exact: true }).last().fill("2027-01-29");
  await button(page, "Save").click();
  await expect(button(page, /Corrected/)).toBeVisible();
  expect((await listed(server))[0].rounds).toHaveLength(2);

  site.courses[0].deadline = "2027-01-22 18:00";
  await readNow(server);
  await openSignedIn(page, "/admin", staff);
  await button(page, /to review: 1/).click();
  await button(page, TITLE).click();
  await button(page, /The source has changed since.*Jan 22.*Use the source's/).click();
  await expect(page.getByLabel("Closes on", { exact: true })).toHaveValue("2027-01-22");
  await button(page, "Save").click();
  await expect(page.getByText("No course is corrected or hidden")).toBeVisible();
  expect(await listed(server)).toMatchObject([{ applyEnd: isoAt("2027-01-22 18:00"), rounds: [] }]);
});

test("a hidden course is found again and shown", async ({ page, server }) => {
  const [{ id }] = await listed(server);
  const staff = await staffOf(server);
  const hide = page.getByRole("checkbox", { name: "Hide this course" });
  await openSignedIn(page, `/admin/courses/${id}`, staff);
  await hide.click();
  await button(page, "Save").click();
  await expect.poll(() => listed(server)).toEqual([]);

  await openSignedIn(page, "/admin/courses", staff);
  await button(page, /Hidden/).click();
  await hide.click();
  await button(page, "Save").click();
  await expect.poll(() => listed(server)).toMatchObject([{ id, status: "open" }]);
});

test("More counts a failing source, Admin says why, and Read again clears both", async ({
  page,
  server,
  site,
}) => {
  site.fault = (_request, response) => response.writeHead(404).end();
  await readNow(server);
  await openSignedIn(page, "/more", await staffOf(server));
  await button(page, "Admin, Sources failing: 1").click();
  const row = page.getByRole("listitem").filter({ hasText: "central 도서관" });
  await expect(row).toContainText(/Last success.*Courses: 1.*The page is gone.*404/);
  await expect(page.getByText(/name, contact, seller details/)).toBeVisible();

  site.fault = undefined;
  const opened = page.context().waitForEvent("page");
  await row.getByRole("link", { name: "Open page" }).click();
  await expect(await opened).toHaveURL(site.institution.url);
  await page.bringToFront();
  await button(row, "Read again").click();
  await expect(row).not.toContainText("Failed");
  await button(page, /^Back/).click();
  await expect(page.getByRole("button", { name: "Admin", exact: true })).toBeVisible();
});

test("sign-up waits for consent, links to the notice, and records it", async ({ page, server }) => {
  const account = () => findUserByName(server.context.db, "reader");
  await page.goto("/sign-up");
  await page.getByRole("textbox", { name: "Username" }).fill("reader");
  await page.getByLabel("Password", { exact: true }).fill("long enough");
  await button(page, "Create account").click();
  await expect(page.getByText("Tick all three to create an account.")).toBeVisible();
  expect(await account()).toBeUndefined();

  const opened = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "Privacy notice" }).click();
  await expect((await opened).getByRole("heading", { level: 1 })).toContainText("개인정보");
  await page.bringToFront();

  await giveConsent(page);
  await expect(page.getByText("Tick all three")).toHaveCount(0);
  await button(page, "Create account").click();
  await expect.poll(account).toMatchObject({ consentedAt: expect.any(String) });
});
