import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.dropIndex("newsInOrder").execute();
  await db.schema.alterTable("newsItems").dropColumn("searchText").execute();
  await db.schema.createIndex("newsInOrder").on("newsItems").column("sortKey").execute();

  await db.schema
    .alterTable("newsItems")
    .addColumn("listedAt", "text", (column) => column.notNull().defaultTo(""))
    .execute();
  await sql`update "newsItems" set "listedAt" = "firstSeenAt"`.execute(db);

  // Reprints are compared again, which undoes the folds that today's rule would not make.
  await sql`update "newsItems" set "foldDue" = 1 where "storyId" <> id`.execute(db);
  // A story needs the article whose id it bears, and that one may have been pruned.
  await sql`update "newsItems" set "storyId" = id
    where "storyId" not in (select id from "newsItems" where "storyId" = id)`.execute(db);
}
