import { matchesSearch } from "@local-courses/core/rules/newsSearch";
import { newsPageSchema } from "@local-courses/core/schemas/news";
import { expect, test } from "vitest";
import { isoAt } from "../testing/fixedRecords";
import { addNews } from "../testing/newsRecords";
import { serverForTest } from "../testing/serverForTest";

const headlines = async (server, query = {}) => {
  const { body } = await server.call("GET", `/api/news?${new URLSearchParams(query)}`);
  return body.items.map((item) => item.headline);
};

test("lists news newest first, with the publisher's name and kind", async () => {
  const server = await serverForTest();
  await addNews(
    server,
    { headline: "어제", publishedAt: isoAt("2027-01-05 23:50") },
    { headline: "오늘", publishedAt: isoAt("2027-01-06 00:10"), publisherId: "daily" },
  );
  const { body } = await server.call("GET", "/api/news");
  expect(newsPageSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({
    items: [
      { headline: "오늘", publisher: "한빛일보", source: "localPaper" },
      { headline: "어제", publisher: "한빛시청", source: "cityPress" },
    ],
    nextCursor: null,
  });
});

test("answers an unchanged first page with 304", async () => {
  const server = await serverForTest();
  await addNews(server, {});
  const { etag } = (await server.app.inject("/api/news")).headers;
  const again = await server.app.inject({ url: "/api/news", headers: { "if-none-match": etag } });
  expect(again.statusCode).toBe(304);
});

test("pages through items of one instant without a skip or repeat while more arrive", async () => {
  const server = await serverForTest();
  const stored = await addNews(server, ...Array.from({ length: 70 }, () => ({})));
  const seen = [];
  let url = "/api/news";
  for (;;) {
    const { body } = await server.call("GET", url);
    seen.push(...body.items.map((item) => item.id));
    if (!body.nextCursor) break;
    await addNews(server, { publishedAt: isoAt("2027-01-06 14:39") });
    url = `/api/news?limit=20&cursor=${body.nextCursor}`;
  }
  expect(seen).toEqual(stored.map((item) => item.id));
});

test("filters by kind and publishers, and leaves out a source that left the city file", async () => {
  const server = await serverForTest();
  const ids = ["press", "daily", "weekly", "gone"];
  await addNews(server, ...ids.map((id) => ({ headline: id, publisherId: id })));
  expect(await headlines(server)).toEqual(["press", "daily", "weekly"]);
  expect(await headlines(server, { kind: "localPaper" })).toEqual(["daily", "weekly"]);
  expect(await headlines(server, { publisher: "weekly,press" })).toEqual(["press", "weekly"]);
  expect(await headlines(server, { kind: "cityPress", publisher: "daily" })).toEqual([]);
});

test.each([
  ["평생 학습", ["평생 학습 축제"]],
  ["생학", []],
  ["수공", ["평생 학습 축제"]],
  ["축제 평생", ["평생 학습 축제"]],
  ["호수공원", ["평생 학습 축제"]],
  ["ＡＩ", ["ai 교실 100% 무료!"]],
  ["도서관".normalize("NFD"), ["작은_도서관"]],
  ["%", ["ai 교실 100% 무료!"]],
  ["_", ["작은_도서관"]],
  ["!", ["ai 교실 100% 무료!"]],
  ["교실\0", ["ai 교실 100% 무료!"]],
  ["축제호수", []],
  ["축제 교실", []],
  ["' or 1=1 --\\", []],
])("searching for %j finds on the server what it finds on the device", async (q, expected) => {
  const server = await serverForTest();
  const items = await addNews(
    server,
    { headline: "평생 학습 축제", summary: "호수공원에서 열린다." },
    { headline: "ai 교실 100% 무료!", summary: null },
    { headline: "작은_도서관", summary: null },
  );
  expect(await headlines(server, { q })).toEqual(expected);
  expect(items.filter((item) => matchesSearch(item, q)).map((item) => item.headline)).toEqual(
    expected,
  );
});

test.each(["cursor=yesterday", "limit=0", "limit=101", "kind=blog", `q=${"a".repeat(101)}`])(
  "refuses %s and names the field",
  async (query) => {
    const server = await serverForTest();
    const { status, body } = await server.call("GET", `/api/news?${query}`);
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual([query.split("=")[0]]);
  },
);
