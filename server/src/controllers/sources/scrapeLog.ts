import { toIso } from "@local-courses/core/rules/koreaTime";
import type { ScrapeLog, ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Context } from "../../context";
import { latestScrapeRuns } from "../../models/sources/scrapeRuns";
import { allSources } from "../../models/sources/sources";

const RUNS_SHOWN = 100;

export async function scrapeLog(
  context: Context,
  status?: ScrapeRun["status"],
): Promise<ScrapeLog> {
  const now = toIso(context.now());
  // Sources first: a run that ends in between then shows twice, rather than not at all.
  const held = (await allSources(context.db)).filter(({ leaseUntil }) => (leaseUntil ?? "") >= now);
  const runs = await latestScrapeRuns(context.db, { limit: RUNS_SHOWN, status });
  return { runs, reading: held.length };
}
