import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";

export function postgresDialect(connectionString: string): Dialect {
  // Counts and sums come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // The pool replaces an idle connection that drops; with no listener the event ends the process.
  pool.on("error", (error) => console.error(`PostgreSQL connection lost: ${error.message}`));
  return new PostgresDialect({ pool });
}
