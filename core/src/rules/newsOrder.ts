import { DAY, endOfKoreaDay } from "./koreaTime";

export const NEWS_KEPT = 90 * DAY;

/** When a story was published. With no time, `at` is the start of its day in Korea. */
export interface Published {
  at: number;
  hasTime: boolean;
}

/** A missing or future date becomes the time first seen, so that nothing sticks to the top. */
export const settlePublished = (stated: Published | null, firstSeen: number): Published =>
  stated && stated.at <= firstSeen ? stated : { at: firstSeen, hasTime: true };

/** A story with no time stands where it was first seen, but never outside its own day. */
export const feedPosition = ({ at, hasTime }: Published, firstSeen: number): number =>
  hasTime ? at : Math.min(firstSeen, endOfKoreaDay(at));

const digits = (value: number, width: number): string => String(value).padStart(width, "0");
const INSTANT_WIDTH = 13;
const LAST_PLACE = 99_999;

/** Sorts below the key of every story from `instant` on, and above all earlier ones. */
export const sortKeyAt = (instant: number): string => digits(instant, INSTANT_WIDTH);

export const positionOfKey = (sortKey: string): number => Number(sortKey.slice(0, INSTANT_WIDTH));

export interface Arrival {
  id: string;
  published: Published;
  firstSeen: number;
  /** The story's place in the read that found it, from 0 at the top. */
  place: number;
}

/** Digits only and of one length, so that every database and collation sorts it as JavaScript does. */
export const newsSortKey = ({ id, published, firstSeen, place }: Arrival): string =>
  sortKeyAt(feedPosition(published, firstSeen)) +
  sortKeyAt(firstSeen) +
  digits(Math.max(LAST_PLACE - place, 0), 5) +
  digits(parseInt(id.slice(0, 8), 16), 10);
