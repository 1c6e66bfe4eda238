import { expect, test } from "vitest";
import { typedText } from "./typedText";

const faults = (schema, input) => schema.safeParse(input).error?.issues.map((i) => i.message);

test("trims and composes before counting", () => {
  expect(typedText({ min: 2, max: 2 }).parse(` ${"코딩".normalize("NFD")}\n`)).toBe("코딩");
});

test.each([
  [undefined, "required"],
  ["   ", "required"],
  ["\u200b\u200b\u200b", "required"],
  ["\u3164 \u115f\u2800\ufe0f\u0007", "required"],
  ["가\u200b\u3164", "tooShort"],
  ["가", "tooShort"],
  ["가나다라마바", "tooLong"],
  ["가\0나", "badCharacters"],
  ["가\ud83d", "badCharacters"],
])("refuses %j with one code", (input, code) => {
  expect(faults(typedText({ min: 2, max: 5 }), input)).toEqual([code]);
});

test("does not count invisible characters towards the least length", () => {
  expect(faults(typedText({ min: 5, max: 9 }), "가\u200b\u200b\u200b나")).toEqual(["tooShort"]);
});

test("trims what a paste brings along, and takes an optional field of it as empty", () => {
  expect(typedText({ max: 5 }).parse("\ufeff\u200e코딩\u200b")).toBe("코딩");
  expect(typedText({ min: 0, max: 5 }).parse("\u3164")).toBe("");
});

test.each(["❤️", "👩‍👧", "1️⃣", "🏴󠁧󠁢󠁷󠁬󠁳󠁿"])("keeps %s whole", (emoji) => {
  expect(typedText({ max: 20 }).parse(`${emoji} `)).toBe(emoji);
});

test("keeps emoji and line breaks, and lets an optional field stay empty", () => {
  expect(typedText({ max: 9 }).parse("좋아요\n🙂")).toBe("좋아요\n🙂");
  expect(typedText({ min: 0, max: 5 }).parse(" ")).toBe("");
});
