import { join } from "node:path";
import { onTestFinished } from "vitest";
import type { DatabaseLocation } from "../models/openDatabase";
import { folderForTest } from "./folderForTest";
import { createTestDatabase, POSTGRES_URL } from "./testDatabase";

/** An empty database that several servers can open, for the running Vitest test. */
export async function sharedDatabase(): Promise<DatabaseLocation> {
  if (!POSTGRES_URL) return { sqlitePath: join(folderForTest(), "city.sqlite") };
  const { location, drop } = await createTestDatabase();
  onTestFinished(drop);
  return location;
}
