import { describe, expect, test } from "vitest";
import { readCanned, tableOf } from "../../../testing/cannedSource";

// Words and shapes that one row alone would misread.

const COURSES = [
  ["도예 교실", "접수", "01-04", "01-08", "02-02", "02-23"],
  ["통기타 입문", "마감", "01-01", "01-03", "01-19", "02-09"],
  ["생활 영어", "예정", "01-11", "01-15", "02-09", "03-02"],
].map(([title, state, opens, closes, first, last], index) => ({
  title,
  state,
  closes: `2027-${closes}`,
  first: `2027-${first}`,
  apply: `2027-${opens} ~ 2027-${closes}`,
  classes: `2027-${first} ~ 2027-${last}`,
  link: `<a href="view.do?no=${410 + index}">${title}</a>`,
}));
const WHOLE = COURSES.map(({ title, closes, first }) => ({
  title,
  applyEnd: `${closes}T14:59:59.999Z`,
  classStart: first,
}));
const WHOLE_DAY = { applyEnd: WHOLE[0].applyEnd };
const NO_DEADLINES = COURSES.map(({ title }) => ({ title, applyEnd: null }));

const read = async (html) =>
  (await readCanned(({ url }) => (/list/.test(url) ? html : undefined))).courses;
const cards = (draw) =>
  `<ul>${COURSES.map((course, index) => `<li>${draw(course, index)}</li>`).join("")}</ul>`;
const periods = ({ apply, classes }) => `<p>접수기간 : ${apply}</p><p>교육기간 : ${classes}</p>`;

describe("a word before a date", () => {
  test.each([
    ["a badge", ({ state, classes }) => `<em>${state}</em><span>${classes}</span>`],
    ["in brackets", ({ state, classes }) => `<p>[${state}] ${classes}</p>`],
    ["plain text", ({ state, classes }) => `<p>${state} ${classes}</p>`],
    ["a button", ({ classes }) => `<button>수강신청</button><span>${classes}</span>`],
  ])("is a state and gives no deadline as %s", async (_shape, draw) => {
    const courses = await read(cards((course) => `${course.link}${draw(course)}<p>20명</p>`));
    expect(courses).toMatchObject(NO_DEADLINES);
    expect(courses[0].sourceState).toBe("open");
  });

  test("is a label when every row has it", async () => {
    const html = cards(
      ({ link, state, apply, classes }) =>
        `${link}<em>${state}</em><p><em>접수</em>${apply}</p><p><em>교육</em>${classes}</p>`,
    );
    expect(await read(html)).toMatchObject(WHOLE);
  });

  test("names the deadline when it is dressed as the other labels are", async () => {
    const html = cards(
      ({ link, closes, first }) =>
        `${link}<p><i>신청마감</i><span>${closes}</span></p><p><i>진행일</i><span>${first}</span></p>`,
    );
    expect(await read(html)).toMatchObject(WHOLE.map((one) => ({ ...one, sourceState: null })));
  });

  test("is the state of a page of closed courses", async () => {
    const html = cards(
      ({ link, first }) => `${link}<i>접수마감</i><span>${first}</span><p><b>정원</b>20명</p>`,
    );
    expect(await read(html)).toMatchObject(
      COURSES.map(() => ({ applyEnd: null, sourceState: "closed" })),
    );
  });
});

test("a period that is named for something else is no deadline, though the states fit it", async () => {
  const html = cards(({ link }) => `${link}<b>접수중</b><p>전시기간 : 2027-01-02 ~ 2027-01-30</p>`);
  expect(await read(html)).toMatchObject(NO_DEADLINES);
});

describe("a table with its headings down the side", () => {
  const line = (heading, draw) =>
    `<tr><th>${heading}</th>${COURSES.map((course, index) => `<td>${draw(course, index)}</td>`).join("")}</tr>`;
  const dates = line("접수기간", ({ apply }) => apply) + line("교육기간", ({ classes }) => classes);

  test.each([
    ["강좌명", ({ link }) => link],
    ["구분", ({ title }) => title],
  ])("has a course in each column under %s", async (corner, draw) => {
    const shared = '<tr><th>정원</th><td colspan="3">12명</td></tr>';
    expect(await read(`<table>${line(corner, draw)}${dates}${shared}</table>`)).toMatchObject(
      WHOLE.map((course) => ({ ...course, capacity: 12 })),
    );
  });

  test("makes no courses of a year's terms", async () => {
    const terms = `<table>${line("구분", (_, index) => `${index + 1}기`)}${dates}</table>`;
    const list = tableOf(["강좌명", "정원"], ["도예 교실", "12명"], ["생활 영어", "20명"]);
    expect(await read(terms + list)).toMatchObject([
      { title: "도예 교실" },
      { title: "생활 영어" },
    ]);
  });
});

test.each([
  ["around its checkbox", ({ title }) => `<label><input type="checkbox"> ${title}</label>`],
  [
    "for its checkbox",
    ({ title }, id) => `<input type="checkbox" id="c${id}"><label for="c${id}">${title}</label>`,
  ],
  [
    "in bold by its class, above a longer line",
    ({ title }, index) =>
      `<p class="font-bold">${title}</p><p>이웃과 함께하는 ${index + 4}주 동안의 특별한 경험</p>`,
  ],
])("a title may stand %s", async (_where, draw) => {
  expect(await read(cards((course, index) => draw(course, index) + periods(course)))).toMatchObject(
    WHOLE,
  );
});

test.each([
  ["참가신청", "open"],
  ["예비접수", "waitlist"],
  ["오픈예정", "upcoming"],
])("an unlabelled %s is a state", async (word, sourceState) => {
  const [course] = await read(cards((one) => `${one.link}${periods(one)}<span>${word}</span>`));
  expect(course).toMatchObject({ title: "도예 교실", sourceState });
});

describe("a deadline is kept right", () => {
  const [{ link, apply, classes }] = COURSES;
  const LATER = "2027-01-18 ~ 2027-01-20";
  const card = (html) => `<ul><li><h3>${link}</h3>${html}<p>정원 12명</p></li></ul>`;
  const HEADINGS = "<tr><th>강좌명</th><th>접수기간</th><th>교육기간</th></tr>";

  test.each([
    [
      "its hour is on the next line",
      card(`<p>접수기간 : ${apply}<br>18:00</p><p>10:00~12:00</p>`),
      { applyEnd: "2027-01-08T09:00:00.000Z" },
    ],
    [
      "a term says only 접수마감",
      card(`<dl><dt><span>접수마감</span></dt><dd>2027-01-08</dd></dl>`),
      WHOLE_DAY,
    ],
    [
      "a link's word stands before the classes",
      card(`<a href="#"><span>수강신청</span></a><span>${classes}</span>`),
      { applyEnd: null },
    ],
    [
      "two ranges share a line",
      card(`<p>접수중</p><p>${apply} ${classes}</p>`),
      { ...WHOLE_DAY, classStart: "2027-02-02" },
    ],
    [
      "another period follows it on a line of its own",
      card(`<p>접수기간 : ${apply}<br>사물함 배정 ${LATER}</p>`),
      { ...WHOLE_DAY, rounds: [] },
    ],
    [
      "a cell says only 기간 again",
      tableOf(["강좌명", "접수기간"], [link, `<b>기간</b> ${apply}`]),
      WHOLE_DAY,
    ],
    [
      "a waiting list is counted beside it",
      card(`<dl><dt>접수기간</dt><dd>${apply}</dd><dt>대기</dt><dd>5명</dd></dl>`),
      { ...WHOLE_DAY, sourceState: null },
    ],
    [
      "a banner above has another",
      `<aside>접수기간 : ${LATER}</aside>${tableOf(["강좌명", "교육기간"], [link, classes])}`,
      { applyEnd: null },
    ],
    [
      "the page states another for courses that have none",
      `<p>접수기간 : ${LATER}</p>${tableOf(["강좌명", "접수기간"], [link, apply])}`,
      { ...WHOLE_DAY, rounds: [] },
    ],
    [
      "a second round has a row of its own",
      `<table>${HEADINGS}<tr><td rowspan="2">${link}</td><td>1차 ${apply}</td><td rowspan="2">${classes}</td></tr><tr><td>2차 ${LATER}</td></tr></table>`,
      { rounds: [WHOLE_DAY, { applyEnd: "2027-01-20T14:59:59.999Z" }] },
    ],
  ])("when %s", async (_when, html, facts) => {
    expect(await read(html)).toMatchObject([{ title: "도예 교실", ...facts }]);
  });
});

test("a series in brackets is part of the title, and no label", async () => {
  const title = "[겨울 독서 프로그램] 이야기 교실";
  const html = cards(
    (course, index) =>
      `<h3><a href="view.do?no=${index}">${index ? course.title : title}</a></h3>${periods(course)}`,
  );
  expect((await read(html))[0].title).toBe(title);
});

test.each([
  [
    "a class marks the title above a longer line",
    ({ title }, index) =>
      `<p class="tit">${title}</p><p>이웃과 함께하는 ${index + 4}주 동안의 특별한 경험</p>`,
  ],
  [
    "only one has a tag before its title",
    ({ title }, index) =>
      `${index ? "" : '<span class="pick">이달의 강좌</span>'}<span class="tit">${title}</span>`,
  ],
  [
    "only one has a badge before its title",
    ({ title }, index) => `${index ? "" : "<b>NEW</b>"}<b>${title}</b>`,
  ],
])("every card has its title when %s", async (_when, draw) => {
  expect(await read(cards((course, index) => draw(course, index) + periods(course)))).toMatchObject(
    WHOLE,
  );
});

test("a card that is marked as the best is no side box", async () => {
  const html = cards((course) => course.link + periods(course)).replace(
    "<li>",
    '<li class="best">',
  );
  expect(await read(html)).toMatchObject(WHOLE);
});

test("a cell of full-width digits is not taken for a blank one", async () => {
  const fullWidth = (text) => text.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]);
  const rows = COURSES.map(({ link, apply, classes }) => [link, fullWidth(apply), classes]);
  expect(await read(tableOf(["강좌명", "접수기간", "교육기간"], ...rows))).toMatchObject(WHOLE);
});
