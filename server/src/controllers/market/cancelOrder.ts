import type { Order } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import { addStock, lockProducts } from "../../models/market/products";
import { productIdsOf } from "./checkLines";
import { changeOrder } from "./orderChanges";
import { refundOrder } from "./settleOrder";

/** Restores the stock and refunds, once. `checkAllowed` throws if the caller may not cancel. */
export async function cancelOrder(
  context: Context,
  known: Order,
  checkAllowed: (order: Order) => void,
): Promise<Order> {
  let cancelledNow = false;
  const order = await changeOrder(context, known, async (current, trx) => {
    if (current.status === "cancelled") return undefined;
    checkAllowed(current);
    await lockProducts(trx, productIdsOf(current.items));
    for (const { productId, qty } of current.items) await addStock(trx, productId, qty);
    cancelledNow = true;
    return { status: "cancelled", payment: "refundDue" };
  });
  return cancelledNow ? refundOrder(context, order) : order;
}
