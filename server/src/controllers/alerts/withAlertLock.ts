import { inTransaction, type Db } from "../../models/database";
import { markChanged } from "../../models/marks";

/** A transaction that waits for other servers' alert work, so that two never split one batch. */
export function withAlertLock<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  return inTransaction(db, async (trx) => {
    await markChanged(trx, "alerts");
    return work(trx);
  });
}
