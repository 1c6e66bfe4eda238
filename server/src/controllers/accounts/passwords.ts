import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { Credentials, PasswordChange, SignedIn, User } from "@local-courses/core/schemas/user";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import type { Context } from "../../context";
import type { UserRow } from "../../models/accounts/tables";
import { deleteTokensOf } from "../../models/accounts/tokens";
import { findUserByName, updateUser } from "../../models/accounts/users";
import { inTransaction, type Db } from "../../models/database";
import { Refusal } from "../Refusal";
import { writeOnce, type WriteKey } from "../writeOnce";
import {
  countersOf,
  countWrongPassword,
  forgiveWrongPasswords,
  refuseIfPaused,
  type Caller,
} from "./guessLimits";
import { digestOf } from "./tokens";

/** Half of Node's four worker threads. Compression and the web app's files need the rest. */
export const HASHES_AT_ONCE = 2;
export const HASHES_WAITING = 2000;
/** The app gives up after 15 seconds. Hashing for those who have left would make everyone late. */
export const LONGEST_WAIT = 10 * SECOND;
const hashing = pLimit(HASHES_AT_ONCE);

const tooBusy = (): Refusal =>
  new Refusal(429, "tooManyRequests", "Too many people are signing in. Try again.");

async function inHashingTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= HASHES_WAITING) throw tooBusy();
  const giveUpAt = performance.now() + LONGEST_WAIT;
  return hashing(() => (performance.now() > giveUpAt ? Promise.reject(tooBusy()) : work()));
}

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  inHashingTurn(() => hash(password));

/** The account that the credentials open. An unknown name is counted and timed like a known one. */
export function checkPassword(
  context: Context,
  { username, password }: Credentials,
  caller: Caller,
): Promise<UserRow | undefined> {
  // The counters are read and written within the turn, so guesses that wait in line gain nothing.
  return inHashingTurn(async () => {
    const counters = await countersOf(context.db, username, caller);
    await refuseIfPaused(context, counters);
    const user = await findUserByName(context.db, username);
    if (!user) await hash(password);
    else if (await verify(user.passwordHash, password)) return user;
    await countWrongPassword(context, counters);
    return undefined;
  });
}

/** Also ends a pause, and signs the account out everywhere but on `keptToken`. */
function replaceHash(db: Db, user: User, passwordHash: string, keptToken?: string): Promise<void> {
  return inTransaction(db, async (trx) => {
    await updateUser(trx, user.id, { passwordHash });
    await deleteTokensOf(trx, user.id, keptToken && digestOf(keptToken));
    await forgiveWrongPasswords(trx, user);
  });
}

export async function setPassword({ db }: Context, user: User, password: string): Promise<void> {
  await replaceHash(db, user, await hashPassword(password));
}

export async function changePassword(
  context: Context,
  { user, token }: SignedIn,
  { currentPassword, newPassword }: PasswordChange,
  key?: WriteKey,
): Promise<void> {
  const credentials = { username: user.authSubject, password: currentPassword };
  const allowed = await checkPassword(context, credentials, "signedIn");
  const passwordHash = allowed && (await hashPassword(newPassword));
  await writeOnce(context, key, async ({ db }) => {
    // Refused only here, because a repeat's "current" password is by then the former one.
    if (passwordHash) return replaceHash(db, user, passwordHash, token);
    // Not a 401, which would tell the app that its token is void.
    throw new Refusal(400, "invalid", "The current password is wrong", {
      currentPassword: "wrongPassword",
    });
  });
}
