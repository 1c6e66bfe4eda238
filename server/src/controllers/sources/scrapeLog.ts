import type { ScrapeLog, ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Context } from "../../context";
import { latestScrapeRuns } from "../../models/sources/scrapeRuns";
import { heldSources } from "../../models/sources/sources";
import { heldRemovals } from "../courses/heldRemovals";

const RUNS_SHOWN = 100;

export async function scrapeLog(
  context: Context,
  status?: ScrapeRun["status"],
): Promise<ScrapeLog> {
  // Sources first: a run that ends in between then shows twice, rather than not at all.
  const held = await heldSources(context.db, context.now());
  const runs = await latestScrapeRuns(context.db, { limit: RUNS_SHOWN, status });
  return { runs, reading: held.length, heldRemovals: await heldRemovals(context) };
}
