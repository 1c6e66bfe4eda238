import { DAY, HOUR } from "@local-courses/core/rules/koreaTime";
import type { CourseList } from "@local-courses/core/schemas/course";
import { sweep } from "../../server/src/controllers/sources/sweep";
import { startCourseSite, type CourseSite } from "../../server/src/testing/courseSite";
import { courseCard } from "../support/courses";
import { expect, test as base } from "../support/fixtures";

const test = base.extend<{ site: CourseSite }>({
  async site({}, use) {
    const site = await startCourseSite("central", 2);
    await use(site);
    await site.close();
  },
  serverOptions: ({ site }, use) => use({ city: { institutions: [site.institution], news: [] } }),
});

test("check 5: a course that leaves its source is removed, and hidden within 24 hours", async ({
  page,
  request,
  server,
  site,
}) => {
  const [staying, leaving] = site.courses.map(({ title }) => title) as [string, string];
  async function statuses() {
    const { courses }: CourseList = await (await request.get("/api/courses")).json();
    return Object.fromEntries(courses.map(({ title, status }) => [title, status]));
  }
  async function openCourses() {
    await page.clock.setSystemTime(server.clock.now);
    await page.goto("/");
    await expect(courseCard(page, staying)).toBeVisible();
  }

  await sweep(server.context);
  expect(await statuses()).toEqual({ [staying]: "open", [leaving]: "open" });

  site.courses.pop();
  server.clock.now += 6 * HOUR;
  await sweep(server.context);
  await expect.poll(statuses).toEqual({ [staying]: "open", [leaving]: "removed" });
  await openCourses();
  await expect(page.getByText("Recently closed")).toBeVisible();
  await expect(courseCard(page, leaving)).toBeVisible();

  server.clock.now += DAY;
  expect(await statuses()).toEqual({ [staying]: "open" });
  await openCourses();
  await expect(courseCard(page, leaving)).toBeHidden();
});
