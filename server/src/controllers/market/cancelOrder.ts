import type { Order } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import { restoreStock } from "../../models/market/products";
import { changeOrderAndStock } from "./orderChanges";
import { refundOrder } from "./settleOrder";

/** Restores the stock and refunds, once. `checkAllowed` throws if the caller may not cancel. */
export async function cancelOrder(
  context: Context,
  known: Order,
  checkAllowed: (order: Order) => void,
): Promise<Order> {
  let cancelledNow = false;
  const order = await changeOrderAndStock(context, known, async (current, trx) => {
    if (current.status === "cancelled") return undefined;
    checkAllowed(current);
    await restoreStock(trx, current.items);
    cancelledNow = true;
    return { status: "cancelled", payment: "refundDue" };
  });
  return cancelledNow ? refundOrder(context, order) : order;
}
