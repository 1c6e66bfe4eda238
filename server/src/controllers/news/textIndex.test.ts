import fc from "fast-check";
import { expect, test } from "vitest";
import { textIndex } from "./textIndex";

const text = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(..."사고행이업 a🎉"), minLength, maxLength });

test("finds just the texts that reading them all would", () => {
  const texts = fc.array(text(0, 12), { maxLength: 100, size: "max" });
  fc.assert(
    fc.property(texts, fc.array(text(1, 3), { maxLength: 2 }), (all, words) => {
      const index = textIndex(all.length);
      for (const one of all) index.add(one);
      const holds = index.holding(words);
      expect(all.map((_, n) => holds(n))).toEqual(
        all.map((one) => words.every((word) => one.includes(word))),
      );
    }),
  );
});
