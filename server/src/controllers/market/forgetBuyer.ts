import { lockUser } from "../../models/accounts/users";
import type { Db } from "../../models/database";
import { deleteAddresses } from "../../models/market/addresses";
import { deleteCartLines } from "../../models/market/cartLines";
import { anonymiseOrders, unfinishedOrdersOf } from "../../models/market/orders";
import { Refusal } from "../Refusal";

/**
 * Removes a user from the market, in the transaction that deletes the account. A pending order is
 * left to expire; having no buyer, it can no longer become paid.
 */
export async function forgetBuyer(trx: Db, userId: string): Promise<void> {
  await lockUser(trx, userId);
  const orders = await unfinishedOrdersOf(trx, userId);
  if (orders.some(({ payment }) => payment === "capturing" || payment === "charged")) {
    const message = "An order is still on its way. Cancel it or wait until it arrives.";
    throw new Refusal(409, "ordersUnderWay", message);
  }
  await anonymiseOrders(trx, userId);
  await deleteAddresses(trx, userId);
  await deleteCartLines(trx, userId);
}
