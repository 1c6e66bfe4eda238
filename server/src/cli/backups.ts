import {
  automaticBackupPath,
  cityOf,
  noteCity,
  refuseAbandonedSqlite,
  sqlitePathOf,
} from "../config/dataFolder";
import { readSettings, type Settings } from "../config/settings";
import { SetupError } from "../config/SetupError";
import { backUp } from "../controllers/backup/backUp";
import { refuseWhileInUse, restore } from "../controllers/backup/restore";
import { contextOptions, openContext } from "../openContext";

interface ReplaceFlag {
  replace?: boolean;
}

export async function writeBackup(file: string): Promise<void> {
  const settings = readSettings(process.env);
  const { city, database } = contextOptions(settings);
  refuseAbandonedSqlite(settings, city);
  const rows = await backUp(database, file);
  console.log(
    `Backed up ${rows} rows of ${city.sample ? "the sample city" : city.name} to ${file}`,
  );
}

async function fillFrom(file: string, settings: Settings, { replace }: ReplaceFlag): Promise<void> {
  const options = contextOptions(settings);
  const saveReplacedAs = replace ? automaticBackupPath(settings, "replaced") : undefined;
  const { rows, replaced } = await restore({ ...options, file, saveReplacedAs });
  // Opening registers the sources added since the backup, which a running server would never read.
  await (await openContext(options)).close();
  // A restore into PostgreSQL may be a trial beside a city that stays on SQLite.
  noteCity(settings, options.city, { replace: !settings.databaseUrl });
  if (replaced) console.log(`Saved what the database held as ${saveReplacedAs}`);
  console.log(`Restored ${rows} rows from ${file}`);
}

export const restoreBackup = (file: string, flags: ReplaceFlag): Promise<void> =>
  fillFrom(file, readSettings(process.env), flags);

export async function moveToPostgres(flags: ReplaceFlag): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) {
    throw new SetupError("Set DATABASE_URL to the PostgreSQL database to move into.");
  }
  const city = cityOf(settings);
  const file = sqlitePathOf(settings, city);
  refuseWhileInUse(file);
  await fillFrom(file, settings, flags);
  noteCity(settings, city, { replace: true });
  console.log("Start the server with the same DATABASE_URL. The SQLite file is left as it was.");
}
