import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Db } from "../database";
import type { AccountTables, UserRow } from "./tables";

export async function insertToken(db: Db, token: AccountTables["tokens"]): Promise<void> {
  await db.insertInto("tokens").values(token).execute();
}

export function findUserByToken(db: Db, digest: string, now: number): Promise<UserRow | undefined> {
  return db
    .selectFrom("tokens")
    .innerJoin("users", "users.id", "tokens.userId")
    .selectAll("users")
    .where("digest", "=", digest)
    .where("expiresAt", ">", toIso(now))
    .executeTakeFirst();
}

export async function deleteToken(db: Db, digest: string): Promise<void> {
  await db.deleteFrom("tokens").where("digest", "=", digest).execute();
}

export async function deleteTokensOf(db: Db, userId: string, keptDigest = ""): Promise<void> {
  await db
    .deleteFrom("tokens")
    .where("userId", "=", userId)
    .where("digest", "!=", keptDigest)
    .execute();
}

export async function deleteExpiredTokens(db: Db, now: number): Promise<void> {
  await db.deleteFrom("tokens").where("expiresAt", "<=", toIso(now)).execute();
}
