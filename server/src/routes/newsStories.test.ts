import { DAY, HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import { storyPageSchema } from "@local-courses/core/schemas/news";
import { expect, test } from "vitest";
import { pruneNews } from "../controllers/news/pruneNews";
import { sweep } from "../controllers/sources/sweep";
import { signedIn } from "../testing/accounts";
import { rssFeed } from "../testing/newsPages";
import { addNews } from "../testing/newsRecords";
import { serverForTest } from "../testing/serverForTest";
import { siteForTest } from "../testing/siteForTest";

const ICE_RINK = {
  title: "한빛시, 시청 앞 스케이트장 개장",
  text: "한빛시가 시청 앞 광장에 야외 스케이트장을 열었다. 입장료는 대여비를 포함해 1천 원이다.",
};

/** The city's press office and two papers, whose feeds a test adds to. */
async function newsroom() {
  const feeds = { press: [], daily: [], weekly: [] };
  const site = await siteForTest(({ url }) => rssFeed(feeds[url.pathname.slice(1)]));
  const news = Object.keys(feeds).map((id) => ({
    id,
    name: id,
    source: id === "press" ? "cityPress" : "localPaper",
    url: `${site.url}/${id}`,
  }));
  const server = await serverForTest({ city: { institutions: [], news } });
  const stories = async (query = "") =>
    (await server.call("GET", `/api/news/stories${query}`)).body.stories;
  function print(publisher, article, age = HOUR) {
    const feed = feeds[publisher];
    feed.push({
      link: `/${publisher}/${feed.length}`,
      date: toIso(server.clock.now - age),
      ...article,
    });
  }
  async function collect() {
    await sweep(server.context, { force: true });
    return stories();
  }
  return { server, stories, print, collect };
}

test("a story stands at the city's release, with its reprints, under every filter", async () => {
  const { print, collect, stories } = await newsroom();
  print("daily", ICE_RINK, 3 * HOUR);
  print("press", ICE_RINK, 2 * HOUR);
  print("weekly", { ...ICE_RINK, title: "시청 앞 스케이트장 입장료 1천 원" });
  const all = await collect();
  expect(storyPageSchema.shape.stories.parse(all)).toEqual(all);
  expect(all).toMatchObject([
    {
      id: all[0].article.id,
      sortKey: all[0].article.sortKey,
      article: { publisherId: "press" },
      reprints: [
        { publisherId: "daily", saysMore: false },
        { publisherId: "weekly", saysMore: true },
      ],
    },
  ]);
  for (const query of ["?publisher=weekly", "?kind=localPaper", "?q=스케이트"]) {
    expect(await stories(query)).toEqual(all);
  }
  expect(await stories("?q=썰매")).toEqual([]);
});

test("a story that was listed keeps its article, place and time, whatever joins it", async () => {
  const { print, collect } = await newsroom();
  print("daily", ICE_RINK);
  const [{ id, sortKey, listedAt, article }] = await collect();
  print("press", ICE_RINK, DAY);
  expect(await collect()).toMatchObject([{ id, sortKey, listedAt, article, reprints: [{}] }]);
});

test("a story that is collected late is listed later, though it sorts below", async () => {
  const { print, collect } = await newsroom();
  print("daily", ICE_RINK);
  await collect();
  print("weekly", { title: "가람동 경로당 새 단장", text: "경로당이 공사를 마쳤다." }, 2 * DAY);
  const [top, late] = await collect();
  expect(late.article.publisherId).toBe("weekly");
  expect(late.listedAt > top.listedAt).toBe(true);
});

test("a new reprint of a release beyond the first page leaves the story where it is", async () => {
  const server = await serverForTest();
  const publishedAt = toIso(server.clock.now - 2 * DAY);
  const [release, ...newer] = await addNews(server, { publishedAt }, ...Array(30).fill({}));
  await addNews(server, {
    storyId: release.id,
    publisherId: "daily",
    publishedAt: toIso(server.clock.now),
  });
  const first = (await server.call("GET", "/api/news/stories")).body;
  expect(first.stories.map(({ id }) => id)).toEqual(newer.map(({ id }) => id));
  const second = await server.call("GET", `/api/news/stories?cursor=${first.nextCursor}`);
  expect(second.body).toMatchObject({
    stories: [{ id: release.id, reprints: [{ publisherId: "daily" }] }],
    nextCursor: null,
  });
});

test("hiding a release hides its story and later reprints, and staff see it as one", async () => {
  const { server, print, collect, stories } = await newsroom();
  print("press", ICE_RINK);
  print("daily", ICE_RINK);
  const [{ id }] = await collect();
  const { token } = await signedIn(server, { role: "staff" });
  const hide = (hidden) =>
    server.call("PUT", `/api/admin/news/${id}/hidden`, { token, body: { hidden } });

  await hide(true);
  print("weekly", ICE_RINK);
  expect(await collect()).toEqual([]);
  expect(await stories("?q=스케이트장")).toEqual([]);
  expect((await server.call("GET", "/api/news")).body.items).toEqual([]);
  expect((await server.call("GET", "/api/admin/news", { token })).body.items).toMatchObject([
    { id, hidden: true, reprints: [{}, {}] },
  ]);

  await hide(false);
  expect(await stories()).toMatchObject([{ id, reprints: [{}, {}] }]);
});

test("a story outlives its publisher's entry, and is pruned whole", async () => {
  const server = await serverForTest();
  const daysAgo = (days) => toIso(server.clock.now - days * DAY);
  const [{ id }] = await addNews(server, { publisherId: "gone", publishedAt: daysAgo(91) });
  await addNews(server, { storyId: id, publisherId: "daily", publishedAt: daysAgo(89) });
  expect(await pruneNews(server.context)).toBe(0);
  expect((await server.call("GET", "/api/news/stories")).body.stories).toMatchObject([
    { id, article: { publisherId: "daily" }, reprints: [] },
  ]);
  server.clock.now += 2 * DAY;
  expect(await pruneNews(server.context)).toBe(2);
});
