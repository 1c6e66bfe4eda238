import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from "kysely";
import { sqliteConnection, type SqliteConnection, type Turn } from "./sqliteConnection";

const needsNoLock = ({ query, sql }: CompiledQuery): boolean =>
  query.kind === "SelectQueryNode" || /^\s*(select|pragma)\b/i.test(sql);

/** What Kysely borrows for one statement or one transaction. */
class Borrowed implements DatabaseConnection {
  transaction?: Turn;

  constructor(private readonly connection: SqliteConnection) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.transaction) return this.transaction.run(query);
    const turn = await this.connection.takeTurn(needsNoLock(query) ? "read" : "write");
    try {
      const result = turn.run<Row>(query);
      turn.end("commit");
      return result;
    } finally {
      turn.end("rollback");
    }
  }

  async *streamQuery<Row>(query: CompiledQuery): AsyncGenerator<QueryResult<Row>> {
    yield await this.executeQuery<Row>(query);
  }

  async endTransaction(outcome: "commit" | "rollback"): Promise<void> {
    const { transaction } = this;
    this.transaction = undefined;
    transaction?.end(outcome);
  }
}

function driver(connection: SqliteConnection): Driver {
  return {
    init: async () => {},
    acquireConnection: async () => new Borrowed(connection),
    async beginTransaction(borrowed: Borrowed, { accessMode }) {
      const purpose = accessMode === "read only" ? "snapshot" : "write";
      borrowed.transaction = await connection.takeTurn(purpose);
    },
    commitTransaction: (borrowed: Borrowed) => borrowed.endTransaction("commit"),
    rollbackTransaction: (borrowed: Borrowed) => borrowed.endTransaction("rollback"),
    releaseConnection: async () => {},
    destroy: () => connection.close(),
  };
}

/** Runs migrations in a transaction, so that a crash or a second process never sees half of one. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  return {
    createDriver: () => driver(sqliteConnection(path)),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
