import { expect, test } from "vitest";
import { parseAudience, parseAudiences, whoFor } from "./audience";

test.each([
  ["5~7세", ["toddler"]],
  ["만 3세~5세 유아", ["toddler"]],
  ["24~36개월 영아", ["toddler"]],
  ["2021~2022년생", ["toddler"]],
  ["미취학 어린이", ["toddler"]],
  ["유치부", ["toddler"]],
  ["6-7세 어린이 10명", ["toddler"]],
  ["취학 전 아동", ["toddler"]],
  ["7세(예비 초1)", ["toddler"]],
  ["초1~3", ["elementary"]],
  ["초등 전학년", ["elementary"]],
  ["3~4학년", ["elementary"]],
  ["초등학교 저학년 12명", ["elementary"]],
  ["8~10세", ["elementary"]],
  ["2016년~2018년 출생 어린이", ["elementary"]],
  ["초등생(보호자 동반 불가)", ["elementary"]],
  ["관내 초등학교 재학생", ["elementary"]],
  ["어린이", ["elementary"]],
  ["초등 3학년 이상 6학년 이하", ["elementary"]],
  ["초3-초6", ["elementary"]],
  ["중1~고3", ["teen"]],
  ["중·고등학생", ["teen"]],
  ["14~19세", ["teen"]],
  ["관내 중학교 2학년", ["teen"]],
  ["고교생", ["teen"]],
  ["중고생", ["teen"]],
  ["예비 고1", ["teen"]],
  ["수험생", ["teen"]],
  ["성인 20명", ["adult"]],
  ["일반 시민", ["adult"]],
  ["20~30대 직장인", ["adult"]],
  ["만 19~39세 청년", ["adult"]],
  ["초등 자녀를 둔 부모", ["adult"]],
  ["초등학생 학부모", ["adult"]],
  ["경력단절 여성", ["adult"]],
  ["예비 부부", ["adult"]],
  ["영유아 양육자", ["adult"]],
  ["성인(어린이 동반 불가)", ["adult"]],
  ["초등학생 학부모 20명", ["adult"]],
  ["65세 이상", ["senior"]],
  ["만 60세 이상 어르신", ["senior"]],
  ["시니어", ["senior"]],
  ["1960년 이전 출생자", ["senior"]],
  ["70대", ["senior"]],
  ["7세~초2", ["toddler", "elementary"]],
  ["유아 및 초등학생", ["toddler", "elementary"]],
  ["6~9세", ["toddler", "elementary"]],
  ["유·초등", ["toddler", "elementary"]],
  ["초등 2학년 이하", ["toddler", "elementary"]],
  ["초5~중2", ["elementary", "teen"]],
  ["초·중학생", ["elementary", "teen"]],
  ["어린이, 청소년", ["elementary", "teen"]],
  ["11~16세", ["elementary", "teen"]],
  ["19세 이상", ["adult", "senior"]],
  ["만 18세 이상 시민", ["teen", "adult", "senior"]],
  ["50세 이상", ["adult", "senior"]],
  ["50+ 세대", ["adult", "senior"]],
  ["성인, 어르신", ["adult", "senior"]],
  ["중학생 이상", ["teen", "adult", "senior"]],
  ["청소년 및 성인", ["teen", "adult"]],
  ["고등학생, 대학생", ["teen", "adult"]],
  ["누구나", ["toddler", "elementary", "teen", "adult", "senior"]],
  ["전 연령", ["toddler", "elementary", "teen", "adult", "senior"]],
  ["제한없음", ["toddler", "elementary", "teen", "adult", "senior"]],
  ["시민 누구나", ["toddler", "elementary", "teen", "adult", "senior"]],
  ["누구나 ※ 미취학 아동은 부모님과 함께", ["toddler", "elementary", "teen", "adult", "senior"]],
  ["전체(어르신 우대)", ["toddler", "elementary", "teen", "adult", "senior"]],
  ["제한없음(중학생 이상)", ["teen", "adult", "senior"]],
  ["중학교 1학년~3학년", ["teen"]],
  ["가족", ["toddler", "elementary", "adult"]],
  ["-", []],
  ["15명", []],
  ["별도 안내", []],
])("reads %s", (text, audiences) => {
  expect(parseAudiences(text, 2027)).toEqual(audiences);
});

test.each([
  ["2020~2021년생", 2020, 2021],
  ["18~19년생", 2018, 2019],
  ["2020년 이후 출생 어린이", 2020, null],
  ["5~7세", 2021, 2023],
  ["만 3~5세", 2021, 2024],
  ["유아(6~7세)와 보호자", 2021, 2022],
  ["6~7세(2020~2021년생)", 2020, 2021],
  ["24~36개월", 2024, 2025],
  ["초등 1~3학년", 2018, 2020],
  ["3~4학년 8명", 2017, 2018],
  ["초등학교 저학년", 2018, 2020],
  ["7세~초2", 2019, 2021],
  ["초5~중2", 2013, 2016],
  ["예비 고1", 2012, 2012],
  ["초등 3학년 이상 6학년 이하", 2015, 2018],
  ["초등 4학년 이상", null, 2017],
  ["초등 2학년 이하", 2019, null],
  ["청소년(초4 이상)", 2009, 2017],
  ["초등 5~6학년 및 청소년", 2009, 2016],
  ["초등 2학년~성인", null, 2019],
  ["만 65세 이상", null, 1962],
])("the birth years of %s in April 2027", (text, from, to) => {
  expect(parseAudience(text, "2027-04-03").birthYears).toEqual({ from, to });
});

test.each(["성인", "초등학생", "초등 8명", "누구나", "5세 자녀를 둔 부모"])(
  "%s states no birth years",
  (text) => expect(parseAudience(text, "2027-04-03").birthYears).toBeNull(),
);

test("a grade in January is of the school year that began in March", () => {
  expect(parseAudience("초1", "2027-01-16").birthYears).toEqual({ from: 2019, to: 2019 });
  expect(parseAudience("예비 초1", "2027-01-16").birthYears).toEqual({ from: 2020, to: 2020 });
});

test("a title gives the ages only of children whom the audience includes", () => {
  const born = (audience, title) => whoFor(audience, title, "2027-04-03").birthYears;
  expect(born("초등", "<초등 1~2학년> 그림책 놀이")).toEqual({ from: 2019, to: 2020 });
  expect(born("성인", "초1 학부모 교실")).toBeNull();
  expect(born("누구나", "100세 시대 건강법")).toBeNull();
});
