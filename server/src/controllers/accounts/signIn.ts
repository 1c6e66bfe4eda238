import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Credentials, Role, SignedIn, User } from "@local-courses/core/schemas/user";
import type { Context } from "../../context";
import type { UserRow } from "../../models/accounts/tables";
import { deleteToken } from "../../models/accounts/tokens";
import { insertUser, lockUser, updateUser } from "../../models/accounts/users";
import { inTransaction } from "../../models/database";
import { Refusal } from "../Refusal";
import { checkPassword, hashPassword } from "./passwords";
import { digestOf, issueToken } from "./tokens";

export async function createUser(
  { db, now }: Context,
  fields: Pick<UserRow, "authSubject" | "passwordHash" | "role">,
): Promise<UserRow> {
  const blank = { displayName: null, pushToken: null };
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

export async function signUp(context: Context, credentials: Credentials): Promise<SignedIn> {
  const user = await createAccount(context, credentials, "resident");
  return issueToken(context.db, user, context.now());
}

const wrongCredentials = (): Refusal =>
  new Refusal(401, "wrongCredentials", "The username or password is wrong");

export async function signIn(context: Context, credentials: Credentials): Promise<SignedIn> {
  const checked = await checkPassword(context, credentials);
  if (!checked) throw wrongCredentials();
  return inTransaction(context.db, async (trx) => {
    // A password that was changed during the check must not earn a token.
    const user = await lockUser(trx, checked.id);
    if (user?.passwordHash !== checked.passwordHash) throw wrongCredentials();
    return issueToken(trx, user, context.now());
  });
}

export function signOut({ db }: Context, user: User, token: string): Promise<void> {
  return inTransaction(db, async (trx) => {
    await updateUser(trx, user.id, { pushToken: null });
    await deleteToken(trx, digestOf(token));
  });
}
