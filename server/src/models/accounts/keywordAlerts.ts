import type { Db } from "../database";
import type { KeywordAlertRow } from "./tables";

export async function insertKeywordAlert(db: Db, alert: KeywordAlertRow): Promise<void> {
  await db.insertInto("keywordAlerts").values(alert).execute();
}

export function keywordAlertsOf(db: Db, userId: string): Promise<KeywordAlertRow[]> {
  return db
    .selectFrom("keywordAlerts")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

export function allKeywordAlerts(db: Db): Promise<KeywordAlertRow[]> {
  return db.selectFrom("keywordAlerts").selectAll().execute();
}

export async function deleteKeywordAlert(db: Db, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("keywordAlerts")
    .where((row) => row.and({ id, userId }))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
