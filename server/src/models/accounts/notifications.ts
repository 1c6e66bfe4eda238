import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import {
  INBOX_SIZE,
  type InboxNotification,
  type Notice,
} from "@local-courses/core/schemas/notification";
import { batches, type Db } from "../database";
import type { NotificationRow } from "./tables";

export type AddressedNotice = Notice & { userId: string };
type StoredNotification = InboxNotification & AddressedNotice;

function fromRow({ detail, delivered, ...row }: NotificationRow): StoredNotification {
  return { ...row, ...JSON.parse(detail), delivered: delivered === 1 };
}

export async function notifyAll(trx: Db, notices: AddressedNotice[], now: number): Promise<void> {
  const sentAt = toIso(now);
  for (const batch of batches(notices)) {
    const rows = batch.map(({ userId, kind, refId, ...detail }) => ({
      id: randomUUID(),
      userId,
      kind,
      refId,
      detail: JSON.stringify(detail),
      sentAt,
      delivered: 0,
    }));
    await trx.insertInto("notifications").values(rows).execute();
  }
}

/** Puts a notice in a user's inbox. Call it in the transaction that makes the notice true. */
export function notify(trx: Db, notice: AddressedNotice, now: number): Promise<void> {
  return notifyAll(trx, [notice], now);
}

export async function notificationsOf(db: Db, userId: string): Promise<StoredNotification[]> {
  const rows = await db
    .selectFrom("notifications")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("sentAt", "desc")
    .limit(INBOX_SIZE)
    .execute();
  return rows.map(fromRow);
}

export async function findNotification(
  db: Db,
  key: { id: string; userId: string },
): Promise<StoredNotification | undefined> {
  const row = await db
    .selectFrom("notifications")
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
  return row && fromRow(row);
}

/** Returns the ids that this call marked, so that only one caller shows each as a push. */
export async function markDelivered(db: Db, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .updateTable("notifications")
    .set({ delivered: 1 })
    .where((row) => row.and({ userId, delivered: 0 }))
    .where("id", "in", ids)
    .returning("id")
    .execute();
  return rows.map(({ id }) => id);
}

/** They stay in the inboxes, but those that have not rung yet never will. */
export async function silenceNotificationsOf(db: Db, refId: string): Promise<void> {
  await db
    .updateTable("notifications")
    .set({ delivered: 1 })
    .where((row) => row.and({ refId, delivered: 0 }))
    .execute();
}

export async function deleteNotificationsBefore(db: Db, instant: number): Promise<void> {
  await db.deleteFrom("notifications").where("sentAt", "<", toIso(instant)).execute();
}
