import { describe, expect, test } from "vitest";
import { readCanned, tableOf } from "../../../testing/cannedSource";
import { at, isoAt } from "../../../testing/fixedRecords";

// One list of courses in many shapes, each inside a whole site's menus, forms and side boxes.

const COURSES = [
  ["흙으로 빚는 그릇", "접수중", "01-04", "01-08", "02-02", "02-23", 12, 3, 5000],
  ["나만의 시간", "접수예정", "01-11", "01-15", "02-09", "03-02", 20, 0, 0],
  ["[주말] 아빠와 코딩 (2기)", "접수마감", "01-01", "01-03", "01-12", "01-26", 8, 8, 30000],
  ["베란다 정원", "접수중", "01-05", "01-20", "02-16", "03-09", 15, 11, 0],
].map(([title, state, opens, closes, first, last, seats, applied, fee], index) => ({
  id: 310 + index,
  title,
  state,
  opens: `2027-${opens}`,
  closes: `2027-${closes}`,
  first: `2027-${first}`,
  last: `2027-${last}`,
  apply: `2027-${opens} ~ 2027-${closes}`,
  classes: `2027-${first} ~ 2027-${last}`,
  seats,
  applied,
  won: fee,
  fee: fee ? `${fee.toLocaleString("en")}원` : "무료",
  url: `view.do?no=${310 + index}`,
  link: `<a href="view.do?no=${310 + index}">${title}</a>`,
  teacher: ["외부 전문 강사", "자원 활동가", "담당 사서", "마을 강사단"][index],
  branch: ["중앙도서관", "새솔 어린이도서관", "청소년수련관", "평생학습센터"][index],
}));
const STATES = { 접수중: "open", 접수예정: "upcoming", 접수마감: "closed" };

const links = (...words) => words.map((word) => `<li><a href="/menu">${word}</a></li>`).join("");
const site = (list) => `<html><head><title>문화강좌</title></head><body><div id="wrap">
<div class="skip"><a href="#content">본문 바로가기</a></div>
<div class="top"><h1><a href="/">한빛시 배움터</a></h1><p>오늘 2027. 1. 6.(수) 이용시간 09:00~18:00</p>
<ul class="depth1">${["교육", "프로그램", "이용안내"].map((menu) => `<li><a href="/m">${menu}</a><ul>${links("수강신청", "접수 현황", "강좌 일정", "수강료", "교육장소", "대상")}</ul></li>`).join("")}</ul></div>
<div class="popup"><strong>겨울 독서 캠프</strong><p>접수기간 : 2026-12-01 ~ 2026-12-09</p><p>대상 : 초등학생</p></div>
<div class="left"><h2>교육</h2><ul>${links("문화강좌", "온라인 접수", "신청 내역")}</ul>
<div><h3>알림</h3><ul><li><a href="/n?id=1">설 연휴 휴관 안내</a><span>2027-01-05</span></li><li><a href="/n?id=2">강사 모집 (1. 4. ~ 1. 15.)</a><span>2027-01-04</span></li></ul></div></div>
<div id="content"><h3>문화강좌</h3><ul class="tabs">${links("전체", "접수중", "접수예정", "마감")}</ul>
<form><table><tr><th>접수기간</th><td><input value="2027-01-01"> ~ <input></td><th>대상</th><td><input type="radio">전체 <input type="radio">성인</td></tr>
<tr><th>강좌명</th><td><input></td><th>상태</th><td><select><option>접수중</option></select></td></tr></table><button>검색</button></form>
<p>총 <b>4</b>건 (1/1)</p>${list}<div class="paging"><strong>1</strong></div>
<div class="manager"><dl><dt>담당부서</dt><dd>평생교육과</dd><dt>전화번호</dt><dd>031-000-0000</dd><dt>최종수정일</dt><dd>2027-01-02</dd></dl></div></div>
<div class="bottom"><p>운영시간 : 평일 09:00 ~ 18:00</p></div></div></body></html>`;

const each = (draw) => (courses) => courses.map(draw).join("");
const within = (open, close, draw) => (courses) => open + each(draw)(courses) + close;
const list = (draw) =>
  within("<ul>", "</ul>", (course, index) => `<li>${draw(course, index)}</li>`);
const table = (headings, draw) => (courses) => tableOf(headings, ...courses.map(draw));
const cells = (tag, ...texts) => texts.map((text) => `<${tag}>${text}</${tag}>`).join("");
const terms = (pairs) =>
  Object.entries(pairs)
    .map(([term, value]) => `<dt>${term}</dt><dd>${value}</dd>`)
    .join("");
const dotted = (text) => text.replaceAll("-", ".");

const SHAPES = {
  "headings in words of their own": table(
    ["연번", "캠프명", "참가 신청 기간", "캠프 기간", "모집정원", "진행상황"],
    (c) => [c.id, c.link, c.apply, c.classes, `${c.seats}명`, c.state],
  ),
  "headings that are pictures": table(
    ["제목", "접수기간", "교육기간", "정원", "상태"].map((word) => `<img alt="${word}">`),
    (c) => [c.link, c.apply, c.classes, c.seats, `<img src="s.gif" alt="${c.state}">`],
  ),
  "no headings": within(
    "<table>",
    "</table>",
    (c) =>
      `<tr>${cells("td", c.id, c.branch, c.link, c.classes, c.apply, `${c.applied}/${c.seats}`, c.state)}</tr>`,
  ),
  "headings in a table of their own": (courses) =>
    `<div><table><tr>${cells("th", "강좌명", "교육기간", "접수기간", "정원", "상태")}</tr></table></div><div><table>${each((c) => `<tr>${cells("td", c.title, c.classes, c.apply, c.seats, c.state)}</tr>`)(courses)}</table></div>`,
  "a table drawn with lists": within(
    `<ul><li class="head">${cells("span", "강사", "강좌명", "교육기간", "접수기간", "정원", "상태")}</li>`,
    "</ul>",
    (c) =>
      `<li><a href="${c.url}">${cells("span", c.teacher, c.title, c.classes, c.apply, c.seats, c.state)}</a></li>`,
  ),
  "a table drawn with boxes": within(
    `<div class="thead"><div class="tr">${cells("div", "강좌명", "접수기간", "교육기간", "정원", "상태")}</div></div><div class="tbody">`,
    "</div>",
    (c) => `<div class="tr">${cells("div", c.link, c.apply, c.classes, c.seats, c.state)}</div>`,
  ),
  "more cells than headings": table(["강좌명", "접수기간", "교육기간", "상태"], (c) => [
    c.id,
    c.link,
    c.apply,
    c.classes,
    `${c.seats}명`,
    c.state,
  ]),
  "headings in attributes": within(
    "<table>",
    "</table>",
    (c) =>
      `<tr><td data-th="강좌명">${c.title}</td><td data-th="교육기간">${c.classes}</td><td data-th="접수기간">${c.apply}</td><td data-th="정원">${c.seats}</td><td>${c.state}</td></tr>`,
  ),
  "a group that spans rows": (courses) =>
    `<table><tr>${cells("th", "분야", "강좌명", "접수기간", "교육기간", "정원", "상태")}</tr>${each((c, index) => `<tr>${index ? "" : `<th rowspan="${courses.length}">문화</th>`}${cells("td", c.link, c.apply, c.classes, c.seats, c.state)}</tr>`)(courses)}</table>`,
  "two rows of headings": within(
    `<table><thead><tr><th rowspan="2">과정</th><th colspan="2">접수기간</th><th colspan="3">인원</th><th rowspan="2">교육기간</th><th rowspan="2">상태</th></tr><tr>${cells("th", "시작", "종료", "신청", "모집", "대기")}</tr></thead>`,
    "</table>",
    (c) =>
      `<tr>${cells("td", c.link, c.opens, c.closes, c.applied, c.seats, 2, c.classes, c.state)}</tr>`,
  ),
  "two rows for each course": within(
    `<table><thead><tr>${cells("th", "강좌명", "접수기간", "정원")}</tr><tr>${cells("th", "강사", "교육기간", "상태")}</tr></thead>`,
    "</table>",
    (c) =>
      `<tr>${cells("td", c.link, c.apply, c.seats)}</tr><tr>${cells("td", c.teacher, c.classes, c.state)}</tr>`,
  ),
  "a title across its own row": within(
    `<table><thead><tr><th colspan="4">강좌명</th></tr><tr>${cells("th", "접수기간", "교육기간", "정원", "상태")}</tr></thead>`,
    "</table>",
    (c) =>
      `<tr><td colspan="4">${c.link}</td></tr><tr>${cells("td", c.apply, c.classes, c.seats, c.state)}</tr>`,
  ),
  "a folded row under each course": within(
    `<table><tr>${cells("th", "강좌명", "정원", "상태")}</tr>`,
    "</table>",
    (c) =>
      `<tr>${cells("td", c.title, c.seats, c.state)}</tr><tr style="display:none"><td colspan="3">접수기간 : ${c.apply}<br>교육기간 : ${c.classes}</td></tr>`,
  ),
  "stacked cells": table(
    [
      "강좌명<br>강사명",
      "교육기간<br>접수기간",
      "대상<br>장소",
      "정원<br>(신청/대기)",
      "수강료<br>상태",
    ],
    (c) => [
      `${c.title}<br>${c.teacher}`,
      `${c.classes}<br>${c.apply}`,
      "성인<br>배움실",
      `${c.seats}<br>(${c.applied}/0)`,
      `${c.fee}<br>${c.state}`,
    ],
  ),
  "two ranges under one vague heading": table(["강좌", "기간", "인원", "비고"], (c) => [
    c.link,
    `${c.apply}<br>${c.classes}`,
    c.seats,
    c.state,
  ]),
  "one-letter marks before the ranges": table(
    ["강좌명", "접수/교육 기간", "신청자/정원", "접수"],
    (c) => [
      c.link,
      `<p><i>접</i>${c.apply}</p><p><i>교</i>${c.classes}</p>`,
      `<b>${c.applied}</b>/<b>${c.seats}</b>`,
      c.state,
    ],
  ),
  "each date in its own element": table(["교육명", "신청기간", "운영기간", "정원", "상태"], (c) => [
    c.link,
    `<p>${c.opens}</p><p>~</p><p>${c.closes}</p>`,
    `<span>${c.first}</span><span>${c.last}</span>`,
    `<em>${c.seats}</em>명`,
    c.state,
  ]),
  "a pinned notice and a total": (courses) =>
    tableOf(
      ["번호", "제목", "접수기간", "교육기간", "정원", "상태"],
      ["공지", '<a href="/n?id=3">수강 신청 방법</a>', "", "", "", ""],
      ...courses.map((c) => [c.id, c.link, c.apply, c.classes, c.seats, c.state]),
      ["", "합계", "", "", "55", ""],
    ),
  "badges and a teacher in the title's cell": table(
    ["강좌정보", "접수기간", "교육기간", "정원"],
    (c, index) => [
      `<a href="${c.url}"><span class="st${index}">${c.state}</span>${index % 2 ? '<span class="rec">야간</span>' : ""} ${c.title} <span class="t">${c.teacher}</span></a>`,
      c.apply,
      c.classes,
      c.seats,
    ],
  ),
  "a state in the title's brackets": table(["제목", "접수기간", "교육기간", "정원"], (c) => [
    `<a href="${c.url}">[${c.state}] ${c.title}</a>`,
    c.apply,
    c.classes,
    c.seats,
  ]),
  "a table inside tables of layout": (courses) =>
    `<table><tr><td>메뉴</td><td><table><tr><td><table><tr>${cells("td", "<b>강좌명</b>", "접수기간", "교육기간", "정원", "상태")}</tr>${each((c) => `<tr>${cells("td", `<font>${c.link}</font>`, c.apply, c.classes, c.seats, c.state)}</tr><tr><td colspan="5" height="1"></td></tr>`)(courses)}</table></td></tr></table></td></tr></table>`,
  "a table and its copy for narrow screens": (courses) =>
    table(["강좌명", "접수기간", "교육기간", "정원", "상태"], (c) => [
      c.title,
      c.apply,
      c.classes,
      c.seats,
      c.state,
    ])(courses) +
    list((c) => `<b>${c.title.slice(0, 5)}...</b><p>접수 ${c.apply}</p><p>${c.state}</p>`)(courses),
  "a table for each course, under its heading": each(
    (c) =>
      `<h4>${c.title}</h4><table><tr><th>접수기간</th><td>${c.apply}</td><th>정원</th><td>${c.seats}</td></tr><tr><th>교육기간</th><td>${c.classes}</td><th>상태</th><td>${c.state}</td></tr></table>`,
  ),
  "a picture beside a table": each(
    (c) =>
      `<table class="item"><tr><td><img alt="${c.title} 사진"></td><td><table><tr><td colspan="2"><b>${c.link}</b> <img alt="${c.state}"></td></tr><tr><td>접수기간</td><td>${c.apply}</td></tr><tr><td>교육기간</td><td>${c.classes}</td></tr><tr><td>정원</td><td>${c.seats}</td></tr></table></td></tr></table>`,
  ),
  "one definition list for all": within(
    "<dl>",
    "</dl>",
    (c) =>
      `<dt>${c.link} <em>${c.state}</em></dt><dd>접수 : ${c.apply}</dd><dd>교육 : ${c.classes}</dd><dd>정원 : ${c.seats}명</dd>`,
  ),
  "cards with no labels": list(
    (c) =>
      `<a href="${c.url}"><img alt="${c.title}"><span>${c.state}</span><p>${c.branch}</p><strong>${c.title}</strong><p>${dotted(c.classes)}</p><p>${dotted(c.apply)}</p><p>${c.applied}/${c.seats}명</p></a>`,
  ),
  "cards with icons for labels": list(
    (c) =>
      `<h4>${c.link}</h4><img alt="${c.state}"><p><i title="교육기간"></i>${c.classes}</p><p><img alt="접수기간">${c.apply}</p><p><i class="user"></i>${c.seats}명</p>`,
  ),
  "cards of plain boxes": each(
    (c) =>
      `<div class="c" onclick="location.href='${c.url}'">${cells("div", c.state, c.title, c.teacher, `신청 ${c.apply}`, `강의 ${c.classes}`, `정원 ${c.seats}명`)}</div>`,
  ),
  "cards on one line": list(
    (c) =>
      `${c.link}<br>성인 | 접수 ${dotted(c.apply)} | 교육 ${dotted(c.classes)} | ${c.seats}명 | ${c.fee} | ${c.state}`,
  ),
  "cards in rows of a grid": (courses) =>
    [courses.slice(0, 3), courses.slice(3)]
      .map(
        within(
          '<div class="row">',
          "</div>",
          (c) =>
            `<div class="col"><article><header><h5>${c.title}</h5><small>${c.branch}</small></header><dl>${terms({ 접수: c.apply, 교육: c.classes, "정원/신청": `${c.seats} / ${c.applied}` })}</dl><footer><a href="${c.url}">상세보기</a><b>${c.state}</b></footer></article></div>`,
        ),
      )
      .join(""),
  "cards in sections": (courses) =>
    [courses.slice(0, 2), courses.slice(2)]
      .map(
        (part, index) =>
          `<section class="${["adult", "child"][index]}"><h4>${["성인", "어린이"][index]} 강좌</h4>${list((c) => `<p>${c.title}</p><p>${c.state}</p><dl>${terms({ 신청기간: c.apply, 강좌기간: c.classes, 정원: c.seats })}</dl>`)(part)}</section>`,
      )
      .join(""),
  "cards whose labels look like titles": list(
    (c) =>
      `<p class="cate_tit">${c.branch}</p><p class="name">${c.title}</p><ul>${cells("li", ...Object.entries({ 강사명: c.teacher, 모집기간: c.apply, 운영기간: c.classes, 모집인원: c.seats }).map(([label, value]) => `<strong class="tit">${label}</strong><span>${value}</span>`))}</ul><a href="${c.url}">수강신청</a><span>${c.state}</span>`,
  ),
  "cards with a linked summary": list(
    (c) =>
      `<div class="subject">${c.link}</div><div><a href="${c.url}">${c.teacher}와 함께 기초부터 차근차근 배우는 과정입니다.</a></div><span>등록일 2026-12-20</span><span>조회 41</span><p>○ 접수기간 : ${c.apply}<br>○ 운영기간 : ${c.classes}<br>○ 인 원 : ${c.seats}명</p><button>${c.state}</button>`,
  ),
  "cards with a title among the labels": each(
    (c) =>
      `<div class="box"><strong>${c.branch}</strong><dl>${terms({ "강 좌 명": c.title, 강사: `<a href="/t">${c.teacher}</a>`, 수강신청: c.apply, 강의일정: c.classes, 접수현황: `${c.applied}명 / ${c.seats}명`, 접수상태: c.state })}</dl></div>`,
  ),
  "cards with a table of facts": list(
    (c) =>
      `<div><em>${c.state}</em><h4>${c.link}</h4></div>${tableOf(["기관", "접수기간", "교육기간", "정원"], [c.branch, c.apply, c.classes, c.seats])}`,
  ),
  "cards with labels after their values": list(
    (c) =>
      `<h4>${c.link}</h4><p>${c.classes} (교육)</p><p>${c.apply} (접수)</p><p>${c.seats}명 모집</p><p>${c.state}</p>`,
  ),
  "cards with a list of lessons": list(
    (c) =>
      `<h4>${c.link}</h4><p>${c.state}</p><p>접수 : ${c.apply}</p><p>교육 : ${c.classes}</p><p>정원 : ${c.seats}</p><ol>${cells("li", ...["첫 만남", "익히기", "발표회"].map((lesson, index) => `<b>${lesson}</b><span>3. ${index + 1}.</span><span>10:00~12:00</span>`))}</ol>`,
  ),
  "cards with a countdown and dates in words": list(
    (c) =>
      `<span>D-3</span><span>${c.state}</span><p class="lecName">${c.link}</p><div><span>접수일정</span><span>${c.apply.replace(/-0?(\d+)-0?(\d+)/g, "년 $1월 $2일")}</span><span>교육일정</span><span>${c.classes}</span><span>모집</span><span>${c.seats}명</span></div>`,
  ),
};

describe.each([
  ["four courses", COURSES],
  ["one course", COURSES.slice(0, 1)],
])("a list of %s", (_count, courses) => {
  test.each(Object.entries(SHAPES))("is read from %s", async (_shape, draw) => {
    const page = site(draw(courses));
    const reading = await readCanned(({ url }) => (url.endsWith("list.do") ? page : undefined), {
      now: at("2027-01-06 12:00"),
    });
    expect(reading.courses).toMatchObject(
      courses.map((course) => ({
        title: course.title,
        applyStart: isoAt(`${course.opens} 00:00`),
        applyEnd: `${course.closes}T14:59:59.999Z`,
        classStart: course.first,
        classEnd: course.last,
        capacity: course.seats,
        sourceState: STATES[course.state],
      })),
    );
  });
});

test("the site around an empty list is no course", async () => {
  const page = site("<ul><li>등록된 강좌가 없습니다.</li></ul>").replace("<b>4</b>", "0");
  expect((await readCanned(() => page)).courses).toEqual([]);
});
