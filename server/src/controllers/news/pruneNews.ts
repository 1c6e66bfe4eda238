import { NEWS_KEPT } from "@local-courses/core/rules/newsOrder";
import type { Context } from "../../context";
import { inTransaction } from "../../models/database";
import { markChanged } from "../../models/marks";
import { deleteNewsBefore } from "../../models/news/newsItems";

export function pruneNews({ db, now }: Context): Promise<number> {
  return inTransaction(db, async (trx) => {
    await markChanged(trx, "news");
    return deleteNewsBefore(trx, now() - NEWS_KEPT);
  });
}
