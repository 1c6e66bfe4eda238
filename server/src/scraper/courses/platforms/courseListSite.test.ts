import { describe, expect, test } from "vitest";
import { institutionSourceSchema } from "../../../config/institutionSource";
import { tableOf } from "../../../testing/cannedSource";
import { fetcherForTest } from "../../../testing/fetcherForTest";
import { at, isoAt } from "../../../testing/fixedRecords";
import { siteForTest } from "../../../testing/siteForTest";
import { readCourses } from "../readCourses";

async function read(list, { page = undefined, ...keys } = {}) {
  const site = await siteForTest(({ url }, response) =>
    url.pathname === "/list" ? list : (page ?? response.writeHead(404).end()),
  );
  const source = institutionSourceSchema.parse({
    id: "a",
    name: "시험",
    kind: "library",
    url: `${site.url}/list`,
    ...keys,
  });
  const fetchPage = fetcherForTest().open(source);
  return readCourses(source, { fetchPage, now: at("2027-01-06 12:00"), known: new Map() });
}
const first = async (list, options?) => (await read(list, options)).courses[0];

const APPLY = "2027-01-04 ~ 2027-01-08";
const CLASS = "2027-02-02 ~ 2027-02-23";
const END_OF_8TH = "2027-01-08T14:59:59.999Z";
const link = (id, title) => `<a href="/view?no=${id}">${title}</a>`;
const cards = (...items) => `<ul>${items.map((item) => `<li>${item}</li>`).join("")}</ul>`;
const card = (...lines) => cards(`<h3>${link(1, "도예")}</h3><p>${lines.join("</p><p>")}</p>`);
const row = (headings, cells) => tableOf(["강좌명", ...headings], [link(1, "도예"), ...cells]);

describe("hours", () => {
  test.each([
    [
      "beside the period",
      card(`교육기간 : ${CLASS}`, "접수기간 : 01.04 ~ 01.08", "시간 : 10:00 ~ 17:00"),
    ],
    [
      "beside each period",
      card(
        `접수기간 : ${APPLY}`,
        "시간 : 14:00 ~ 17:00",
        `교육기간 : ${CLASS}`,
        "시간 : 10:00 ~ 12:00",
      ),
    ],
    ["under the period", row(["접수기간"], [`${APPLY}<br>15:00 ~ 17:00`])],
    ["in the next column", row(["접수기간", "시간"], [APPLY, "평일 09:00~17:00"])],
    [
      "labelled apart",
      card("접수시간 : 15:00~17:00", `교육기간 : ${CLASS}`, `접수기간 : ${APPLY}`),
    ],
    ["after a slash", row(["접수기간"], ["2027.01.04 / 09:00<br>~ 2027.01.08 / 17:00"])],
  ])("%s close the registration", async (_where, html) => {
    expect(await first(html)).toMatchObject({ applyEnd: isoAt("2027-01-08 17:00") });
  });

  test.each(["화 10:00 ~ 17:00", "10:00 ~ 12:00"])("%s are a class's", async (hours) => {
    const course = await first(row(["교육기간", "접수기간", "시간"], [CLASS, APPLY, hours]));
    expect(course).toMatchObject({ applyEnd: END_OF_8TH, scheduleText: hours });
  });
});

test.each([
  ["lines", card("우선 접수 : 2026-12-28 ~ 2026-12-30", `2차 접수기간 : ${APPLY}`)],
  ["columns", row(["우선접수", "2차 접수"], ["2026-12-28 ~ 2026-12-30", APPLY])],
  ["one cell", row(["접수기간"], [`우선 2026-12-28 ~ 2026-12-30<br>2차 ${APPLY}`])],
])("rounds in %s keep their names", async (_where, html) => {
  expect((await first(html)).rounds).toMatchObject([
    { label: expect.stringContaining("우선"), applyEnd: "2026-12-30T14:59:59.999Z" },
    { label: expect.stringContaining("2차"), applyEnd: END_OF_8TH },
  ]);
});

describe("a range with no label", () => {
  const bare = (state, ...ranges) => card(state, "12명", ...ranges);

  test.each([
    ["the state fits", bare("접수중", APPLY)],
    ["it comes before another", bare("접수마감", CLASS, APPLY)],
    ["the classes are labelled", bare("성인", APPLY, `교육기간 : ${CLASS}`)],
    ["a word after it says so", bare("성인", `${APPLY} (접수)`)],
    ["it is called only a period, and the state fits", bare("접수중", `기간 : ${APPLY}`)],
    [
      "it is stated above the list",
      `<p>접수기간 : ${APPLY}</p>${row(["교육기간", "상태"], [CLASS, "접수중"])}`,
    ],
  ])("is the registration when %s", async (_when, html) => {
    expect(await first(html)).toMatchObject({ applyEnd: END_OF_8TH });
  });

  test.each([
    ["the state cannot be its own", bare("접수중", CLASS)],
    ["it is called only a period", bare("성인", `기간 : ${APPLY}`)],
    ["it is called a schedule", bare("접수중", `일정 : ${APPLY}`)],
    ["it has a weekday and hours", bare("접수중", APPLY, "화 10:00~12:00")],
    ["it lasts for months", bare("접수중", "2027-01-04 ~ 2027-11-30")],
    [
      "it is another list's",
      row(["교육기간"], [CLASS]).replace(
        "<table>",
        `${tableOf(["강좌명", "접수기간"], [link(2, "요가"), APPLY])}<table>`,
      ),
    ],
    ["it is one day", bare("접수중", "2027-01-06", `교육기간 : ${CLASS}`)],
    [
      "it is stated above rows that it does not fit",
      `<p>접수기간 : 2026-12-01 ~ 2026-12-09</p>${row(["교육기간", "상태"], [CLASS, "접수중"])}`,
    ],
  ])("is no deadline when %s", async (_when, html) => {
    expect((await read(html)).courses.at(-1)).toMatchObject({ title: "도예", applyEnd: null });
  });

  test.each([
    ["it is called only a period", bare("성인", `기간 : ${CLASS}`)],
    ["the registration is labelled", bare("성인", CLASS, "접수기간 : 2027-01-04 ~ 2027-03-20")],
  ])("is the class period when %s", async (_when, html) => {
    expect(await first(html)).toMatchObject({ classStart: "2027-02-02" });
  });

  test("is left out with a warning when the order and the states disagree", async () => {
    const { courses, warnings } = await read(bare("접수중", "2026-12-20 ~ 2026-12-24", APPLY));
    expect(courses).toMatchObject([{ applyEnd: null, classStart: null }]);
    expect(warnings).toContainEqual(expect.stringContaining("Cannot tell whether"));
  });
});

describe("a card with no recognised title", () => {
  const facts = `<p>새솔 배움터</p><p>접수기간 : ${APPLY}</p>`;
  const among = (odd) =>
    cards(
      `<h3>${link(1, "도예")}</h3>${facts}`,
      odd + facts,
      `<h3>${link(3, "서예")}</h3>${facts}`,
    );

  test.each(["<h3>요가</h3>", "<span>요가</span>", `<h3>${link(2, '<img alt="요가">')}</h3>`])(
    "is kept as %s",
    async (odd) => {
      expect((await read(among(odd))).courses.map(({ title }) => title)).toEqual([
        "도예",
        "요가",
        "서예",
      ]);
    },
  );

  test("fails the read though it has no dates", async () => {
    const html = tableOf(
      ["강좌명", "정원", "상태"],
      ["도예", "12", "접수중"],
      ["", "10", "접수중"],
    );
    await expect(read(html)).rejects.toThrow(/no title/);
  });

  test("fails the read when it has no name at all", async () => {
    await expect(read(among(`<h3>${link(2, '<img src="a.png">')}</h3>`))).rejects.toThrow(
      /no title/,
    );
  });
});

describe("a page that says 검색 결과가 없습니다", () => {
  const SAYS = "검색 결과가 없습니다.";

  test.each([
    `<p>${SAYS}</p>`,
    `<h1>한빛시</h1><form><input name="q"></form><div class="no-result">${SAYS}</div>`,
    `<h1>접근이 차단되었습니다</h1><ul><li>${SAYS}</li></ul>`,
  ])("is a failure as %s", async (html) => {
    await expect(read(html)).rejects.toMatchObject({ kind: "unrecognised" });
  });

  test.each([
    tableOf(["강좌명", "접수기간"], [SAYS]),
    tableOf(["강좌명", "접수기간", "상태"], [SAYS, "", ""]),
    `<ul class="cards"><li>${SAYS}</li></ul>`,
    `<p>총 0건</p><p>${SAYS}</p>`,
  ])("is an empty list as %s", async (html) => {
    expect((await read(html)).courses).toEqual([]);
  });
});

test.each([
  ["an inline style", "", 'style="color: red; DISPLAY : none"', ""],
  ["the hidden attribute", "", "hidden", ""],
  [
    "a style sheet",
    "/* a } */ p, .off { color: red; display: none !important }",
    'class="off"',
    "",
  ],
  [
    "a rule that another overrules",
    ".on.badge { display: inline } .badge { display: none }",
    'class="badge"',
    'class="badge on"',
  ],
  [
    "a rule beside one for narrow screens",
    "@media (max-width: 600px) { .pc { display: none } } .off { visibility: hidden }",
    'class="off"',
    'class="pc"',
  ],
  ["a class of an outside style sheet", "", 'class="hidden"', ""],
])("a badge hidden by %s is ignored", async (_how, sheet, hidden, shown) => {
  const badges = `<span ${hidden}>접수중</span><span ${shown}>마감</span>`;
  const html = `<style>${sheet}</style>${row(["접수기간", "상태"], [APPLY, badges])}`;
  expect(await first(html)).toMatchObject({ sourceState: "closed" });
});

test("courses in a closed tab are read", async () => {
  const html = `${card(`접수기간 : ${APPLY}`)}<div hidden>${cards(`<h3>${link(2, "요가")}</h3><p>접수기간 : ${APPLY}</p>`)}</div>`;
  expect((await read(html)).courses).toMatchObject([{ title: "도예" }, { title: "요가" }]);
});

test.each([
  ["<b>교육중</b><b>접수중</b>", "open"],
  ["<a>수강신청</a><b>접수예정</b>", "upcoming"],
  ["<b>접수마감</b><b>폐강</b>", "cancelled"],
  ["정기접수 모집중", "open"],
])("of %s the registration's state is %s", async (badges, sourceState) => {
  expect(await first(row(["접수기간", "상태"], [APPLY, badges]))).toMatchObject({ sourceState });
});

test.each([
  ["신청/정원", "접수 : 3명 대기 : 1명 / 10명"],
  ["신청 정원", "3<br>10"],
  ["신청/정원", "현재 모두 3 / 10"],
  ["현황", "정원 10명 신청 3명"],
])("under %s, %s is 3 of 10", async (heading, counts) => {
  expect(await first(row(["접수기간", heading], [APPLY, counts]))).toMatchObject({
    applied: 3,
    capacity: 10,
  });
});

test.each([
  '<div id="app"></div><script src="app.js"></script>',
  '<h1>강좌</h1><ul class="list"></ul><script>fetch("/api/courses")</script>',
])("a list drawn by script says so, and names the reader for it: %s", async (html) => {
  await expect(read(html)).rejects.toMatchObject({
    kind: "scripted",
    message: expect.stringContaining("json-list"),
  });
});

test("a selector that is not CSS is named", async () => {
  await expect(read(card(APPLY), { selectors: { fee: "td:nth(" } })).rejects.toMatchObject({
    kind: "settings",
    message: expect.stringContaining('"fee"'),
  });
});

describe("a course's own page", () => {
  const list = row(["교육기간"], [CLASS]);
  const ABOUT = "물레를 처음 만지는 분과 함께 흙을 고르고 그릇 두 점을 빚어 굽습니다.";
  const around = (content) =>
    `<header><p>문의 : 031-000-1111</p></header><h2>도예</h2>${content}<footer>전화번호 031-000-2222</footer>`;

  test.each([
    [
      "a table",
      `<table><tr><th>접수기간</th><td>${APPLY}</td><th>접수시간</th><td>09:00~17:00</td></tr><tr><th>신청자격</th><td>한빛시에 사는 성인</td><th>문의전화</th><td>031-000-3333</td></tr><tr><th>준비물</th><td>앞치마</td></tr><tr><th>강좌소개</th><td><p>${ABOUT}</p></td></tr></table>`,
    ],
    [
      "running text",
      `<div><p>${ABOUT}</p>○ 접수 : ${APPLY}<br>○ 시간 : 09:00~17:00<br>○ 참가 자격 : 한빛시에 사는 성인<br>○ 준 비 물 : 앞치마<br>○ 문의 : 031-000-3333</div>`,
    ],
    [
      "sections",
      `<dl><dt>신청기간</dt><dd>${APPLY} 09:00~17:00</dd><dt>연락처</dt><dd><a href="tel:0310003333">031-000-3333</a></dd></dl><h4>교육 내용</h4><div>${ABOUT}</div><h4>준비물</h4><p>앞치마</p><h4>지원 자격</h4><ul><li>한빛시에 사는 성인</li></ul>`,
    ],
  ])("gives its deadline and its notes from %s", async (_shape, content) => {
    expect(await first(list, { page: around(content) })).toMatchObject({
      applyEnd: isoAt("2027-01-08 17:00"),
      description: ABOUT,
      phone: "031-000-3333",
      materials: "앞치마",
      eligibility: "한빛시에 사는 성인",
    });
  });
});

test("a list whose counts end in zero gives the capacity first", async () => {
  const html = tableOf(["강좌명", "정원"], ["도예", "20 / 0"], ["요가", "10 / 3"]);
  expect((await read(html)).courses).toMatchObject([
    { capacity: 20 },
    { capacity: 10, applied: 3 },
  ]);
});

test("a price that was struck out for another is gone", async () => {
  const html = row(["접수기간", "수강료"], [APPLY, "<del>20,000원</del> 10,000원"]);
  expect(await first(html)).toMatchObject({ fee: 10_000 });
});

test.each([
  ["a word before it", row(["접수", "교육"], [`인터넷<br>${APPLY}`, CLASS])],
  ["a badge like a label", card(`<i class="state">접수</i><i>${CLASS}</i><i>${APPLY}</i>`, "12명")],
  [
    "an earlier round",
    row(["접수기간/교육기간"], [`1차 2026-12-28 ~ 2026-12-30<br>2차 ${APPLY}<br>${CLASS}`]),
  ],
])("the registration is told from the classes despite %s", async (_what, html) => {
  const { warnings, courses } = await read(html, { page: "<p>대상 : 성인</p><p>장소 : 공방</p>" });
  expect(courses).toMatchObject([{ applyEnd: END_OF_8TH, classStart: "2027-02-02" }]);
  expect(warnings).toEqual([]);
});

describe("the title", () => {
  const DATED = `<p>접수기간 : ${APPLY}</p>`;
  const BY = ["한빛 생활문화 강사단 연합", "새솔 마을 배움 협동조합"];
  const two = (draw) =>
    cards(...["도예", "요가"].map((title, index) => draw(title, BY[index], index) + DATED));
  const twoRows = (headings, draw) =>
    tableOf(
      [...headings, "접수기간"],
      ...["도예", "요가"].map((title, index) => [...draw(title, BY[index]), APPLY]),
    );

  test.each([
    ["is labelled", twoRows(["주관", "교육명"], (title, by) => [link(by, by), title])],
    ["is labelled as a course's", twoRows(["과정명", "강좌명"], (title, by) => [by, title])],
    ["stands under a word for courses", twoRows(["주관", "프로그램"], (title, by) => [by, title])],
    ["has no other label", two((title, by) => `<p>${title}</p><p>강사 : ${link(by, by)}</p>`)],
    ["is linked", two((title, by) => `<p>${by}</p><p>${link(title, title)}</p>`)],
    ["is a heading", two((title, by) => `<p>${by}</p><h4>${title}</h4>`)],
    ["is stressed", two((title) => `<p>${title}반</p><b>${title}</b>`)],
    ["is no byline", two((title, by) => `<p class="org">${by}</p><p>${title}</p>`)],
    ["is no picture", two((title) => `<img alt="${title} 사진"><p>${title}</p>`)],
    ["is the longer", two((title, _by, index) => `<p>${"낮밤"[index]}</p><p>${title}</p>`)],
    ["varies", two((title) => `<p>겨울 특별 강습회</p><p>${title}</p>`)],
  ])("is the place that %s", async (_sign, html) => {
    expect((await read(html)).courses).toMatchObject([{ title: "도예" }, { title: "요가" }]);
  });

  test.each([
    "독서 / 2월 3일 / 초등 20명",
    "교육 : 미래의 학교",
    "자원봉사자 모집 20명",
    "도예 <b>초급</b>반",
  ])("stays whole as %s", async (title) => {
    const html = tableOf(["강좌명", "접수기간"], [link(1, title), APPLY], [link(2, "요가"), APPLY]);
    expect(await first(html)).toMatchObject({ title: title.replace(/<\/?b>/g, "") });
  });

  test("is taken from its tooltip when it is cut short", async () => {
    const html = tableOf(
      ["강좌명", "접수기간"],
      ['<a title="흙으로 빚는 그릇">흙으로 빚…</a>', APPLY],
    );
    expect(await first(html)).toMatchObject({ title: "흙으로 빚는 그릇" });
  });
});

test("a labelled state overrules a badge", async () => {
  const html = card("<em>접수중</em>", `접수기간 : ${APPLY}`, "상태 : 마감");
  expect(await first(html)).toMatchObject({ sourceState: "closed" });
});

test("a lone card takes in the link beside its facts", async () => {
  const html = `<div><div><b>도예</b><p>접수기간 : ${APPLY}</p></div><p>${link(1, "상세보기")}</p></div>`;
  expect(await first(html)).toMatchObject({ externalId: "/view?no=1" });
});

test("a card's own list of rounds is no list of courses", async () => {
  const rounds = cards(
    `<i>회원</i> 1차 접수 : 2026-12-28 ~ 2026-12-30`,
    `<i>비회원</i> 2차 접수 : ${APPLY}`,
  );
  const html = cards(
    `<h3>${link(1, "도예")}</h3><p>교육기간 : ${CLASS}</p><p>정원 : 12명</p>${rounds}`,
  );
  expect((await read(html)).courses).toMatchObject([{ title: "도예", applyEnd: END_OF_8TH }]);
});
