import { isoAt } from "../server/src/testing/fixedRecords";
import { courseCard, sectionTab } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { bottomOf, setTextScale } from "./support/layout";

const PINNED = [
  ["꼬마 과학자의 비눗방울 실험", "2027-01-06 18:00"],
  ["다시 배우는 한글 교실", "2027-01-07 17:00"],
  ["퇴근길 인문학: 도시의 역사", "2027-01-08 18:00"],
  ["K-POP 커버 댄스", "2027-01-08 23:59:59.999"],
].map(([title, deadline]) => ({ title, applyEnd: isoAt(deadline) }));

const SCREENS = [
  [390, 844, 100, 4],
  [360, 640, 100, 2],
  [320, 568, 100, 1],
  [390, 844, 200, 1],
];

for (const locale of ["ko-KR", "en-US"]) {
  for (const [width, height, scale, count] of SCREENS) {
    test.describe(`${width}×${height} at ${scale}% text in ${locale}`, () => {
      test.use({ locale, viewport: { width, height } });

      test(`shows ${count} pinned courses whole, with targets of 48`, async ({ page, server }) => {
        await server.addCourses(...PINNED);
        await page.goto("/");
        await setTextScale(page, scale);
        for (const { title } of PINNED.slice(0, count)) {
          await expect(courseCard(page, title)).toBeInViewport({ ratio: 0.99 });
        }
        const low = await page
          .locator("[role=button], [role=tab], [role=switch], [role=checkbox]")
          .evaluateAll((targets) =>
            targets
              .filter((target) => target.getBoundingClientRect().height < 48)
              .map((target) => target.ariaLabel),
          );
        expect(low).toEqual([]);
      });
    });
  }
}

test("the text size that Settings sets reaches the list and its icons, and is kept", async ({
  page,
  server,
}) => {
  await server.addCourses(...PINNED);
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Largest" }).click();
  await page.goto("/");
  await expect(page.getByTestId("course-title").first()).toHaveCSS("font-size", "27px");
  await expect(page.getByRole("switch").first().locator("svg")).toHaveAttribute("width", "36");
});

test.describe("on a narrow phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("the heading that sticks after a jump leaves the first course whole", async ({
    page,
    server,
  }) => {
    const opening = { applyStart: isoAt("2027-01-07 10:00") };
    await server.addCourses(
      ...PINNED,
      ...[..."가나다라마바"].map((title) => ({ title, ...opening })),
    );
    await page.goto("/");
    await sectionTab(page, "Opening soon 6").click();
    await expect(page.getByText(/^Opens Tomorrow/)).toHaveCount(2);
    const stuck = page
      .getByText(/^Opens Tomorrow/)
      .last()
      .locator("..");
    await expect(stuck.getByRole("button", { name: "Refresh" })).toBeVisible();
    await expect
      .poll(async () => (await bottomOf(stuck)) - (await courseCard(page, "가").boundingBox()).y)
      .toBeLessThan(1);
  });

  test.describe("in Korean", () => {
    test.use({ locale: "ko-KR" });

    test("a long city name and the largest text leave the bars a line each", async ({
      page,
      server,
    }) => {
      await server.addCourses(...PINNED);
      await page.route("**/api/city*", async (route) => {
        const city = await (await route.fetch()).json();
        await route.fulfill({ json: { ...city, name: "제주특별자치도 서귀포시" } });
      });
      await page.goto("/");
      await setTextScale(page, 150);
      await expect(page.getByText("제주특별자치도")).toBeVisible();
      await expect(page.getByRole("switch").first().locator("svg")).toHaveAttribute("width", "36");
      expect(await bottomOf(page.getByRole("tablist").first())).toBeLessThan(160);
    });
  });
});
