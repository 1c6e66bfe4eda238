import { statfs } from "node:fs/promises";
import { sql } from "kysely";
import { isPostgres, type Db } from "./database";

/** The room left beside a SQLite file. PostgreSQL does not tell, and memory has no disk. */
export async function freeBytes(db: Db): Promise<number | undefined> {
  if (isPostgres(db)) return undefined;
  const { rows } = await sql<{ file: string }>`pragma database_list`.execute(db);
  if (!rows[0]?.file) return undefined;
  const { bavail, bsize } = await statfs(rows[0].file);
  return bavail * bsize;
}
