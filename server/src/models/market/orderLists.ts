import { UNDER_WAY, UNSENT } from "@local-courses/core/rules/orderSteps";
import type { OrderPage, PackingDay, PackingList } from "@local-courses/core/schemas/order";
import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../database";
import { newestPage } from "../newestPage";
import { ordersFromRows } from "./orders";
import type { OrderRow } from "./tables";

type OrderQuery = SelectQueryBuilder<Tables, "orders", object>;

async function pageOf(db: Db, query: OrderQuery, cursor?: string): Promise<OrderPage> {
  const { rows, nextCursor } = await newestPage(query.selectAll(), cursor);
  return { orders: await ordersFromRows(db, rows), nextCursor };
}

export function orderPage(
  db: Db,
  filter: Partial<Pick<OrderRow, "userId" | "status" | "payment">>,
  cursor?: string,
): Promise<OrderPage> {
  const matching = db.selectFrom("orders").where((row) => row.and(filter));
  return pageOf(db, matching, cursor);
}

export async function countRefundsDue(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom("orders")
    .select((row) => row.fn.countAll<number>().as("count"))
    .where("payment", "=", "refundDue")
    .executeTakeFirstOrThrow();
  return count;
}

const underWay = (db: Db): OrderQuery => db.selectFrom("orders").where("status", "in", UNDER_WAY);

export function packingDays(db: Db): Promise<PackingDay[]> {
  return underWay(db)
    .select((row) => ["deliveryDate as date", row.fn.countAll<number>().as("orders")])
    .groupBy("deliveryDate")
    .orderBy("deliveryDate")
    .execute();
}

export async function packingList(db: Db, date: string, cursor?: string): Promise<PackingList> {
  const due = underWay(db).where("deliveryDate", "=", date);
  const totals = await due
    .where("status", "in", UNSENT)
    .innerJoin("orderItems", "orderItems.orderId", "orders.id")
    .select((row) => [
      "productId",
      row.fn.max("name").as("name"),
      row.fn.sum<number>("qty").as("qty"),
      row.fn.sum<number>(row("qty", "*", row.ref("test"))).as("testQty"),
    ])
    .groupBy("productId")
    .orderBy("name")
    .execute();
  return { totals, ...(await pageOf(db, due, cursor)) };
}
