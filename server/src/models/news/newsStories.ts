import { toIso } from "@local-courses/core/rules/koreaTime";
import { positionOfKey, sortKeyAt } from "@local-courses/core/rules/newsOrder";
import { sql } from "kysely";
import { batches, type Db } from "../database";
import type { NewsRow } from "./tables";

const FOLDING = [
  "id",
  "sortKey",
  "publisherId",
  "storyId",
  "foldDue",
  "listedAt",
  "headline",
  "summary",
] as const;
export type FoldingRow = Pick<NewsRow, (typeof FOLDING)[number]>;

export interface Span {
  from: number;
  until: number;
}

/** The stretch of the feed that holds every item due for folding, or null if none is. */
export async function spanToFold(db: Db): Promise<Span | null> {
  const { first, last } = await db
    .selectFrom("newsItems")
    .select(({ fn }) => [fn.min("sortKey").as("first"), fn.max("sortKey").as("last")])
    .where("foldDue", "=", 1)
    .executeTakeFirstOrThrow();
  return first ? { from: positionOfKey(first), until: positionOfKey(last) + 1 } : null;
}

/** The span's items, oldest first, in batches. */
export async function* newsWithin(db: Db, { from, until }: Span): AsyncGenerator<FoldingRow[]> {
  let after: string | undefined = sortKeyAt(from);
  while (after) {
    const rows: FoldingRow[] = await db
      .selectFrom("newsItems")
      .select(FOLDING)
      .where("sortKey", ">", after)
      .where("sortKey", "<", sortKeyAt(until))
      .orderBy("sortKey")
      .limit(250)
      .execute();
    yield rows;
    after = rows.at(-1)?.sortKey;
  }
}

/** When the last story to appear did so. */
export async function latestListedAt(db: Db): Promise<number> {
  const { latest } = await db
    .selectFrom("newsItems")
    .select(({ fn }) => fn.max<string | null>("listedAt").as("latest"))
    .whereRef("storyId", "=", "id")
    .executeTakeFirstOrThrow();
  return latest ? Date.parse(latest) : 0;
}

export interface Move {
  id: string;
  storyId: string;
}

/** Ends the folding of every due item. One that was in no story and is given none starts its own. */
export async function saveStories(db: Db, moves: Move[], now: number): Promise<void> {
  // Later than every story's so far, whatever the clocks of other servers said.
  const listedAt = toIso(Math.max(now, (await latestListedAt(db)) + 1));
  for (const batch of batches(moves, 100)) {
    const cases = batch.map(({ id, storyId }) => sql`when ${id} then ${storyId}`);
    await db
      .updateTable("newsItems")
      .set({ storyId: sql`case id ${sql.join(cases, sql` `)} end`, listedAt, foldDue: 0 })
      .where(
        "id",
        "in",
        batch.map(({ id }) => id),
      )
      .execute();
  }
  await db
    .updateTable("newsItems")
    .set(({ fn }) => ({
      storyId: fn.coalesce("storyId", "id"),
      listedAt: sql`case when "storyId" is null then ${listedAt} else "listedAt" end`,
      foldDue: 0,
    }))
    .where("foldDue", "=", 1)
    .execute();
}
