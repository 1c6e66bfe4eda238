import fc from "fast-check";
import { expect, test } from "vitest";
import { at, TEST_NOW } from "../../testing/fixedRecords";
import { SourceFailure } from "../SourceFailure";
import { readNews } from "./readNews";

const read = async (text, hints = {}) =>
  (await readNews({ url: "https://city.example/list", text }, hints, TEST_NOW)).stories;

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
