import { sql, type Kysely } from "kysely";
import { isPostgres, type Db } from "../database";
import { tablesOf, type Table } from "./tableLayout";

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

// Small, because a row may hold a picture.
const PAGE = 100;

// SQLite's driver returns a blob as an ArrayBuffer, and both drivers take only a Buffer.
const writable = (row: Row): Row =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof ArrayBuffer ? Buffer.from(value) : value,
    ]),
  );

async function* pagesOf(db: AnyDb, { name, primaryKey }: Table): AsyncGenerator<Row[]> {
  const key = sql.join(primaryKey.map(sql.ref));
  const all = db.selectFrom(name).selectAll().orderBy(key).limit(PAGE);
  let rows = await all.execute();
  while (rows.length > 0) {
    yield rows.map(writable);
    const last = sql.join(primaryKey.map((column) => rows.at(-1)![column]));
    rows = await all.where(sql<boolean>`(${key}) > (${last})`).execute();
  }
}

/** Adds every row of `from` to `to`, which has the same format, and returns how many. */
export async function copyTables(from: Db, to: Db): Promise<number> {
  let copied = 0;
  for (const table of await tablesOf(from)) {
    for await (const rows of pagesOf(from as unknown as AnyDb, table)) {
      await (to as unknown as AnyDb).insertInto(table.name).values(rows).execute();
      copied += rows.length;
    }
  }
  return copied;
}

export async function holdsRows(db: Db): Promise<boolean> {
  for (const { name } of await tablesOf(db)) {
    if (await db.selectFrom(name).selectAll().limit(1).executeTakeFirst()) return true;
  }
  return false;
}

export async function emptyTables(trx: Db): Promise<void> {
  for (const { name } of (await tablesOf(trx)).toReversed()) await trx.deleteFrom(name).execute();
}

/** Reads the database as it stood at one moment, without holding up its writers. */
export function inSnapshot<Result>(db: Db, read: (view: Db) => Promise<Result>): Promise<Result> {
  return db
    .transaction()
    .setAccessMode("read only")
    .setIsolationLevel("repeatable read")
    .execute(read);
}

/** Until `trx` ends, other processes can read but not write. On SQLite that is so already. */
export async function lockTables(trx: Db): Promise<void> {
  if (!isPostgres(trx)) return;
  const all = sql.join((await tablesOf(trx)).map(({ name }) => sql.table(name)));
  await sql`lock table ${all} in exclusive mode`.execute(trx);
}
