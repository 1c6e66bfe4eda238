import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("passwordAttempts")
    .renameColumn("usernameDigest", "counter")
    .execute();
  await db.schema.alterTable("passwordAttempts").addColumn("lastAt", "text").execute();

  await db.schema
    .createTable("knownDevices")
    .addColumn("digest", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("seenAt", "text", (column) => column.notNull())
    .execute();
  await db.schema.createIndex("knownDevicesByUser").on("knownDevices").column("userId").execute();

  await db.schema
    .createTable("receipts")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("sealedResult", "text", (column) => column.notNull())
    .addColumn("expiresAt", "text", (column) => column.notNull())
    .execute();
  // Receipts take over from these two. SQLite cannot drop the one that a constraint names.
  await db.schema.alterTable("orders").dropColumn("requestDigest").execute();
  await sql`update orders set "idempotencyKey" = null`.execute(db);

  await db.schema.alterTable("feedback").addColumn("editedAt", "text").execute();
}
