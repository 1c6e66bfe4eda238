import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("newsItems")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("sortKey", "text", (column) => column.notNull())
    .addColumn("publisherId", "text", (column) => column.notNull())
    .addColumn("storyId", "text")
    .addColumn("hidden", "integer", (column) => column.notNull())
    .addColumn("foldDue", "integer", (column) => column.notNull())
    .addColumn("leadDue", "integer", (column) => column.notNull())
    .addColumn("searchText", "text", (column) => column.notNull())
    .addColumn("headline", "text", (column) => column.notNull())
    .addColumn("summary", "text")
    .addColumn("url", "text", (column) => column.notNull())
    .addColumn("publishedAt", "text", (column) => column.notNull())
    .addColumn("hasTime", "integer", (column) => column.notNull())
    .addColumn("firstSeenAt", "text", (column) => column.notNull())
    .execute();
  // With the text in the index, a search walks it in order and fetches only the rows that match.
  await db.schema
    .createIndex("newsInOrder")
    .on("newsItems")
    .columns(["sortKey", "searchText"])
    .execute();
  await db.schema.createIndex("newsToFold").on("newsItems").column("foldDue").execute();
  await db.schema.createIndex("newsWithoutLead").on("newsItems").column("leadDue").execute();

  await db.schema
    .createTable("newsKeys")
    .addColumn("key", "text", (column) => column.primaryKey())
    .addColumn("itemId", "text", (column) => column.notNull())
    .execute();
}
