import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  const follows = db.schema.alterTable("follows");
  await follows.addColumn("application", "text").execute();
  await follows.addColumn("notifiedCancelFor", "text").execute();
}
