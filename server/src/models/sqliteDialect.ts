import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from "kysely";
import Database from "libsql";
import { LRUCache } from "lru-cache";

/** Takes the write lock up front: a lock upgraded later fails at once if another process writes. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** Runs migrations in a transaction, so that a crash or a second process never sees half of one. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function open(path: string): SqliteDatabase {
  const connection = new Database(path);
  connection.exec(
    "pragma busy_timeout = 10000; pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on; pragma secure_delete = on; pragma cache_size = -16000",
  );
  // Statements hold native memory that the garbage collector cannot see, so they are reused.
  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: (sql) => connection.prepare(sql) as SqliteStatement,
  });
  return { prepare: (sql) => statements.memo(sql), close: () => connection.close() };
}

export function sqliteDialect(path: string): Dialect {
  const config = { database: async () => open(path) };
  const standard = new SqliteDialect(config);
  return {
    createDriver: () => new WriteLockingDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => standard.createQueryCompiler(),
    createIntrospector: (db) => standard.createIntrospector(db),
  };
}
