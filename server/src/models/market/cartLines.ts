import type { CartLine } from "@local-courses/core/schemas/cart";
import type { OrderItem } from "@local-courses/core/schemas/order";
import type { Db } from "../database";
import { productFromRow } from "./products";
import type { MarketTables } from "./tables";

export async function cartLinesOf(db: Db, userId: string): Promise<CartLine[]> {
  const rows = await db
    .selectFrom("cartLines")
    .innerJoin("products", "products.id", "cartLines.productId")
    .selectAll("products")
    .select(["qty", "addedPrice"])
    .where("userId", "=", userId)
    .orderBy("cartLines.createdAt")
    .orderBy("products.id")
    .execute();
  return rows.map(({ qty, addedPrice, ...product }) => ({
    product: productFromRow(product),
    qty,
    addedPrice,
  }));
}

export async function upsertCartLine(db: Db, line: MarketTables["cartLines"]): Promise<void> {
  await db
    .insertInto("cartLines")
    .values(line)
    .onConflict((conflict) =>
      conflict.columns(["userId", "productId"]).doUpdateSet({ qty: line.qty }),
    )
    .execute();
}

/** Deletes one product's line, or the whole cart. */
export async function deleteCartLines(db: Db, userId: string, productId?: string): Promise<void> {
  const all = db.deleteFrom("cartLines").where("userId", "=", userId);
  await (productId ? all.where("productId", "=", productId) : all).execute();
}

/** Takes out what was bought, and leaves whatever was added since. */
export async function takeFromCart(trx: Db, userId: string, items: OrderItem[]): Promise<void> {
  for (const { productId, qty } of items) {
    await trx
      .updateTable("cartLines")
      .set((row) => ({ qty: row("qty", "-", qty) }))
      .where((row) => row.and({ userId, productId }))
      .execute();
  }
  await trx.deleteFrom("cartLines").where("userId", "=", userId).where("qty", "<=", 0).execute();
}
