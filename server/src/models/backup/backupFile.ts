import { chmodSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { sql } from "kysely";
import Database from "libsql";
import { SetupError } from "../../config/SetupError";
import { inTransaction, type Db } from "../database";
import { openDatabase } from "../openDatabase";
import { copyTables } from "./copyTables";
import type { Table } from "./tableLayout";

/** Lends the path of a file in a folder that only this user can read. */
async function withDraft<Result>(
  parent: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  let folder;
  try {
    mkdirSync(parent, { recursive: true, mode: 0o700 });
    folder = mkdtempSync(join(parent, ".local-courses-"));
  } catch (error) {
    throw new SetupError(`Cannot write in ${parent}: ${(error as Error).message}`);
  }
  return work(join(folder, "draft.sqlite")).finally(() =>
    rmSync(folder, { recursive: true, force: true, maxRetries: 3 }),
  );
}

/** Writes `source` as one SQLite file, which appears only once it is whole. Returns the row count. */
export function writeBackupFile(source: Db, file: string, tables: Table[]): Promise<number> {
  return withDraft(dirname(file), async (sqlitePath) => {
    const draft = await openDatabase({ sqlitePath });
    let rows;
    try {
      await sql`pragma journal_mode = delete`.execute(draft);
      rows = await inTransaction(draft, (trx) => copyTables(source, trx, tables));
    } finally {
      await draft.destroy();
    }
    if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
    chmodSync(sqlitePath, 0o600);
    renameSync(sqlitePath, file);
    return rows;
  });
}

function copyIfSound(file: string, copy: string): void {
  let original;
  try {
    original = new Database(file);
    original.exec("pragma busy_timeout = 10000");
    const verdict = original.prepare("pragma integrity_check(1)").pluck().all().join();
    if (verdict !== "ok") throw new Error(verdict);
    if (original.prepare("pragma foreign_key_check").all().length > 0) {
      throw new Error("some rows refer to rows that are missing");
    }
    original.prepare("select name from kysely_migration").all();
    original.prepare("vacuum into ?").run([copy]);
  } catch (error) {
    throw new SetupError(`${file} is damaged or is not a backup: ${(error as Error).message}`);
  } finally {
    original?.close();
  }
}

/** Checks the file, and lends a copy brought up to this release's format. The file stays as it is. */
export async function readBackupFile<Result>(
  file: string,
  read: (backup: Db) => Promise<Result>,
): Promise<Result> {
  if (!existsSync(file)) throw new SetupError(`There is no file at ${file}.`);
  return withDraft(tmpdir(), async (sqlitePath) => {
    copyIfSound(file, sqlitePath);
    const backup = await openDatabase({ sqlitePath });
    return read(backup).finally(() => backup.destroy());
  });
}
