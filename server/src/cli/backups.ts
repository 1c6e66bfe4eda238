import { join } from "node:path";
import { sqlitePathOf } from "../config/dataFolder";
import { readSettings } from "../config/settings";
import { SetupError } from "../config/SetupError";
import { backUp } from "../controllers/backup/backUp";
import { restore } from "../controllers/backup/restore";
import { contextOptions, openContext } from "../openContext";

interface ReplaceFlag {
  replace?: boolean;
}

export async function writeBackup(file: string): Promise<void> {
  const rows = await backUp(contextOptions(readSettings(process.env)).database, file);
  console.log(`Backed up ${rows} rows to ${file}`);
}

export async function restoreBackup(file: string, { replace }: ReplaceFlag): Promise<void> {
  const settings = readSettings(process.env);
  const options = contextOptions(settings);
  const moment = new Date().toISOString().replaceAll(":", "-");
  const saveReplacedAs = replace ? join(settings.dataDir, `replaced-${moment}.sqlite`) : undefined;
  const { rows, replaced } = await restore({ ...options, file, saveReplacedAs });
  // Opening registers the sources added since the backup, which a running server would never read.
  await (await openContext(options)).close();
  if (replaced) console.log(`Saved what the database held as ${saveReplacedAs}`);
  console.log(`Restored ${rows} rows from ${file}`);
}

export async function moveToPostgres(flags: ReplaceFlag): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) {
    throw new SetupError("Set DATABASE_URL to the PostgreSQL database to move into.");
  }
  await restoreBackup(sqlitePathOf(settings, contextOptions(settings).city), flags);
  console.log("Start the server with the same DATABASE_URL. The SQLite file is left as it was.");
}
