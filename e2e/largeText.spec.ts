import { sweep } from "../server/src/controllers/sources/sweep";
import { signedIn } from "../server/src/testing/accounts";
import { listedCourses, startCourseSite } from "../server/src/testing/courseSite";
import { expect, test as base } from "./support/fixtures";
import { setTextScale } from "./support/layout";
import { openSignedIn } from "./support/signIn";

const test = base.extend({
  async site({}, use) {
    const site = await startCourseSite("central", 8);
    await use(site);
    await site.close();
  },
  serverOptions: ({ site }, use) => {
    const institution = { ...site.institution, name: "한빛시청소년수련관 평생학습센터" };
    return use({ city: { institutions: [institution], news: [] } });
  },
});
test.use({ viewport: { width: 320, height: 568 } });

test("a long question keeps its buttons on a small screen", async ({ page, server, site }) => {
  await sweep(server.context);
  site.courses = listedCourses(1);
  await sweep(server.context, { force: true });
  await openSignedIn(page, "/admin/scrape-log", await signedIn(server, { role: "staff" }));
  await setTextScale(page, 200);
  await page.getByRole("button", { name: "Remove now" }).click();
  for (const name of ["Close", "Cancel", "Remove"]) {
    await expect(page.getByRole("dialog").getByRole("button", { name })).toBeInViewport({
      ratio: 1,
    });
  }
});

test("a row of Settings breaks between its words", async ({ page, server }) => {
  await openSignedIn(page, "/settings", await signedIn(server));
  await setTextScale(page, 200);
  const label = page.getByRole("button", { name: "Change password" }).getByText("Change password");
  const lines = () =>
    label.evaluate((text) => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight));
  await expect.poll(lines).toBeCloseTo(2, 1);
});
