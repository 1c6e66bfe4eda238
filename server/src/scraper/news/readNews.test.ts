import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { at, TEST_NOW } from "../../testing/fixedRecords";
import { rssFeed, tableBoard } from "../../testing/newsPages";
import { decodePage } from "../fetching/decode";
import { readNews } from "./readNews";

const read = async (text, hints = {}) =>
  (await readNews({ url: "https://paper.example/a/list", text }, hints, TEST_NOW)).articles;
const item = async (fields) => (await read(rssFeed([{ title: "제목", link: "/1", ...fields }])))[0];
const LEAD = "한빛시가 호수공원에 눈썰매장을 열고 다음 달까지 매일 운영한다고 밝혔다.";
const TITLE = "한빛시, 호수공원 눈썰매장 개장";

test.each([
  "2026-08-28 14:57:00",
  "Fri, 28 Aug 2026 14:57:00 KST",
  "금, 28 8월 2026 14:57:00 +0900",
  "2026년 8월 28일 (금) 오후 2:57",
  "Fri Aug 28 14:57:00 KST 2026",
  "2026-08-28T05:57:00.000Z",
  "Fri, 28 Aug 2026 01:57:00 EDT",
  "20260828145700",
])("reads the time %s", async (date) => {
  expect((await item({ date })).published).toEqual({ at: at("2026-08-28 14:57"), hasTime: true });
});

test.each([
  ["2026.02.13", "2026-02-13 00:00", false],
  ["26.12.30", "2026-12-30 00:00", false],
  ["12-30", "2026-12-30 00:00", false],
  ["09:15", "2027-01-06 09:15", true],
])("reads the board date %s", async (date, korean, hasTime) => {
  const [story] = await read(tableBoard([{ title: TITLE, link: "view?id=1", date }]));
  expect(story.published).toEqual({ at: at(korean), hasTime });
});

test.each([
  ["&amp;quot;눈&amp;quot; 축제", '"눈" 축제'],
  ["R&D 지원", "R&D 지원"],
  ["눈 축제 [NEW]", "눈 축제"],
  ["&lt;눈보다 귀&gt; 전시", "<눈보다 귀> 전시"],
  ["<![CDATA[<b>눈</b> <AI 교실>]]>", "눈 <AI 교실>"],
])("reads the headline %s", async (title, headline) => {
  expect((await item({ title })).headline).toBe(headline);
});

test.each([
  `[한빛일보 아무개 기자] ${LEAD}`,
  `(한빛=통신) 아무개 기자 = ${LEAD}`,
  `${LEAD} 아무개 기자 desk@paper.example`,
  `${LEAD} (사진=한빛시)`,
  `${LEAD} <저작권자 ⓒ 한빛일보 무단전재 금지>`,
  `${LEAD} 시는 올해에도 안전 요…`,
  `<figure>눈밭의 아이들.</figure><p>- 부제 -</p><p>${LEAD}</p><script>x()</script>`,
])("keeps only the lead of %s", async (text) => {
  expect((await item({ text: `<![CDATA[${text}]]>` })).summary).toBe(LEAD);
});

test("cuts a long description at a sentence", async () => {
  expect((await item({ text: LEAD.repeat(30) })).summary).toBe(Array(4).fill(LEAD).join(" "));
});

test("reads CP949, resolves relative links and drops other schemes", async () => {
  const feed = rssFeed([
    { title: "똠방각하", link: "view?a=1&b=2" },
    { title: "덫", link: "javascript:x()" },
  ]);
  expect(
    await read(decodePage(iconv.encode(feed, "cp949"), { charset: "euc-kr" }).text),
  ).toMatchObject([{ headline: "똠방각하", url: "https://paper.example/a/view?a=1&b=2" }]);
});

test.each([
  `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>${TITLE}</title><link href="/1"/><updated>2027-01-05</updated></entry></feed>`,
  `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>신문</title></channel><item><title>${TITLE}</title><link>/1</link><dc:date>2027-01-05</dc:date></item></rdf:RDF>`,
  `<ul><li><a href="/1"><b class="tit">${TITLE}<i>NEW</i></b><p>${LEAD}</p><span>2027.01.05</span></a></ul><aside><ul><li><a href="/7">많이 본 기사</a> 2027.01.01<li><a href="/8">많이 본 글</a> 2027.01.02</ul></aside>`,
  tableBoard([{ title: TITLE, link: "javascript:open_post('1')", date: "2027-01-05" }]),
])("reads the one story of layout %#", async (page) => {
  expect(await read(page, { linkTemplate: "/{1}" })).toMatchObject([
    { headline: TITLE, url: "https://paper.example/1", published: { at: at("2027-01-05 00:00") } },
  ]);
});

test.each([
  [
    /neither a feed/,
    '<h1>점검 중</h1><p>2027-01-06 09:00 ~ 18:00</p><a href="/notice?id=3">안내</a>',
  ],
  [/linkTemplate/, tableBoard([{ title: TITLE, link: "javascript:go('1')", date: "2027-01-05" }])],
  [/entities/, `<!DOCTYPE rss [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]>${rssFeed([])}`],
  [/malformed/, `<rss version="2.0"><channel>${"<x>".repeat(50_000)}`],
])("fails with %s", async (reason, page) => {
  await expect(read(page)).rejects.toThrow(reason);
});
