import { toIso } from "@local-courses/core/rules/koreaTime";
import { UNDER_WAY, UNSENT } from "@local-courses/core/rules/orderSteps";
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from "kysely";
import { batches, type Db, type Tables } from "../database";
import type { OrderRow, StoredOrder } from "./tables";

function toRow({ items: _items, ...order }: StoredOrder): OrderRow {
  return {
    ...order,
    addressSnapshot: order.addressSnapshot && JSON.stringify(order.addressSnapshot),
    pickup: order.pickup && JSON.stringify(order.pickup),
    timeline: JSON.stringify(order.timeline),
    paymentReturn: order.paymentReturn && JSON.stringify(order.paymentReturn),
    test: Number(order.test),
  };
}

export async function ordersFromRows(db: Db, rows: OrderRow[]): Promise<StoredOrder[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const items = await db
    .selectFrom("orderItems")
    .selectAll()
    .where("orderId", "in", ids)
    .orderBy("position")
    .execute();
  return rows.map((row) => ({
    ...row,
    items: items
      .filter((item) => item.orderId === row.id)
      .map(({ productId, name, price, qty }) => ({ productId, name, price, qty })),
    addressSnapshot: row.addressSnapshot && JSON.parse(row.addressSnapshot),
    pickup: row.pickup && JSON.parse(row.pickup),
    timeline: JSON.parse(row.timeline),
    paymentReturn: row.paymentReturn && JSON.parse(row.paymentReturn),
    test: row.test === 1,
  }));
}

export type OrderKey = { id: string; userId?: string } | { paymentRef: string };

export async function findOrder(db: Db, key: OrderKey): Promise<StoredOrder | undefined> {
  const rows = await db
    .selectFrom("orders")
    .selectAll()
    .where((row) => row.and(key))
    .execute();
  return (await ordersFromRows(db, rows))[0];
}

/** Makes other transactions on the order wait for this one, and returns it as it now is. */
export async function lockOrder(trx: Db, id: string): Promise<StoredOrder> {
  const row = await trx
    .updateTable("orders")
    .set((row) => ({ test: row.ref("test") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return (await ordersFromRows(trx, [row]))[0]!;
}

export async function insertOrder(trx: Db, order: StoredOrder): Promise<void> {
  await trx.insertInto("orders").values(toRow(order)).execute();
  const items = order.items.map((item, position) => ({ ...item, orderId: order.id, position }));
  await trx.insertInto("orderItems").values(items).execute();
}

export async function updateOrder(trx: Db, order: StoredOrder): Promise<void> {
  const { id, ...columns } = toRow(order);
  await trx.updateTable("orders").set(columns).where("id", "=", id).execute();
}

/** The buyer's orders that are pending or under way. */
export async function unfinishedOrdersOf(db: Db, userId: string): Promise<StoredOrder[]> {
  // Filtered here: given both conditions, SQLite may walk every order of that status instead.
  const rows = await db.selectFrom("orders").selectAll().where("userId", "=", userId).execute();
  const unfinished = rows.filter(
    ({ status }) => status === "pending" || UNDER_WAY.includes(status),
  );
  return ordersFromRows(db, unfinished);
}

type Orders = ExpressionBuilder<Tables, "orders">;
type OnOrders<Value> = ExpressionWrapper<Tables, "orders", Value>;

/** Gives each unsent order of the product the latest date of its products. Returns those that moved. */
export async function redateOrdersOf(trx: Db, productId: string): Promise<StoredOrder[]> {
  const items = (row: Orders) => row.selectFrom("orderItems").whereRef("orderId", "=", "orders.id");
  const awaitsProduct = (row: Orders): OnOrders<SqlBool> =>
    row.and([
      row.or([row("status", "in", UNSENT), row("payment", "=", "capturing")]),
      row.exists(items(row).select("orderId").where("productId", "=", productId)),
    ]);
  const latestDate = (row: Orders): OnOrders<string> =>
    row.parens(
      items(row)
        .innerJoin("products", "products.id", "productId")
        .select((item) => item.fn.max("products.deliveryDate").as("date"))
        .$asScalar(),
    );

  const orders = trx.updateTable("orders").where(awaitsProduct);
  // Locked first, so that the dates are read after any edit of an order's other products.
  await orders.set((row) => ({ test: row.ref("test") })).execute();
  const rows = await orders
    .set((row) => ({ deliveryDate: latestDate(row) }))
    .where("deliveryDate", "!=", latestDate)
    .returningAll()
    .execute();
  const moved: StoredOrder[] = [];
  for (const batch of batches(rows)) moved.push(...(await ordersFromRows(trx, batch)));
  return moved;
}

export async function ordersToFollowUp(db: Db, now: number): Promise<StoredOrder[]> {
  const rows = await db
    .selectFrom("orders")
    .selectAll()
    .where("followUpAt", "<=", toIso(now))
    .orderBy("followUpAt")
    .limit(200)
    .execute();
  return ordersFromRows(db, rows);
}

export async function anonymiseOrders(trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable("orders")
    .set({
      userId: null,
      recipient: null,
      phone: null,
      addressSnapshot: null,
      paymentReturn: null,
    })
    .where("userId", "=", userId)
    .execute();
}
