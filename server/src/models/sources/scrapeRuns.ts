import { toIso } from "@local-courses/core/rules/koreaTime";
import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Db } from "../database";
import type { SourceKey } from "./tables";

export async function insertScrapeRun(db: Db, run: ScrapeRun): Promise<void> {
  await db
    .insertInto("scrapeRuns")
    .values({ ...run, warnings: JSON.stringify(run.warnings) })
    .execute();
}

export async function latestScrapeRuns(
  db: Db,
  { limit, status, source }: { limit: number; status?: ScrapeRun["status"]; source?: SourceKey },
): Promise<ScrapeRun[]> {
  let query = db.selectFrom("scrapeRuns").selectAll().orderBy("finishedAt", "desc").limit(limit);
  if (status) query = query.where("status", "=", status);
  if (source) query = query.where("topic", "=", source.topic).where("sourceId", "=", source.id);
  return (await query.execute()).map((row) => ({ ...row, warnings: JSON.parse(row.warnings) }));
}

export async function deleteScrapeRunsBefore(db: Db, instant: number): Promise<void> {
  await db.deleteFrom("scrapeRuns").where("finishedAt", "<", toIso(instant)).execute();
}
