import type { Db } from "../database";
import type { AccountTables } from "./tables";

export async function isKnownDevice(db: Db, digest: string): Promise<boolean> {
  const device = db.selectFrom("knownDevices").select("digest").where("digest", "=", digest);
  return (await device.executeTakeFirst()) !== undefined;
}

/** Saves the device, and forgets all of its user's but the `kept` latest. */
export async function saveKnownDevice(
  trx: Db,
  device: AccountTables["knownDevices"],
  kept: number,
): Promise<void> {
  const { userId, seenAt } = device;
  await trx
    .insertInto("knownDevices")
    .values(device)
    .onConflict((conflict) => conflict.column("digest").doUpdateSet({ seenAt }))
    .execute();
  const latest = trx
    .selectFrom("knownDevices")
    .select("digest")
    .where("userId", "=", userId)
    .orderBy("seenAt", "desc")
    .limit(kept);
  await trx
    .deleteFrom("knownDevices")
    .where("userId", "=", userId)
    .where("digest", "not in", latest)
    .execute();
}
