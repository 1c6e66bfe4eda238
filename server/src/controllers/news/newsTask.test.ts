import { DAY, HOUR } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { signedIn } from "../../testing/accounts";
import { isoAt } from "../../testing/fixedRecords";
import { rssFeed, tableBoard } from "../../testing/newsPages";
import { serverForTest } from "../../testing/serverForTest";
import { siteForTest } from "../../testing/siteForTest";
import { sweep } from "../sources/sweep";
import { pruneNews } from "./pruneNews";

const text = "한빛시가 호수공원에 눈썰매장을 열고 다음 달까지 매일 운영한다고 밝혔다.";
const story = (n, fields = {}) => ({
  title: `소식 ${n}`,
  link: `http://www.paper.example/view?idxno=${n}`,
  text,
  ...fields,
});

async function newsroom(handler, sources = [{}]) {
  const site = await siteForTest(handler);
  const news = sources.map((source, n) => ({
    id: `s${n}`,
    name: "신문",
    source: "localPaper",
    url: `${site.url}/${n}`,
    ...source,
  }));
  const server = await serverForTest({ city: { institutions: [], news } });
  const list = async () => (await server.call("GET", "/api/news?limit=100")).body.items;
  const read = async (wait = HOUR) => {
    server.clock.now += wait;
    return { runs: await sweep(server.context), items: await list() };
  };
  return { site, server, read, list };
}

test.each([
  "https://m.paper.example/view?idxno=1",
  "http://paper.example/view;jsessionid=AB?idxno=1&utm_source=rss",
  "http://www.paper.example/view?pageIndex=3&idxno=1&searchKrwd=x",
])("keeps one item when its headline is edited and its link becomes %s", async (link) => {
  let stories = [story(1)];
  const { read } = await newsroom(() => rssFeed(stories));
  const [{ id, sortKey }] = (await read()).items;
  stories = [story(1, { title: "고친 제목", link })];
  expect((await read()).items).toMatchObject([{ id, sortKey, headline: "고친 제목" }]);
});

test("tells stories apart under a repeated guid, and follows a unique one to a new link", async () => {
  const date = "2027-01-06 09:00";
  let stories = [
    story(1, { guid: "x", date }),
    story(2, { guid: "x", date }),
    story(3, { guid: "y", date }),
  ];
  const { read } = await newsroom(() => rssFeed(stories));
  await read();
  stories = [story(4, { guid: "y", date })];
  expect((await read()).items.map((item) => item.headline)).toEqual(["소식 1", "소식 2", "소식 4"]);
});

test("places date-only, dateless and future items by when they were first seen", async () => {
  let stories = [
    story(1, { date: "2027.01.06" }),
    story(2, { date: "2030-01-01 10:00" }),
    story(3),
    story(4, { date: "2027.01.05" }),
  ];
  const { read } = await newsroom(() => rssFeed(stories));
  await read(0);
  stories = [story(5, { date: "2027-01-06 15:00" }), story(6, { date: "2027.01.06" })];
  const { items } = await read();
  expect(items.map((item) => item.headline.at(-1)).join("")).toBe("651234");
  expect(items[0].hasTime).toBe(false);
  expect(items[3].publishedAt).toBe(isoAt("2027-01-06 14:40"));
});

test("keeps everything through a maintenance page, backs off, and never re-adds a pruned item", async () => {
  let page = rssFeed([story(1)]);
  const { read, server } = await newsroom(() => page);
  await read();
  page = "<h1>점검 중입니다</h1>";
  expect(await read()).toMatchObject({ runs: [{ status: "failed" }], items: [{}] });
  expect((await read(0)).runs).toEqual([]);
  page = rssFeed([story(1)]);
  server.clock.now += 91 * DAY;
  expect(await pruneNews(server.context)).toBe(1);
  expect(await read()).toMatchObject({ runs: [{ status: "ok" }], items: [] });
});

test("asks conditionally, except once a day", async () => {
  const { read, site } = await newsroom(({ headers }, response) =>
    headers["if-none-match"]
      ? response.writeHead(304).end()
      : (response.setHeader("etag", '"a"'), rssFeed([story(1)])),
  );
  for (const wait of [0, HOUR, DAY]) expect((await read(wait)).items).toHaveLength(1);
  expect(site.requests.map(({ headers }) => headers["if-none-match"])).toEqual([
    undefined,
    '"a"',
    undefined,
  ]);
});

test("filters by the words of the whole description", async () => {
  const stories = [
    story(1, { text: `${text.repeat(9)} 하남도 연다.` }),
    story(2, { title: "축하 남긴 시장" }),
    story(3, { title: "하남 부고" }),
  ];
  const { read } = await newsroom(
    () => rssFeed(stories),
    [{ include: ["하남"], exclude: ["부고"] }],
  );
  expect((await read()).items).toMatchObject([{ headline: "소식 1" }]);
});

test("reads a board back past its pinned notice to 90 days, and each article once", async () => {
  const row = (n, date) => ({ title: `한빛시의 새 소식 ${n}`, link: `/view?nttNo=${n}`, date });
  const pinned = row(9, "2025-01-01");
  const pages = [
    [pinned, row(1, "2027-01-05")],
    [pinned, row(2, "2026-12-01")],
    [pinned, row(3, "2026-09-01")],
  ];
  const { read, site } = await newsroom(({ url }, response) => {
    if (url.search === "?nttNo=2") return response.writeHead(404).end();
    if (url.pathname === "/view") return `<h2>한빛시의 새 소식 1</h2><p>조회 3</p><p>${text}</p>`;
    return tableBoard(pages[Number(url.searchParams.get("pageIndex") ?? 1) - 1]);
  });
  expect(await read()).toMatchObject({
    runs: [{ status: "ok" }],
    items: [{ summary: text }, { summary: null }],
  });
  expect(site.requests).toHaveLength(5);
  await read();
  expect(site.requests).toHaveLength(6);
});

test.each([[["/0", "/1", "/2"]], [["/0"]], [["/2"]]])(
  "folds reprints when %j are read first",
  async (early) => {
    let ready = early;
    const titles = {
      "/0": "한빛시, 호수공원 눈썰매장 개장",
      "/1": "[포토] 한빛시 호수공원 눈썰매장 개장",
      "/2": "한빛시, 호수공원 눈썰매장 개장한다",
    };
    const { read } = await newsroom(
      ({ url: { pathname } }) =>
        rssFeed(ready.includes(pathname) ? [story(1, { title: titles[pathname] })] : []),
      [{}, {}, {}],
    );
    const [{ storyId }] = (await read()).items;
    ready = Object.keys(titles);
    expect((await read()).items).toMatchObject([{ storyId }, { storyId }, { storyId }]);
  },
);

test("an item that staff hide stays hidden when it is read again", async () => {
  const { read, server, list } = await newsroom(() => rssFeed([story(1)]));
  const [{ id }] = (await read()).items;
  const hide = ({ token }, hidden) =>
    server.call("PUT", `/api/admin/news/${id}/hidden`, { token, body: { hidden } });
  const staff = await signedIn(server, { role: "staff" });
  expect((await hide(await signedIn(server), true)).status).toBe(403);
  await hide(staff, true);
  expect((await read()).items).toEqual([]);
  expect((await server.call("GET", "/api/admin/news", staff)).body.items).toMatchObject([
    { hidden: true },
  ]);
  await hide(staff, false);
  expect(await list()).toHaveLength(1);
});
