import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("courses").addColumn("correction", "text").execute();
  await db.schema.alterTable("scrapeRuns").addColumn("failureKind", "text").execute();
  await db.schema.alterTable("feedback").addColumn("courseId", "text").execute();
  await db.schema.alterTable("users").addColumn("consentedAt", "text").execute();
}
