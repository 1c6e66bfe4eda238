import type { ColumnDefinitionBuilder, Kysely } from "kysely";

/** Deleting a user deletes every row that they own. */
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references("users.id").onDelete("cascade");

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
  await db.schema.createIndex("usersByPushToken").on("users").column("pushToken").execute();

  await db.schema
    .createTable("tokens")
    .addColumn("digest", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", owner)
    .addColumn("expiresAt", "text", (column) => column.notNull())
    .execute();
  await db.schema.createIndex("tokensByUser").on("tokens").column("userId").execute();

  await db.schema
    .createTable("passwordAttempts")
    .addColumn("usernameDigest", "text", (column) => column.primaryKey())
    .addColumn("count", "integer", (column) => column.notNull())
    .addColumn("expiresAt", "text", (column) => column.notNull())
    .execute();

  await db.schema
    .createTable("follows")
    .addColumn("userId", "text", owner)
    .addColumn("courseId", "text", (column) => column.notNull().references("courses.id"))
    .addColumn("createdAt", "text", (column) => column.notNull())
    .addColumn("notifiedOpenFor", "text")
    .addColumn("notifiedCloseFor", "text")
    .addPrimaryKeyConstraint("followsKey", ["userId", "courseId"])
    .execute();
  await db.schema.createIndex("followsByCourse").on("follows").column("courseId").execute();

  await db.schema
    .createTable("keywordAlerts")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", owner)
    .addColumn("keyword", "text", (column) => column.notNull())
    .addColumn("audience", "text")
    .addColumn("institutionId", "text")
    .addColumn("createdAt", "text", (column) => column.notNull())
    .execute();
  await db.schema.createIndex("keywordAlertsByUser").on("keywordAlerts").column("userId").execute();

  await db.schema
    .createTable("notifications")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", owner)
    .addColumn("kind", "text", (column) => column.notNull())
    .addColumn("refId", "text", (column) => column.notNull())
    .addColumn("detail", "text", (column) => column.notNull())
    .addColumn("sentAt", "text", (column) => column.notNull())
    .addColumn("delivered", "integer", (column) => column.notNull())
    .execute();
  await db.schema
    .createIndex("notificationsByUser")
    .on("notifications")
    .columns(["userId", "sentAt"])
    .execute();

  await db.schema
    .createTable("feedback")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", owner)
    .addColumn("category", "text", (column) => column.notNull())
    .addColumn("body", "text", (column) => column.notNull())
    .addColumn("status", "text", (column) => column.notNull())
    .addColumn("reply", "text")
    .addColumn("createdAt", "text", (column) => column.notNull())
    .execute();
  await db.schema
    .createIndex("feedbackByTime")
    .on("feedback")
    .columns(["createdAt", "id"])
    .execute();
  await db.schema.createIndex("feedbackByUser").on("feedback").column("userId").execute();
}
