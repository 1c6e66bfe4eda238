import { nextSteps, type OrderStatus } from "@local-courses/core/rules/orderSteps";
import type {
  Order,
  PackingDay,
  PackingList,
  StaffOrderFilter,
  StaffOrderPage,
} from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import {
  countRefundsDue,
  orderPage,
  packingDays,
  packingList,
} from "../../models/market/orderLists";
import { findOrder } from "../../models/market/orders";
import { notFound, Refusal } from "../Refusal";
import { cancelOrder } from "./cancelOrder";
import { changeOrder } from "./orderChanges";

export async function listOrders(
  { db }: Context,
  { status, cursor }: { status?: StaffOrderFilter; cursor?: string },
): Promise<StaffOrderPage> {
  const filter = status === "refundDue" ? { payment: status } : { status };
  return { ...(await orderPage(db, filter, cursor)), refundsDue: await countRefundsDue(db) };
}

export async function getOrder({ db }: Context, id: string): Promise<Order> {
  const order = await findOrder(db, { id });
  if (!order) throw notFound("order");
  return order;
}

/** Moves the order one legal step. Repeating the step that it is already at changes nothing. */
export async function stepOrder(context: Context, id: string, status: OrderStatus): Promise<Order> {
  function checkLegal(order: Order): void {
    if (nextSteps(order).includes(status)) return;
    const message = `A ${order.status} ${order.method} order cannot become ${status}`;
    throw new Refusal(409, "illegalStep", message);
  }

  const order = await getOrder(context, id);
  if (status === "cancelled") return cancelOrder(context, order, checkLegal);
  return changeOrder(context, order, (current) => {
    if (current.status === status) return undefined;
    checkLegal(current);
    return { status };
  });
}

export const listPackingDays = ({ db }: Context): Promise<PackingDay[]> => packingDays(db);

export const getPackingList = (
  { db }: Context,
  date: string,
  cursor?: string,
): Promise<PackingList> => packingList(db, date, cursor);
