import { sweep } from "../server/src/controllers/sources/sweep";
import { updateCourses } from "../server/src/models/courses/courses";
import { isoAt } from "../server/src/testing/fixedRecords";
import { courseCard, expectTitles, heading, sectionTab } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { clippedText, setTextScale } from "./support/layout";
import { refreshUntil, restingTopOf, scrollTo, topOf } from "./support/lists";

const numbered = (count, name, course = {}) =>
  Array.from({ length: count }, (_, index) => ({ title: `${name} ${index + 10}`, ...course }));

test("a refresh leaves the reader's place alone", async ({ page, server }) => {
  const courses = await server.addCourses(...numbered(60, "강좌"));
  await page.goto("/");
  await courseCard(page, "강좌 10").hover();
  await scrollTo(page, courseCard(page, "강좌 26"));
  const top = () => topOf(courseCard(page, "강좌 26"));
  const before = await restingTopOf(courseCard(page, "강좌 26"));

  await server.addCourses(...numbered(9, "새 마감", { applyEnd: isoAt("2027-01-08 12:00") }), {
    title: "가",
  });
  await refreshUntil(page, sectionTab(page, "Open now 61"));
  await expect.poll(top).toBe(before);

  // As many leave below as arrive above, so the list's length does not change.
  await updateCourses(
    server.context.db,
    courses.slice(-20).map((course) => ({ ...course, applyEnd: isoAt("2027-01-08 12:00") })),
  );
  await server.addCourses();
  await refreshUntil(page, sectionTab(page, "Open now 41"));
  await expect.poll(top).toBe(before);
});

test("failed sources are named", async ({ page, server }) => {
  await server.addCourses({ title: "도예" });
  await sweep(server.context);
  await page.goto("/");
  await expect(page.getByText("Some sources may be out of date")).toBeVisible();
  await expect(page.getByText("중앙도서관, 호수도서관, 평생학습관")).toBeVisible();
  await expectTitles(page, ["도예"]);
});

test("with no server and no cache it says so, and recovers", async ({ page, server }) => {
  await server.addCourses({ title: "도예" });
  await page.route("**/api/courses", (route) => route.fulfill({ status: 500 }));
  await page.goto("/");
  await expect(page.getByText("This could not be loaded")).toBeVisible();
  await page.unroute("**/api/courses");
  await page.getByRole("button", { name: "Try again" }).click();
  await expectTitles(page, ["도예"]);
});

test("a deep link opens a course, even one that has left the list, and Back leads to the list", async ({
  page,
  server,
}) => {
  const [course] = await server.addCourses({
    title: "<b>지난</b> 강좌",
    applyStart: null,
    applyEnd: isoAt("2026-12-01 18:00"),
    fee: null,
    feeText: null,
  });
  await page.goto(`/courses/${course.id}`);
  await expect(heading(page, "<b>지난</b> 강좌")).toBeVisible();
  for (const fact of ["Fee not stated", "2층 배움터", "Tue, Dec 1, 2026 18:00", "2 sessions"]) {
    await expect(page.getByText(fact)).toBeVisible();
  }
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("No courses are listed yet")).toBeVisible();
});

test("the theme and language are remembered", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "한국어" }).click();
  await page.reload();
  await expect(heading(page, "설정")).toHaveCSS("color", "rgb(255, 255, 255)");
});

for (const locale of ["ko-KR", "en-US"]) {
  test.describe(`at 200% text and 320 px in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 4000 } });

    test("nothing is clipped", async ({ page, server }) => {
      const [course] = await server.addCourses(
        {
          title: "[겨울방학특강]초등학생을위한아주긴이름의창의융합과학교실 Supercalifragilistic",
          applyEnd: isoAt("2027-01-07 12:00"),
          previousApplyEnd: isoAt("2027-01-09 12:00"),
          sourceState: "closed",
        },
        {
          applyStart: isoAt("2027-01-08 23:59:59.999"),
          applyStartHasTime: false,
          applyEnd: isoAt("2027-01-10 12:00"),
        },
        { applyStart: isoAt("2027-01-14 10:00") },
      );
      for (const path of [
        "/",
        `/courses/${course.id}`,
        "/my-courses",
        "/more",
        "/settings",
        "/about",
        "/licences",
      ]) {
        await page.goto(path);
        await setTextScale(page, 200);
        await page.waitForLoadState("networkidle");
        expect(await clippedText(page), path).toEqual([]);
      }
    });
  });
}
