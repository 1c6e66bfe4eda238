import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { Kysely, Migrator } from "kysely";
import { SetupError } from "../config/SetupError";
import type { Db, Tables } from "./database";
import { MIGRATIONS } from "./migrations";
import { sqliteDialect } from "./sqliteDialect";

export type DatabaseLocation = { sqlitePath: string } | { postgresUrl: string };

async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new SetupError(
      "This database was written by a newer release. Upgrade before opening it.",
    );
  }
  throw new SetupError(`Cannot open the database: ${String(error)}`);
}

/** Opens the database and brings it up to this release's format. */
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  if ("sqlitePath" in location) {
    mkdirSync(dirname(location.sqlitePath), { recursive: true, mode: 0o700 });
  }
  const db = new Kysely<Tables>({
    dialect:
      "sqlitePath" in location
        ? sqliteDialect(location.sqlitePath)
        : (await import("./postgresDialect")).postgresDialect(location.postgresUrl),
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
