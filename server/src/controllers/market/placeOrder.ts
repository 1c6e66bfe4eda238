import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import { orderTerms } from "@local-courses/core/rules/orderability";
import { priceOrder } from "@local-courses/core/rules/orderPrice";
import { placeSchema } from "@local-courses/core/schemas/address";
import type { Order, OrderInput } from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import type { Db } from "../../models/database";
import { findOrder, insertOrder } from "../../models/market/orders";
import { findProducts } from "../../models/market/products";
import { digestOf } from "../accounts/tokens";
import { notFound, Refusal } from "../Refusal";
import { ownAddress } from "./addresses";
import { asBuyer } from "./asBuyer";
import { lineRefusal, productIdsOf, unorderableLine } from "./checkLines";
import { expiryOf } from "./orderChanges";

type Quote = Pick<
  Order,
  "items" | "subtotal" | "shippingFee" | "total" | "deliveryDate" | "cancelUntil" | "pickup"
>;

/** Prices the request from the products as they are now, or refuses it. */
async function quote({ city, now }: Context, trx: Db, input: OrderInput): Promise<Quote> {
  const products = await findProducts(trx, productIdsOf(input.items));
  const items = input.items.map(({ productId, qty }) => {
    const product = products.find(({ id }) => id === productId);
    if (!product) throw notFound("product");
    return { productId, name: product.name, price: product.price, qty };
  });
  const badLine = unorderableLine(items, products, now());
  if (badLine) throw lineRefusal(badLine);

  const { pickupAllowed, ...dates } = orderTerms(products);
  const pickup = (input.method === "pickup" && pickupAllowed && city.market.pickup) || null;
  if (input.method === "pickup" && !pickup) {
    throw new Refusal(409, "pickupUnavailable", "This order can only be delivered");
  }
  const price = priceOrder(items, input.method);
  if (price.total !== (input.expectedTotal ?? price.total)) {
    throw new Refusal(409, "priceChanged", `The total is now ${price.total} won`);
  }
  return { items, pickup, ...price, ...dates };
}

/** Records a pending order. It holds no stock until it is paid. */
export function placeOrder(context: Context, userId: string, input: OrderInput): Promise<Order> {
  const { method, recipient, phone, addressId, idempotencyKey = null } = input;
  const requestDigest = digestOf(JSON.stringify(input));
  return asBuyer(context, userId, async (trx) => {
    const earlier = idempotencyKey && (await findOrder(trx, { userId, idempotencyKey }));
    if (earlier && earlier.requestDigest === requestDigest) return earlier;
    if (earlier) throw new Refusal(409, "keyReused", "This key was used for a different order");

    const address = method === "delivery" && (await ownAddress(trx, userId, addressId!));
    const createdAt = toIso(context.now());
    const order = {
      ...(await quote(context, trx, input)),
      id: randomUUID(),
      userId,
      idempotencyKey,
      requestDigest,
      method,
      recipient,
      phone,
      addressSnapshot: address ? placeSchema.parse(address) : null,
      status: "pending" as const,
      failure: null,
      timeline: [{ status: "pending" as const, at: createdAt }],
      paymentRef: null,
      payment: "none" as const,
      refundFailures: 0,
      test: false,
      followUpAt: toIso(expiryOf({ createdAt })),
      createdAt,
    };
    await insertOrder(trx, order);
    return order;
  });
}
