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
  staffIds,
  updateUser,
  userExists,
} from "../../models/accounts/users";
import { inTransaction, type Db } from "../../models/database";
import { markChanged } from "../../models/marks";
import { deleteExpiredReceipts } from "../../models/receipts/receipts";
import { forgetBuyer } from "../market/forgetBuyer";
import { Refusal } from "../Refusal";

export const INBOX_KEPT = 90 * DAY;

export function findAccount({ db }: Context, username: string): Promise<User | undefined> {
  return findUserByName(db, username);
}

export const accountExists = ({ db }: Context, id: string): Promise<boolean> => userExists(db, id);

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

async function refuseIfOnlyStaff(trx: Db, user: User): Promise<void> {
  // Taken in turn, so that the last two cannot leave at the same moment.
  await markChanged(trx, "staff");
  if ((await staffIds(trx)).every((id) => id === user.id)) {
    throw new Refusal(409, "onlyStaff", "The only staff account cannot be deleted");
  }
}

export function deleteAccount({ db }: Context, user: User): Promise<void> {
  return inTransaction(db, async (trx) => {
    if (user.role === "staff") await refuseIfOnlyStaff(trx, user);
    await forgetBuyer(trx, user.id);
    await deleteUser(trx, user.id);
  });
}

export async function pruneAccountRecords({ db, now }: Context): Promise<void> {
  await deleteExpiredTokens(db, now());
  await deleteExpiredAttempts(db, now());
  await deleteExpiredReceipts(db, now());
  await deleteNotificationsBefore(db, now() - INBOX_KEPT);
}
