import { setNewsHidden } from "../server/src/controllers/news/newsList";
import { isoAt } from "../server/src/testing/fixedRecords";
import { addNews } from "../server/src/testing/newsRecords";
import { expectSaved } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { refreshUntil, restingTopOf, scrollTo, topOf } from "./support/lists";
import {
  chip,
  expectHeadlines,
  expectSeen,
  LAST_WEEK,
  markedNew,
  mute,
  numberedNews,
  pill,
  returnToApp,
  storyCard,
  unreadSwitch,
} from "./support/news";

const newsTab = (page) => page.getByRole("tab", { name: /^News/ });

test("new stories wait behind a pill, which leads to them from 35 cards down", async ({
  page,
  server,
}) => {
  const old = await addNews(server, ...numberedNews(80, "소식"));
  await page.goto("/news");
  await mute(page, "부고");
  const card = storyCard(page, "소식 35");
  await scrollTo(page, card);
  const before = await restingTopOf(card);

  const [first] = await addNews(server, { headline: "속보" }, { headline: "부고" });
  await addNews(
    server,
    { headline: "속보", storyId: first.id, publisherId: "daily" },
    { headline: "소식 35", storyId: old[34].id, publisherId: "daily" },
  );
  await returnToApp(page);
  await expect(pill(page, 1)).toBeVisible();
  await expect(card).toContainText("1 similar");
  expect(await topOf(card)).toBe(before);

  await pill(page, 1).click();
  await expect(markedNew(page, "속보")).toBeInViewport({ ratio: 1 });
  await expect(pill(page, 1)).toBeHidden();
});

test("the pill leads to a late arrival on the third page", async ({ page, server }) => {
  await addNews(server, ...numberedNews(100, "소식"));
  await page.goto("/news");
  await scrollTo(page, storyCard(page, "소식 6"));
  await addNews(server, { headline: "늦게 온 소식", publishedAt: isoAt("2027-01-06 10:50:30") });
  await returnToApp(page);
  await pill(page, 1).click();
  await expect(markedNew(page, "늦게 온 소식")).toBeInViewport({ ratio: 1 });
});

test("more than a page of new stories leaves the list as it is", async ({ page, server }) => {
  await addNews(server, ...numberedNews(2, "소식"));
  await page.goto("/news");
  await expectHeadlines(page, ["소식 1", "소식 2"]);
  await addNews(server, ...numberedNews(140, "속보", "2027-01-06 14:30"));
  await returnToApp(page);
  await expect(pill(page, 140)).toBeVisible();
  await expectHeadlines(page, ["소식 1", "소식 2"]);
});

test("a story collected since the last visit is counted wherever it sorts, until it is seen", async ({
  page,
  server,
}) => {
  await addNews(server, ...numberedNews(70, "소식", LAST_WEEK));
  await page.goto("/news");
  await expect(unreadSwitch(page, "Nothing new")).toBeVisible();
  await expectSaved(page, "소식 30");

  const [late] = await addNews(server, {
    headline: "늦게 온 소식",
    publishedAt: isoAt("2026-12-30 09:00"),
  });
  await page.goto("/");
  await page.getByRole("tab", { name: "News, new stories" }).click();
  await expect(unreadSwitch(page, "1 new")).toBeVisible();
  // A visit that never reaches the story leaves it new.
  await page.reload();
  await expect(unreadSwitch(page, "1 new").or(pill(page, 1))).toBeVisible();
  await refreshUntil(page, unreadSwitch(page, "1 new"));
  await scrollTo(page, markedNew(page, "늦게 온 소식"));
  await scrollTo(page, page.getByText("That is everything"));
  await expectSeen(page, late);
  await page.reload();
  await expect(unreadSwitch(page, "Nothing new")).toBeVisible();
});

test("a story is new once only, under whichever filter it is seen", async ({ page, server }) => {
  await addNews(server, ...numberedNews(2, "소식", LAST_WEEK));
  await page.goto("/news");
  await chip(page, "Papers").click();
  await expect(page.getByText("No stories match")).toBeVisible();
  const [paper] = await addNews(
    server,
    { headline: "신문 속보", publisherId: "daily" },
    { headline: "시청 속보" },
  );
  await returnToApp(page);
  await pill(page, 1).click();
  await expect(markedNew(page, "신문 속보")).toBeVisible();
  await expectSeen(page, paper);

  await chip(page, "All").click();
  await expectHeadlines(page, ["신문 속보", "시청 속보", "소식 1", "소식 2"]);
  await expect(unreadSwitch(page, "1 new")).toBeVisible();
  await expect(markedNew(page, "시청 속보")).toBeVisible();
  await expect(markedNew(page, "신문 속보")).toBeHidden();
  await expect(pill(page, 1)).toBeHidden();
});

test("the list scrolls on under a stuck heading, and a hidden story leaves its last page", async ({
  page,
  server,
}) => {
  const items = await addNews(server, ...numberedNews(70, "소식"));
  await page.goto("/news");
  await scrollTo(page, page.getByText("That is everything from the last 90 days."));
  await expect(page.getByText("Today · Wed, Jan 6").last()).toBeInViewport();
  await setNewsHidden(server.context, items[68].id, true);
  await setNewsHidden(server.context, items[0].id, true);
  await returnToApp(page);
  await expect(storyCard(page, "소식 69")).not.toBeInViewport();
  await expect(storyCard(page, "소식 70")).toBeInViewport();
});

test("a page that fails to load can be asked for again", async ({ page, server }) => {
  await addNews(server, ...numberedNews(31, "소식"));
  await page.route(/cursor=/, (route) => route.fulfill({ status: 500 }));
  await page.goto("/news");
  await scrollTo(page, page.getByText("Older stories could not be loaded"));
  await page.unroute(/cursor=/);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(storyCard(page, "소식 31")).toBeAttached();
});

test("the dot costs one conditional request", async ({ page, server }) => {
  await addNews(server, ...numberedNews(1, "소식"));
  await page.goto("/");
  await expect(newsTab(page)).toHaveAccessibleName("News, new stories");
  await newsTab(page).click();
  await expect(newsTab(page)).toHaveAccessibleName("News");
  await expectSaved(page, "소식 1");

  const requests = [];
  page.on("request", (request) => request.url().includes("/api/news") && requests.push(request));
  const answer = page.waitForResponse(/api\/news/);
  await page.goto("/");
  expect((await answer).status()).toBe(304);
  await expect(newsTab(page)).toHaveAccessibleName("News");
  expect(requests).toHaveLength(1);

  await addNews(server, { headline: "속보" });
  await page.reload();
  await expect(newsTab(page)).toHaveAccessibleName("News, new stories");
  await newsTab(page).click();
  await expectHeadlines(page, ["속보", "소식 1"]);
});

test("a tap on the dotted tab brings in what arrived meanwhile", async ({ page, server }) => {
  await addNews(server, ...numberedNews(1, "소식"));
  await page.goto("/news");
  await expectHeadlines(page, ["소식 1"]);
  await page.getByRole("tab", { name: "More" }).click();
  await addNews(server, { headline: "속보" });
  await returnToApp(page);
  await page.getByRole("tab", { name: "News, new stories" }).click();
  await expectHeadlines(page, ["속보", "소식 1"]);
  await expect(newsTab(page)).toHaveAccessibleName("News");
});
