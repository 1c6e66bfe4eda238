import fc from "fast-check";
import { expect, test } from "vitest";
import { at, TEST_NOW } from "../../../testing/fixedRecords";
import { SourceFailure } from "../../SourceFailure";
import { readNews } from "../readNews";

const read = async (text, hints = {}) =>
  (await readNews({ url: "https://city.example/list", text }, hints, TEST_NOW)).articles;

test("selectors pick a story's parts among others like them", async () => {
  const html = `<div class="story"><a href="/topic/3">문화와 체육 분야의 모든 소식</a><i>2026-12-01</i>
    <a class="go" href="/story/9"><b>썰매장 개장</b></a><u>2027-01-05</u>
    <q>호수공원 썰매장이 다음 달 말까지 매일 문을 연다.</q></div>`;
  const selectors = { item: ".story", link: ".go", headline: "b", date: "u", summary: "q" };
  expect(await read(html, { selectors })).toMatchObject([
    {
      headline: "썰매장 개장",
      url: "https://city.example/story/9",
      published: { at: at("2027-01-05 00:00") },
      summary: "호수공원 썰매장이 다음 달 말까지 매일 문을 연다.",
    },
  ]);
});

test.each([
  [".absent", /neither a feed nor a list/],
  ["div[", /not a valid CSS selector/],
])("the item selector %s fails with its cause", async (item, cause) => {
  await expect(read("<div>소식</div>", { selectors: { item } })).rejects.toThrow(cause);
});

test.each([
  ["feed", "<rss><channel><item><title>소식</title><link>/1</link>", "</item></channel></rss>"],
  ["board", '<ul><li><a href="/view?no=1">첫 소식</a><i>2027-01-04</i></li><li>', "</li></ul>"],
])("a %s gives sound stories or a named failure, whatever it holds", async (_kind, head, tail) => {
  const pieces = [
    ..."<li>|<tr>|<td>|</a>|<![CDATA[|]]>|&#0;|&amp;|\0|\ud800| |새 소식".split("|"),
    ...['<a href="/view?no=2">', '<a href="http://[">', '<a href="javascript:go(1)">'],
    ...["2027-02-30", "2027.01.05 25:61", "12-30"].flatMap((day) => [
      day,
      `<pubDate>${day}</pubDate>`,
    ]),
    "</item><item><title>둘</title><link>javascript:go()</link>",
  ];
  const middles = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 20, size: "max" });
  const isSound = ({ headline, url, published }) =>
    headline !== "" && /^https?:/.test(url) && Number.isFinite(published?.at ?? 0);
  const holds = (middle) =>
    read(head + middle + tail).then(
      (stories) => stories.every(isSound),
      (error) => error instanceof SourceFailure,
    );
  await fc.assert(fc.asyncProperty(middles, holds), { seed: 7, numRuns: 400 });
});

const rows = (count, row) => Array.from({ length: count }, (_, n) => row(n + 1)).join("");
const entry =
  (path, words, date = "2027-01-04") =>
  (n) =>
    `<li><a href="${path}${n}">${words} ${n}</a> <span>${date}</span></li>`;
const list = (count, ...parts) => `<div><ul>${rows(count, entry(...parts))}</ul></div>`;
const OWN = "한빛시가 오늘 새로 낸 겨울철 보도자료 제목";
const OTHER = "이 페이지의 목록이 아닌 곳에 실린 글의 제목";

test.each([
  ["a shorter list", list(2, "/notice/", OTHER) + list(3, "/press/", OWN)],
  ["a longer list with no dates", list(6, "/notice/", OTHER, "") + list(2, "/press/", OWN)],
  ["nothing, though it has no dates", list(3, "/press/", OWN, "")],
  ["a longer list of short labels", list(5, "/day/", "일정") + list(3, "/press/", OWN)],
  [
    "a shorter list of very long lines",
    list(2, "/notice/", OTHER.repeat(2)) + list(3, "/press/", OWN),
  ],
  [
    "a longer list, where it is the page's table",
    `${list(3, "/notice/", OTHER)}<table>${rows(2, (n) => `<tr><td><a href="/press/${n}">${OWN} ${n}</a><td>2027-01-04`)}</table>`,
  ],
  [
    "a longer list, where its links go on from the page's address",
    list(4, "/notice/", OTHER) + list(2, "/list/", OWN),
  ],
  [
    "more undated links among its own rows",
    `<ul>${rows(3, entry("/tag/", OTHER, ""))}${rows(2, entry("/press/", OWN))}</ul>`,
  ],
])("the page's own list is read beside %s", async (_beside, html) => {
  const headlines = (await read(html)).map(({ headline }) => headline.replace(/ \d$/, ""));
  expect(new Set(headlines)).toEqual(new Set([OWN]));
});

test.each([
  ["one in a sentence", "<p>접수 마감일은 2026-12-20 예정이라고 한다</p><i>01-04</i>"],
  ["an unlabelled one", "<p>2026-12-20</p><p>등록일 <i>2027-01-04</i></p>"],
  ["one with no year", "<p>12-20</p><p>2027-01-04</p>"],
])("the day of posting is told from %s", async (_other, dates) => {
  const html = `<ul>${rows(2, (n) => `<li><a href="/press/${n}">${OWN} ${n}</a>${dates}</li>`)}</ul>`;
  expect((await read(html))[0].published.at).toBe(at("2027-01-04 00:00"));
});
