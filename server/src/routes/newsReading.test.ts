import { DAY } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { setNewsHidden } from "../controllers/news/newsList";
import { isoAt } from "../testing/fixedRecords";
import { addNews } from "../testing/newsRecords";
import { serverForTest } from "../testing/serverForTest";

const dated = (headline, time) => ({ headline, summary: null, publishedAt: isoAt(time) });

async function storiesOf(server, query) {
  const { body } = await server.call("GET", `/api/news/stories?${new URLSearchParams(query)}`);
  return body.stories.map(({ article }) => article.headline);
}

test("the list can be read as it stood, and what came since wherever it sorts", async () => {
  const server = await serverForTest();
  const [, second] = await addNews(
    server,
    dated("첫째", "2027-01-06 10:00"),
    dated("둘째", "2027-01-05 10:00"),
  );
  const { listedUntil } = (await server.call("GET", "/api/news/stories")).body;
  await addNews(server, dated("늦게 온 소식", "2026-12-20 10:00"));

  expect(await storiesOf(server, { listedUntil })).toEqual(["첫째", "둘째"]);
  expect(await storiesOf(server, { listedAfter: listedUntil })).toEqual(["늦게 온 소식"]);
  expect(await storiesOf(server, { listedAfter: listedUntil, orAbove: second.sortKey })).toEqual([
    "첫째",
    "늦게 온 소식",
  ]);
  expect((await server.call("GET", "/api/news/stories?listedAfter=어제")).status).toBe(400);
});

test("a reprint that adds only the city's name says no more", async () => {
  const server = await serverForTest();
  const [{ id: storyId }] = await addNews(server, { headline: "호수공원 썰매장 개장" });
  await addNews(
    server,
    { headline: "한빛시, 호수공원 썰매장 개장", storyId, publishedAt: isoAt("2027-01-06 14:00") },
    { headline: "호수공원 썰매장 개장 연기", storyId, publishedAt: isoAt("2027-01-06 14:10") },
  );
  const [{ reprints }] = (await server.call("GET", "/api/news/stories")).body.stories;
  expect(reprints.map(({ saysMore }) => saysMore)).toEqual([false, true]);
});

test("a topic picks its stories", async () => {
  const server = await serverForTest();
  await addNews(server, { headline: "호수동 단수" }, { headline: "정원사 모집" });
  expect(await storiesOf(server, { topic: "living" })).toEqual(["호수동 단수"]);
  expect(await storiesOf(server, { topic: "recruiting" })).toEqual(["정원사 모집"]);
});

test("a notice is listed until it is over or hidden", async () => {
  const server = await serverForTest();
  const [closing] = await addNews(
    server,
    dated("도서관 1월 20일 휴관", "2026-12-20 10:00"),
    dated("호수동 7일 단수", "2027-01-06 10:00"),
  );
  const starts = async () =>
    (await server.call("GET", "/api/news/notices")).body.notices.map(({ from }) => from);
  expect(await starts()).toEqual([isoAt("2027-01-07 00:00"), isoAt("2027-01-20 00:00")]);
  server.clock.now += 2 * DAY;
  expect(await starts()).toEqual([isoAt("2027-01-20 00:00")]);
  await setNewsHidden(server.context, closing.id, true);
  expect(await starts()).toEqual([]);
});
