import { expect, test } from "vitest";
import { courseFinder } from "./newsCourseLinks";

const course = (title, institutionId = "central") => ({ id: title, title, institutionId });
const named = (courses, summary) => courseFinder(courses)({ headline: "소식", summary })?.id;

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
