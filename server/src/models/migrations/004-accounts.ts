import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("authSubject", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", (column) => column.notNull())
    .addColumn("displayName", "text")
    .addColumn("role", "text", (column) => column.notNull())
    .addColumn("pushToken", "text")
    .addColumn("createdAt", "text", (column) => column.notNull())
    .execute();
}
