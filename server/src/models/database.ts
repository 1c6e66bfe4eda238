import { PostgresAdapter, type Kysely } from "kysely";
import type { AccountTables } from "./accounts/tables";
import type { CourseTables } from "./courses/tables";
import type { FeedbackTables } from "./feedback/tables";
import type { MarketTables } from "./market/tables";
import type { NewsTables } from "./news/tables";
import type { ReceiptTables } from "./receipts/tables";
import type { SourceTables } from "./sources/tables";

/**
 * Columns use only what SQLite and PostgreSQL agree on: instants are ISO text, booleans are 0 or 1,
 * and lists are JSON text.
 */
export type Tables = SourceTables &
  CourseTables &
  NewsTables &
  AccountTables &
  FeedbackTables &
  MarketTables &
  ReceiptTables;

/** The database, or a transaction on it. Inside a transaction, use only the transaction. */
export type Db = Kysely<Tables>;

/** Given a transaction, `work` joins it. */
export function inTransaction<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** Splits rows so that one statement stays under both databases' limits on parameters. */
export function* batches<Row>(rows: readonly Row[], size = 200): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
