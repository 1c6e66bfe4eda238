import { expect, test } from "vitest";
import { formatPhone } from "../rules/typedDigits";
import { addressInputSchema } from "./address";

const { phone, postcode } = addressInputSchema.shape;

test.each([
  ["010-0000-1234", "010-0000-1234"],
  [" 010 0000 1234 ", "010-0000-1234"],
  ["０１０－００００－１２３４", "010-0000-1234"],
  ["\u202d010.0000.1234\u202c", "010-0000-1234"],
  ["(031) 000–1234", "031-000-1234"],
  ["0200001234", "02-0000-1234"],
])("reads the phone %j", (typed, shown) => {
  expect(formatPhone(phone.parse(typed))).toBe(shown);
});

test("reads a postcode with its leading zero", () => {
  expect(postcode.parse(" ０12-34")).toBe("01234");
});

test.each([
  [phone, "010-000-123", "badPhone"],
  [phone, "010-0000-12345", "badPhone"],
  [phone, "010-0000-123a", "badPhone"],
  [phone, " - ", "required"],
  [postcode, "1234", "badPostcode"],
  [postcode, "123-456", "badPostcode"],
])("refuses wrong digits (%#)", (schema, typed, code) => {
  expect(schema.safeParse(typed).error.issues).toMatchObject([{ message: code }]);
});
