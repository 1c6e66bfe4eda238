import { MINUTE } from "@local-courses/core/rules/koreaTime";
import type { Credentials, PasswordChange, User } from "@local-courses/core/schemas/user";
import { hash, verify } from "@node-rs/argon2";
import type { Context } from "../../context";
import { clearAttempts, countAttempt } from "../../models/accounts/passwordAttempts";
import type { UserRow } from "../../models/accounts/tables";
import { deleteTokensOf } from "../../models/accounts/tokens";
import { findUserByName, updateUser } from "../../models/accounts/users";
import { inTransaction } from "../../models/database";
import { Refusal } from "../Refusal";
import { digestOf } from "./tokens";

export const WRONG_PASSWORDS_ALLOWED = 10;
export const ATTEMPT_PERIOD = 15 * MINUTE;

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** The account that the credentials open. An unknown name is counted and timed like a known one. */
export async function checkPassword(
  { db, now }: Context,
  { username, password }: Credentials,
): Promise<UserRow | undefined> {
  // Kept as a digest, because people sometimes type their password into the name field.
  const key = digestOf(username);
  // Counted before the check, so that guesses sent side by side gain nothing.
  const attempts = await countAttempt(db, key, { now: now(), period: ATTEMPT_PERIOD });
  if (attempts > WRONG_PASSWORDS_ALLOWED) {
    throw new Refusal(429, "tooManyAttempts", "Too many wrong passwords. Try again in 15 minutes.");
  }
  const user = await findUserByName(db, username);
  if (!user) {
    await hashPassword(password);
    return undefined;
  }
  if (!(await verify(user.passwordHash, password))) return undefined;
  await clearAttempts(db, key);
  return user;
}

/** Also lifts a lockout, and signs the account out everywhere but on `keptToken`. */
export async function setPassword(
  { db }: Context,
  user: User,
  password: string,
  keptToken?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inTransaction(db, async (trx) => {
    await updateUser(trx, user.id, { passwordHash });
    await deleteTokensOf(trx, user.id, keptToken && digestOf(keptToken));
    await clearAttempts(trx, digestOf(user.authSubject));
  });
}

export async function changePassword(
  context: Context,
  user: User,
  token: string,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  if (!(await checkPassword(context, { username: user.authSubject, password: currentPassword }))) {
    // Not a 401, which would tell the app that its token is void.
    throw new Refusal(400, "invalid", "The current password is wrong", {
      currentPassword: "wrongPassword",
    });
  }
  await setPassword(context, user, newPassword, token);
}
