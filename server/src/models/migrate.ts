import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from "kysely";
import { SetupError } from "../config/SetupError";
import type { Db } from "./database";
import { MIGRATIONS } from "./migrations";

/** A format is named after the last migration that made it. */
export const LATEST_FORMAT = Object.keys(MIGRATIONS).at(-1)!;

/** Undefined for an empty database. A newer release's format is refused. */
export async function formatOf(db: Db): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const table = sql.table(DEFAULT_MIGRATION_TABLE);
  const { rows } = await sql<{ name: string }>`select name from ${table}`.execute(db);
  const names = rows.map(({ name }) => name).sort();
  if (names.some((name) => !(name in MIGRATIONS))) {
    throw new SetupError(
      "This database was written by a newer release. Upgrade before opening it.",
    );
  }
  return names.at(-1);
}

interface MigrateOptions {
  to?: string;
  /** Runs in the migrations' transaction, and only in the process that gets to do them. */
  beforeFirst?(trx: Db): Promise<void>;
}

export async function migrate(
  db: Db,
  { to = LATEST_FORMAT, beforeFirst }: MigrateOptions = {},
): Promise<void> {
  if ((await formatOf(db)) === to) return;
  let prepared: Promise<void> | undefined;
  const steps = Object.entries(MIGRATIONS).map(([name, { up }]): [string, Migration] => [
    name,
    {
      async up(trx) {
        await (prepared ??= beforeFirst?.(trx));
        await up(trx);
      },
    },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db, provider }).migrateTo(to);
  if (error instanceof SetupError) throw error;
  if (error) throw new SetupError(`Cannot upgrade the database: ${String(error)}`);
}
