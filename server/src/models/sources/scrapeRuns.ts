import { toIso } from "@local-courses/core/rules/koreaTime";
import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Db } from "../database";

export async function insertScrapeRun(db: Db, run: ScrapeRun): Promise<void> {
  await db
    .insertInto("scrapeRuns")
    .values({ ...run, warnings: JSON.stringify(run.warnings) })
    .execute();
}

export async function latestScrapeRuns(
  db: Db,
  { limit, status }: { limit: number; status?: ScrapeRun["status"] },
): Promise<ScrapeRun[]> {
  let query = db.selectFrom("scrapeRuns").selectAll().orderBy("finishedAt", "desc").limit(limit);
  if (status) query = query.where("status", "=", status);
  return (await query.execute()).map((row) => ({ ...row, warnings: JSON.parse(row.warnings) }));
}

export async function deleteScrapeRunsBefore(db: Db, instant: number): Promise<void> {
  await db.deleteFrom("scrapeRuns").where("finishedAt", "<", toIso(instant)).execute();
}
