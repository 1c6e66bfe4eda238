import { expect, test } from "vitest";
import { MAINTENANCE_PAGE, tableOf } from "../../testing/cannedSource";
import { fetcherForTest } from "../../testing/fetcherForTest";
import { TEST_NOW } from "../../testing/fixedRecords";
import { readLive } from "../../testing/liveSource";
import { siteForTest } from "../../testing/siteForTest";
import { readNews } from "../news/readNews";

const LIST = tableOf(["강좌명", "접수기간"], ["도예", "2027-01-04 ~ 2027-01-08"]);
const MENU = "<p>기관 소개</p>";
const refresh = (content, words = "") => `<meta http-equiv="Refresh" content="${content}">${words}`;
const frames = (...paths) =>
  `<frameset>${paths.map((path) => `<frame src="${path}">`).join("")}</frameset>`;

/** A number is a status. */
const siteOf = (pages) =>
  siteForTest(({ url }, response) => {
    const page = pages[url.pathname] ?? 404;
    response.setHeader("etag", '"1"');
    return typeof page === "number" ? void response.writeHead(page).end() : page;
  });
async function read(start, others = {}) {
  const site = await siteOf({ "/edu": start, "/list": LIST, "/": LIST, "/menu": MENU, ...others });
  return { ...(await readLive(`${site.url}/edu`)), requests: site.requests };
}

test.each([
  ["a refresh", refresh("0;url=list")],
  ["a refresh with a few words", refresh("2; URL='/list'", "<p>잠시 후 이동합니다.</p>")],
  ["a frameset", frames("/menu", "/gone", "/list")],
  ["an iframe", `<h1>수강 신청</h1><iframe src="/list"></iframe>`],
  ["a refresh to nested frames", refresh("0;url=/outer")],
])("the list is reached through %s", async (_what, start) => {
  const { courses } = await read(start, {
    "/outer": frames("/menu", "/inner"),
    "/inner": frames("/list"),
  });
  expect(courses).toMatchObject([{ title: "도예" }]);
});

test("a page that is a list has its frames and its refresh left alone", async () => {
  const { requests } = await read(`${refresh("0;url=/menu")}${LIST}<iframe src="/list"></iframe>`);
  expect(requests).toHaveLength(1);
});

test.each([
  [
    "a maintenance page that sends its reader on",
    refresh("0;url=/list", MAINTENANCE_PAGE),
    "unrecognised",
  ],
  [
    "a notice that waits to be read",
    refresh("10;url=/list", "<p>곧 돌아오겠습니다</p>"),
    "unrecognised",
  ],
  ["a refresh to the front page", refresh("0;url=/"), "unrecognised"],
  ["a refresh to itself", refresh("0;url=/edu"), "unrecognised"],
  ["frames with no list", frames("/menu"), "unrecognised"],
  ["a hidden frame", '<iframe src="/list" width="0"></iframe>', "unrecognised"],
  ["a frame that is down beside one with a list", frames("/list", "/down"), "serverError"],
  ["two frames with lists", frames("/list", "/"), "settings"],
  ["frames without end", frames(...Array.from({ length: 50 }, (_, n) => `/menu?${n}`)), "settings"],
])("%s is a failure", async (_what, start, kind) => {
  await expect(read(start, { "/down": 503 })).rejects.toMatchObject({ kind });
});

test("another site is not asked", async () => {
  const other = await siteForTest(() => LIST);
  for (const start of [refresh(`0;url=${other.url}/list`), frames(`${other.url}/list`)]) {
    await expect(read(start)).rejects.toMatchObject({ kind: "unrecognised" });
  }
  expect(other.requests).toEqual([]);
});

test("a board in a frame is read, and the unchanging page around it is not trusted to tell of news", async () => {
  const rows = [1, 2, 3].map((n) => [
    `<a href="view?no=${n}">겨울 독서교실 ${n}기 운영</a>`,
    "2027-01-05",
  ]);
  const site = await siteOf({
    "/": frames("/menu", "/board"),
    "/menu": MENU,
    "/board": tableOf(["제목", "작성일"], ...rows),
  });
  const fetchPage = fetcherForTest().open(site);
  const reading = await readNews(await fetchPage({ url: site.url }), {}, TEST_NOW, { fetchPage });
  expect(reading.articles).toHaveLength(3);
  expect(reading.validators).toEqual({});
});
