import { rmSync } from "node:fs";
import type { Log } from "../log";
import { writeBackupFile } from "./backup/backupFile";
import { lockTables } from "./backup/copyTables";
import { connect, withConnection, type DatabaseLocation } from "./connect";
import type { Db } from "./database";
import { formatOf, LATEST_FORMAT, migrate } from "./migrate";

export type { DatabaseLocation };

export interface OpenOptions {
  /** Where a database of an older format is saved before it is upgraded. */
  saveOlderAs?: string;
  log?: Log;
}

async function upgrade(db: Db, { saveOlderAs, log }: OpenOptions): Promise<void> {
  let saved: string | undefined;
  async function save(trx: Db): Promise<void> {
    if (!saveOlderAs || !(await formatOf(trx))) return;
    await lockTables(trx);
    await writeBackupFile(trx, saveOlderAs);
    saved = saveOlderAs;
  }
  try {
    await migrate(db, { beforeFirst: save });
  } catch (error) {
    // Nothing changed, and a service that restarts would fill the disk with copies.
    if (saved) rmSync(saved);
    throw error;
  }
  if (saved) log?.info(`Upgraded the database. Its former state is saved as ${saved}`);
}

/** Opens the database and brings it up to this release's format. */
export async function openDatabase(
  location: DatabaseLocation,
  options: OpenOptions = {},
): Promise<Db> {
  const db = await connect(location);
  try {
    if ((await formatOf(db)) === LATEST_FORMAT) return db;
    // A second connection would not see a SQLite database that is in memory.
    if ("sqlitePath" in location) await upgrade(db, options);
    else await withConnection(location, (unhurried) => upgrade(unhurried, options));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
