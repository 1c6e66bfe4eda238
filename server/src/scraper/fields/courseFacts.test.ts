import { courseFactsSchema } from "@local-courses/core/schemas/course";
import fc from "fast-check";
import { expect, it } from "vitest";
import { readStatement } from "./courseFacts";
import { contentOf } from "./statement";

const NOW = Date.parse("2027-01-06T03:00:00Z");
function read(texts) {
  const statement = readStatement(texts, "2027-01-06");
  const facts = contentOf({ externalId: "1", applyUrl: "" }, statement, NOW);
  return { facts, unreadable: statement.unreadable };
}

it.each([
  ["2027.01.04 ~ 2027.01.10", "2027-01-10T14:59:59.999Z", false],
  ["2027.01.04 ~ 2027.01.10 24:00", "2027-01-10T14:59:59.999Z", true],
  ["2027.01.04 ~ 2027.01.11 00:00", "2027-01-10T14:59:59.999Z", true],
  ["1. 4.(월) ~ 1. 8.(금) 09:00~18:00", "2027-01-08T09:00:00.000Z", true],
  ["12월 28일 ~ 1월 8일 오후 6시", "2027-01-08T09:00:00.000Z", true],
  ["２０２７．０１．０４ ～ ２０２７．０１．１０", "2027-01-10T14:59:59.999Z", false],
  ["2027.01.04 ~ 마감 시까지", null, false],
])("reads the deadline of %s", (applyPeriod, applyEnd, applyEndHasTime) => {
  expect(read({ applyPeriod }).facts).toMatchObject({ applyEnd, applyEndHasTime });
});

it("reports a day that does not exist", () => {
  const { facts, unreadable } = read({ applyPeriod: "2027.02.01 ~ 2027.02.30" });
  expect(facts.applyEnd).toBeNull();
  expect(facts.applyText).toBe("2027.02.01 ~ 2027.02.30");
  expect(unreadable.registration).toContain("2027.02.30");
});

it("gives valid facts for any wording", () => {
  const parts =
    "2027|02|30|1|12|24|00|.|-|/|~|:| |,|(|)|월|일|시|오후|만|원|세|명|주|차|추가|초|학년|이상|년생|누구나".split(
      "|",
    );
  const text = fc.string({ unit: fc.constantFrom(...parts), maxLength: 30, size: "max" });
  const columns = ["applyPeriod", "classPeriod", "schedule", "audience", "fee", "seats"];
  const texts = fc.record(Object.fromEntries(columns.map((column) => [column, text])));
  const isValid = (written) => courseFactsSchema.safeParse(read(written).facts).success;
  fc.assert(fc.property(texts, isValid), { seed: 1, numRuns: 2000 });
});

it("reads a fee in full-width digits", () => {
  expect(read({ fee: "２００００" }).facts.fee).toBe(20_000);
});
