import { expect, test } from "vitest";
import { matchesSearch, matchRanges, mentionsAny } from "./newsSearch";

const story = (headline, summary = null) => ({ headline, summary });

test.each([
  ["사고", "마을 행사 고유의 멋을 살린다", false],
  ["이사", "이 사업은 봄에 끝난다", false],
  ["사고", "호수로 교통사고 줄었다", true],
  ["이사", "새 이사장을 뽑았다", true],
  ["호수 공원", "호수공원에 꽃길", true],
  ["ＡＩ", "어르신 ai 교실", true],
  ["c++ (기초)", "C++ (기초) 강좌", true],
])("searching and muting agree on %s in %s", (typed, headline, found) => {
  expect(matchesSearch(story(headline), typed)).toBe(found);
  expect(mentionsAny(story(headline), [typed])).toBe(found);
});

test("nothing matches across the headline and the summary, and a blank phrase mutes nothing", () => {
  expect(mentionsAny(story("마을 행사", "고유의 멋"), ["사고", "행사 고유", " "])).toBe(false);
});

test("a search takes its words in any order, and a muted phrase only as typed", () => {
  expect(matchesSearch(story("공원 옆 호수"), "호수 공원")).toBe(true);
  expect(mentionsAny(story("공원 옆 호수"), ["호수 공원"])).toBe(false);
});

test.each([
  ["교통사고…사고 뒤 행사 고유", ["사고"], ["사고", "사고"]],
  ["㈜한빛 ＡＩ 교실", ["교실 ai"], ["ＡＩ", "교실"]],
  ["호수공원 산책", ["호수", "수공원"], ["호수공원"]],
  ["새 도서관".normalize("NFD"), ["도서"], ["도서".normalize("NFD")]],
  ["🎉 축제", ["축제", ""], ["축제"]],
  ["축제", [], []],
])("highlights in %s the words of %j", (text, queries, marked) => {
  expect(matchRanges(text, queries).map(({ start, end }) => text.slice(start, end))).toEqual(
    marked,
  );
});
