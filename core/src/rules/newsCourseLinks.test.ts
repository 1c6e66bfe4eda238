import { expect, test } from "vitest";
import { courseFinder } from "./newsCourseLinks";

const INSTITUTIONS = [
  { id: "central", name: "중앙도서관" },
  { id: "lake", name: "호수도서관" },
  { id: "portal", name: "평생학습포털" },
];
const course = (title, institutionId = "central", venue = null) => ({
  title,
  institutionId,
  venue,
});
const found = (courses, summary) => courseFinder(courses, INSTITUTIONS)(["소식", summary]);
const named = (courses, summary) => found(courses, summary)?.title;

test.each([
  ["처음 배우는 우쿨렐레", "도서관이 ‘처음배우는 우쿨렐레’를 연다."],
  ["[특강] 가족과 함께하는 별자리 여행 (A반)", "<가족과 함께하는 별자리 여행> 참가자 모집"],
  ["AI로 만드는 그림책", "ai로 만드는 그림책 강좌"],
])("%s is found", (title, summary) => {
  expect(named([course(title)], summary)).toBe(title);
});

test.each([
  "요가",
  "생활 도예",
  "2027년 겨울방학 독서교실",
  "어르신을 위한 스마트폰 활용 교육",
  "English",
])("%s is too short or common to link", (title) =>
  expect(named([course(title)], `${title} 참가자를 모집한다.`)).toBeUndefined(),
);

test("part of a title, or a title that two institutions use, names no course", () => {
  const title = "처음 배우는 우쿨렐레";
  expect(named([course(`${title} 합주`)], title)).toBeUndefined();
  expect(named([course(title), course(title, "lake"), course(title)], title)).toBeUndefined();
});

test("the longest title wins", () => {
  const titles = ["처음 배우는 우쿨렐레", "처음 배우는 우쿨렐레 합주"];
  expect(
    named(
      titles.map((title) => course(title)),
      `${titles[1]} 개강`,
    ),
  ).toBe(titles[1]);
});

const PLAY = "엄마랑 아기랑 오감 놀이";

test("a story about one class links to that class or to none", () => {
  const [a, b] = [course(`${PLAY}(A반)`), course(`${PLAY} (B반)`)];
  expect(found([a, b], `‘${PLAY}(B반)’ 추가 모집`)).toBe(b);
  expect(found([a, b], `${PLAY} B반을 연다`)).toBe(b);
  expect(found([a], `‘${PLAY}(B반)’ 추가 모집`)).toBeUndefined();
  expect(found([a], `${PLAY} 2기 모집`)).toBeUndefined();
  expect(found([a, b], `‘${PLAY}’ 모집`)).toBeUndefined();
});

test("a story about one host's course links to that host's or to none", () => {
  const [central, lake] = [course(PLAY), course(PLAY, "lake")];
  const held = course(PLAY, "portal", "솔빛동 행정복지센터 2층");
  expect(found([central, lake], `한빛시립호수도서관이 ‘${PLAY}’를 연다`)).toBe(lake);
  expect(found([central], `호수도서관, ‘${PLAY}’ 운영. 도서관 누리집에서 신청`)).toBeUndefined();
  expect(found([central], `노을복지관이 ‘${PLAY}’를 연다`)).toBeUndefined();
  expect(found([central, held], `행정복지센터에서 ‘${PLAY}’를 연다`)).toBe(held);
});
