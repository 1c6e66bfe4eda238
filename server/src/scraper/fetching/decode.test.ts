import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { fetcherForTest } from "../../testing/fetcherForTest";
import { siteForTest } from "../../testing/siteForTest";
import { isKnownEncoding } from "../../config/encodingLabels";
import { decodePage } from "./decode";

// 똠 is in CP949 but not in strict EUC-KR.
const WORDS = "똠얌꿍 만들기";
const cp949 = (text: string) => iconv.encode(text, "cp949");

test.each([
  ["undeclared JSON", `["${WORDS}"]`, Buffer.from, {}],
  ["HTML with a meta charset", `<meta charset="euc-kr"><p>${WORDS}`, cp949, {}],
  ["a feed's XML declaration", `<?xml version="1.0" encoding="EUC-KR"?><a>${WORDS}</a>`, cp949, {}],
  ["a header that says cp949", WORDS, cp949, { charset: "CP949" }],
  ["a header that says ms949", WORDS, cp949, { charset: "MS949" }],
  ["CSV with the source's setting", `제목\r\n${WORDS}`, cp949, { encoding: "cp949" }],
  ["a setting over a wrong header", WORDS, cp949, { charset: "utf-8", encoding: "euc-kr" }],
  ["a header that means nothing", WORDS, Buffer.from, { charset: "none" }],
])("decodes %s", (_name, text, encode, hints) => {
  expect(decodePage((encode as typeof cp949)(text), hints).text).toBe(text);
});

test("a byte-order mark wins over the source's setting, and is dropped", () => {
  expect(decodePage(Buffer.from(`\uFEFF${WORDS}`), { encoding: "cp949" }).text).toBe(WORDS);
});

test("an unknown or undecodable encoding is a named failure", () => {
  expect(["cp949", "UTF8", "korea", "", "iso-2022-kr"].map(isKnownEncoding)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
  expect(() => decodePage(cp949(WORDS), { encoding: "korea" })).toThrow(/"korea" is not a known/);
  expect(() => decodePage(cp949(WORDS), { charset: "iso-2022-kr" })).toThrow(/cannot be read/);
});

const FEED = `\n<?xml version="1.0" encoding="EUC-KR"?><rss><title>${WORDS}</title></rss>`;

test.each([
  ["EUC-KR with a blank line before its declaration", cp949(FEED), "", "cp949"],
  ["EUC-KR labelled UTF-8", cp949(FEED), "; charset=utf-8", "cp949"],
  ["EUC-KR labelled Latin-1", cp949(FEED), "; charset=iso-8859-1", "cp949"],
  ["UTF-8 labelled EUC-KR", Buffer.from(FEED), "; charset=euc-kr", "utf-8"],
  ["UTF-8 labelled Latin-1", Buffer.from(FEED), "; charset=iso-8859-1", "utf-8"],
])("%s fails, and the setting that it names mends it", async (_what, bytes, label, encoding) => {
  const { url } = await siteForTest(
    (_request, response) => void response.setHeader("content-type", `text/xml${label}`).end(bytes),
  );
  await expect(fetcherForTest().open({ url })({ url })).rejects.toMatchObject({
    kind: "encoding",
    message: expect.stringMatching(`"encoding": .*"${encoding}"`),
  });
  expect((await fetcherForTest().open({ url, encoding })({ url })).text).toBe(FEED);
});

test("a replacement mark that the publisher itself printed does not fail its page", () => {
  const text = "<title>시청 \uFFFD 소식</title>";
  expect(decodePage(Buffer.from(text)).text).toBe(text);
});

test("real Latin-1 is read", () => {
  const text = "Ação, größer, «été» ·····";
  expect(decodePage(Buffer.from(text, "latin1"), { charset: "iso-8859-1" }).text).toBe(text);
});

test.each([
  ["utf-8", Buffer.from],
  ["euc-kr", cp949],
])("a letter that the site cut in half is dropped in %s", (charset, encode) => {
  const bytes = Buffer.concat([encode(WORDS).subarray(0, -1), Buffer.from("...")]);
  expect(decodePage(bytes, { charset }).text).toBe("똠얌꿍 만들...");
});
