import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { toIso } from "@local-courses/core/rules/koreaTime";
import { MAX_PRODUCTS_ON_SALE } from "@local-courses/core/rules/marketLimits";
import { isOnSale } from "@local-courses/core/rules/orderability";
import {
  productInputSchema,
  type Product,
  type ProductEdit,
  type ProductInput,
  type ProductPage,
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
import { moveDeliveries } from "./orderChanges";

export const listProducts = ({ db, now }: Context): Promise<Product[]> => productsOnSale(db, now());

export const listAllProducts = ({ db }: Context, cursor?: string): Promise<ProductPage> =>
  productPage(db, cursor);

/** Also finds a product whose sale has ended, so that an old link can say so. */
export async function getProduct({ db }: Pick<Context, "db">, id: string): Promise<Product> {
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

/** The stored product with the fields that the editor changed, unless someone else changed them too. */
function mergeEdit(stored: Product, { stockSeen, seen, ...input }: ProductEdit): Product {
  const shown = { ...stored, ...seen, stock: stockSeen };
  const differs = (from: ProductInput) => (field: keyof ProductInput) =>
    !isDeepStrictEqual(stored[field], from[field]);
  const edited = (Object.keys(input) as (keyof ProductInput)[]).filter(
    (field) => !isDeepStrictEqual(input[field], shown[field]),
  );
  const clashes = edited.filter(differs(shown)).filter(differs(input));
  const product = {
    ...stored,
    ...Object.fromEntries(edited.map((field) => [field, input[field]])),
  };
  // Two edits that are each valid can put the delivery before the deadline.
  if (clashes.length === 0 && !productInputSchema.safeParse(product).success) {
    clashes.push(differs(shown)("deliveryDate") ? "deliveryDate" : "saleDeadline");
  }
  if (clashes.length === 0) return product;

  const codeOf = (field: string): string => (field === "stock" ? "stockChanged" : "productChanged");
  const fields = Object.fromEntries(clashes.map((field) => [field, codeOf(field)]));
  throw new Refusal(409, codeOf(clashes[0]!), `Changed meanwhile: ${clashes.join(", ")}`, fields);
}

export function editProduct({ db, now }: Context, id: string, edit: ProductEdit): Promise<Product> {
  return inTransaction(db, async (trx) => {
    await lockProducts(trx, [id]);
    const stored = await getProduct({ db: trx }, id);
    const product = mergeEdit(stored, edit);
    await updateProduct(trx, product);
    await finishSave(trx, product, now());
    if (product.deliveryDate !== stored.deliveryDate) await moveDeliveries(trx, id, now());
    return product;
  });
}
