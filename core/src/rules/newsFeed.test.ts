import { expect, test, vi } from "vitest";
import { newsItem } from "../testing/news";
import { firstItems, holdArrivals, overlay, reread } from "./newsFeed";

const ranks = (newest, oldest = 1) =>
  Array.from({ length: newest - oldest + 1 }, (_, index) => newsItem(newest - index));
const page = (items, count = items.length) => firstItems({ items, nextCursor: null }, count);

async function refresh(onServer, known, place = null) {
  const readPage = vi.fn(async (cursor, limit) =>
    page(
      onServer.filter(({ sortKey }) => sortKey < cursor),
      limit,
    ),
  );
  const fresh = await reread(page(onServer, 30), known, place, readPage);
  return { fresh, reads: readPage.mock.calls.length };
}

test("a first page continues into the known items only where the two meet", () => {
  const known = page(ranks(100), 60);
  expect(overlay(page(ranks(110), 30), known)).toEqual(page(ranks(110), 70));
  expect(overlay(page(ranks(140), 30), known)).toEqual(page(ranks(140), 30));
});

test.each([3, 29, 30, 31, 200, 320, 2000])("%i new items leave no gap", async (count) => {
  const onServer = ranks(1000 + count);
  const { fresh, reads } = await refresh(onServer, page(ranks(1000), 60));
  expect(fresh).toEqual(page(onServer, fresh.items.length));
  expect(fresh.items.length).toBeGreaterThan(Math.min(count, 320));
  expect(reads).toBeLessThanOrEqual(4);
});

test("deep in a long list, one more read finds what was hidden at the reader's place", async () => {
  const onServer = ranks(1000).filter(({ id }) => id !== "item 200");
  const { fresh, reads } = await refresh(onServer, page(ranks(1000), 900), newsItem(201).sortKey);
  expect(reads).toBe(1);
  expect(fresh).toEqual(page(onServer, 849));
});

test("arrivals wait wherever they sort, but older pages do not", () => {
  const known = {
    ...page(
      [9, 8, 6, 5, 4].map((rank) => newsItem(rank)),
      4,
    ),
    waitingIds: ["item 9"],
  };
  expect(holdArrivals(page(ranks(10)), known).waitingIds).toEqual(["item 10", "item 9", "item 7"]);
});

test("nothing waits when nothing of the former list is left", () => {
  for (const items of [[], ranks(3)]) {
    expect(holdArrivals(page(ranks(9, 5)), { ...page(items), waitingIds: [] }).waitingIds).toEqual(
      [],
    );
  }
});
