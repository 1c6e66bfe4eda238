import { toIso } from "@local-courses/core/rules/koreaTime";
import type { OrderItem } from "@local-courses/core/schemas/order";
import type { Product, ProductPage } from "@local-courses/core/schemas/product";
import type { Db } from "../database";
import { newestPage } from "../newestPage";
import type { ProductRow } from "./tables";

export function productFromRow(row: ProductRow): Product {
  return {
    ...row,
    images: JSON.parse(row.images),
    pickupAllowed: row.pickupAllowed === 1,
    active: row.active === 1,
  };
}

function toRow(product: Product): ProductRow {
  return {
    ...product,
    images: JSON.stringify(product.images),
    pickupAllowed: Number(product.pickupAllowed),
    active: Number(product.active),
  };
}

export async function findProducts(db: Db, ids: string[]): Promise<Product[]> {
  const rows = await db.selectFrom("products").selectAll().where("id", "in", ids).execute();
  return rows.map(productFromRow);
}

async function addStock(trx: Db, id: string, change: number): Promise<void> {
  await trx
    .updateTable("products")
    .set((row) => ({ stock: row("stock", "+", change) }))
    .where("id", "=", id)
    .execute();
}

/** Holds the rows until the transaction ends. Always in id order, so two orders cannot deadlock. */
export async function lockProducts(trx: Db, ids: string[]): Promise<void> {
  for (const id of ids.toSorted()) await addStock(trx, id, 0);
}

export async function takeStock(trx: Db, items: OrderItem[]): Promise<void> {
  for (const { productId, qty } of items) await addStock(trx, productId, -qty);
}

export async function restoreStock(trx: Db, items: OrderItem[]): Promise<void> {
  for (const { productId, qty } of items) await addStock(trx, productId, qty);
}

export async function productsOnSale(db: Db, now: number): Promise<Product[]> {
  const rows = await db
    .selectFrom("products")
    .selectAll()
    .where("active", "=", 1)
    .where("saleDeadline", ">", toIso(now))
    .orderBy("saleDeadline")
    .orderBy("id")
    .execute();
  return rows.map(productFromRow);
}

export async function productPage(db: Db, cursor?: string): Promise<ProductPage> {
  const { rows, nextCursor } = await newestPage(db.selectFrom("products").selectAll(), cursor);
  return { products: rows.map(productFromRow), nextCursor };
}

/** Returns false when the id is taken. */
export async function insertProduct(db: Db, product: Product): Promise<boolean> {
  const inserted = await db
    .insertInto("products")
    .values(toRow(product))
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function updateProduct(trx: Db, product: Product): Promise<void> {
  const { id, ...columns } = toRow(product);
  await trx.updateTable("products").set(columns).where("id", "=", id).execute();
}
