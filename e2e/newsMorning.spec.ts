import { DAY } from "../core/src/rules/koreaTime";
import { setNewsHidden } from "../server/src/controllers/news/newsList";
import { isoAt } from "../server/src/testing/fixedRecords";
import { addNews } from "../server/src/testing/newsRecords";
import { expect, test } from "./support/fixtures";
import {
  chip,
  expectHeadlines,
  follow,
  inViewSheet,
  LAST_WEEK,
  numberedNews,
  storyCard,
  unreadSwitch,
} from "./support/news";

const WATER_CUT = {
  headline: "호수동 전역 단수 안내",
  summary: "배수지 청소로 8일 0시부터 6시까지 수돗물이 나오지 않는다.",
  publishedAt: isoAt("2027-01-01 08:00"),
};

test("a screen holds three summaries, or six headlines in a view that is remembered", async ({
  page,
  server,
}) => {
  const stories = numberedNews(8, "한빛시, 겨울방학 맞아 호수공원에 어린이 썰매장과 쉼터 열어");
  const summary = "한빛시가 호수공원 잔디밭에 썰매장을 열고 다음 달까지 운영한다. ".repeat(4);
  const [waterCut] = await addNews(
    server,
    WATER_CUT,
    ...stories.map((story) => ({ ...story, summary })),
  );
  await page.goto("/news");
  await expect(page.getByTestId("coming-notice")).toBeVisible();
  await expect(storyCard(page, stories[2].headline)).toBeInViewport({ ratio: 1 });

  await inViewSheet(page, () => chip(page, "Headlines only").click());
  await expect(storyCard(page, stories[4].headline)).toBeInViewport({ ratio: 1 });
  // Six of two lines each need the room of the notice.
  await setNewsHidden(server.context, waterCut.id, true);
  await page.reload();
  await expect(storyCard(page, stories[5].headline)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(summary)).toHaveCount(0);

  const card = storyCard(page, stories[0].headline);
  const { y, height } = await card.getByTestId("story-headline").boundingBox();
  expect((await card.getByText("한빛시청").boundingBox()).y).toBeGreaterThanOrEqual(y + height);
});

test("Unread only lists the new stories and ends by saying so", async ({ page, server }) => {
  await addNews(server, ...numberedNews(2, "속보"), ...numberedNews(1, "소식", LAST_WEEK));
  await page.goto("/news");
  await unreadSwitch(page, "2 new").click();
  await expectHeadlines(page, ["속보 1", "속보 2"]);
  await expect(page.getByText("You are all caught up")).toBeVisible();
  await page.getByRole("button", { name: "View", exact: true }).click();
  await page.getByRole("button", { name: "Mark all as read" }).click();
  await expectHeadlines(page, []);
  await page.getByRole("button", { name: "Show earlier stories" }).click();
  await expectHeadlines(page, ["속보 1", "속보 2", "소식 1"]);
});

test("a followed word counts its new stories beyond the first page, and is highlighted", async ({
  page,
  server,
}) => {
  await addNews(
    server,
    ...numberedNews(120, "소식"),
    ...numberedNews(2, "호수동 장터", "2027-01-06 08:00"),
    ...numberedNews(1, "호수동 옛일", LAST_WEEK),
  );
  await page.goto("/news");
  await follow(page, "호수동");
  await page.reload();
  await chip(page, "호수동, 2 new").click();
  await expectHeadlines(page, ["호수동 장터 1", "호수동 장터 2", "호수동 옛일 1"]);
  await expect(page.getByTestId("match")).toHaveText(["호수동", "호수동", "호수동"]);
  await inViewSheet(page, () => page.getByRole("button", { name: "Unfollow: 호수동" }).click());
  await expect(chip(page, "All")).toBeChecked();
});

test("the ready chips and a coming notice reach beyond the first page", async ({
  page,
  server,
}) => {
  const wanted = { headline: "마을 정원사 모집", publishedAt: isoAt(LAST_WEEK) };
  await addNews(server, ...numberedNews(40, "소식"), wanted, WATER_CUT);
  await page.goto("/news");
  const notice = page.getByTestId("coming-notice");
  await expect(notice).toHaveAccessibleName("Fri 8 00:00–06:00, 호수동 전역 단수 안내");
  await chip(page, "Sign-ups").click();
  await expectHeadlines(page, ["마을 정원사 모집"]);
  await chip(page, "Daily life").click();
  await expectHeadlines(page, ["호수동 전역 단수 안내"]);

  server.clock.now += 2 * DAY;
  await page.reload();
  await expect(storyCard(page, "소식 1")).toBeVisible();
  await expect(notice).toBeHidden();
});

test("the new headlines are read aloud in order, until Stop", async ({ page, server }) => {
  await addNews(server, ...numberedNews(3, "속보"), ...numberedNews(1, "소식", LAST_WEEK));
  await page.addInitScript(() => {
    window.said = [];
    speechSynthesis.speak = (utterance) => window.said.push(utterance);
    speechSynthesis.cancel = () => window.said.at(-1).onerror({ error: "interrupted" });
  });
  await page.goto("/news");
  await page.getByRole("button", { name: "Listen" }).click();
  const stop = page.getByRole("button", { name: "Stop reading aloud" });
  await expect(stop).toHaveText("Stop · 1 of 3");
  await page.evaluate(() => window.said[0].onend());
  await expect(stop).toHaveText("Stop · 2 of 3");
  await stop.click();
  await expect(stop).toBeHidden();
  expect(await page.evaluate(() => window.said.map(({ text, lang }) => [text, lang]))).toEqual([
    ["속보 1", "ko-KR"],
    ["속보 2", "ko-KR"],
  ]);
});
