import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import { MAX_PRODUCTS_ON_SALE } from "@local-courses/core/rules/marketLimits";
import { isOnSale } from "@local-courses/core/rules/orderability";
import type {
  Product,
  ProductEdit,
  ProductInput,
  ProductPage,
} from "@local-courses/core/schemas/product";
import type { Context } from "../../context";
import { inTransaction, type Db } from "../../models/database";
import { assignImages } from "../../models/market/images";
import {
  findProducts,
  insertProduct,
  lockProducts,
  productPage,
  productsOnSale,
  updateProduct,
} from "../../models/market/products";
import { notFound, Refusal } from "../Refusal";

export const listProducts = ({ db, now }: Context): Promise<Product[]> => productsOnSale(db, now());

export const listAllProducts = ({ db }: Context, cursor?: string): Promise<ProductPage> =>
  productPage(db, cursor);

/** Also finds a product whose sale has ended, so that an old link can say so. */
export async function getProduct({ db }: Context, id: string): Promise<Product> {
  const [product] = await findProducts(db, [id]);
  if (!product) throw notFound("product");
  return product;
}

/** The checks that need the written row; a refusal rolls the write back. */
async function finishSave(trx: Db, product: Product, now: number): Promise<void> {
  if (!(await assignImages(trx, product.id, product.images))) {
    const message = "An image is not an upload of this product's. Upload it again.";
    throw new Refusal(400, "invalid", message, { images: "imageMissing" });
  }
  if (isOnSale(product, now) && (await productsOnSale(trx, now)).length > MAX_PRODUCTS_ON_SALE) {
    const message = `At most ${MAX_PRODUCTS_ON_SALE} products can be on sale at once`;
    throw new Refusal(409, "tooManyProducts", message);
  }
}

/** With an `id` that is already taken, nothing is written. */
export function createProduct(
  { db, now }: Context,
  input: ProductInput,
  id: string = randomUUID(),
): Promise<Product> {
  const product = { ...input, id, createdAt: toIso(now()) };
  return inTransaction(db, async (trx) => {
    if (await insertProduct(trx, product)) await finishSave(trx, product, now());
    return product;
  });
}

export function editProduct(
  { db, now }: Context,
  id: string,
  { stockSeen, ...input }: ProductEdit,
): Promise<Product> {
  return inTransaction(db, async (trx) => {
    const [held] = await lockProducts(trx, [id]);
    if (!held) throw notFound("product");
    const editsStock = input.stock !== stockSeen;
    if (editsStock && held.stock !== stockSeen) {
      const message = `The stock went from ${stockSeen} to ${held.stock} during the edit`;
      throw new Refusal(409, "stockChanged", message, { stock: "stockChanged" });
    }
    const product = { ...held, ...input, stock: editsStock ? input.stock : held.stock };
    await updateProduct(trx, product);
    await finishSave(trx, product, now());
    return product;
  });
}
