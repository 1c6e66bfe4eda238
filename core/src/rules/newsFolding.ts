/**
 * Groups articles into stories. Each is compared (`newsReprints.ts`) with its closest earlier
 * neighbours (`newsNeighbours.ts`). Matches then join stories, the surest first, as long as no two
 * members contradict each other or come from one publisher.
 */
import { DAY } from "./koreaTime";
import { claimsOf, type Claims } from "./newsClaims";
import { neighbourFinder } from "./newsNeighbours";
import { contradict, reprintScore } from "./newsReprints";
import type { NewsText } from "./newsSearch";

/** How far apart the reprints of one story may be published: a Friday release runs on Monday. */
export const REPRINT_WINDOW = 4 * DAY;

const CLOSEST_COMPARED = 12;

export interface Foldable extends NewsText {
  publisherId: string;
  /** The item's place in time. */
  position: number;
}

interface Entry<Item> {
  item: Item;
  story: Entry<Item>[];
  claims?: Claims;
}

/** Worked out on first use, since most articles resemble no other. */
const claims = (entry: Entry<Foldable>): Claims => (entry.claims ??= claimsOf(entry.item));

export interface StoryFolder<Item> {
  /** Takes the items oldest first. */
  add(item: Item): void;
  /** Every item added, grouped by story. */
  stories(): Item[][];
}

const mayShareStory = (a: Foldable, b: Foldable): boolean =>
  a.publisherId !== b.publisherId && Math.abs(a.position - b.position) <= REPRINT_WINDOW;

/** Groups reprints. The result follows from the items alone, not from which source was read first. */
export function storyFolder<Item extends Foldable>(): StoryFolder<Item> {
  const entries: Entry<Item>[] = [];
  const matches: { score: number; a: Entry<Item>; b: Entry<Item> }[] = [];
  const neighboursOf = neighbourFinder();
  let oldestInWindow = 0;

  // A vague headline may match two that contradict each other; it must not join them.
  const agree = (a: Entry<Item>[], b: Entry<Item>[]): boolean =>
    a.every((x) =>
      b.every((y) => mayShareStory(x.item, y.item) && !contradict(claims(x), claims(y))),
    );

  return {
    add(item) {
      const entry: Entry<Item> = { item, story: [] };
      entry.story.push(entry);
      entries.push(entry);
      while (item.position - entries[oldestInWindow]!.item.position > REPRINT_WINDOW) {
        oldestInWindow += 1;
      }
      const closest = neighboursOf(item, oldestInWindow)
        .map((number) => entries[number]!)
        .filter((other) => mayShareStory(item, other.item))
        .slice(0, CLOSEST_COMPARED);
      for (const other of closest) {
        const score = reprintScore(claims(entry), claims(other));
        if (score > 0) matches.push({ score, a: other, b: entry });
      }
    },

    stories() {
      const gap = ({ a, b }: (typeof matches)[number]): number => b.item.position - a.item.position;
      for (const { a, b } of matches.sort((x, y) => y.score - x.score || gap(x) - gap(y))) {
        if (a.story === b.story || !agree(a.story, b.story)) continue;
        for (const member of b.story) {
          member.story = a.story;
          a.story.push(member);
        }
      }
      const stories = new Set(entries.map((entry) => entry.story));
      return [...stories].map((story) => story.map((entry) => entry.item));
    },
  };
}
