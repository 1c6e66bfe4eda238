import { existsSync } from "node:fs";
import { SetupError } from "../../config/SetupError";
import { writeBackupFile } from "../../models/backup/backupFile";
import { holdsRows, inSnapshot } from "../../models/backup/copyTables";
import { withConnection, type DatabaseLocation } from "../../models/connect";

const NOTHING_THERE = "There is no city to back up. Check CITY, DATA_DIR and DATABASE_URL.";

/**
 * Writes the database as it stands at one moment to a new file, and returns the row count. An older
 * format is saved as it is.
 */
export async function backUp(database: DatabaseLocation, file: string): Promise<number> {
  if ("sqlitePath" in database && !existsSync(database.sqlitePath)) {
    throw new SetupError(NOTHING_THERE);
  }
  return withConnection(database, (db) =>
    inSnapshot(db, async (view) => {
      if (!(await holdsRows(view))) throw new SetupError(NOTHING_THERE);
      return writeBackupFile(view, file);
    }),
  );
}
