import { randomUUID } from "node:crypto";
import type { InboxNotification } from "@local-courses/core/schemas/notification";
import type { Role, SignedIn } from "@local-courses/core/schemas/user";
import type { Context } from "../context";
import { hashPassword } from "../controllers/accounts/passwords";
import { createUser } from "../controllers/accounts/signIn";
import { issueToken } from "../controllers/accounts/tokens";
import type { TestServer } from "./testServer";

export interface TestAccount extends SignedIn {
  username: string;
  password: string;
}

const PASSWORD = "plum blossom 42";
let sharedHash: Promise<string> | undefined;

/** A new account with a token. All share one password, so that it is hashed only once. */
export async function signedIn(
  { context }: { context: Context },
  options: { role?: Role; username?: string } = {},
): Promise<TestAccount> {
  const { role = "resident", username = `${role}-${randomUUID().slice(0, 13)}` } = options;
  const passwordHash = await (sharedHash ??= hashPassword(PASSWORD));
  const user = await createUser(context, { authSubject: username, passwordHash, role });
  return { ...(await issueToken(context.db, user, context.now())), username, password: PASSWORD };
}

export async function inboxOf(
  server: TestServer,
  { token }: TestAccount,
): Promise<InboxNotification[]> {
  return (await server.call("GET", "/api/notifications", { token })).body.notifications;
}
