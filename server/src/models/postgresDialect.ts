/**
 * Two pools, so that writes which wait for a lock cannot take every connection from the reads. A
 * connection that drops or falls silent fails its own query with a `StorageError`, and is replaced.
 */
import { setTimeout as sleep } from "node:timers/promises";
import { PostgresDialect, type Dialect, type PostgresPoolClient } from "kysely";
import pg from "pg";
import { StorageError } from "../StorageError";

/** PostgreSQL gives up before this side does, so that a write reported as failed does not go on. */
const STATEMENT_MS = 10_000;
const SILENCE_MS = STATEMENT_MS + 2000;
/** Frees the locks of a transaction whose process is frozen or cut off. */
const IDLE_TRANSACTION_MS = 60_000;
const LIMITS = `set statement_timeout = ${STATEMENT_MS}; set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_MS}`;
const GOODBYE_MS = 2000;

/** SQLSTATEs: connection, read-only standby, out of disk or memory, shut down or timed out, I/O. */
const UNAVAILABLE = /^(08|25006|53|57|58)/;

function unavailable(error: unknown): StorageError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new StorageError(`Cannot use PostgreSQL: ${message || code}.`);
}

/** Connects at the first statement, which shows whether it is a lone read. */
function borrow(reads: pg.Pool, writes: pg.Pool): PostgresPoolClient {
  let client: pg.PoolClient | undefined;
  let lost: StorageError | undefined;
  async function query(sql: string, parameters: unknown[]): Promise<pg.QueryResult> {
    if (lost) throw lost;
    try {
      client ??= await (sql.startsWith("select") ? reads : writes).connect();
      return await client.query(sql, parameters);
    } catch (error) {
      if (!client || !(error instanceof pg.DatabaseError)) throw (lost = unavailable(error));
      throw UNAVAILABLE.test(error.code ?? "") ? unavailable(error) : error;
    }
  }
  return { query: query as never, release: () => client?.release(lost) };
}

function openPool(connectionString: string, max: number, unhurried: boolean): pg.Pool {
  // Counts and sums come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    max,
    connectionTimeoutMillis: STATEMENT_MS,
    query_timeout: unhurried ? undefined : SILENCE_MS,
    keepAlive: true,
    // So that a silent connection does not keep a stopped server alive.
    allowExitOnIdle: true,
    async onConnect(client) {
      // With no listener, the loss of a borrowed connection ends the process. Its query reports it.
      client.on("error", () => {});
      // Not as start-up parameters, which a connection pooler refuses.
      if (!unhurried) await client.query(LIMITS);
    },
  });
  pool.on("error", (error) => {
    // `end` resolves once the goodbyes are sent, so a connection can still be cut after it.
    if (!pool.ending) console.error(`PostgreSQL connection lost: ${error.message}`);
  });
  return pool;
}

/** `unhurried` lifts the time limits, for work on the whole database. */
export function postgresDialect(connectionString: string, unhurried: boolean): Dialect {
  const reads = openPool(connectionString, 4, unhurried);
  const writes = openPool(connectionString, 8, unhurried);
  async function end(): Promise<void> {
    const done = new AbortController();
    const closed = Promise.all([reads.end(), writes.end()]);
    await Promise.race([closed, sleep(GOODBYE_MS, undefined, { signal: done.signal })]);
    done.abort();
  }
  return new PostgresDialect({ pool: { connect: async () => borrow(reads, writes), end } });
}
