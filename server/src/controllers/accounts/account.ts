import { DAY } from "@local-courses/core/rules/koreaTime";
import type { User } from "@local-courses/core/schemas/user";
import type { Context } from "../../context";
import { deleteNotificationsBefore } from "../../models/accounts/notifications";
import { deleteExpiredAttempts } from "../../models/accounts/passwordAttempts";
import { deleteExpiredTokens } from "../../models/accounts/tokens";
import {
  deleteUser,
  findUserByName,
  releasePushToken,
  updateUser,
} from "../../models/accounts/users";
import { inTransaction } from "../../models/database";
import { forgetBuyer } from "../market/forgetBuyer";

export const INBOX_KEPT = 90 * DAY;

export function findAccount({ db }: Context, username: string): Promise<User | undefined> {
  return findUserByName(db, username);
}

export function promoteToStaff({ db }: Context, user: User): Promise<void> {
  return updateUser(db, user.id, { role: "staff" });
}

/** A phone's token belongs to whoever signed in on it last. */
export function savePushToken(
  { db }: Context,
  user: User,
  pushToken: string | null,
): Promise<void> {
  return inTransaction(db, async (trx) => {
    if (pushToken) await releasePushToken(trx, pushToken);
    await updateUser(trx, user.id, { pushToken });
  });
}

export function deleteAccount({ db }: Context, user: User): Promise<void> {
  return inTransaction(db, async (trx) => {
    await forgetBuyer(trx, user.id);
    await deleteUser(trx, user.id);
  });
}

export async function pruneAccountRecords({ db, now }: Context): Promise<void> {
  await deleteExpiredTokens(db, now());
  await deleteExpiredAttempts(db, now());
  await deleteNotificationsBefore(db, now() - INBOX_KEPT);
}
