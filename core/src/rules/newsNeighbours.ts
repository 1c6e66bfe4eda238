/**
 * Finds the few earlier articles that are worth comparing with a new one, in a time that does not
 * grow with their number. An article's keys are its headline's letter pairs and the beginnings of its
 * lead's words. Each key's uses are chained, the latest first, and the new article walks its own
 * keys' chains a short way, counting whom it meets.
 */
import { letterPairs, pairAt } from "./newsClaims";
import type { NewsText } from "./newsSearch";
import { lettersOf } from "./newsWording";

const LEAD_WORDS = 28;
const CHAIN_BITS = 18;
const LATEST_PER_KEY = 48;
const LEAST_SHARED_KEYS = 0.22;

function keysOf({ headline, summary }: NewsText): Set<number> {
  const keys = letterPairs(lettersOf(headline));
  for (const word of summary?.split(" ", LEAD_WORDS) ?? []) {
    if (word.length > 2) keys.add(~(pairAt(word, 0) ^ (word.charCodeAt(2) << 7)));
  }
  return keys;
}

/**
 * Numbers the articles given to it from 0, and answers each with its neighbours among those from
 * number `oldest` on, the closest first.
 */
export function neighbourFinder(): (article: NewsText, oldest: number) => number[] {
  const latestUse = new Int32Array(1 << CHAIN_BITS).fill(-1);
  const useBefore: number[] = [];
  const userOf: number[] = [];
  const keyCounts: number[] = [];
  const shared: number[] = [];

  return (article, oldest) => {
    const keys = keysOf(article);
    const met: number[] = [];
    const own = keyCounts.push(keys.size) - 1;
    shared.push(0);
    for (const key of keys) {
      const chain = Math.imul(key, 0x9e3779b1) >>> (32 - CHAIN_BITS);
      let use = latestUse[chain]!;
      useBefore.push(use);
      latestUse[chain] = userOf.push(own) - 1;
      for (let steps = 0; steps < LATEST_PER_KEY && use >= 0 && userOf[use]! >= oldest; steps++) {
        if (shared[userOf[use]!]!++ === 0) met.push(userOf[use]!);
        use = useBefore[use]!;
      }
    }
    const isClose = (other: number): boolean =>
      other !== own && shared[other]! >= LEAST_SHARED_KEYS * Math.min(keys.size, keyCounts[other]!);
    const neighbours = met.filter(isClose).sort((a, b) => shared[b]! - shared[a]!);
    for (const other of met) shared[other] = 0;
    return neighbours;
  };
}
