import { Kysely } from "kysely";
import type { Db, Tables } from "./database";
import { sqliteDialect } from "./sqliteDialect";

export type DatabaseLocation = { sqlitePath: string } | { postgresUrl: string };

/** Connects to the database in whatever format it has. Most callers want `openDatabase`. */
export async function connect(location: DatabaseLocation, { unhurried = false } = {}): Promise<Db> {
  return new Kysely<Tables>({
    dialect:
      "sqlitePath" in location
        ? sqliteDialect(location.sqlitePath)
        : (await import("./postgresDialect")).postgresDialect(location.postgresUrl, unhurried),
  });
}

/** Lends a connection with no time limits, for work on the whole database. */
export async function withConnection<Result>(
  location: DatabaseLocation,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = await connect(location, { unhurried: true });
  return work(db).finally(() => db.destroy());
}
