/**
 * A data folder holds a real city's SQLite file, the sample city's, or both, and a note of how the
 * real city was last served. The note keeps a command that lacks CITY or DATABASE_URL from working
 * on the wrong data and reporting success.
 */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { cityReference, loadCity, type City } from "./city";
import { SAMPLE_CITY, type Settings } from "./settings";
import { SetupError } from "./SetupError";

const noteSchema = z.object({ city: z.string(), onPostgres: z.boolean() });
const notePathOf = ({ dataDir }: Settings): string => join(dataDir, "last-served.json");

export const sqlitePathOf = ({ dataDir }: Settings, city: Pick<City, "sample">): string =>
  join(dataDir, city.sample ? "sample.sqlite" : "city.sqlite");

/** A new name for a backup that a command takes by itself. */
export const automaticBackupPath = ({ dataDir }: Settings, occasion: string): string =>
  join(dataDir, `${occasion}-${new Date().toISOString().replaceAll(":", "-")}.sqlite`);

function readNote(settings: Settings): z.infer<typeof noteSchema> | undefined {
  try {
    return noteSchema.parse(JSON.parse(readFileSync(notePathOf(settings), "utf8")));
  } catch {
    return undefined;
  }
}

/** CITY, or else the folder's real city. Only a folder with none falls back on the sample. */
export function cityOf(settings: Settings): City {
  const named = settings.city ?? readNote(settings)?.city;
  if (!named && existsSync(sqlitePathOf(settings, { sample: false }))) {
    throw new SetupError(
      `The folder ${settings.dataDir} holds a real city. Set CITY to its name or file, or to "${SAMPLE_CITY}" for the sample city.`,
    );
  }
  return loadCity(named ?? SAMPLE_CITY);
}

export function refuseAbandonedSqlite(settings: Settings, city: City): void {
  if (city.sample || settings.databaseUrl || !readNote(settings)?.onPostgres) return;
  throw new SetupError(
    `This city was last served from PostgreSQL. Set DATABASE_URL, or delete ${notePathOf(settings)} to use SQLite.`,
  );
}

/** Without `replace` an existing note stays, so that a trial command does not change the city. */
export function noteCity(settings: Settings, city: City, { replace = false } = {}): void {
  const named = settings.city ?? readNote(settings)?.city;
  if (city.sample || !named) return;
  const note = { city: cityReference(named), onPostgres: replace && Boolean(settings.databaseUrl) };
  try {
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(notePathOf(settings), JSON.stringify(note), { flag: replace ? "w" : "wx" });
  } catch {
    // A server on PostgreSQL needs no disk, and with no note a command asks for CITY.
  }
}
