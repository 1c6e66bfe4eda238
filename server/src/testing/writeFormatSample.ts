// Writes a small database of today's format: npx tsx server/src/testing/writeFormatSample.ts FILE
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { backUp } from "../controllers/backup/backUp";
import { fillWholeCity } from "./wholeCity";

const folder = mkdtempSync(join(tmpdir(), "local-courses-"));
const database = { sqlitePath: join(folder, "city.sqlite") };
await fillWholeCity(database);
await backUp(database, process.argv[2]!).finally(() => rmSync(folder, { recursive: true }));
