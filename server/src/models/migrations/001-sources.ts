import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("marks")
    .addColumn("name", "text", (column) => column.primaryKey())
    .addColumn("value", "text", (column) => column.notNull())
    .execute();

  await db.schema
    .createTable("sources")
    .addColumn("topic", "text", (column) => column.notNull())
    .addColumn("id", "text", (column) => column.notNull())
    .addColumn("registeredAt", "text", (column) => column.notNull())
    .addColumn("lastFetchedAt", "text")
    .addColumn("lastStatus", "text", (column) => column.notNull())
    .addColumn("failures", "integer", (column) => column.notNull())
    .addColumn("nextRunAt", "text", (column) => column.notNull())
    .addColumn("leaseId", "text")
    .addColumn("leaseUntil", "text")
    .addColumn("memory", "text")
    .addPrimaryKeyConstraint("sourcesKey", ["topic", "id"])
    .execute();

  await db.schema
    .createTable("scrapeRuns")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("topic", "text", (column) => column.notNull())
    .addColumn("sourceId", "text", (column) => column.notNull())
    .addColumn("sourceName", "text", (column) => column.notNull())
    .addColumn("startedAt", "text", (column) => column.notNull())
    .addColumn("finishedAt", "text", (column) => column.notNull())
    .addColumn("status", "text", (column) => column.notNull())
    .addColumn("reason", "text")
    .addColumn("warnings", "text", (column) => column.notNull())
    .addColumn("found", "integer", (column) => column.notNull())
    .addColumn("added", "integer", (column) => column.notNull())
    .addColumn("changed", "integer", (column) => column.notNull())
    .addColumn("removed", "integer", (column) => column.notNull())
    .execute();
  await db.schema.createIndex("scrapeRunsByTime").on("scrapeRuns").column("finishedAt").execute();
}
