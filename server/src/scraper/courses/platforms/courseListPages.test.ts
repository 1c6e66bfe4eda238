import { describe, expect, test } from "vitest";
import { readCanned, tableOf } from "../../../testing/cannedSource";
import { at, isoAt } from "../../../testing/fixedRecords";

const APPLY = "2027-01-04 10:00 ~ 2027-01-08 18:00";
const HEAD = ["강좌명", "접수기간"];

describe("pagers", () => {
  const LAST = 23;
  const listOn = (page) => tableOf(HEAD, ...(page > LAST ? [] : [[`강좌 ${page}`, APPLY]]));
  const blockOf = (page) => {
    const first = page - ((page - 1) % 10);
    return Array.from({ length: Math.min(10, LAST - first + 1) }, (_, index) => first + index);
  };
  const pager = (page, linkTo, next = "다음") => {
    const block = blockOf(page);
    const links = block.map((n) => (n === page ? `<b>${n}</b>` : linkTo(n, n)));
    return `<div class="paging">${links.join("")}${block.at(-1) < LAST ? linkTo(block.at(-1) + 1, next) : ""}</div>`;
  };
  const site =
    (parameter, pagerOn) =>
    ({ url }) => {
      const page = Number(new URL(url).searchParams.get(parameter) ?? 1);
      return listOn(page) + pagerOn(page);
    };
  const byHref = (name) => (n, text) => `<a href="?${name}=${n}">${text}</a>`;
  const byScript = (n, text) => `<a href="#" onclick="move(${n})">${text}</a>`;

  test.each([
    ["blocks of ten", "page", (page) => pager(page, byHref("page"))],
    [
      "a next block with no words",
      "page",
      (page) => pager(page, byHref("page"), '<i class="arrow"></i>'),
    ],
    [
      "a next block as a picture",
      "page",
      (page) => pager(page, byHref("page"), '<img src="r.gif">'),
    ],
    ["an unusual parameter", "pn", (page) => pager(page, byHref("pn"))],
    [
      "a prefixed parameter",
      "q_currPage",
      (page) => `<input name="q_currPage">${pager(page, byScript)}`,
    ],
    ["a script pager", "pageNo", (page) => `<input name="pageNo">${pager(page, byScript)}`],
    [
      "a script that takes a size first",
      "pageNo",
      (page) =>
        `<input name="pageNo">${pager(page, (n, text) => `<a onclick="move(10, ${n})">${text}</a>`)}`,
    ],
    ["only a next link", "page", (page) => (page < LAST ? byHref("page")(page + 1, "다음") : "")],
    ["a more link", "page", (page) => (page < LAST ? byHref("page")(page + 1, "더보기") : "")],
  ])("follows %s", async (_what, parameter, pagerOn) => {
    expect((await readCanned(site(parameter, pagerOn))).courses).toHaveLength(LAST);
  });

  test("fails when the site ignores the page that its pager offers", async () => {
    await expect(readCanned(() => listOn(1) + pager(1, byScript))).rejects.toThrow(/pageParameter/);
  });

  test("fails when a page that the pager offers is empty", async () => {
    const answer = site("page", (page) => pager(page, byHref("page")));
    const broken = (request) => (request.url.endsWith("=3") ? tableOf(HEAD) : answer(request));
    await expect(readCanned(broken)).rejects.toMatchObject({ kind: "incomplete" });
  });

  test("ends where a next link leads past the last page", async () => {
    const endless = site("page", (page) => byHref("page")(page + 1, "다음"));
    expect((await readCanned(endless)).courses).toHaveLength(LAST);
  });
});

describe("detail pages", () => {
  const list = tableOf(
    ["강좌명", "교육기간"],
    ['<a href="view.do?no=1">도예</a>', "2027-01-12 ~ 2027-01-19"],
  );
  const read = (page, options?) =>
    readCanned(({ url }) => (url.includes("view.do") ? page : list), options);
  const OWN = `<h2>도예</h2><ul><li>접수기간 : ${APPLY}</li><li>대상 : 성인</li><li>분야 : 공예</li></ul>`;
  const OTHER = "2027-02-01 ~ 2027-02-05";
  const otherCard = (id) =>
    `<li><a href="view.do?no=${id}">요가 ${id}</a><dl><dt>접수기간</dt><dd>${OTHER}</dd><dt>수강료</dt><dd>9,000원</dd></dl></li>`;
  const OTHERS = `<h3>함께 보는 강좌</h3><ul>${otherCard(2)}${otherCard(3)}</ul>`;

  test.each([
    ["other courses below", OWN + OTHERS],
    ["other courses above", OTHERS + OWN],
    [
      "a table of other courses",
      OWN +
        tableOf(
          ["강좌명", "접수기간", "수강료"],
          ['<a href="view.do?no=2">요가</a>', OTHER, "9,000원"],
        ),
    ],
    [
      "a menu of labels",
      `<div class="menu"><ul><li><a href="/a">접수기간</a></li><li><a href="/b">수강료</a></li><li><a href="/c">무료 강좌</a></li></ul></div>${OWN}`,
    ],
    [
      "a search form",
      `<form><dl><dt>접수기간</dt><dd><input> ~ <input></dd><dt>수강료</dt><dd><label><input type="radio">무료</label></dd></dl></form>${OWN}`,
    ],
    [
      "a later course named in the description",
      `${OWN}<div><p>심화반 안내</p><p>접수기간 : ${OTHER}</p></div>`,
    ],
    ["headings over values", tableOf(["대상", "접수기간"], ["성인", APPLY])],
  ])("are read with %s", async (_what, page) => {
    expect((await read(page)).courses).toMatchObject([
      { applyEnd: isoAt("2027-01-08 18:00"), audiences: ["adult"], fee: null },
    ]);
  });

  test("that lead back to a list give nothing of its courses", async () => {
    const { courses, warnings } = await read(OTHERS);
    expect(courses).toMatchObject([{ applyEnd: null, fee: null }]);
    expect(warnings).toContainEqual(expect.stringContaining("is not a course's page"));
  });

  test.each([
    [
      "dates without years",
      "<p>접수기간 : 1. 4. ~ 1. 8.</p><p>분야 : 어학</p><p>대상 : 2020년생</p>",
    ],
    [
      "a lottery named in the period",
      `<p>접수기간 : ${APPLY} (추첨)</p><p>정원 : 3/10</p><p>요일 : 화</p>`,
    ],
  ])("with %s give the same facts on later days", async (_what, page) => {
    let known;
    const plain = (request) =>
      request.url.includes("view.do")
        ? page
        : tableOf(["강좌명", "상태"], ['<a href="view.do?no=1">첫걸음</a>', "접수중"]);
    for (const day of ["2027-01-06", "2027-01-20", "2027-11-01", "2028-02-01"]) {
      const { courses } = await readCanned(plain, { known, now: at(`${day} 12:00`) });
      expect(courses).toEqual((known ??= courses));
    }
  });

  test("keep the subject that they gave while they fail, and yield to the list's own", async () => {
    const listed = (subject) =>
      tableOf(
        ["강좌명", "분야", "접수기간"],
        ['<a href="view.do?no=1">첫걸음</a>', subject, APPLY],
      );
    const fieldOf = async (subject, page, known?) =>
      (await readCanned(({ url }) => (url.includes("view.do") ? page : listed(subject)), { known }))
        .courses;
    const known = await fieldOf("", OWN);
    expect(await fieldOf("", undefined, known)).toMatchObject([{ field: "arts" }]);
    expect(await fieldOf("어학", undefined, known)).toMatchObject([{ field: "language" }]);
    expect(await fieldOf("어학", OWN, known)).toMatchObject([{ field: "language" }]);
  });
});
