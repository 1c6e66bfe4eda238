import type { SourceReport } from "@local-courses/core/schemas/overview";
import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Context } from "../../context";
import { latestScrapeRuns } from "../../models/sources/scrapeRuns";
import { dueSources, heldSources } from "../../models/sources/sources";
import { sourceHealth } from "./cityStatus";
import { rowOf } from "./schedule";

/** Every source with what its last reads came to, those that are out of date first. */
export async function sourceReports(context: Context): Promise<SourceReport[]> {
  const { db, now } = context;
  // In the order that a source passes through, so that one at work is never taken for finished.
  const atWork = [...(await dueSources(db, now())), ...(await heldSources(db, now()))];
  const reports: SourceReport[] = [];
  for (const source of await sourceHealth(context)) {
    const last = async (status: ScrapeRun["status"]): Promise<ScrapeRun | undefined> =>
      (await latestScrapeRuns(db, { limit: 1, status, source }))[0];
    const failed = source.lastStatus === "failed" ? await last("failed") : undefined;
    const good = source.topic === "courses" ? await last("ok") : undefined;
    reports.push({
      ...source,
      failureKind: failed?.failureKind ?? null,
      reason: failed?.reason ?? null,
      courses: good?.found ?? null,
      reading: rowOf(atWork, source) !== undefined,
    });
  }
  return reports.sort((a, b) => Number(b.stale) - Number(a.stale));
}
