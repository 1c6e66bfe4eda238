import type { City } from "../../config/city";
import { SetupError } from "../../config/SetupError";
import { isInUse, readBackupFile, writeBackupFile } from "../../models/backup/backupFile";
import { copyTables, emptyTables, holdsRows, lockTables } from "../../models/backup/copyTables";
import { withConnection } from "../../models/connect";
import { inTransaction, type Db } from "../../models/database";
import { openDatabase, type DatabaseLocation, type OpenOptions } from "../../models/openDatabase";
import { claimForCity } from "../claimForCity";

export interface RestoreRequest extends OpenOptions {
  file: string;
  city: Pick<City, "sample">;
  database: DatabaseLocation;
  /** Where to save what the database holds now. Without it, only an empty database is filled. */
  saveReplacedAs?: string;
}

interface Restored {
  rows: number;
  replaced: boolean;
}

async function refill(trx: Db, backup: Db, request: RestoreRequest): Promise<Restored> {
  await lockTables(trx);
  const replaced = await holdsRows(trx);
  if (replaced) {
    if (!request.saveReplacedAs) {
      throw new SetupError(
        "The database already holds a city. Add --replace to save that as a backup and replace it.",
      );
    }
    await claimForCity(trx, request.city);
    await writeBackupFile(trx, request.saveReplacedAs);
    await emptyTables(trx);
  }
  return { rows: await copyTables(backup, trx), replaced };
}

/** Fills the database from a SQLite file in one transaction, so a failure changes nothing. */
export function restore(request: RestoreRequest): Promise<Restored> {
  const { file, city, database } = request;
  return readBackupFile(file, async (backup) => {
    await claimForCity(backup, city, file);
    await (await openDatabase(database, request)).destroy();
    return withConnection(database, (db) =>
      inTransaction(db, (trx) => refill(trx, backup, request)),
    );
  });
}

/** What a server wrote to `file` after it was copied would be left behind. */
export function refuseWhileInUse(file: string): void {
  if (isInUse(file)) throw new SetupError(`A server is using ${file}. Stop it first.`);
}
