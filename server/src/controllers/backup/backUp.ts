import { existsSync } from "node:fs";
import { SetupError } from "../../config/SetupError";
import { writeBackupFile } from "../../models/backup/backupFile";
import { holdsRows, inSnapshot } from "../../models/backup/copyTables";
import { tableLayout } from "../../models/backup/tableLayout";
import { openDatabase, type DatabaseLocation } from "../../models/openDatabase";

const NOTHING_THERE = "There is no city to back up. Check CITY, DATA_DIR and DATABASE_URL.";

/** Writes the database as it stands at one moment to a new file, and returns the row count. */
export async function backUp(database: DatabaseLocation, file: string): Promise<number> {
  if ("sqlitePath" in database && !existsSync(database.sqlitePath)) {
    throw new SetupError(NOTHING_THERE);
  }
  const tables = await tableLayout();
  const db = await openDatabase(database);
  return inSnapshot(db, async (view) => {
    if (!(await holdsRows(view, tables))) throw new SetupError(NOTHING_THERE);
    return writeBackupFile(view, file, tables);
  }).finally(() => db.destroy());
}
