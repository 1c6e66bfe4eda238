import { describe, expect, test } from "vitest";
import { readCanned, tableOf } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";

const read = (list) => readCanned(({ url }) => (url.endsWith("list.do") ? list : undefined));
const coursesOf = async (list) => (await read(list)).courses;

const APPLY = "2027-01-04 10:00 ~ 2027-01-08 18:00";
const CLASS = "2027-01-12 ~ 2027-01-19";
const EARLY = "2026-12-28 10:00 ~ 2026-12-30 18:00";
const link = (id, title = "도예") => `<a href="view.do?no=${id}">${title}</a>`;
const card = (facts, title = link(7)) => `<li><h3>${title}</h3>${facts}</li>`;
const cards = (...items) => `<ul>${items.join("")}</ul>`;
const row = (headings, cells) => tableOf(["강좌명", ...headings], [link(7), ...cells]);
const DATED = `<p>접수기간 : ${APPLY}</p><p>교육기간 : ${CLASS}</p>`;

test.each([
  [
    "both periods on one line of a cell",
    row(["접수기간/교육기간"], [`<span>${APPLY}</span><span>${CLASS}</span>`]),
  ],
  ["a heading that shares its last word", row(["접수/교육기간"], [`${APPLY}<br>${CLASS}`])],
  [
    "the class period in the heading's brackets",
    row(["접수기간<br>(교육기간)"], [`${APPLY}<br>(${CLASS})`]),
  ],
  [
    "the apply period in the heading's brackets",
    row(["교육기간(접수기간)"], [`${CLASS}<br>(${APPLY})`]),
  ],
  [
    "a third line under two headings",
    row(["접수기간/교육기간"], [`${APPLY}<br>${CLASS}<br>화 10:00~12:00`]),
  ],
  ["labels in square brackets", row(["기간"], [`[접수] ${APPLY}<br>[교육] ${CLASS}`])],
  ["labels with no colon", cards(card(`<p>접수기간 ${APPLY}</p><p>교육기간 ${CLASS}</p>`))],
  [
    "labels spread with spaces",
    cards(card(`<p>접 수 기 간 : ${APPLY}</p><p>교 육 기 간 : ${CLASS}</p>`)),
  ],
  [
    "numbered rounds",
    cards(
      card(
        `<p>1차 접수기간 : ${EARLY}</p><p>2차 접수기간 : ${APPLY}</p><p>교육기간 : ${CLASS}</p>`,
      ),
    ),
  ],
  [
    "a round in each column",
    row(["우선접수기간", "일반접수기간", "교육기간"], [EARLY, APPLY, CLASS]),
  ],
  [
    "an added round",
    cards(
      card(
        `<dl><dt>접수기간</dt><dd>${EARLY}</dd><dt>추가접수기간</dt><dd>${APPLY}</dd><dt>교육기간</dt><dd>${CLASS}</dd></dl>`,
      ),
    ),
  ],
  [
    "a cancelling period first",
    cards(card(`<p>취소 신청기간 : 2027-01-09 ~ 2027-01-11</p>${DATED}`)),
  ],
  [
    "a cancelling period in the cell",
    row(["접수기간", "교육기간"], [`${APPLY}<br>취소 : 2027-01-09 ~ 2027-01-11`, CLASS]),
  ],
  [
    "a posting day headed like a period",
    row(["등록일자", "접수기간", "교육기간"], ["2026-12-01", APPLY, CLASS]),
  ],
  [
    "a struck-out deadline",
    row(["접수기간", "교육기간"], [`<del>2027-01-04 ~ 2027-01-11</del> ${APPLY}`, CLASS]),
  ],
  [
    "a term's column before the title",
    tableOf(["과정", "강좌명", "접수기간", "교육기간"], ["야간", link(7), APPLY, CLASS]),
  ],
  [
    "a title and its teacher",
    tableOf(["강좌명/강사명", "접수기간", "교육기간"], [`${link(7)}<br>외부 강사`, APPLY, CLASS]),
  ],
  [
    "a course on two rows",
    `<table><tr><th rowspan="2">강좌명</th><th>접수기간</th></tr><tr><th>교육기간</th></tr><tr><td rowspan="2">${link(7)}</td><td>${APPLY}</td></tr><tr><td>${CLASS}</td></tr></table>`,
  ],
  [
    "headings over values in a card",
    cards(card(tableOf(["접수기간", "교육기간"], [APPLY, CLASS]))),
  ],
  [
    "two values after one term",
    cards(
      card(
        `<dl><dt>접수기간</dt><dd>${EARLY}</dd><dd>${APPLY}</dd><dt>교육기간</dt><dd>${CLASS}</dd></dl>`,
      ),
    ),
  ],
  [
    "labels as label elements",
    cards(card(`<p><label>접수기간</label>${APPLY}</p><p><label>교육기간</label>${CLASS}</p>`)),
  ],
  [
    "a heading and its cell after a state",
    cards(
      card(`<dl><dt>접수</dt><dd><em>접수중</em> ${APPLY}</dd><dt>교육</dt><dd>${CLASS}</dd></dl>`),
    ),
  ],
  [
    "a notice across the table",
    row(["접수기간", "교육기간"], [APPLY, CLASS]).replace(
      "<tbody>",
      '<tbody><tr><td colspan="3">겨울 학기</td></tr>',
    ),
  ],
])("tells the periods apart with %s", async (_layout, html) => {
  expect(await coursesOf(html)).toMatchObject([
    {
      title: "도예",
      applyEnd: isoAt("2027-01-08 18:00"),
      classStart: "2027-01-12",
      classEnd: "2027-01-19",
    },
  ]);
});

test.each([
  ["신청/모집<br>(예비자)", "3/10<br>(0)"],
  ["정원/신청", "10 / 3"],
  ["모집인원/신청인원", "10명 / 3명"],
  ["정원(신청)", "10 (3)"],
  ["신청/대기/정원", "3 / 0 / 10"],
  ["접수현황", "3/10"],
])("reads the counts under %s", async (heading, counts) => {
  expect(await coursesOf(row(["접수기간", heading], [APPLY, counts]))).toMatchObject([
    { applied: 3, capacity: 10 },
  ]);
});

describe("no course is dropped", () => {
  test.each([
    "프로그램",
    "진로 교육",
    "독서 토론: 대상 도서 읽기",
    "N",
    "접수 대행 실무",
    "더보기 좋은 사진",
  ])("for its title, %s", async (title) => {
    const table = tableOf(["강좌명", "접수기간"], [link(1), APPLY], [link(2, title), APPLY]);
    const list = cards(card(DATED, link(1)), card(DATED, link(2, title)));
    for (const html of [table, list]) {
      expect((await coursesOf(html)).map((course) => course.title)).toEqual(["도예", title]);
    }
  });

  test.each([
    [
      "a title that is a picture",
      tableOf(["강좌명", "접수기간"], [link(1), APPLY], [link(2, '<img alt="요가">'), APPLY]),
    ],
    [
      "a card with no dates yet",
      cards(card(DATED, link(1)), card("<p>접수기간 : </p>", link(2, "요가"))),
    ],
    [
      "one title and no links",
      tableOf(["강좌명", "장소", "접수기간"], ["도예", "본관", APPLY], ["도예", "분관", APPLY]),
    ],
    [
      "one title and one link",
      tableOf(["강좌명", "요일", "접수기간"], [link(1), "화", APPLY], [link(1), "목", APPLY]),
    ],
    [
      "one link and a title that begins another",
      tableOf(["강좌명", "접수기간"], [link(1, "요가 심화"), APPLY], [link(1, "요가"), APPLY]),
    ],
    [
      "script links that differ in a short argument",
      tableOf(
        ["강좌명", "접수기간"],
        ...[1, 2].map((n) => [
          `<a onclick="show('2027', '${n}')">도예</a>`,
          `2027-01-0${n} ~ 2027-01-1${n}`,
        ]),
      ),
    ],
  ])("with %s", async (_what, html) => {
    expect(await coursesOf(html)).toHaveLength(2);
  });
});

test.each([
  [
    "a running number in the link",
    (n) => `<a href="view.do?no=7&rn=${n}&q_currPage=${n}&q_rowPerPage=${n}0">도예</a>`,
  ],
  ["a new-course mark and no link", (n) => `도예${n === 1 ? ' <img alt="새 글">' : ""}`],
  ["a state before the title and no link", (n) => `[${n === 1 ? "접수중" : "마감"}] 도예`],
  [
    "a hidden key and a changed title",
    (n) => `<a href="#">도예 ${n}</a><input type="hidden" name="lectureIdx" value="770">`,
  ],
  ["a data key and a changed title", (n) => `<a href="#" data-idx="770">도예 ${n}</a>`],
])("an id stays the same with %s", async (_what, titleCell) => {
  const idOn = async (n) =>
    (await coursesOf(tableOf(["강좌명", "접수기간"], [titleCell(n), APPLY])))[0].externalId;
  expect(await idOn(2)).toBe(await idOn(1));
});

const HEAD = ["강좌명", "접수기간"];
const saying = (message) =>
  tableOf(HEAD).replace("<tbody>", `<tbody><tr><td colspan="2">${message}</td></tr>`);
const UNKNOWN_LIST = `<div>${[1, 2, 3].map((id) => `<div>${link(id)}<i>${APPLY}</i></div>`).join("")}</div>`;

test.each([
  [
    "an unknown layout beside an empty sidebar",
    `<aside>최근 본 강좌가 없습니다.</aside>${UNKNOWN_LIST}`,
  ],
  [
    "an unknown layout beside an unmarked empty box",
    `<div>등록된 게시물이 없습니다.</div>${UNKNOWN_LIST}`,
  ],
  ["an unknown layout beside an empty table", saying("신청한 강좌가 없습니다.") + UNKNOWN_LIST],
  ["a script's message", '<div id="list"></div><script>show("등록된 강좌가 없습니다.")</script>'],
  ["a hidden message", '<ul id="list"></ul><p style="display: none">등록된 강좌가 없습니다.</p>'],
  [
    "a message in a template",
    '<div id="app"><p v-if="!rows.length">검색 결과가 없습니다.</p></div>',
  ],
  ["an error that mentions data", "<h1>오류</h1><p>요청하신 데이터가 존재하지 않습니다.</p>"],
  ["a missing page", "<p>페이지를 찾을 수 없거나 자료가 없습니다.</p>"],
  [
    "a table that a script fills",
    `${tableOf(HEAD).replace("<tbody>", '<tbody id="rows">')}<script src="list.js"></script>`,
  ],
  ["a table of template marks", tableOf(HEAD, ["{{ row.title }}", "{{ row.period }}"])],
  ["a table that is still searching", saying("조회 중입니다.")],
  ["an empty table under a count", `<p>총 <b>24</b>건</p>${tableOf(HEAD)}`],
  ["a row with no title", tableOf(HEAD, [link(1), APPLY], [link(2, ""), APPLY])],
])("%s is a failure", async (_what, html) => {
  await expect(read(html)).rejects.toMatchObject({
    kind: /script|template/.test(_what) ? "scripted" : "unrecognised",
  });
});

test.each([
  "<p>등록된 교육이 없음</p>",
  "<ul><li>현재 접수 중인 프로그램이 없습니다.</li></ul>",
  `<p>총 0건</p>${saying("조회된 내용이 없습니다.")}<script src="menu.js"></script>`,
  `<nav><a>로그인</a><a>오류 신고</a></nav><p>검색된 강좌가 없습니다.</p><footer>2027-01-06</footer>`,
])("%s is an empty list", async (html) => {
  expect(await coursesOf(html)).toEqual([]);
});

test("warns when no course has a registration period that can be told", async () => {
  const { courses, warnings } = await read(
    tableOf(["강좌명", "접수기간/교육기간"], ["도예", CLASS]),
  );
  expect(courses).toMatchObject([{ applyEnd: null }]);
  expect(warnings).toContainEqual(expect.stringContaining(`Cannot tell whether "${CLASS}"`));
});
