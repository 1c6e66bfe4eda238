import type { Db } from "../database";
import type { UserRow } from "./tables";

/** Returns false when the username is taken. */
export async function insertUser(db: Db, user: UserRow): Promise<boolean> {
  const inserted = await db
    .insertInto("users")
    .values(user)
    .onConflict((conflict) => conflict.column("authSubject").doNothing())
    .returning("id")
    .executeTakeFirst();
  return inserted !== undefined;
}

export function findUserByName(db: Db, username: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("authSubject", "=", username).executeTakeFirst();
}

export async function userExists(db: Db, id: string): Promise<boolean> {
  const user = db.selectFrom("users").select("id").where("id", "=", id);
  return (await user.executeTakeFirst()) !== undefined;
}

export async function staffIds(db: Db): Promise<string[]> {
  const staff = await db.selectFrom("users").select("id").where("role", "=", "staff").execute();
  return staff.map(({ id }) => id);
}

export async function updateUser(db: Db, id: string, columns: Partial<UserRow>): Promise<void> {
  await db.updateTable("users").set(columns).where("id", "=", id).execute();
}

/** Makes the user's other transactions wait for this one, and returns the row as it now is. */
export function lockUser(trx: Db, id: string): Promise<UserRow | undefined> {
  return trx
    .updateTable("users")
    .set((row) => ({ role: row.ref("role") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}

export async function releasePushToken(db: Db, pushToken: string): Promise<void> {
  await db
    .updateTable("users")
    .set({ pushToken: null })
    .where("pushToken", "=", pushToken)
    .execute();
}

export async function deleteUser(trx: Db, id: string): Promise<void> {
  // The alert job locks follows and then users; the same order here rules out a deadlock.
  await trx.deleteFrom("follows").where("userId", "=", id).execute();
  await trx.deleteFrom("users").where("id", "=", id).execute();
}
