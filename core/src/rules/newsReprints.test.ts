import { expect, test } from "vitest";
import { HELD_OUT_PAIRS, TUNING_PAIRS } from "../testing/reprintPairs";
import { DAY } from "./koreaTime";
import { storyFolder } from "./newsFolding";

function storySizes(...items) {
  const folder = storyFolder();
  items.forEach((item, at) =>
    folder.add({ publisherId: `p${at}`, position: at, summary: null, ...item }),
  );
  return folder.stories().map((story) => story.length);
}

test.each([
  ["tuning", TUNING_PAIRS],
  ["held-out", HELD_OUT_PAIRS],
])("makes no false merge and finds nine reprints in ten among the %s pairs", (_name, pairs) => {
  const merged = pairs.filter(({ a, b }) => storySizes(a, b).length === 1);
  expect(pairs.filter(({ a, b }) => storySizes(b, a).length === 1)).toEqual(merged);
  expect(merged.filter(({ same }) => !same)).toEqual([]);
  expect(merged.length / pairs.filter(({ same }) => same).length).toBeGreaterThanOrEqual(0.9);
});

test("keeps apart one publisher's items, distant days, and two rounds that a vague headline fits", () => {
  const headline = "한빛시, 평생학습 수강생 모집";
  expect(storySizes({ headline }, { headline, publisherId: "p0" })).toEqual([1, 1]);
  expect(storySizes({ headline }, { headline, position: 5 * DAY })).toEqual([1, 1]);
  const round = (n) => ({ headline: `한빛시, 평생학습 ${n}기 수강생 모집` });
  expect(storySizes(round(1), { headline }, round(2))).toEqual([2, 1]);
});
