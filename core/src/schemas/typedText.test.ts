import { expect, test } from "vitest";
import { typedText } from "./typedText";

const faults = (schema, input) => schema.safeParse(input).error?.issues.map((i) => i.message);

test("trims and composes before counting", () => {
  expect(typedText({ min: 2, max: 2 }).parse(` ${"코딩".normalize("NFD")}\n`)).toBe("코딩");
});

test.each([
  [undefined, "required"],
  ["   ", "required"],
  ["가", "tooShort"],
  ["가나다라마바", "tooLong"],
  ["가\0나", "badCharacters"],
  ["가\ud83d", "badCharacters"],
])("refuses %j with one code", (input, code) => {
  expect(faults(typedText({ min: 2, max: 5 }), input)).toEqual([code]);
});

test("keeps emoji and line breaks, and lets an optional field stay empty", () => {
  expect(typedText({ max: 9 }).parse("좋아요\n🙂")).toBe("좋아요\n🙂");
  expect(typedText({ min: 0, max: 5 }).parse(" ")).toBe("");
});
