import type { CartLine } from "@local-courses/core/schemas/cart";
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

/** Deletes the lines of the given products, or the whole cart. */
export async function deleteCartLines(
  db: Db,
  userId: string,
  productIds?: string[],
): Promise<void> {
  const all = db.deleteFrom("cartLines").where("userId", "=", userId);
  await (productIds ? all.where("productId", "in", productIds) : all).execute();
}
