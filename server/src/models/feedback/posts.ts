import type { FeedbackQuery } from "@local-courses/core/schemas/feedback";
import type { Db } from "../database";
import { newestPage } from "../newestPage";
import type { FeedbackRow } from "./tables";

/** A post matches only if every column given does. */
type PostKey = { id: string } & Partial<Pick<FeedbackRow, "userId" | "body">>;

export async function insertPost(db: Db, post: FeedbackRow): Promise<void> {
  await db.insertInto("feedback").values(post).execute();
}

export function findPost(db: Db, id: string): Promise<FeedbackRow | undefined> {
  return db.selectFrom("feedback").selectAll().where("id", "=", id).executeTakeFirst();
}

export function latestPosts(
  db: Db,
  { cursor, status }: FeedbackQuery,
): Promise<{ rows: FeedbackRow[]; nextCursor: string | null }> {
  const posts = db.selectFrom("feedback").selectAll();
  return newestPage(status ? posts.where("status", "=", status) : posts, cursor);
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
