import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Db } from "../database";
import type { ReceiptRow } from "./tables";

/** Returns false when the receipt exists, having waited for a transaction that was writing it. */
export async function claimReceipt(trx: Db, id: string, expiresAt: string): Promise<boolean> {
  const inserted = await trx
    .insertInto("receipts")
    .values({ id, sealedResult: "", expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function fillReceipt(trx: Db, id: string, sealedResult: string): Promise<void> {
  await trx.updateTable("receipts").set({ sealedResult }).where("id", "=", id).execute();
}

export function findReceipt(db: Db, id: string): Promise<ReceiptRow | undefined> {
  return db.selectFrom("receipts").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function deleteExpiredReceipts(db: Db, now: number): Promise<void> {
  await db.deleteFrom("receipts").where("expiresAt", "<=", toIso(now)).execute();
}
