import { toIso } from "@local-courses/core/rules/koreaTime";
import { MAX_CART_LINES } from "@local-courses/core/rules/marketLimits";
import { lineProblem } from "@local-courses/core/rules/orderability";
import type { Cart } from "@local-courses/core/schemas/cart";
import type { Context } from "../../context";
import { cartLinesOf, deleteCartLines, upsertCartLine } from "../../models/market/cartLines";
import { Refusal } from "../Refusal";
import { asBuyer } from "./asBuyer";
import { lineRefusal } from "./orderChecks";
import { getProduct } from "./products";

export async function getCart({ db }: Context, userId: string): Promise<Cart> {
  return { lines: await cartLinesOf(db, userId) };
}

export async function setCartLine(
  context: Context,
  userId: string,
  { productId, qty }: { productId: string; qty: number },
): Promise<Cart> {
  const product = await getProduct(context, productId);
  const now = context.now();
  await asBuyer(context, userId, async (trx) => {
    const lines = await cartLinesOf(trx, userId);
    const held = lines.find((line) => line.product.id === productId);
    if (!held && lines.length >= MAX_CART_LINES) {
      throw new Refusal(409, "cartFull", `A cart holds at most ${MAX_CART_LINES} products`);
    }
    // Lowering a quantity is always allowed: it is how a short line gets mended.
    const problem = qty > (held?.qty ?? 0) && lineProblem(product, qty, now);
    if (problem) throw lineRefusal({ problem, productId, name: product.name });
    const addedPrice = product.price;
    await upsertCartLine(trx, { userId, productId, qty, addedPrice, createdAt: toIso(now) });
  });
  return getCart(context, userId);
}

export async function removeCartLine(
  context: Context,
  userId: string,
  productId: string,
): Promise<Cart> {
  await deleteCartLines(context.db, userId, productId);
  return getCart(context, userId);
}
