/**
 * One SQLite connection, which statements and transactions take turns on. Other processes write to
 * the same file, so every write first takes the file's write lock. It waits for that lock between
 * turns: reads go on meanwhile, and no prepared statement ever meets SQLITE_BUSY. libsql would leave
 * such a statement in progress, and then commit nothing more.
 */
import { accessSync, constants, mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { CompiledQuery, QueryResult } from "kysely";
import Database from "libsql";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { StorageError } from "../StorageError";

const LOCK_WAIT_MS = 10_000;
const LONGEST_POLL_MS = 50;
/** A read waits only while another process repairs or removes the write-ahead log. */
const PATIENT = `pragma busy_timeout = ${LOCK_WAIT_MS}`;
const SETTINGS =
  "pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on; pragma secure_delete = on; pragma cache_size = -16000";

const READ_ONLY = "it or its folder is read-only for this user";
const FULL = "the disk is full";
const BUSY = 5;
/** By the primary result code of SQLite, or the code of a file system error. */
const CAUSES: Record<string, string> = {
  [BUSY]: `another process has been writing to it for ${LOCK_WAIT_MS / 1000} seconds`,
  8: READ_ONLY,
  10: "the disk is full or failing",
  11: "the file is damaged",
  13: FULL,
  26: "the file is not a database",
  EACCES: READ_ONLY,
  EROFS: READ_ONLY,
  ENOSPC: FULL,
};

function codeOf(error: unknown): string | number {
  const { rawCode, code = "" } = error as { rawCode?: number; code?: string };
  return rawCode ? rawCode & 0xff : code;
}

export const isLocked = (error: unknown): boolean => codeOf(error) === BUSY;

/** Turns a failure of the file or its disk into a sentence for the operator. */
export function explained<Result>(path: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    const cause = CAUSES[codeOf(error)];
    throw cause ? new StorageError(`Cannot use ${path}: ${cause}.`, { cause: error }) : error;
  }
}

/** Sole use of the connection, until `end` is called. */
export interface Turn {
  run<Row>(query: CompiledQuery): QueryResult<Row>;
  /** Commits or rolls back the turn's transaction, if it has one. A second call does nothing. */
  end(outcome: "commit" | "rollback"): void;
}

export interface SqliteConnection {
  /** A "snapshot" and a "write" are transactions. */
  takeTurn(purpose: "read" | "snapshot" | "write"): Promise<Turn>;
  close(): Promise<void>;
}

function open(path: string): Database.Database {
  try {
    if (path !== ":memory:") {
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
      // libsql gives no reason when it cannot create the file.
      accessSync(dirname(path), constants.W_OK);
    }
    const database = new Database(path);
    database.exec(`${PATIENT}; ${SETTINGS}`);
    return database;
  } catch (error) {
    throw new StorageError(`Cannot use ${path}: ${CAUSES[codeOf(error)] ?? error}.`);
  }
}

export function sqliteConnection(path: string): SqliteConnection {
  const database = open(path);
  // Statements hold native memory that the garbage collector cannot see, so they are reused.
  const statements = new LRUCache<string, Database.Statement>({
    max: 300,
    memoMethod: (sql) => database.prepare(sql),
  });
  const [turns, writers] = [pLimit(1), pLimit(1)];

  function execute<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = statements.memo(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  async function nextTurn(begin?: () => void): Promise<Turn> {
    let release: (() => void) | undefined = await new Promise<() => void>(
      (granted) => void turns(() => new Promise<void>(granted)),
    );
    function whileOpen<Result>(work: () => Result): Result {
      // SQLite rolls back by itself on a full disk, and what followed would be committed alone.
      if (begin && !database.inTransaction) throw new Error("The transaction was rolled back");
      return explained(path, work);
    }
    function end(outcome: "commit" | "rollback"): void {
      if (!release) return;
      try {
        if (begin && outcome === "commit") whileOpen(() => database.exec("commit"));
      } finally {
        release();
        release = undefined;
        if (begin && database.inTransaction) database.exec("rollback");
      }
    }
    try {
      if (!database.open) throw new Error("The database is closed");
      if (begin) explained(path, begin);
    } catch (error) {
      release();
      throw error;
    }
    return { run: (query) => whileOpen(() => execute(query)), end };
  }

  function tryWriteLock(): void {
    try {
      database.exec("pragma busy_timeout = 0; begin immediate");
    } finally {
      database.exec(PATIENT);
    }
  }

  async function writersTurn(giveUpAt: number): Promise<Turn> {
    for (let wait = 1; ; wait = Math.min(2 * wait, LONGEST_POLL_MS)) {
      try {
        return await nextTurn(tryWriteLock);
      } catch (error) {
        if (!isLocked((error as Error).cause ?? error) || performance.now() > giveUpAt) throw error;
      }
      await sleep(wait);
    }
  }

  return {
    takeTurn(purpose) {
      if (purpose === "write") return writers(writersTurn, performance.now() + LOCK_WAIT_MS);
      return nextTurn(purpose === "snapshot" ? () => database.exec("begin deferred") : undefined);
    },
    close: () => turns(() => void database.close()),
  };
}
