import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Consent, Credentials, Role, SignedIn, User } from "@local-courses/core/schemas/user";
import type { Context } from "../../context";
import type { UserRow } from "../../models/accounts/tables";
import { deleteToken } from "../../models/accounts/tokens";
import { insertUser, lockUser, updateUser } from "../../models/accounts/users";
import { inTransaction } from "../../models/database";
import { Refusal } from "../Refusal";
import { writeOnce, type WriteKey } from "../writeOnce";
import { rememberDevice, type Guest } from "./guessLimits";
import { checkPassword, hashPassword } from "./passwords";
import { digestOf, issueToken } from "./tokens";

export async function createUser(
  { db, now }: Context,
  fields: Pick<UserRow, "authSubject" | "passwordHash" | "role"> & Partial<UserRow>,
): Promise<UserRow> {
  const blank = { displayName: null, pushToken: null, consentedAt: null };
  const user = { id: randomUUID(), createdAt: toIso(now()), ...blank, ...fields };
  if (await insertUser(db, user)) return user;
  throw new Refusal(409, "usernameTaken", "That username is taken", { username: "usernameTaken" });
}

export async function createAccount(
  context: Context,
  { username, password }: Credentials,
  role: Role,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  return createUser(context, { authSubject: username, passwordHash, role });
}

async function openSession(context: Context, user: UserRow, guest: Guest): Promise<SignedIn> {
  if (guest.deviceId) await rememberDevice(context, user, guest.deviceId);
  return issueToken(context.db, user, context.now());
}

export async function signUp(
  context: Context,
  { username, password, consent }: Credentials & { consent?: Consent },
  guest: Guest,
  key?: WriteKey,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return writeOnce(context, key, async (inside) => {
    const user = await createUser(inside, {
      authSubject: username,
      passwordHash,
      role: "resident",
      consentedAt: consent ? toIso(context.now()) : null,
    });
    return openSession(inside, user, guest);
  });
}

const wrongCredentials = (): Refusal =>
  new Refusal(401, "wrongCredentials", "The username or password is wrong");

export async function signIn(
  context: Context,
  credentials: Credentials,
  guest: Guest,
): Promise<SignedIn> {
  const checked = await checkPassword(context, credentials, guest);
  if (!checked) throw wrongCredentials();
  return inTransaction(context.db, async (trx) => {
    // A password that was changed during the check must not earn a token.
    const user = await lockUser(trx, checked.id);
    if (user?.passwordHash !== checked.passwordHash) throw wrongCredentials();
    return openSession({ ...context, db: trx }, user, guest);
  });
}

export function signOut({ db }: Context, user: User, token: string): Promise<void> {
  return inTransaction(db, async (trx) => {
    await updateUser(trx, user.id, { pushToken: null });
    await deleteToken(trx, digestOf(token));
  });
}
