import { signedIn } from "../server/src/testing/accounts";
import { expect, test } from "./support/fixtures";
import { openSignedIn } from "./support/signIn";

const button = (page, name) => page.getByRole("button", { name });

test("a resident who opens Admin by its link is turned away", async ({ page, server }) => {
  await openSignedIn(page, "/admin", await signedIn(server));
  await expect(page.getByText("This screen is for staff")).toBeVisible();
});

test("staff reply to a post and set its status", async ({ page, server }) => {
  const author = await signedIn(server);
  await server.call("POST", "/api/feedback", {
    ...author,
    body: { category: "bug", body: "A date is wrong" },
  });
  await openSignedIn(page, "/admin", await signedIn(server, { role: "staff" }));
  await button(page, "Reply to feedback").click();
  await page.getByRole("button", { name: "Reply", exact: true }).click();
  await page.getByRole("textbox", { name: "Operator's reply" }).fill("Corrected today");
  await page.getByRole("radio", { name: "Done" }).click();
  await button(page, "Save").click();
  await expect(page).toHaveURL("/admin/feedback");
  const { posts } = (await server.call("GET", "/api/feedback", author)).body;
  expect(posts).toMatchObject([{ status: "done", reply: "Corrected today" }]);
});

test.describe("in the sample city", () => {
  test.use({ serverOptions: { city: "sample" } });

  test("staff read the sources now, then hide a story", async ({ page, server }) => {
    await openSignedIn(page, "/admin", await signedIn(server, { role: "staff" }));
    await button(page, "Scrape log").click();
    await button(page, "Run now").click();
    await expect(page.getByText(/\d+ found · \d+ new/).first()).toBeVisible();
    await expect(button(page, "Run now")).toBeEnabled({ timeout: 60_000 });

    await button(page, "Back").click();
    await button(page, "Hide news").click();
    const listed = async () => (await server.call("GET", "/api/news?limit=5")).body.items;
    const [newest] = await listed();
    await button(page, `Hide: ${newest.headline}`).first().click();
    await expect(button(page, `Show again: ${newest.headline}`).first()).toBeVisible();
    expect((await listed()).map(({ id }) => id)).not.toContain(newest.id);
  });
});
