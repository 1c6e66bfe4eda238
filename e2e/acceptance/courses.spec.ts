import { isoAt } from "../../server/src/testing/fixedRecords";
import { chooseFilter, expectSaved, expectTitles, heading, sectionTab } from "../support/courses";
import { expect, test } from "../support/fixtures";
import { savedText } from "../support/lists";

test("check 1: a course that closes this Friday is pinned above all others", async ({
  page,
  server,
}) => {
  await server.addCourses(
    { title: "가장 새 강좌", firstSeenAt: isoAt("2027-01-06 12:00") },
    { title: "다음 주 마감", applyEnd: isoAt("2027-01-11 09:00") },
    {
      title: "금요일 마감",
      applyEnd: isoAt("2027-01-08 18:00"),
      firstSeenAt: isoAt("2026-12-01 12:00"),
    },
  );
  await page.goto("/");
  await expect(sectionTab(page, "Closing this week 1")).toHaveAttribute("aria-selected", "true");
  await expect(heading(page, "Fri, Jan 8")).toBeVisible();
  await expectTitles(page, ["금요일 마감", "가장 새 강좌", "다음 주 마감"]);
});

test("check 2: audience and institution filters list only courses with both", async ({
  page,
  server,
}) => {
  await server.addCourses(
    { title: "둘 다", audiences: ["adult", "senior"], institutionId: "lakeside" },
    { title: "대상만", audiences: ["senior"], institutionId: "central" },
    { title: "기관만", audiences: ["teen"], institutionId: "lakeside" },
  );
  await page.goto("/");
  await chooseFilter(page, "Audience", "Seniors");
  await chooseFilter(page, "Institution", "호수도서관");
  await expectTitles(page, ["둘 다"]);

  await page.reload();
  await expect(page.getByRole("button", { name: "Audience: Seniors" })).toBeVisible();
  await expectTitles(page, ["둘 다"]);
});

test('check 10: offline, cached courses show with "Last updated" and "Notify me" is disabled', async ({
  page,
  context,
  server,
}) => {
  await server.addCourses({ title: "도예" });
  const expectOfflineList = async () => {
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await expectTitles(page, ["도예"]);
    await expect(page.getByText(/Last updated 14:4\d/)).toBeVisible();
    await expect(page.getByRole("switch", { name: /Notify me/ })).toBeDisabled();
  };
  await page.goto("/");
  await expect(page.getByRole("switch", { name: /Notify me/ })).toBeEnabled();
  await expectSaved(page, "도예");

  await context.setOffline(true);
  await expectOfflineList();

  // A phone starts the app with no network. A browser needs the page, so only the API is cut.
  await context.setOffline(false);
  await context.route("**/api/**", (route) => route.abort());
  for (let start = 0; start < 2; start++) {
    const saved = await savedText(page);
    await page.reload();
    await expectOfflineList();
    // The next start opens what is saved after this one's failed refetch.
    await expect.poll(() => savedText(page)).not.toBe(saved);
  }
});
