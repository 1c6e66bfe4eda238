import { setNewsHidden } from "../server/src/controllers/news/newsList";
import { sweep } from "../server/src/controllers/sources/sweep";
import { isoAt } from "../server/src/testing/fixedRecords";
import { addNews } from "../server/src/testing/newsRecords";
import { chooseFilter, expectSaved, heading } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { clippedText, setTextScale } from "./support/layout";
import { expectFact } from "./support/market";
import { refreshUntil, scrollTo } from "./support/lists";
import { expectHeadlines, mute, numberedNews, storyCard } from "./support/news";

const storyId = "11111111-1111-4111-8111-111111111111";
const MIXED = [
  { headline: "호수공원 새 단장", publisherId: "daily" },
  { headline: "마을버스 증차", publisherId: "weekly" },
  { headline: "도서관 휴관 안내" },
];

test("stories stand newest first under their days, with no invented time", async ({
  page,
  server,
}) => {
  await addNews(
    server,
    { headline: "어제", publishedAt: isoAt("2027-01-05 00:00"), hasTime: false },
    { headline: "아침", publishedAt: isoAt("2027-01-06 09:05"), publisherId: "daily" },
    { headline: "<b>낮</b>", publishedAt: isoAt("2027-01-06 11:20"), summary: "요약." },
  );
  await page.goto("/news");
  await expectHeadlines(page, ["<b>낮</b>", "아침", "어제"]);
  await expect(heading(page, "Today · Wed, Jan 6")).toBeVisible();
  await expect(heading(page, "Yesterday · Tue, Jan 5")).toBeVisible();
  await expect(storyCard(page, "아침")).toContainText("Newspaper한빛일보 · 09:05");
  await expect(storyCard(page, "어제")).not.toContainText(/\d:\d/);
  await expect(page.getByRole("link").and(page.getByLabel("<b>낮"))).toHaveAccessibleName(
    "<b>낮</b>, Press release, 한빛시청, 11:20, 요약.",
  );
});

test("reprints fold under the city's release, and opening one marks the story read", async ({
  page,
  server,
}) => {
  const url = `${server.url}/api/health`;
  await addNews(
    server,
    { headline: "일보의 제설", publisherId: "daily", storyId, url },
    { headline: "시청의 제설", storyId },
    { headline: "신문의 제설", publisherId: "weekly", storyId },
  );
  await page.goto("/news");
  await expectHeadlines(page, ["시청의 제설"]);
  await page.getByRole("button", { name: "2 more on this story" }).click();
  const opened = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "한빛일보: 일보의 제설" }).click();
  await expect(await opened).toHaveURL(url);
  await page.reload();
  await expect(page.getByRole("link", { name: "시청의 제설, Read" })).toBeVisible();
  await expect(page.getByTestId("story-headline")).toHaveCSS("font-weight", "400");
});

test("chips, the publisher filter and search reach past the loaded stories", async ({
  page,
  server,
}) => {
  await addNews(server, ...numberedNews(200, "공고", "2027-01-06 14:30"));
  await addNews(
    server,
    ...MIXED.map((item) => ({ ...item, publishedAt: isoAt("2026-11-01 09:00") })),
  );
  await page.goto("/news");
  await page.getByRole("radio", { name: "Papers" }).click();
  await expectHeadlines(page, ["호수공원 새 단장", "마을버스 증차"]);
  await chooseFilter(page, "Publisher", "한빛신문");
  await expectHeadlines(page, ["마을버스 증차"]);
  await page.getByRole("radio", { name: "Press releases" }).click();
  await page.getByRole("button", { name: "Show all news" }).click();

  const searches = [];
  page.on("request", (request) => searches.push(new URL(request.url()).searchParams.get("q")));
  await page.getByRole("searchbox").pressSequentially("휴관 도서관");
  await expectHeadlines(page, ["도서관 휴관 안내"]);
  expect(searches.filter(Boolean).length).toBeLessThan(4);
  await page.getByRole("button", { name: "Clear search" }).click();
  await expect(storyCard(page, "공고 1")).toBeInViewport();
  await expect(page.getByRole("searchbox")).toBeInViewport();
});

test("muted words are counted and remembered, and whole muted pages are passed", async ({
  page,
  server,
}) => {
  await addNews(server, ...numberedNews(250, "부고"), {
    headline: "장터",
    publishedAt: isoAt("2027-01-02 09:00"),
  });
  await page.goto("/news");
  await mute(page, "부고");
  await expectHeadlines(page, ["장터"]);
  await page.reload();
  await expect(page.getByText("Stories hidden by muted words: 250")).toBeVisible();
  await page.getByRole("button", { name: "Muted words 1" }).click();
  await page.getByRole("button", { name: "Unmute: 부고" }).click();
  await expect(storyCard(page, "부고 1")).toBeAttached();
});

test("a hidden story leaves the feed on refresh, and its saved copy stays", async ({
  page,
  server,
}) => {
  const [item] = await addNews(server, MIXED[0]);
  await page.goto("/news");
  await page.getByRole("button", { name: "Save: 호수공원 새 단장" }).click();
  await setNewsHidden(server.context, item.id, true);
  await refreshUntil(page, page.getByText("No news yet"));

  await page.reload();
  await page.getByRole("radio", { name: "Saved" }).click();
  await expect(page.getByText("1 of 300 saved on this device")).toBeVisible();
  await page.getByRole("button", { name: /^Remove from saved/ }).click();
  await expect(page.getByText("No saved stories")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expectHeadlines(page, ["호수공원 새 단장"]);
});

test("Share hands over the headline and the link", async ({ page, server, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const [{ headline, url }] = await addNews(server, {});
  await page.goto("/news");
  await page.getByRole("button", { name: /^Share/ }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${headline}\n${url}`);
});

test("a story links to the current course that it names", async ({ page, server }) => {
  const [course] = await server.addCourses(
    { title: "처음 배우는 우쿨렐레" },
    { title: "손으로 빚는 생활 도예", applyEnd: isoAt("2027-01-06 10:00") },
  );
  await addNews(
    server,
    { headline: "‘처음 배우는 우쿨렐레’ 개강" },
    { headline: "손으로 빚는 생활 도예 마감" },
  );
  await page.goto("/news");
  const link = page.getByRole("button", { name: /^Course in this story/ });
  await expect(link).toHaveCount(1);
  await link.click();
  await expect(page).toHaveURL(`/courses/${course.id}`);
});

test("offline, the kept stories show and search falls back to them", async ({ page, server }) => {
  await addNews(server, ...MIXED);
  await page.goto("/");
  await expectSaved(page, "마을버스 증차");
  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/news");
  await expectHeadlines(
    page,
    MIXED.map(({ headline }) => headline),
  );
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await page.getByRole("searchbox").fill("마을 버스");
  await expectHeadlines(page, ["마을버스 증차"]);
  const fallback = page.getByText("These results are from the stories on this device");
  await expect(fallback).toBeVisible();

  await page.unroute("**/api/**");
  await fallback.click();
  await expect(fallback).toBeHidden();
});

test("a news source that cannot be read is named, and its stories stay", async ({
  page,
  server,
}) => {
  await addNews(server, { headline: "호수공원 새 단장", publisherId: "daily" });
  await sweep(server.context);
  await page.goto("/news");
  await expectFact(
    page,
    "Some sources may be out of date",
    server.context.city.news.map(({ name }) => name).join(", "),
  );
  await expectHeadlines(page, ["호수공원 새 단장"]);
});

test.describe("in the sample city", () => {
  test.use({ serverOptions: { city: "sample" } });

  test("a story on the first page leads to its course", async ({ page, server }) => {
    await sweep(server.context);
    await page.goto("/news");
    const link = page.getByRole("button", { name: /^Course in this story/ }).first();
    await scrollTo(page, link);
    await link.click();
    await expect(heading(page, "Registration")).toBeVisible();
  });
});

for (const [locale, textSize, largest, close, more, muted] of [
  ["ko-KR", "글자 크기", "가장 크게", "닫기", "같은 소식", "숨길 단어"],
  ["en-US", "Text size", "Largest", "Close", "more on this", "Muted words"],
]) {
  test.describe(`at 200% text, the largest size and 320 px in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 4000 } });

    test("nothing is clipped", async ({ page, server }) => {
      await server.addCourses({ title: "처음 배우는 우쿨렐레" });
      const headline = "띄어쓰기없이아주길게이어지는기사제목 Supercalifragilistic";
      await addNews(
        server,
        { headline, storyId, summary: "처음 배우는 우쿨렐레" },
        { headline, storyId, publisherId: "daily" },
      );
      await page.goto("/news");
      await setTextScale(page, 200);
      const titleBar = page.getByRole("button", { name: textSize }).locator("..");
      expect((await titleBar.boundingBox()).height).toBeLessThanOrEqual(104);
      await page.getByRole("button", { name: more }).click();
      await page.getByRole("button", { name: textSize }).click();
      await page.getByRole("radio", { name: largest }).click();
      await expect(page.getByTestId("story-headline")).toHaveCSS("font-size", "54px");
      expect(await clippedText(page)).toEqual([]);
      await page.getByRole("button", { name: close }).click();
      await page.getByRole("button", { name: muted }).click();
      expect(await clippedText(page)).toEqual([]);
    });
  });
}
