import { setNewsHidden } from "../server/src/controllers/news/newsList";
import { sweep } from "../server/src/controllers/sources/sweep";
import { signedIn } from "../server/src/testing/accounts";
import { isoAt } from "../server/src/testing/fixedRecords";
import { startLoopbackSite } from "../server/src/testing/loopbackSite";
import { rssFeed } from "../server/src/testing/newsPages";
import { addNews } from "../server/src/testing/newsRecords";
import { expectSaved, heading } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { clippedText } from "./support/layout";
import { expectFact } from "./support/market";
import { refreshUntil, restingTopOf, scrollTo } from "./support/lists";
import { chip, expectHeadlines, inViewSheet, mute, numberedNews, storyCard } from "./support/news";
import { openSignedIn } from "./support/signIn";

const storyId = "11111111-1111-4111-8111-111111111111";
const MIXED = [
  { headline: "호수공원 새 단장", publisherId: "daily" },
  { headline: "마을버스 증차", publisherId: "weekly" },
  { headline: "도서관 휴관 안내" },
];

const openStorySheet = (page) => page.getByRole("button", { name: /^About this story/ }).click();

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
  await expect(storyCard(page, "아침")).toContainText("한빛일보 · 09:05");
  await expect(storyCard(page, "어제")).not.toContainText(/\d:\d/);
  await expect(page.getByRole("link").and(page.getByLabel(/^<b>낮/))).toHaveAccessibleName(
    "<b>낮</b>, New, 한빛시청, 11:20, 요약.",
  );
});

test("a folded card shows a headline that says more, and opening one marks it read", async ({
  page,
  server,
}) => {
  const url = `${server.url}/api/health`;
  await addNews(
    server,
    { headline: "복합쇼핑몰 유치 추진", id: storyId },
    { headline: "복합쇼핑몰 유치 추진 난항", publisherId: "daily", storyId, url },
    { headline: "복합쇼핑몰 유치 추진", publisherId: "weekly", storyId },
  );
  await page.goto("/news");
  await expectHeadlines(page, ["복합쇼핑몰 유치 추진"]);
  const sameWords = page.getByRole("link", { name: "한빛신문: 복합쇼핑몰 유치 추진" });
  await expect(sameWords).toBeHidden();
  const opened = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "한빛일보: 복합쇼핑몰 유치 추진 난항" }).click();
  await expect(await opened).toHaveURL(url);
  await page.reload();
  await expect(page.getByTestId("story-card")).toContainText("2 similar · Read");
  await openStorySheet(page);
  await expect(sameWords).toBeVisible();
});

test("Admin shows a story as one, and hides it whole", async ({ page, server }) => {
  await addNews(
    server,
    { headline: "축제 개막", id: storyId },
    { headline: "축제 막 올라", publisherId: "daily", storyId },
  );
  await openSignedIn(page, "/admin/news", await signedIn(server, { role: "staff" }));
  await expect(page.getByText("한빛일보 · 축제 막 올라")).toBeVisible();
  await page.getByRole("button", { name: /^Hide: / }).click();
  await expect
    .poll(async () => (await server.call("GET", "/api/news?limit=5")).body.items)
    .toEqual([]);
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
  await chip(page, "Papers").click();
  await expectHeadlines(page, ["호수공원 새 단장", "마을버스 증차"]);
  await inViewSheet(page, () => page.getByRole("checkbox", { name: "한빛신문" }).click());
  await expectHeadlines(page, ["마을버스 증차"]);
  await chip(page, "Press releases").click();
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
  await expect(page.getByText("See 250 hidden by muted words")).toBeVisible();
  await inViewSheet(page, () => page.getByRole("button", { name: "Unmute: 부고" }).click());
  await expect(storyCard(page, "부고 1")).toBeAttached();
  await expect(page.getByText("hidden by muted words")).toBeHidden();
});

test("a muted or searched word never matches across a gap, and hidden stories can be viewed", async ({
  page,
  server,
}) => {
  await addNews(server, { headline: "행사 고유의 멋" }, { headline: "교통사고 줄었다" });
  await page.goto("/news");
  await page.getByRole("searchbox").fill("사고");
  await expectHeadlines(page, ["교통사고 줄었다"]);
  await expect(page.getByTestId("match")).toHaveText(["사고"]);
  await page.getByRole("button", { name: "Clear search" }).click();
  await mute(page, "사고");
  await expectHeadlines(page, ["행사 고유의 멋"]);
  await page.getByRole("button", { name: "See 1 hidden by muted words" }).click();
  await expect(page.getByRole("link", { name: "한빛시청: 교통사고 줄었다" })).toBeVisible();
});

test("a hidden story leaves the feed on refresh, and its saved copy stays", async ({
  page,
  server,
}) => {
  const [item] = await addNews(server, MIXED[0]);
  await page.goto("/news");
  await openStorySheet(page);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await setNewsHidden(server.context, item.id, true);
  await refreshUntil(page, page.getByText("No news yet"));

  await page.reload();
  await chip(page, "Saved").click();
  await expect(page.getByText("1 of 300 saved on this device")).toBeVisible();
  await openStorySheet(page);
  await page.getByRole("button", { name: /^Remove from saved/ }).click();
  await expect(page.getByText("No saved stories")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expectHeadlines(page, ["호수공원 새 단장"]);
});

test("Share hands over the headline and the link", async ({ page, server, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const [{ headline, url }] = await addNews(server, {});
  await page.goto("/news");
  await openStorySheet(page);
  await page.getByRole("button", { name: /^Share/ }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${headline}\n${url}`);
});

test("a story links to the class that it names, and Back returns to the story", async ({
  page,
  server,
}) => {
  const [, course] = await server.addCourses(
    { title: "처음 배우는 우쿨렐레(A반)" },
    { title: "처음 배우는 우쿨렐레(B반)" },
    { title: "손으로 빚는 생활 도예", applyEnd: isoAt("2027-01-06 10:00") },
  );
  const stories = numberedNews(60, "소식");
  stories[34].headline = "‘처음 배우는 우쿨렐레(B반)’ 개강";
  stories[35].headline = "손으로 빚는 생활 도예 마감";
  await addNews(server, ...stories);
  await page.goto("/news");
  const link = page.getByRole("button", { name: /^See course/ });
  await scrollTo(page, link);
  await link.hover();
  const before = await restingTopOf(link);
  await link.click();
  await expect(page).toHaveURL(`/courses/${course.id}`);
  await expect(heading(page, "Registration")).toBeVisible();
  await page.goBack();
  await expect(link).toBeInViewport();
  expect(await restingTopOf(link)).toBe(before);

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page).toHaveURL("/more");
  await page.getByRole("tab", { name: /^News/ }).click();
  expect(await restingTopOf(link)).toBe(before);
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

test.describe("with one paper", () => {
  const withPaper = test.extend({
    async paper({}, use) {
      const paper = { isDown: false };
      const feed = rssFeed([
        { title: "호수공원 새 단장", link: "/1", date: isoAt("2027-01-06 09:00") },
      ]);
      const site = await startLoopbackSite((_request, response) =>
        paper.isDown ? response.writeHead(404).end() : feed,
      );
      await use(Object.assign(paper, { url: site.url }));
      await site.close();
    },
    serverOptions: ({ paper: { url } }, use) =>
      use({
        city: {
          institutions: [],
          news: [{ id: "daily", name: "한빛일보", source: "localPaper", url }],
        },
      }),
  });

  withPaper(
    "a refresh shows that it fails, and that it has recovered",
    async ({ page, server, paper }) => {
      await sweep(server.context);
      await page.goto("/news");
      await expectHeadlines(page, ["호수공원 새 단장"]);
      const notice = page.getByText("Some sources may be out of date");

      paper.isDown = true;
      await sweep(server.context, { force: true });
      await refreshUntil(page, notice);
      await expectFact(page, "Some sources may be out of date", "한빛일보");
      await expectHeadlines(page, ["호수공원 새 단장"]);

      paper.isDown = false;
      await sweep(server.context, { force: true });
      await page.getByRole("button", { name: /^Refresh/ }).click();
      await expect(notice).toBeHidden();
    },
  );
});

test.describe("in the sample city", () => {
  test.use({ serverOptions: { city: "sample" } });

  test("a story on the first page leads to its course", async ({ page, server }) => {
    await sweep(server.context);
    await page.goto("/news");
    const link = page.getByRole("button", { name: /^See course/ }).first();
    await scrollTo(page, link);
    await link.click();
    await expect(heading(page, "Registration")).toBeVisible();
  });
});

for (const [locale, view, largest, close, more] of [
  ["ko-KR", "보기", "가장 크게", "닫기", "소식 더 보기"],
  ["en-US", "View", "Largest", "Close", "About this story"],
]) {
  test.describe(`at the largest size, 200% text and 320 px in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 4000 } });

    test("nothing is clipped", async ({ page, server }) => {
      await server.addCourses({ title: "처음 배우는 우쿨렐레" });
      const headline = "띄어쓰기없이아주길게이어지는기사제목 Supercalifragilistic";
      await addNews(
        server,
        { headline, id: storyId, summary: "처음 배우는 우쿨렐레" },
        { headline: "호수동 8일 단수", summary: "8일 밤 10시부터 9일 오전 5시까지" },
        { headline, storyId, publisherId: "daily" },
      );
      await page.goto("/news");
      await page.getByRole("button", { name: view, exact: true }).click();
      await page.getByRole("radio", { name: largest }).click();
      await expect(page.getByTestId("story-headline").first()).toHaveCSS("font-size", "24px");
      await expect(page.getByRole("radio", { name: largest }).locator("svg")).toBeVisible();
      await page.addStyleTag({ content: "html { font-size: 200% !important }" });
      // The row of chips scrolls sideways.
      const chips = await page.getByRole("radio", { includeHidden: true }).allInnerTexts();
      const clipped = async () => (await clippedText(page)).filter((text) => !chips.includes(text));
      expect(await clipped()).toEqual([]);
      await page.getByRole("button", { name: close }).click();
      await page.getByRole("button", { name: more }).first().click();
      expect(await clipped()).toEqual([]);
    });
  });
}
