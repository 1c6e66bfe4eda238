import { sql } from "kysely";
import { withConnection } from "../connect";
import type { Db, Tables } from "../database";
import { formatOf, migrate } from "../migrate";

export interface Table {
  name: keyof Tables;
  primaryKey: string[];
}

async function names<Name = string>(db: Db, query: ReturnType<typeof sql>): Promise<Name[]> {
  return (await query.$castTo<{ name: Name }>().execute(db)).rows.map((row) => row.name);
}

async function orderedTables(db: Db): Promise<Table[]> {
  const ordered: Table[] = [];
  const seen = new Set<string>();
  async function visit(name: keyof Tables): Promise<void> {
    if (seen.has(name)) return;
    seen.add(name);
    const parents = sql`select "table" as name from pragma_foreign_key_list(${name})`;
    for (const parent of await names<keyof Tables>(db, parents)) await visit(parent);
    const key = sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`;
    ordered.push({ name, primaryKey: await names(db, key) });
  }
  for (const { name } of await db.introspection.getTables()) await visit(name as keyof Tables);
  return ordered;
}

/**
 * Every table of the database's format, each after those that it refers to. It is read from what
 * the migrations build, so there is no list to keep in step.
 */
export async function tablesOf(db: Db): Promise<Table[]> {
  const format = await formatOf(db);
  if (!format) return [];
  return withConnection({ sqlitePath: ":memory:" }, async (blank) => {
    await migrate(blank, { to: format });
    return orderedTables(blank);
  });
}
