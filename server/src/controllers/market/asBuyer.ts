import type { Context } from "../../context";
import { lockUser } from "../../models/accounts/users";
import { inTransaction, type Db } from "../../models/database";
import { signInRequired } from "../accounts/tokens";

/** A transaction that no other change to this buyer's cart, addresses or orders can overlap. */
export function asBuyer<Result>(
  { db }: Context,
  userId: string,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (trx) => {
    if (!(await lockUser(trx, userId))) throw signInRequired();
    return work(trx);
  });
}
