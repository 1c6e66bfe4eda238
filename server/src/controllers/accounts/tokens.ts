import { createHash, randomBytes } from "node:crypto";
import { DAY, toIso } from "@local-courses/core/rules/koreaTime";
import type { SignedIn, User } from "@local-courses/core/schemas/user";
import type { Context } from "../../context";
import type { UserRow } from "../../models/accounts/tables";
import { findUserByToken, insertToken } from "../../models/accounts/tokens";
import type { Db } from "../../models/database";
import { Refusal } from "../Refusal";

export const TOKEN_LIFETIME = 30 * DAY;

export const digestOf = (text: string): string =>
  createHash("sha256").update(text).digest("base64url");

export const signInRequired = (): Refusal => new Refusal(401, "signInRequired", "Sign in first");

const withoutPassword = ({ passwordHash: _passwordHash, ...user }: UserRow): User => user;

export async function issueToken(db: Db, user: UserRow, now: number): Promise<SignedIn> {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = toIso(now + TOKEN_LIFETIME);
  await insertToken(db, { digest: digestOf(token), userId: user.id, expiresAt });
  return { token, user: withoutPassword(user) };
}

export async function userOfToken({ db, now }: Context, token: string): Promise<User> {
  const user = token && (await findUserByToken(db, digestOf(token), now()));
  if (!user) throw signInRequired();
  return withoutPassword(user);
}
