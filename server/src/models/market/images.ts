import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Db } from "../database";

export async function insertImage(db: Db, path: string, bytes: Buffer, now: number): Promise<void> {
  await db
    .insertInto("productImages")
    .values({ path, bytes, productId: null, createdAt: toIso(now) })
    .execute();
}

export async function findImage(db: Db, path: string): Promise<Uint8Array | undefined> {
  const row = await db
    .selectFrom("productImages")
    .select("bytes")
    .where("path", "=", path)
    .executeTakeFirst();
  return row && new Uint8Array(row.bytes);
}

/** Makes `paths` the product's only images. Returns false if one is gone or another product's. */
export async function assignImages(trx: Db, productId: string, paths: string[]): Promise<boolean> {
  await trx
    .updateTable("productImages")
    .set({ productId: null })
    .where("productId", "=", productId)
    .execute();
  if (paths.length === 0) return true;
  const assigned = await trx
    .updateTable("productImages")
    .set({ productId })
    .where("path", "in", paths)
    .where("productId", "is", null)
    .returning("path")
    .execute();
  return assigned.length === paths.length;
}

export async function deleteUnusedImages(db: Db, uploadedBefore: number): Promise<void> {
  await db
    .deleteFrom("productImages")
    .where("productId", "is", null)
    .where("createdAt", "<", toIso(uploadedBefore))
    .execute();
}
