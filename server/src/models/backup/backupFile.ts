/**
 * A backup is a SQLite file, whichever database it is of. Its tables are built by the migrations,
 * up to the source's own format, and filled row by row.
 */
import { chmodSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { sql } from "kysely";
import Database from "libsql";
import { SetupError } from "../../config/SetupError";
import { withConnection } from "../connect";
import { inTransaction, type Db } from "../database";
import { formatOf, migrate } from "../migrate";
import { explained, isLocked } from "../sqliteConnection";
import { copyTables } from "./copyTables";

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
export function writeBackupFile(source: Db, file: string): Promise<number> {
  return withDraft(dirname(file), async (sqlitePath) => {
    const rows = await withConnection({ sqlitePath }, async (draft) => {
      await migrate(draft, { to: await formatOf(source) });
      await sql`pragma journal_mode = delete`.execute(draft);
      return inTransaction(draft, (trx) => copyTables(source, trx));
    });
    if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
    chmodSync(sqlitePath, 0o600);
    renameSync(sqlitePath, file);
    return rows;
  });
}

function copyIfSound(file: string, copy: string): void {
  let original: Database.Database | undefined;
  try {
    original = new Database(file);
    original.exec("pragma busy_timeout = 10000");
    const verdict = original.prepare("pragma integrity_check(1)").pluck().all().join();
    if (verdict !== "ok") throw new Error(verdict);
    if (original.prepare("pragma foreign_key_check").all().length > 0) {
      throw new Error("some rows refer to rows that are missing");
    }
    original.prepare("select name from kysely_migration").all();
    explained(copy, () => original!.prepare("vacuum into ?").run([copy]));
  } catch (error) {
    if (error instanceof SetupError) throw error;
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
    return withConnection({ sqlitePath }, async (backup) => {
      await migrate(backup);
      return read(backup);
    });
  });
}

/** Whether a server or a command has the SQLite file open: then it cannot be locked outright. */
export function isInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  const probe = new Database(file);
  try {
    probe.exec("pragma locking_mode = exclusive; begin exclusive; rollback");
    return false;
  } catch (error) {
    return isLocked(error);
  } finally {
    probe.close();
  }
}
