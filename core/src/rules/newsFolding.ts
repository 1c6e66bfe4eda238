/**
 * Groups articles into stories. Each article is compared with the few earlier ones that share most of
 * its keys (see `newsReprints.ts` for the comparison). Matches then join stories, the surest first,
 * as long as no two members contradict each other or come from one publisher.
 */
import { DAY } from "./koreaTime";
import { contradict, fingerprintOf, reprintScore, type Fingerprint } from "./newsReprints";
import type { NewsText } from "./newsSearch";

/** How far apart the reprints of one story may be published: a Friday release runs on Monday. */
export const REPRINT_WINDOW = 4 * DAY;

// These bound the work for each item, however many others share its days.
const LATEST_PER_KEY = 48;
const CLOSEST_COMPARED = 12;
const LEAST_SHARED_KEYS = 0.22;

export interface Foldable extends NewsText {
  publisherId: string;
  /** The item's place in time. */
  position: number;
}

interface Entry<Item> {
  item: Item;
  print: Fingerprint;
  story: Entry<Item>[];
  /** Keys in common with the item that is being added. */
  shared: number;
}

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
  const byKey = new Map<number, Entry<Item>[]>();
  const matches: { score: number; a: Entry<Item>; b: Entry<Item> }[] = [];

  function closestEarlier({ item, print }: Entry<Item>): Entry<Item>[] {
    const met: Entry<Item>[] = [];
    for (const key of print.keys) {
      const holders = byKey.get(key) ?? [];
      const oldest = Math.max(holders.length - LATEST_PER_KEY, 0);
      for (let at = holders.length - 1; at >= oldest; at--) {
        const other = holders[at]!;
        if (item.position - other.item.position > REPRINT_WINDOW) break;
        if (other.shared++ === 0) met.push(other);
      }
    }
    const closest = met
      .filter(
        (other) =>
          other.shared >= LEAST_SHARED_KEYS * Math.min(print.keys.size, other.print.keys.size) &&
          mayShareStory(item, other.item),
      )
      .sort((a, b) => b.shared - a.shared)
      .slice(0, CLOSEST_COMPARED);
    for (const other of met) other.shared = 0;
    return closest;
  }

  // A vague headline may match two that contradict each other; it must not join them.
  const agree = (a: Entry<Item>[], b: Entry<Item>[]): boolean =>
    a.every((x) => b.every((y) => mayShareStory(x.item, y.item) && !contradict(x.print, y.print)));

  return {
    add(item) {
      const entry: Entry<Item> = { item, print: fingerprintOf(item), story: [], shared: 0 };
      entry.story.push(entry);
      for (const other of closestEarlier(entry)) {
        const score = reprintScore(entry.print, other.print);
        if (score > 0) matches.push({ score, a: other, b: entry });
      }
      for (const key of entry.print.keys) {
        const holders = byKey.get(key);
        if (holders) holders.push(entry);
        else byKey.set(key, [entry]);
      }
      entries.push(entry);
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
