/**
 * Which stories are new to a reader: those beyond a mark, less the ones that have been on screen.
 * The mark trails the reader's visits by a few days, so that a story they never scrolled to waits
 * for them, but not for ever.
 */
import type { NewsStory, StoryPage } from "../schemas/news";
import { DAY, koreaDay, toIso } from "./koreaTime";
import { sortKeyAt } from "./newsOrder";

const FIRST_VISIT_REACH = DAY;
const UNREAD_KEPT = 3 * DAY;

/** A story is beyond the mark if it sorts above `sortKey` or was listed after `firstSeenAt`. */
export interface SeenMark {
  sortKey: string;
  firstSeenAt: string;
}

export interface Visits extends SeenMark {
  /** The `listedUntil` of the list that the reader last had open, and the day of that. */
  lookedUntil: string;
  lookedOn: string;
}

export const NO_VISITS: Visits = { sortKey: "", firstSeenAt: "", lookedUntil: "", lookedOn: "" };

export const isBeyond = (story: Pick<NewsStory, "sortKey" | "listedAt">, mark: SeenMark): boolean =>
  story.sortKey > mark.sortKey || story.listedAt > mark.firstSeenAt;

const later = (a: string, b: string): string => (a > b ? a : b);

function markFor(visits: Visits, listedUntil: string, now: number): SeenMark {
  if (!visits.firstSeenAt) {
    return { sortKey: sortKeyAt(now - FIRST_VISIT_REACH), firstSeenAt: listedUntil };
  }
  if (!visits.lookedUntil || visits.lookedOn === koreaDay(now)) return visits;
  // Counted from the last look, so that nothing lapses while the reader is away.
  const lapsed = Date.parse(visits.lookedUntil) - UNREAD_KEPT;
  return {
    sortKey: later(visits.sortKey, sortKeyAt(lapsed)),
    firstSeenAt: later(visits.firstSeenAt, toIso(lapsed)),
  };
}

/** The record once the reader has opened the list as it stood at `listedUntil`. */
export function afterLooking(visits: Visits, listedUntil: string, now: number): Visits {
  const { sortKey, firstSeenAt } = markFor(visits, listedUntil, now);
  return { sortKey, firstSeenAt, lookedUntil: listedUntil, lookedOn: koreaDay(now) };
}

/** Whether a story that `isWanted` may have come since the last look, judging by the first page. */
export function hasArrivals(
  { stories, listedUntil }: StoryPage,
  visits: Visits,
  isWanted: (story: NewsStory) => boolean,
): boolean {
  const since = visits.lookedUntil || visits.firstSeenAt;
  if (stories.length === 0 || listedUntil <= since) return false;
  const latestIsBelow = !stories.some(({ listedAt }) => listedAt === listedUntil);
  return latestIsBelow || stories.some((story) => story.listedAt > since && isWanted(story));
}
