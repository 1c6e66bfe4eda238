import { expect, test } from "vitest";
import { parseNotes } from "./notes";

test.each([
  ["031-790-1234", "031-790-1234"],
  ["(031) 790-1234~6", "031-790-1234"],
  ["평생학습팀 ☎ 02)2133.4567", "02-2133-4567"],
  ["0221334567", "02-2133-4567"],
  ["0317901234", "031-790-1234"],
  ["담당 010 1234 5678", "010-1234-5678"],
  ["1588-1234", "1588-1234"],
  ["790-1234", null],
  ["2027-01-04", null],
  ["-", null],
])("the phone number in %s", (phone, dialled) => {
  expect(parseNotes({ phone }).phone).toBe(dialled);
});

test("a long description ends with a sentence, or else between words", () => {
  const short = (description) => parseNotes({ description }).description;
  expect(short("그림책을 함께 읽습니다.\n".repeat(50))).toMatch(/^.{200,299}읽습니다\.$/);
  expect(short("그림책 놀이 ".repeat(100))).toMatch(/^.{250,297}(그림책|놀이)…$/);
  expect(short(" - ")).toBeNull();
});
