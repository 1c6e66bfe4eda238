import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("courses")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("institutionId", "text", (column) => column.notNull())
    .addColumn("externalId", "text", (column) => column.notNull())
    .addColumn("title", "text", (column) => column.notNull())
    .addColumn("audiences", "text", (column) => column.notNull())
    .addColumn("audienceText", "text")
    .addColumn("field", "text", (column) => column.notNull())
    .addColumn("fee", "bigint")
    .addColumn("feeText", "text")
    .addColumn("capacity", "bigint")
    .addColumn("applied", "bigint")
    .addColumn("selection", "text")
    .addColumn("applyStart", "text")
    .addColumn("applyStartHasTime", "integer", (column) => column.notNull())
    .addColumn("applyEnd", "text")
    .addColumn("applyEndHasTime", "integer", (column) => column.notNull())
    .addColumn("previousApplyEnd", "text")
    .addColumn("classStart", "text")
    .addColumn("classEnd", "text")
    .addColumn("sessions", "text", (column) => column.notNull())
    .addColumn("scheduleText", "text")
    .addColumn("venue", "text")
    .addColumn("applyUrl", "text", (column) => column.notNull())
    .addColumn("sourceState", "text")
    .addColumn("closedAt", "text")
    .addColumn("removedAt", "text")
    .addColumn("firstSeenAt", "text", (column) => column.notNull())
    .addColumn("updatedAt", "text", (column) => column.notNull())
    .addColumn("announced", "integer", (column) => column.notNull())
    .addUniqueConstraint("coursesBySource", ["institutionId", "externalId"])
    .execute();
  await db.schema.createIndex("coursesByDeadline").on("courses").column("applyEnd").execute();
  await db.schema.createIndex("coursesToAnnounce").on("courses").column("announced").execute();
}
