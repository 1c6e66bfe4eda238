import { expect, test } from "vitest";
import { listedCourse } from "../testing/courses";
import { courseMatcher, NO_FILTER } from "./courseFilter";

test.each([
  ["코딩", "어린이 코딩 교실", true],
  ["어린이코딩", "어린이 코딩 교실", true],
  ["  ", "어린이 코딩 교실", true],
  ["코딩".normalize("NFD"), "어린이 코딩 교실", true],
  ["코딩", "어린이 코딩 교실".normalize("NFD"), true],
  ["ＣＯＤＩＮＧ", "Kids Coding Club", true],
  ["ㅋㄷ", "어린이 코딩 교실", true],
  ["코ㄷ", "어린이 코딩 교실", true],
  ["ㅋㄷㄳ", "어린이 코딩 교실", true],
  ["ㄲ", "꽃꽂이", true],
  ["ㅎ", "힣", true],
  ["ㄱ", "꽃꽂이", false],
  ["ㄷㅋ", "어린이 코딩 교실", false],
  ["c++ (초급", "C++ (초급)", true],
  [".*", "어린이 코딩 교실", false],
  ["[", "어린이 코딩 교실", false],
])("searching %j in %j finds: %s", (search, title, found) => {
  expect(courseMatcher(NO_FILTER, search)(listedCourse({ title }))).toBe(found);
});

test("takes any choice within a group and all groups at once", () => {
  const matches = courseMatcher(
    { audiences: ["teen", "senior"], institutionIds: ["central"], fields: ["music"] },
    "",
  );
  const course = { audiences: ["adult", "senior"], institutionId: "central", field: "music" };
  expect(matches(listedCourse(course))).toBe(true);
  expect(matches(listedCourse({ ...course, audiences: ["teen"] }))).toBe(true);
  expect(matches(listedCourse({ ...course, audiences: ["adult"] }))).toBe(false);
  expect(matches(listedCourse({ ...course, institutionId: "lakeside" }))).toBe(false);
  expect(matches(listedCourse({ ...course, field: "arts" }))).toBe(false);
});
