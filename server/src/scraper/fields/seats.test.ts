import { expect, test } from "vitest";
import { headcountIn, parseSeats } from "./seats";

test.each([
  ["20", null, 20],
  ["20명", null, 20],
  ["선착순 20명", null, 20],
  ["20명 내외", null, 20],
  ["20명(대기 5명)", null, 20],
  ["온라인 : 20 명 대기 : 5 명", null, 20],
  ["15~20명", null, 20],
  ["20가족", null, 20],
  ["초등 1~3학년 20명", null, 20],
  ["회당 20명", null, 20],
  ["최소 8명, 최대 20명", null, 20],
  ["총 20명(온라인 15, 방문 5)", null, 20],
  ["온라인 15명, 방문 5명", null, 20],
  ["2개 반 20명", null, 20],
  ["20명 (잔여 3)", null, 20],
  ["7/20", 7, 20],
  ["7명 / 20명", 7, 20],
  ["7 / 20 (0/5)", 7, 20],
  ["7/20/0", 7, 20],
  ["신청 7 / 정원 20", 7, 20],
  ["정원 20명 / 접수 7명", 7, 20],
  ["20명 중 7명 신청", 7, 20],
  ["접수 : 7/20 대기 : 2/5", 7, 20],
  ["대기 2/5 신청 7/20", 7, 20],
  ["20명 모집(7명 접수)", 7, 20],
  ["(7/20)", 7, 20],
  ["23/20", 23, 20],
  ["0/20", 0, 20],
  ["1,200명", null, 1200],
  ["제한 없음", null, null],
  ["00명", null, null],
  ["-", null, null],
  ["0", null, null],
])("reads %s", (text, applied, capacity) => {
  expect(parseSeats(text)).toEqual({ applied, capacity });
});

test("takes the applicants from a column of their own", () => {
  expect(parseSeats("20명", "7명")).toEqual({ applied: 7, capacity: 20 });
});

test("seats by channel are added up", () => {
  expect(parseSeats("인터넷 4/10명, 현장 2/5명")).toEqual({ applied: 6, capacity: 15 });
});

test.each([
  ["초등 3~4학년 16명", 16],
  ["유아와 보호자 1명", null],
  ["어린이 10명, 보호자 10명", null],
])("the capacity in the audience %s", (text, capacity) => {
  expect(headcountIn(text)).toBe(capacity);
});
