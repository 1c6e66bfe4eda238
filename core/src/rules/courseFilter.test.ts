import { assemble, disassemble } from "es-hangul";
import { describe, expect, test } from "vitest";
import { listedCourse } from "../testing/courses";
import { filterMatcher, NO_FILTER, searchMatcher } from "./courseFilter";

const INSTITUTIONS = [
  { id: "central", name: "중앙도서관" },
  { id: "lakeside", name: "호수도서관" },
];
const finds = (search, title) => searchMatcher(search, INSTITUTIONS)(listedCourse({ title }));

test.each([
  ["코딩", "어린이 코딩 교실", true],
  ["어린이코딩", "어린이 코딩 교실", true],
  ["교실 어린이", "어린이 코딩 교실", true],
  ["  ", "어린이 코딩 교실", true],
  ["코딩".normalize("NFD"), "어린이 코딩 교실", true],
  ["코딩", "어린이 코딩 교실".normalize("NFD"), true],
  ["ＣＯＤＩＮＧ", "Kids Coding Club", true],
  ["kpop", "K-POP 커버 댄스", true],
  ["k-pop", "KPOP 댄스", true],
  ["ㅋㄷ", "어린이 코딩 교실", true],
  ["코ㄷ", "어린이 코딩 교실", true],
  ["코ㄷㆍ", "어린이 코딩 교실", true],
  ["ㅋㄷㄳ", "어린이 코딩 교실", true],
  ["ㄲ", "꽃꽂이", true],
  ["ㅎ", "힣", true],
  ["ㄴ", "꽃꽂이", false],
  ["ㄷㅋ", "어린이 코딩 교실", false],
  ["c++ (초급", "C++ (초급)", true],
  ["코.*실", "어린이 코딩 교실", false],
  ["중앙", "도예", true],
  ["중앙 도예", "도예", true],
  ["호수 도예", "도예", false],
  ["산", "사냥꾼의 요리", true],
  ["산 ", "사냥꾼의 요리", false],
  ["산", "사진 교실", false],
])("searching %j in %j finds: %s", (search, title, found) => {
  expect(finds(search, title)).toBe(found);
});

test.each([
  "스마트폰",
  "과학 놀이",
  "닭갈비",
  "달걀 요리",
  "의자 요가",
  "뛰어라 웹툰",
  "없이 쓰는 값진 글",
  "바깥 체조",
])("%s stays found at every key that types it", (title) => {
  const keys = [...disassemble(title)];
  const steps = keys.map((_, last) => assemble(keys.slice(0, last + 1)));
  expect(steps.at(-1)).toBe(title);
  expect(steps.filter((typed) => !finds(typed, title))).toEqual([]);
});

const passes = (filter, course) =>
  filterMatcher({ ...NO_FILTER, ...filter }, 2027)(listedCourse(course));

test("takes any choice within a group and all groups at once", () => {
  const filter = { audiences: ["teen", "senior"], institutionIds: ["central"], fields: ["music"] };
  const course = { audiences: ["adult", "senior"], institutionId: "central", field: "music" };
  expect(passes(filter, course)).toBe(true);
  expect(passes(filter, { ...course, audiences: ["teen"] })).toBe(true);
  expect(passes(filter, { ...course, audiences: ["adult"] })).toBe(false);
  expect(passes(filter, { ...course, institutionId: "lakeside" })).toBe(false);
  expect(passes(filter, { ...course, field: "arts" })).toBe(false);
});

describe("for children born in 2019 and 2022", () => {
  test.each([
    [{ from: 2018, to: 2019 }, ["elementary"], true],
    [{ from: 2022, to: null }, ["toddler"], true],
    [{ from: 2020, to: 2021 }, ["toddler", "elementary"], false],
    [{ from: null, to: 2016 }, ["elementary"], false],
    [null, ["elementary"], true],
    [null, ["teen", "adult"], false],
    [null, [], true],
  ])("a course for %j, tagged %j, is listed: %s", (birthYears, audiences, listed) => {
    expect(passes({ birthYears: [2019, 2022] }, { birthYears, audiences })).toBe(listed);
  });

  test("an audience chosen beside them adds its courses", () => {
    const forAdults = { audiences: ["adult"], birthYears: { from: null, to: 2007 } };
    expect(passes({ birthYears: [2019, 2022], audiences: ["adult"] }, forAdults)).toBe(true);
  });
});

test.each([
  [[["2027-02-06", "10:00"]], true],
  [[["2027-02-06", "12:00"]], false],
  [[["2027-02-05", "10:00"]], false],
  [
    [
      ["2027-02-05", "10:00"],
      ["2027-02-06", "19:00"],
    ],
    false,
  ],
  [[["2027-02-06", null]], true],
  [[], true],
])("classes at %j suit Saturday mornings: %s", (classes, listed) => {
  const sessions = classes.map(([date, start]) => ({ date, start, end: null }));
  expect(passes({ weekdays: [6], dayParts: ["morning"] }, { sessions })).toBe(listed);
});

test("a fee that is not stated is not free, and seats that are not counted may be left", () => {
  expect([0, null, 5000].map((fee) => passes({ free: true }, { fee }))).toEqual([
    true,
    false,
    false,
  ]);
  const courses = [
    { applied: 19 },
    { applied: null },
    { applied: 20 },
    { sourceState: "waitlist" },
  ];
  expect(courses.map((course) => passes({ seatsLeft: true }, course))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
