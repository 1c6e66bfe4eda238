import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { decodePage, isKnownEncoding } from "./decode";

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
  expect(decodePage((encode as typeof cp949)(text), hints)).toBe(text);
});

test("a byte-order mark wins over the source's setting, and is dropped", () => {
  expect(decodePage(Buffer.from(`\uFEFF${WORDS}`), { encoding: "cp949" })).toBe(WORDS);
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
