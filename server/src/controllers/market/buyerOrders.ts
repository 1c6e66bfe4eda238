import { buyerMayCancel } from "@local-courses/core/rules/orderSteps";
import type { Order, OrderPage, SettledOrder } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import { orderPage } from "../../models/market/orderLists";
import { findOrder } from "../../models/market/orders";
import { notFound, Refusal } from "../Refusal";
import { cancelOrder } from "./cancelOrder";
import { closeIfUnpaid, settleOrder } from "./settleOrder";

type OwnKey = { id: string; userId: string };

export const listOwnOrders = (
  { db }: Context,
  userId: string,
  cursor?: string,
): Promise<OrderPage> => orderPage(db, { userId }, cursor);

/** Asks the gateway about an open payment first, so that the answer is never behind the card. */
export async function getOwnOrder(context: Context, key: OwnKey): Promise<SettledOrder> {
  const order = await findOrder(context.db, key);
  if (!order) throw notFound("order");
  return settleOrder(context, order);
}

/** The buyer left the payment page. An order that is paid, or may be, stays as it is. */
export async function abandonOwnOrder(context: Context, key: OwnKey): Promise<SettledOrder> {
  return closeIfUnpaid(context, await getOwnOrder(context, key), "abandoned");
}

export async function cancelOwnOrder(context: Context, key: OwnKey): Promise<Order> {
  return cancelOrder(context, await getOwnOrder(context, key), (order) => {
    if (buyerMayCancel(order, context.now())) return;
    const message = "Only a paid order can be cancelled, before its deadline and its preparation";
    throw new Refusal(409, "cannotCancel", message);
  });
}
