import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { tableOf } from "../../testing/cannedSource";
import { fetcherForTest } from "../../testing/fetcherForTest";
import { TEST_NOW } from "../../testing/fixedRecords";
import { readLive } from "../../testing/liveSource";
import { siteForTest } from "../../testing/siteForTest";
import { readNews } from "../news/readNews";

const LAST = 12;
const listOn = (page) =>
  tableOf(["강좌명", "접수기간"], [`도예 ${page}반`, "2027-01-04 10:00 ~ 2027-01-08 18:00"]);

/** Blocks of five pages, with a step to the block on either side. */
function linksOn(page, linkTo, [back, forward] = ["이전", "다음"]) {
  const first = page - ((page - 1) % 5);
  const block = [0, 1, 2, 3, 4].map((step) => first + step).filter((n) => n <= LAST);
  return [
    first > 1 ? linkTo(first - 1, back) : "",
    ...block.map((n) => (n === page ? `<span>${n}</span>` : linkTo(n, n))),
    first + 5 <= LAST ? linkTo(first + 5, forward) : "",
  ].join("");
}
const pagerOn = (page, linkTo) => `<div class="paging">${linksOn(page, linkTo)}</div>`;
const byCall = (n, text) => `<a href="#" onclick="turn(${n}); return false;">${text}</a>`;
const hidden = (name, value, id = name) =>
  `<input type="hidden" id="${id}" name="${name}" value="${value}">`;
const FIELDS = `${hidden("token", "t1")}<select name="area"><option value="all"><option value="east" selected></select><input type="checkbox" name="free" value="Y">`;
const form = (attributes, field = hidden("cp", 1)) =>
  `<form ${attributes}>${FIELDS}${field}</form>`;
const script = (body) => `<script>function turn(no) { ${body} }</script>`;

describe("a pager that submits a form", () => {
  const POSTED = 'name="frm" id="frm" method="post" action="/edu/list.do"';
  const INDEX = hidden("pageIndex", 1);
  const VARIANTS = [
    [
      "a second function that submits",
      `${form('id="frm"')}<script>var turn = function (no) { $("#cp").val(no); send(); }
        function send() { $("#frm").attr({ method: "post", action: "list.do" }).submit(); }</script>`,
    ],
    [
      "a field held in a variable",
      form(POSTED, INDEX) + script(`var box = byId("pageIndex"); box.value = no; frm.submit();`),
    ],
    [
      "the form's own fields",
      form(POSTED) + script("document.frm.cp.value = no; document.frm.submit();"),
    ],
    [
      "jQuery, an id and an action",
      form('id="frm" method="post" action="/edu/view.do"', hidden("cp", 1, "at")) +
        script(`$("#at").val(no); // $("#frm").attr("action", "/old.do");
          $("#frm").attr("action", "/edu/list.do;jsessionid=A1").submit();`),
    ],
    [
      "a method set by the script",
      form('name="frm"') +
        script(`var f = document.forms["frm"]; f.elements['cp'].value = no
          f.method = "post"; f.action = "list" + ".do"; f.submit()`),
    ],
    [
      "a selector by name, beside a search form",
      `<form method="post" action="/search.do">${INDEX}</form>${form('id="frm" method="post"')}` +
        script(`if (no) { $("input[name='cp']").val(no); } $('#frm').submit();`),
    ],
    [
      "a function in another file",
      `<form method="post" action="/edu/view.do">${INDEX}</form>${form(POSTED, INDEX)}`,
    ],
    [
      "a function in another file, and a form for two uses",
      form('method="post" action="view.do"', INDEX),
    ],
    [
      "a form between a table's rows",
      `<table><form ${POSTED}><tr><td>${FIELDS}${INDEX}</td></tr></form></table>`,
    ],
    [
      "eGovFrame's links, which also have an address",
      form(POSTED, INDEX) + script("document.frm.pageIndex.value = no; document.frm.submit();"),
      (n, text) => `<a href="?pageIndex=${n}" onclick="turn(${n});return false; ">${text}</a>`,
    ],
    [
      "a script in the link",
      form(POSTED),
      (n, text) =>
        `<a href="javascript:frm.cp.value=${n};frm.submit()" data-page="${n}">${text}</a>`,
    ],
  ];

  test.each(VARIANTS)("is followed with %s", async (_what, markup, linkTo = byCall) => {
    const site = await siteForTest(({ url, form: sent }) => {
      const isSent = url.pathname === "/edu/list.do" && sent.get("token") === "t1";
      const page = isSent ? Number(sent.get("cp") ?? sent.get("pageIndex")) : 1;
      return markup + listOn(page) + pagerOn(page, linkTo);
    });
    expect((await readLive(`${site.url}/edu/list.do`)).courses).toHaveLength(LAST);
    expect(site.requests).toHaveLength(LAST);
    expect(site.requests[1].body).toMatch(/^token=t1&area=east&(?!free)/);
  });

  test.each([
    ["a GET form", form('name="frm"') + script("frm.cp.value = no; frm.submit();")],
    ["an address built by the script", script(`location.href = "list.do?key=7&cp=" + no;`)],
  ])("keeps the list's key with %s", async (_what, markup) => {
    const site = await siteForTest(({ url: { searchParams: query } }) => {
      const page = Number(query.get("cp") ?? 1);
      return query.get("key") === "7" ? markup + listOn(page) + pagerOn(page, byCall) : "";
    });
    expect((await readLive(`${site.url}/list.do?key=7`)).courses).toHaveLength(LAST);
  });

  test("renews a page number that the address also has", async () => {
    const site = await siteForTest(({ url, method }) => {
      const page = method === "POST" ? Number(url.searchParams.get("pageIndex")) : 1;
      return form('method="post"', INDEX) + listOn(page) + pagerOn(page, byCall);
    });
    expect((await readLive(`${site.url}/list.do?pageIndex=1`)).courses).toHaveLength(LAST);
  });

  test("is followed by its submit buttons", async () => {
    const button = (n, text) => `<button name="at" value="${n}">${text}</button>`;
    const site = await siteForTest(({ form: sent }) => {
      const page = Number(sent.get("at") ?? 1);
      return `${listOn(page)}<form method="post">${pagerOn(page, button)}</form>`;
    });
    expect((await readLive(site.url)).courses).toHaveLength(LAST);
  });

  test("sends an EUC-KR page's fields, and keeps its address, in EUC-KR", async () => {
    const site = await siteForTest(({ form: sent }, response) => {
      const page = Number(sent.get("pageIndex") ?? 1);
      const html =
        form('method="post"', hidden("kind", "문화 A&amp;B") + INDEX) +
        listOn(page) +
        pagerOn(page, byCall);
      response
        .setHeader("content-type", "text/html; charset=euc-kr")
        .end(iconv.encode(html, "cp949"));
    });
    await readLive(`${site.url}/list.do?dong=%B9%CC%BB%E7&pageIndex=1`);
    expect(site.requests[1].body).toContain("kind=%B9%AE%C8%AD%20A%26B&pageIndex=2");
    expect(site.requests[1].url.search).toBe("?dong=%B9%CC%BB%E7&pageIndex=2");
  });

  test("fails the read where the site ignores the form", async () => {
    const site = await siteForTest(() => form(POSTED, INDEX) + listOn(1) + pagerOn(1, byCall));
    await expect(readLive(site.url)).rejects.toMatchObject({ kind: "incomplete" });
  });

  test("is followed on a news board", async () => {
    const site = await siteForTest(({ form: sent }) => {
      const page = Number(sent.get("pageIndex") ?? 1);
      const rows = [1, 2, 3].map((n) => [
        `<a href="view.do?nttNo=${page}0${n}">시립도서관, 겨울 독서교실 ${page}-${n}기 운영</a>`,
        "2027-01-05",
      ]);
      return form(POSTED, INDEX) + tableOf(["제목", "작성일"], ...rows) + pagerOn(page, byCall);
    });
    const fetchPage = fetcherForTest().open(site);
    const readBack = { fetchPage, wantsMore: async () => true };
    const { articles } = await readNews(await fetchPage({ url: site.url }), {}, TEST_NOW, readBack);
    expect(articles).toHaveLength(3 * LAST);
  });
});

describe("an ASP.NET pager", () => {
  const postback = (target, argument, text) =>
    `<a href="javascript:__doPostBack('${target}','${argument}')">${text}</a>`;
  const DOTS = ["...", "..."];

  test.each([
    [
      "a grid's page arguments",
      (page) => linksOn(page, (n, text) => postback("grid", `Page$${n}`, text), DOTS),
    ],
    [
      "a target for each link",
      (page) => linksOn(page, (n, text) => postback(`list$c${n}x`, "", text), DOTS),
    ],
    [
      "only a next link",
      (page) =>
        postback("grid", "Page$Prev", "이전") +
        (page < LAST ? postback("grid", "Page$Next", "다음") : ""),
    ],
    [
      "postback options",
      (page) =>
        linksOn(
          page,
          (n, text) =>
            `<a href='javascript:WebForm_DoPostBackWithOptions(new WebForm_PostBackOptions("pager$c${n}x", "", true, "", "", false, true))'>${text}</a>`,
        ),
    ],
  ])("is followed by %s, with each page's view state", async (_what, links) => {
    const site = await siteForTest(({ form: sent }) => {
      const from = Number(sent.get("__VIEWSTATE")?.replace("/w+=", ""));
      const event = `${sent.get("__EVENTTARGET")} ${sent.get("__EVENTARGUMENT")}`;
      const page = from ? Number(/\d+/.exec(event)?.[0] ?? from + 1) : 1;
      const state = hidden("__VIEWSTATE", `/w+=${page}`) + hidden("__EVENTTARGET", "");
      return `<form method="post" action="./List.aspx">${state}${listOn(page)}<div>${links(page)}</div></form>`;
    });
    expect((await readLive(`${site.url}/List.aspx`)).courses).toHaveLength(LAST);
    expect(site.requests).toHaveLength(LAST);
  });
});
