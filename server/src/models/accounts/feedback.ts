import type { Db } from "../database";
import type { FeedbackRow } from "./tables";

/** With `userId`, only that user's post matches. */
type PostKey = { id: string } | { id: string; userId: string };

export async function insertPost(db: Db, post: FeedbackRow): Promise<void> {
  await db.insertInto("feedback").values(post).execute();
}

export function latestPosts(
  db: Db,
  options: { limit: number; status?: FeedbackRow["status"]; before?: [string, string] },
): Promise<FeedbackRow[]> {
  const { limit, status, before } = options;
  let query = db.selectFrom("feedback").selectAll();
  if (status) query = query.where("status", "=", status);
  if (before) {
    query = query.where((row) => row(row.refTuple("createdAt", "id"), "<", row.tuple(...before)));
  }
  return query.orderBy("createdAt", "desc").orderBy("id", "desc").limit(limit).execute();
}

export function updatePost(
  db: Db,
  key: PostKey,
  columns: Partial<FeedbackRow>,
): Promise<FeedbackRow | undefined> {
  return db
    .updateTable("feedback")
    .set(columns)
    .where((row) => row.and(key))
    .returningAll()
    .executeTakeFirst();
}

export async function deletePost(db: Db, key: PostKey): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("feedback")
    .where((row) => row.and(key))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
