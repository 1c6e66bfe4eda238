import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Address } from "@local-courses/core/schemas/address";
import type { Db } from "../database";

/** The default address first, then the newest. */
export async function addressesOf(db: Db, userId: string): Promise<Address[]> {
  const rows = await db
    .selectFrom("addresses")
    .select(["id", "recipient", "phone", "postcode", "line1", "line2", "isDefault"])
    .where("userId", "=", userId)
    .orderBy("isDefault", "desc")
    .orderBy("createdAt", "desc")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ ...row, isDefault: row.isDefault === 1 }));
}

export async function upsertAddress(
  trx: Db,
  userId: string,
  { id, isDefault: _isDefault, ...fields }: Address,
  now: number,
): Promise<void> {
  await trx
    .insertInto("addresses")
    .values({ ...fields, id, userId, isDefault: 0, createdAt: toIso(now) })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(fields))
    .execute();
}

export async function setDefaultAddress(trx: Db, userId: string, id: string): Promise<void> {
  await trx
    .updateTable("addresses")
    .set((row) => ({ isDefault: row.case().when("id", "=", id).then(1).else(0).end() }))
    .where("userId", "=", userId)
    .execute();
}

/** Deletes one of the user's addresses, or all of them. */
export async function deleteAddresses(trx: Db, userId: string, id?: string): Promise<void> {
  const all = trx.deleteFrom("addresses").where("userId", "=", userId);
  await (id ? all.where("id", "=", id) : all).execute();
}
