import { sweep } from "../server/src/controllers/sources/sweep";
import { signedIn } from "../server/src/testing/accounts";
import { listedCourses, startCourseSite } from "../server/src/testing/courseSite";
import { shopper } from "../server/src/testing/marketRecords";
import { addNews } from "../server/src/testing/newsRecords";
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

test("a post rewritten during the answer is shown afresh, marked, and the reply is kept", async ({
  page,
  server,
}) => {
  const author = await shopper(server);
  const { id } = (
    await author.call("POST", "/feedback", { category: "bug", body: "A date is wrong" })
  ).body;
  await openSignedIn(page, "/admin/feedback", await signedIn(server, { role: "staff" }));
  await page.getByRole("button", { name: "Reply", exact: true }).click();
  await page.getByRole("textbox", { name: "Operator's reply" }).fill("Corrected today");
  await author.call("PUT", `/feedback/${id}`, { category: "bug", body: "A fee is wrong" });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("has just changed this post");
  await expect(page.getByText("A fee is wrong").last()).toBeVisible();
  await expect(page.getByText(/Edited/).last()).toBeVisible();
  await button(page, "Save").click();
  await expect(page).toHaveURL("/admin/feedback");
  expect((await author.call("GET", `/feedback/${id}`)).body.reply).toBe("Corrected today");
});

const withLibrary = test.extend({
  async site({}, use) {
    const site = await startCourseSite("central", 8);
    await use(site);
    await site.close();
  },
  serverOptions: ({ site }, use) => use({ city: { institutions: [site.institution], news: [] } }),
});

withLibrary(
  "a mass removal waits for a confirmation that names the count",
  async ({ page, server, site }) => {
    await sweep(server.context);
    site.courses = listedCourses(1);
    const listed = async () =>
      (
        await server.context.db
          .selectFrom("courses")
          .select("id")
          .where("removedAt", "is", null)
          .execute()
      ).length;
    await openSignedIn(page, "/admin/scrape-log", await signedIn(server, { role: "staff" }));
    for (const failures of [1, 2]) {
      await button(page, "Run now").click();
      await expect(page.getByText("7 of 8 current courses are missing")).toHaveCount(failures);
    }
    expect(await listed()).toBe(8);

    await button(page, "Remove now").click();
    const question = page.getByRole("dialog");
    await expect(question).toContainText("Remove 7 courses");
    await button(question, "Remove").click();
    await expect.poll(listed).toBe(1);
    await expect(button(page, "Remove now")).toHaveCount(0);
  },
);

test("staff find a story, hide it and show it again", async ({ page, server }) => {
  await addNews(server, { headline: "축제 취소" }, { headline: "도로 공사" });
  const listed = async () => (await server.call("GET", "/api/news?limit=5")).body.items.length;
  await openSignedIn(page, "/admin/news", await signedIn(server, { role: "staff" }));
  await expect(page.getByText("도로 공사")).toBeVisible();
  await page.getByRole("searchbox").fill("축제");
  await expect(page.getByText("도로 공사")).toHaveCount(0);
  await button(page, "Hide: 축제 취소").click();
  await expect.poll(listed).toBe(1);
  await button(page, "Show again: 축제 취소").click();
  await expect.poll(listed).toBe(2);
});

test.describe("in the sample city", () => {
  test.use({ serverOptions: { city: "sample" } });

  test("Run now reads every institution, and the log shows each", async ({ page, server }) => {
    await openSignedIn(page, "/admin/scrape-log", await signedIn(server, { role: "staff" }));
    await expect(page.getByText("No reads to show")).toBeVisible();
    await button(page, "Run now").click();
    for (const { name } of server.context.city.institutions) {
      await expect(page.getByText(name, { exact: true }).filter({ visible: true })).toHaveCount(1);
    }
  });
});
