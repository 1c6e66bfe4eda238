import { join } from "node:path";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { folderForTest } from "../testing/folderForTest";
import { loadCity } from "./city";
import { SetupError } from "./SetupError";

const library = { id: "a", name: "도서관", kind: "library", url: "https://library.example/list" };
const paper = { id: "p", name: "신문", source: "localPaper", url: "https://paper.example/rss" };
const cityText = (keys = {}) =>
  JSON.stringify({ name: "한빛", institutions: [library], ...keys }, null, 2);
const load = (content: string | Uint8Array) =>
  loadCity(join(folderForTest({ "city.json": content }), "city.json"));

test("shipped cities load by name, and only one is the sample", () => {
  expect(loadCity("sample")).toMatchObject({ sample: true, requestGapMs: 0 });
  expect(loadCity("hanam")).toMatchObject({ sample: false, market: { testPayments: false } });
  expect(() => loadCity("atlantis")).toThrow(/"atlantis".*neither a shipped city nor a file/);
});

test("a byte-order mark and CRLF change nothing, and the defaults are polite", () => {
  const { folder: _folder, ...clean } = load(cityText());
  expect(clean).toMatchObject({ requestGapMs: 1000, institutions: [{ reader: "course-list" }] });
  expect(load(`\uFEFF${cityText().replaceAll("\n", "\r\n")}`)).toMatchObject(clean);
});

test.each([
  ["name", { name: " " }],
  ["requestGapMs", { requestGapMs: -1 }],
  ["institutions[0].kind", { institutions: [{ ...library, kind: "museum" }] }],
  ["institutions[0].url", { institutions: [{ ...library, url: "library.example/list" }] }],
  ["institutions[0].reader", { institutions: [{ ...library, reader: "guess" }] }],
  ["institutions[0].encoding", { institutions: [{ ...library, encoding: "hangul" }] }],
  ["institutions[1].id", { institutions: [library, library] }],
  ["news[0].url", { news: [{ ...paper, url: "file:///feed.xml" }] }],
  ["news[0]", { news: [{ ...paper, includes: ["한빛"] }] }],
])("a mistake at %s is named with the file and that path", (path, keys) => {
  const attempt = () => load(cityText(keys));
  expect(attempt).toThrow(SetupError);
  expect(attempt).toThrow("city.json has a mistake");
  expect(attempt).toThrow(`at ${path}`);
});

test.each([
  ["a trailing comma", '{ "name": "한빛", }'],
  ["CP949 text", iconv.encode(cityText(), "cp949")],
])("a file with %s is refused by name", (_name, content) => {
  expect(() => load(content)).toThrow(/Cannot read .*city.json as UTF-8 JSON/);
});

const TERMS = "# 1. 서비스\n\n똠얌 강좌도 보여 줍니다.";
const withTerms = (save: (text: string) => Uint8Array, terms = save(`${TERMS}\n`)) => {
  const city = save(cityText({ operator: { terms: "약관.txt" } }));
  return loadCity(join(folderForTest({ "city.json": city, "약관.txt": terms }), "city.json"));
};

test.each(["utf8", "utf16le", "utf16be"])(
  "files that Notepad saved as %s read the same",
  (name) => {
    const save = (text) => iconv.encode(text.replaceAll("\n", "\r\n"), name, { addBOM: true });
    expect(withTerms(save)).toMatchObject({ name: "한빛", policies: { terms: TERMS } });
  },
);

test("a policy that is ANSI, empty or missing is refused with its key and the cause", () => {
  const ansi = iconv.encode(TERMS, "cp949");
  expect(() => withTerms(Buffer.from, ansi)).toThrow(/operator.terms.*Save it again as UTF-8/);
  expect(() => withTerms(Buffer.from, Buffer.from("\r\n"))).toThrow(/operator.terms.*empty/);
  expect(() => load(cityText({ operator: { terms: "gone.txt" } }))).toThrow(/terms.*gone.txt/);
});
