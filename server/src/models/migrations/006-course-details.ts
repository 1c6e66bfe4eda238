import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  const courses = db.schema.alterTable("courses");
  await courses.addColumn("rounds", "text", (column) => column.notNull().defaultTo("[]")).execute();
  await courses.addColumn("applyText", "text").execute();
  await courses.addColumn("birthYears", "text").execute();

  await db.schema
    .createTable("courseDetails")
    .addColumn("courseId", "text", (column) =>
      column.primaryKey().references("courses.id").onDelete("cascade"),
    )
    .addColumn("description", "text")
    .addColumn("phone", "text")
    .addColumn("materials", "text")
    .addColumn("eligibility", "text")
    .addColumn("rowKey", "text")
    .addColumn("pageReadAt", "text")
    .addColumn("readAt", "text")
    .execute();
}
