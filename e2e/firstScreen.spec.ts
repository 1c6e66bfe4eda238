import { isoAt } from "../server/src/testing/fixedRecords";
import { courseCard } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { setTextScale } from "./support/layout";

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
