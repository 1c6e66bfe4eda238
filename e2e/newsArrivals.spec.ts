import { setNewsHidden } from "../server/src/controllers/news/newsList";
import { isoAt } from "../server/src/testing/fixedRecords";
import { addNews } from "../server/src/testing/newsRecords";
import { expectSaved } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { refreshUntil, restingTopOf, scrollTo, topOf } from "./support/lists";
import { expectHeadlines, mute, numberedNews, storyCard } from "./support/news";

const pill = (page, count) => page.getByRole("button", { name: `${count} new`, exact: true });
const newsTab = (page) => page.getByRole("tab", { name: /^News/ });

function watchRequests(page) {
  const requests = [];
  page.on("request", (request) => request.url().includes("/api/news") && requests.push(request));
  return requests;
}

test("new stories wait behind a pill that counts only what the reader would see", async ({
  page,
  server,
}) => {
  const old = await addNews(server, ...numberedNews(40, "소식"));
  await page.goto("/news");
  await mute(page, "부고");
  const card = storyCard(page, "소식 12");
  await scrollTo(page, card);
  const before = await restingTopOf(card);

  const [first] = await addNews(server, { headline: "속보" }, { headline: "부고" });
  await addNews(
    server,
    { headline: "속보 재전송", storyId: first.storyId, publisherId: "daily" },
    { headline: "재전송", storyId: old[11].storyId, publisherId: "daily" },
    { headline: "늦게 온 소식", publishedAt: isoAt("2027-01-06 11:59:30") },
  );
  await refreshUntil(page, pill(page, 2));
  await expect(card).toContainText("1 more on this story");
  expect(await topOf(card)).toBe(before);

  await pill(page, 2).click();
  await expect(page.getByRole("link", { name: "속보, New" })).toBeInViewport();
  await expect(page.getByRole("link", { name: "늦게 온 소식, New" })).toBeAttached();
  await expect(page.getByText("You read up to here")).toBeInViewport();
  await expect(pill(page, 2)).toBeHidden();
});

test("the pill scrolls to a late arrival far below the top", async ({ page, server }) => {
  await addNews(server, ...numberedNews(60, "소식"));
  await page.goto("/news");
  await scrollTo(page, storyCard(page, "소식 6"));
  await addNews(server, { headline: "늦게 온 소식", publishedAt: isoAt("2027-01-06 11:35:30") });
  await refreshUntil(page, pill(page, 1));
  await pill(page, 1).click();
  await expect(storyCard(page, "늦게 온 소식")).toBeInViewport({ ratio: 1 });
});

test("more than a page of new stories leaves no gap", async ({ page, server }) => {
  await addNews(server, ...numberedNews(2, "소식"));
  await page.goto("/news");
  await expectHeadlines(page, ["소식 1", "소식 2"]);
  await addNews(server, ...numberedNews(140, "속보", "2027-01-06 14:30"));
  await refreshUntil(page, pill(page, 140));
  await expectHeadlines(page, ["소식 1", "소식 2"]);
});

test("the list scrolls on under a stuck heading, and a deep refresh takes two requests", async ({
  page,
  server,
}) => {
  const items = await addNews(server, ...numberedNews(100, "소식"));
  await page.goto("/news");
  await scrollTo(page, storyCard(page, "소식 100"));
  await scrollTo(page, page.getByText("That is everything from the last 90 days."));
  await expect(page.getByText("Today · Wed, Jan 6").last()).toBeInViewport();

  await setNewsHidden(server.context, items[98].id, true);
  await server.context.db
    .updateTable("newsItems")
    .set({ headline: "고친 제목" })
    .where("id", "=", items[99].id)
    .execute();
  const requests = watchRequests(page);
  await page.getByRole("button", { name: /^Refresh/ }).click();
  await expect(storyCard(page, "소식 99")).not.toBeInViewport();
  await expect(storyCard(page, "고친 제목")).toBeInViewport();
  expect(requests).toHaveLength(2);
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

test("the dot costs one conditional request, and the line marks the last visit", async ({
  page,
  server,
}) => {
  await addNews(server, ...numberedNews(1, "소식"));
  await page.goto("/");
  await expect(newsTab(page)).toHaveAccessibleName("News, new stories");
  await newsTab(page).click();
  await expect(newsTab(page)).toHaveAccessibleName("News");
  await expect(page.getByText("You read up to here")).toBeHidden();
  await expectSaved(page, "소식 1");

  const requests = watchRequests(page);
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
  const line = await topOf(page.getByText("You read up to here"));
  expect(line).toBeGreaterThan(await topOf(storyCard(page, "속보")));
  expect(line).toBeLessThan(await topOf(storyCard(page, "소식 1")));
});

test("a tap on the dotted tab brings in what arrived meanwhile", async ({ page, server }) => {
  await addNews(server, ...numberedNews(1, "소식"));
  await page.goto("/news");
  await expectHeadlines(page, ["소식 1"]);
  await addNews(server, { headline: "속보" });
  await refreshUntil(page, pill(page, 1));
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("tab", { name: "News, new stories" }).click();
  await expectHeadlines(page, ["속보", "소식 1"]);
  await expect(newsTab(page)).toHaveAccessibleName("News");
});
