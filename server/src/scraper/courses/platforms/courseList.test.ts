import { describe, expect, test } from "vitest";
import { MAINTENANCE_PAGE, readCanned, tableOf } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";

const read = async (list, options?) =>
  (await readCanned(({ url }) => (url.endsWith("list.do") ? list : undefined), options)).courses;

const LINK =
  '<a href="view.do;jsessionid=A1?no=7&amp;pageIndex=2&amp;searchCnd=all">도예 &lt;초급&gt;</a>';
const APPLY = "2027-01-04 10:00 ~ 2027-01-08 18:00";
const CLASS = "2027-01-12 ~ 2027-01-19";

test("reads every field of a labelled table", async () => {
  const courses = await read(
    tableOf(
      [
        "번호",
        "분야",
        "강좌명",
        "대상",
        "접수기간",
        "교육기간",
        "요일",
        "시간",
        "장소",
        "수강료",
        "신청/정원",
        "선정방법",
        "상태",
      ],
      [
        "1",
        "공예",
        `${LINK} <span class="new">NEW</span>`,
        "초등 1~3학년",
        APPLY,
        CLASS,
        "화",
        "10:00~12:00",
        "공방",
        "5,000원",
        "4 / 12",
        "추첨",
        '<img alt="접수중">',
      ],
    ),
  );
  expect(courses).toMatchObject([
    {
      externalId: "/view.do?no=7",
      title: "도예 <초급>",
      audiences: ["elementary"],
      audienceText: "초등 1~3학년",
      field: "arts",
      fee: 5000,
      feeText: "5,000원",
      capacity: 12,
      applied: 4,
      selection: "lottery",
      applyStart: isoAt("2027-01-04 10:00"),
      applyStartHasTime: true,
      applyEnd: isoAt("2027-01-08 18:00"),
      applyEndHasTime: true,
      classStart: "2027-01-12",
      classEnd: "2027-01-19",
      sessions: ["2027-01-12", "2027-01-19"].map((date) => ({
        date,
        start: "10:00",
        end: "12:00",
      })),
      scheduleText: "화 10:00~12:00",
      venue: "공방",
      applyUrl: "https://library.example/view.do?no=7",
      sourceState: "open",
    },
  ]);
});

const SEARCH_FORM =
  '<form><dl><dt>접수기간</dt><dd><input name="from"> ~ <input name="to"></dd></dl></form>';
const MENU = '<div><a href="/">처음</a><a href="/apply">수강신청</a><h2>문화강좌</h2></div>';
const CARD = `<li><h3>${LINK}</h3><p>접수기간 : ${APPLY}<br>교육기간 : ${CLASS}</p></li>`;

test.each([
  [
    "the periods in the other order",
    tableOf(["교육 기간", "프로그램명", "신청 기간"], [CLASS, LINK, APPLY]),
  ],
  [
    "two periods in one column",
    tableOf(
      ["강좌명", "접수기간<br>교육기간"],
      [LINK, `${APPLY.replace("~", "<br>~")}<br>${CLASS}`],
    ),
  ],
  [
    "labels inside one column",
    tableOf(["강좌명", "기간"], [LINK, `<p>교육 : ${CLASS}</p><p>접수 : ${APPLY}</p>`]),
  ],
  [
    "facts under the title",
    tableOf(
      ["강좌정보", "상태"],
      [
        `${LINK}<ul><li><b>접수기간</b> ${APPLY}</li><li><b>운영기간</b> ${CLASS}</li></ul>`,
        "접수중",
      ],
    ),
  ],
  [
    "headings repeated in the cells",
    tableOf(
      ["강좌명", "접수기간", "교육기간"],
      [
        `<span>강좌명</span>${LINK}`,
        `<span>접수기간</span>${APPLY}`,
        `<span>교육기간</span>${CLASS}`,
      ],
    ),
  ],
  [
    "two rows of headings",
    `<table><thead><tr><th rowspan="2">강좌명</th><th colspan="2">기간</th></tr><tr><th>접수</th><th>교육</th></tr></thead><tr><td>${LINK}</td><td>${APPLY}</td><td>${CLASS}</td></tr></table>`,
  ],
  [
    "plain cells as headings",
    `<table><tr><td>강좌명</td><td>접수기간</td><td>교육기간</td></tr><tr><td>${LINK}</td><td>${APPLY}</td><td>${CLASS}</td></tr></table>`,
  ],
  [
    "start and end columns",
    tableOf(
      ["강좌명", "접수시작일", "접수마감일", "개강일", "종강일"],
      [LINK, ...APPLY.split(" ~ "), ...CLASS.split(" ~ ")],
    ),
  ],
  ["a card among menus", `${MENU}${SEARCH_FORM}<ul>${CARD}</ul>`],
  ["cards shown twice", `<ul class="pc">${CARD}</ul><ul class="mobile">${CARD}</ul>`],
  [
    "a table and its cards",
    `${tableOf(["강좌명", "접수기간", "교육기간"], [LINK, APPLY, CLASS])}<ul>${CARD}</ul>`,
  ],
  [
    "one line of labels",
    `<div><p class="tit">${LINK}</p><p>강사 : 외부 | 접수 : ${APPLY} | 일정 : ${CLASS} | 문의 : 2층</p></div>`,
  ],
  [
    "a definition list",
    `<div><strong>${LINK}</strong><dl><dt>교육기간</dt><dd>${CLASS}</dd><dt>접수기간</dt><dd>${APPLY}</dd></dl></div>`,
  ],
  [
    "a small table for each course",
    `<table><tr><th>강좌명</th><td>${LINK}</td></tr><tr><th>접수기간</th><td>${APPLY}</td><th>교육기간</th><td>${CLASS}</td></tr></table>`,
  ],
  [
    "labels in blocks of their own",
    `<article><h4>${LINK}</h4><div><div>접수기간</div><div>${APPLY}</div></div><div><div>교육기간</div><div>${CLASS}</div></div></article>`,
  ],
])("reads %s", async (_layout, html) => {
  expect(await read(html)).toMatchObject([
    {
      externalId: "/view.do?no=7",
      title: "도예 <초급>",
      applyStart: isoAt("2027-01-04 10:00"),
      applyEnd: isoAt("2027-01-08 18:00"),
      classStart: "2027-01-12",
      classEnd: "2027-01-19",
    },
  ]);
});

describe("a source's own keys", () => {
  const columns = ["skip", "title", "classPeriod", "applyPeriod"];

  test("pinned columns overrule the headings", async () => {
    const html = tableOf(["가", "나", "다", "라"], ["1", LINK, CLASS, APPLY]);
    expect(await read(html, { columns, idParameter: "no" })).toMatchObject([
      { externalId: "7", applyEnd: isoAt("2027-01-08 18:00") },
    ]);
  });

  test.each([
    ["another table of their width", tableOf(["가", "나", "다", "라"], ["1", "2", "3", "4"])],
    ["a table of another width", tableOf(["가", "나", "다"], [LINK, CLASS, APPLY])],
  ])("pinned columns do not read %s", async (_what, html) => {
    await expect(read(html, { columns })).rejects.toMatchObject({ kind: "unrecognised" });
  });

  test("selectors read a list that has no labels", async () => {
    const html = `<div class="course"><i>${LINK}</i><u>${APPLY}</u></div>`;
    const selectors = { item: ".course", title: "i", applyPeriod: "u" };
    expect(await read(html, { selectors })).toMatchObject([
      { title: "도예 <초급>", applyEnd: isoAt("2027-01-08 18:00") },
    ]);
  });

  test("a script link gives the id, and with a template the address", async () => {
    const html = tableOf(
      ["강좌명", "접수기간"],
      [`<a href="#" onclick="show('5120', '2')">도예</a>`, APPLY],
    );
    expect(await read(html)).toMatchObject([
      { externalId: "5120", applyUrl: "https://library.example/list.do" },
    ]);
    expect(await read(html, { linkTemplate: "view.do?no={id}" })).toMatchObject([
      { applyUrl: "https://library.example/view.do?no=5120" },
    ]);
  });
});

test("courses with no link, or one link between them, keep their ids in any order", async () => {
  const rows = ["도예", "요가", '<a href="apply.do">서예</a>', '<a href="apply.do">합창</a>'].map(
    (title) => [title, APPLY],
  );
  const idsOf = async (list) =>
    (await read(tableOf(["강좌명", "접수기간"], ...list))).map(({ externalId }) => externalId);
  const ids = await idsOf(rows);
  expect(new Set(ids).size).toBe(4);
  expect(await idsOf(rows.toReversed())).toEqual(ids.toReversed());
});

test("an unreadable deadline is null and reported", async () => {
  const list = tableOf(["강좌명", "접수기간"], ["도예", "2027-01-04 ~ 2027-02-31"]);
  const { courses, warnings } = await readCanned(() => list);
  expect(courses[0].applyEnd).toBeNull();
  expect(warnings).toEqual([expect.stringContaining("2027-02-31")]);
});

test.each([
  ["a table with no rows", tableOf(["강좌명", "접수기간"])],
  [
    "a table that says so",
    '<table><tr><th>강좌명</th><th>접수기간</th></tr><tr><td colspan="2">결과 없음</td></tr></table>',
  ],
  ["a list that says so", `${MENU}${SEARCH_FORM}<p>등록된 강좌가 없습니다.</p>`],
])("%s is an empty list", async (_what, html) => {
  expect(await read(html)).toEqual([]);
});

test.each([
  ["a blank page", ""],
  ["a maintenance page", MAINTENANCE_PAGE],
  ["a page of menus", MENU + SEARCH_FORM],
  ["a notice board", tableOf(["번호", "제목", "작성일"], ["1", LINK, "2027-01-04"])],
  [
    "an error inside the table",
    '<table><tr><th>강좌명</th><th>접수기간</th></tr><tr><td colspan="2">오류가 발생했습니다</td></tr></table>',
  ],
  [
    "a page that was cut off",
    `${tableOf(["강좌명", "접수기간", "상태"], [LINK, APPLY, "접수중"]).replace("</tbody></table>", "")}<tr><td>요가<td>2027-01`,
  ],
])("%s is a failure", async (_what, html) => {
  await expect(read(html)).rejects.toMatchObject({ kind: "unrecognised" });
});
