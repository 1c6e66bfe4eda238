import { sql, type SelectQueryBuilder } from "kysely";
import type { Tables } from "./database";

export const PAGE_SIZE = 30;

/** One page of `query`, newest first, starting after the row that `cursor` names. */
export async function newestPage<
  Table extends keyof Tables,
  Row extends { id: string; createdAt: string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  cursor: string | undefined,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const [createdAt, id] = cursor?.split("_") ?? [];
  const rest = cursor
    ? query.where(sql<boolean>`("createdAt", id) < (${createdAt}, ${id})`)
    : query;
  const rows = await rest
    .orderBy(sql.ref("createdAt"), "desc")
    .orderBy(sql.ref("id"), "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor: last ? `${last.createdAt}_${last.id}` : null,
  };
}
