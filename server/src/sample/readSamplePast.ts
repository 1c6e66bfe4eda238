import { DAY } from "@local-courses/core/rules/koreaTime";
import type { Context } from "../context";
import { sourceHealth } from "../controllers/sources/cityStatus";
import { confirmAllRemovals } from "../controllers/courses/heldRemovals";
import { sweep } from "../controllers/sources/sweep";
import { lazyFetcher } from "../scraper/fetching/lazyFetcher";
import { fetchFromSampleSites } from "./sampleOrigin";
import { MOVE_NOTICE } from "./sites/calendar/registration";

/** Reads the course sites as they stood at `instant`, unless they have been read since. */
async function readAsOf(context: Context, instant: number): Promise<void> {
  const health = await sourceHealth(context);
  if (health.some(({ lastFetchedAt }) => Date.parse(lastFetchedAt ?? "") >= instant)) return;

  const now = (): number => instant;
  const finished = new AbortController();
  const fetcher = lazyFetcher({ ...context.city, signal: context.stopping });
  const earlier: Context = {
    ...context,
    now,
    city: { ...context.city, news: [] },
    fetcher: await fetchFromSampleSites(fetcher, now, finished.signal),
  };
  try {
    const runs = await sweep(earlier, { force: true });
    // After months idle most stored courses are gone, which takes a second read to confirm.
    if (runs.some(({ status }) => status === "failed")) {
      await confirmAllRemovals(earlier);
      await sweep(earlier, { force: true });
    }
  } finally {
    finished.abort();
  }
}

/**
 * A moved deadline shows only between two reads, so a new or long-idle database first reads the
 * sites as they stood before the latest moves.
 */
export function readSamplePast(context: Context): Promise<void> {
  return readAsOf(context, context.now() - MOVE_NOTICE - DAY);
}
