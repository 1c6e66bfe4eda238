import { useState } from "react";
import { useSeenNews } from "./newsReader";

export interface Arrivals {
  /** How many times the reader has brought new stories in. */
  round: number;
  /** The stories of the last round, from the top. */
  storyIds: string[];
  /** The sort key under the "you read up to here" line. */
  readUpTo: string;
}

const since = (round: number, storyIds: string[]): Arrivals => ({
  round,
  storyIds,
  readUpTo: useSeenNews.getState().sortKey,
});

/** What was new on opening the tab or at the last tap on the pill. It holds still in between. */
export function useNewsArrivals(): [Arrivals, (storyIds: string[]) => void] {
  const [arrivals, setArrivals] = useState(() => since(0, []));
  return [arrivals, (storyIds) => setArrivals(since(arrivals.round + 1, storyIds))];
}
