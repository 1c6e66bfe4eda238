import type { City } from "../../config/city";
import { SetupError } from "../../config/SetupError";
import { readBackupFile, writeBackupFile } from "../../models/backup/backupFile";
import { asOnlyWriter, copyTables, emptyTables, holdsRows } from "../../models/backup/copyTables";
import { tableLayout } from "../../models/backup/tableLayout";
import { openDatabase, type DatabaseLocation } from "../../models/openDatabase";
import { claimForCity } from "../claimForCity";

export interface RestoreRequest {
  file: string;
  city: Pick<City, "sample">;
  database: DatabaseLocation;
  /** Where to save what the database holds now. Without it, only an empty database is filled. */
  saveReplacedAs?: string;
}

/** Fills the database from a SQLite file in one transaction, so a failure changes nothing. */
export async function restore({
  file,
  city,
  database,
  saveReplacedAs,
}: RestoreRequest): Promise<{ rows: number; replaced: boolean }> {
  const tables = await tableLayout();
  return readBackupFile(file, async (backup) => {
    await claimForCity(backup, city, file);
    const db = await openDatabase(database);
    return asOnlyWriter(db, tables, async (trx) => {
      const replaced = await holdsRows(trx, tables);
      if (replaced) {
        if (!saveReplacedAs) {
          throw new SetupError(
            "The database already holds a city. Add --replace to save that as a backup and replace it.",
          );
        }
        await claimForCity(trx, city);
        await writeBackupFile(trx, saveReplacedAs, tables);
        await emptyTables(trx, tables);
      }
      return { rows: await copyTables(backup, trx, tables), replaced };
    }).finally(() => db.destroy());
  });
}
