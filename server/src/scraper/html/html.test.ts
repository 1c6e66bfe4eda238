import { describe, expect, it } from "vitest";
import { linkIdentity, linkOf, resolveLink } from "./links";
import { loadHtml } from "./loadHtml";
import { readPager } from "./pager";
import { cleanText, textOf } from "./text";

const BASE = "https://lib.example/edu/list.do?key=7";

describe("loadHtml", () => {
  it("keeps rows that come without their table", () => {
    expect(loadHtml("<tr><td>a</td><td>b</td></tr>")("tr td")).toHaveLength(2);
  });

  it.each([
    ["nested", "<div>".repeat(100_000), /nests/],
    ["misnested", "<b><div></b>".repeat(50_000), /nests/],
    ["crowded", "<p>".repeat(600_000), /elements/],
  ])("refuses %s markup", (_, markup, reason) => {
    expect(() => loadHtml(markup)).toThrow(reason);
  });
});

describe("text", () => {
  it("is what a reader sees", () => {
    const $ = loadHtml("<p>그림<b>책</b><br>&lt;6세> <초등><script>x()</script></p><p>끝</p>");
    expect(textOf($("body"))).toBe("그림책 <6세> <초등> 끝");
  });

  it("is composed and free of control characters", () => {
    expect(cleanText(` ${"코딩".normalize("NFD")}\0\u200b\u00a0\n교실 `)).toBe("코딩 교실");
  });
});

describe("links", () => {
  it.each([
    ["view.do;jsessionid=A1.node?id=3&utm_source=x", "https://lib.example/edu/view.do?id=3"],
    ["javascript:alert(1)", null],
    ["#none", null],
    ["http://", null],
  ])("resolves %s", (href, link) => {
    expect(resolveLink(href, BASE)).toBe(link);
  });

  it.each([
    [`<a href="#" onclick="show('a b', 7); return false">`, "/edu/view.do?id=a%20b&n=7"],
    [`<a href="javascript:show('1', '2')">`, "/edu/view.do?id=1&n=2"],
    [`<a href="javascript:void(0)" onclick="location.href='/v?id=4'">`, "/v?id=4"],
  ])("follows %s", (markup, path) => {
    const link = loadHtml(markup)("a")[0];
    expect(linkOf(link, BASE, "view.do?id={1}&n={2}")).toBe(`https://lib.example${path}`);
  });

  it("knows a record on any list page", () => {
    expect(linkIdentity("http://www.a.example/v?pageIndex=2&no=5&searchCnd=all&key=1&x=")).toBe(
      linkIdentity("https://a.example/v;jsessionid=9?key=1&no=5#top"),
    );
  });

  it("keeps a key that is named like a search field", () => {
    expect(linkIdentity("https://a.example/v?searchLctreKey=5&searchKey=title")).toBe(
      "a.example/v?searchLctreKey=5",
    );
  });
});

describe("readPager", () => {
  const nextOf = (markup, page = 1) =>
    readPager(loadHtml(markup), { url: BASE, page }).next?.url ?? null;

  it.each(["pageIndex", "currentPageNo", "page", "v_page"])("follows %s", (name) => {
    expect(nextOf(`<b>1</b><a href="?key=7&${name}=2">2</a>`)).toBe(`${BASE}&${name}=2`);
  });

  it("takes a script pager's parameter from its form", () => {
    const markup = `<input name="currentPageNo"><p class="paging"><a href="javascript:go(9)">마지막</a>`;
    expect(nextOf(markup)).toBe(`${BASE}&currentPageNo=2`);
  });

  it("ends on the last page", () => {
    const markup = `<a href="?page=1">1</a><b>2</b><a href="?page=2">다음</a>`;
    expect(nextOf(markup, 2)).toBeNull();
  });

  it("does not take a record's link for a page", () => {
    expect(nextOf(`<a href="view.do?no=9&pageIndex=1">9</a>`)).toBeNull();
  });
});
