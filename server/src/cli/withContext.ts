import { noteCity, refuseAbandonedSqlite } from "../config/dataFolder";
import { readSettings } from "../config/settings";
import type { Context } from "../context";
import { contextOptions, openContext, type ContextOptions, type OpenContext } from "../openContext";

export async function openCity(options: ContextOptions): Promise<OpenContext> {
  if (!options.city.sample) return openContext(options);
  return (await import("../sample/sampleContext")).openSampleContext(options);
}

/** Runs one command against the city and database that the environment names. */
export async function withContext(
  command: (context: Context) => Promise<void>,
  overrides: Partial<ContextOptions> = {},
): Promise<void> {
  const settings = readSettings(process.env);
  const options = { ...contextOptions(settings), ...overrides };
  const usesOwnDatabase = !overrides.database;
  if (usesOwnDatabase) refuseAbandonedSqlite(settings, options.city);
  const context = await openCity(options);
  if (usesOwnDatabase) noteCity(settings, options.city);
  try {
    await command(context);
  } finally {
    await context.close();
  }
}
