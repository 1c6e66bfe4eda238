import type { NewsPage } from "../schemas/news";

/** The newest items with no gap among them, and the cursor that continues below. */
export interface NewsFeed extends NewsPage {
  /** Items that arrived while the list was open and that the reader has not asked for yet. */
  waitingIds: string[];
}

export type ReadPage = (cursor: string, limit: number) => Promise<NewsPage>;

const LONG_PAGE = 100;
const CATCH_UP_PAGES = 3;

export const joinPages = (above: NewsPage, below: NewsPage): NewsPage => ({
  items: [...above.items, ...below.items],
  nextCursor: below.nextCursor,
});

export const firstItems = (page: NewsPage, count: number): NewsPage =>
  page.items.length <= count
    ? page
    : { items: page.items.slice(0, count), nextCursor: page.items[count - 1]!.sortKey };

const leavesGap = ({ nextCursor }: NewsPage, known: NewsPage): boolean =>
  nextCursor !== null && known.items.length > 0 && nextCursor > known.items[0]!.sortKey;

/** `fresh`, continued by the older items that are known, unless some could be missing in between. */
export function overlay(fresh: NewsPage, known: NewsPage): NewsPage {
  const { nextCursor } = fresh;
  if (nextCursor === null || leavesGap(fresh, known)) return fresh;
  const items = known.items.filter(({ sortKey }) => sortKey < nextCursor);
  return items.length > 0 ? joinPages(fresh, { ...known, items }) : fresh;
}

/**
 * Brings an open list up to date in a few reads, however long it is: from the top down to what is
 * known, then the items around the reader's `place`. Those further down are left to endless scroll.
 */
export async function reread(
  first: NewsPage,
  known: NewsPage,
  place: string | null,
  readPage: ReadPage,
): Promise<NewsPage> {
  let fresh = first;
  for (let pages = 0; pages < CATCH_UP_PAGES && leavesGap(fresh, known); pages++) {
    fresh = joinPages(fresh, await readPage(fresh.nextCursor!, LONG_PAGE));
  }
  const whole = overlay(fresh, known);
  if (whole === fresh) return fresh;

  const passed = place === null ? 0 : whole.items.filter(({ sortKey }) => sortKey > place).length;
  const kept = firstItems(whole, Math.max(fresh.items.length, passed - LONG_PAGE / 2));
  return joinPages(kept, await readPage(kept.nextCursor!, LONG_PAGE));
}

/** Holds back every item that would push a known one down, wherever it sorts. */
export function holdArrivals(fresh: NewsPage, known: NewsFeed): NewsFeed {
  const waiting = new Set(known.waitingIds);
  const shown = new Set(known.items.flatMap(({ id }) => (waiting.has(id) ? [] : id)));
  const end = known.nextCursor ?? "";
  const arrivals = fresh.items.filter(({ id, sortKey }) => !shown.has(id) && sortKey >= end);
  const hasPlaceToKeep = fresh.items.some(({ id }) => shown.has(id));
  return { ...fresh, waitingIds: hasPlaceToKeep ? arrivals.map(({ id }) => id) : [] };
}
