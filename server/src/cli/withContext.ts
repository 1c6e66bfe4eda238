import { readSettings } from "../config/settings";
import type { Context } from "../context";
import { contextOptions, openContext, type ContextOptions } from "../openContext";

/** Runs one command against the city and database that the environment names. */
export async function withContext(
  command: (context: Context) => Promise<void>,
  overrides: Partial<ContextOptions> = {},
): Promise<void> {
  const context = await openContext({ ...contextOptions(readSettings(process.env)), ...overrides });
  try {
    await command(context);
  } finally {
    await context.close();
  }
}
