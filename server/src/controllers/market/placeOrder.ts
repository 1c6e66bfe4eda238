import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { toIso } from "@local-courses/core/rules/koreaTime";
import { orderTerms } from "@local-courses/core/rules/orderability";
import { priceOrder } from "@local-courses/core/rules/orderPrice";
import { placeSchema } from "@local-courses/core/schemas/address";
import type {
  Order,
  OrderInput,
  SettledOrder,
  ShownTerms,
} from "@local-courses/core/schemas/order";
import type { Context } from "../../context";
import type { Db } from "../../models/database";
import { cartLinesOf } from "../../models/market/cartLines";
import { insertOrder, unfinishedOrdersOf } from "../../models/market/orders";
import { findProducts } from "../../models/market/products";
import type { StoredOrder } from "../../models/market/tables";
import { notFound, Refusal } from "../Refusal";
import { ownAddress } from "./addresses";
import { asBuyer } from "./asBuyer";
import { applyChange, expiryOf, failIfUnpaid } from "./orderChanges";
import {
  lineRefusal,
  productIdsOf,
  termsRefusal,
  unknownResultRefusal,
  unorderableLine,
} from "./orderChecks";
import { settleOrder } from "./settleOrder";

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

function checkTerms(order: Order, shown: ShownTerms): void {
  const changed = (Object.keys(shown) as (keyof ShownTerms)[]).filter(
    (term) => !isDeepStrictEqual(order[term], shown[term]),
  );
  if (changed.length === 0) return;
  throw termsRefusal(Object.fromEntries(changed.map((term) => [term, "termsChanged"])));
}

/** A Checkout that was left open may show a cart that has been paid for since. */
async function checkCart(trx: Db, userId: string, { items }: OrderInput): Promise<void> {
  const held = new Map((await cartLinesOf(trx, userId)).map((line) => [line.product.id, line.qty]));
  if (items.every(({ productId, qty }) => held.get(productId) === qty)) return;
  throw new Refusal(409, "cartChanged", "The cart no longer holds these items");
}

const openOrdersOf = async (db: Db, userId: string): Promise<StoredOrder[]> =>
  (await unfinishedOrdersOf(db, userId)).filter(({ status }) => status === "pending");

/** Asks the gateway what became of the buyer's earlier checkouts. Call it before `placeOrder`. */
export async function settleOpenOrders(context: Context, userId: string): Promise<SettledOrder[]> {
  const open = await openOrdersOf(context.db, userId);
  return Promise.all(open.map((order) => settleOrder(context, order)));
}

/** A buyer has one order to pay at a time: earlier ones close, unless they are paid or may be. */
async function closeOpenOrders(
  trx: Db,
  userId: string,
  settled: SettledOrder[],
  now: number,
): Promise<void> {
  for (const order of settled) {
    if (order.payment === "charged") {
      const message = `The earlier order ${order.id} has just been paid`;
      throw new Refusal(409, "alreadyPaid", message, { [order.id]: "alreadyPaid" });
    }
    // Not for ever: a payment that no gateway knows any more must not bar its buyer.
    if (order.resultUnknown && now < expiryOf(order)) throw unknownResultRefusal(order);
  }
  for (const order of await openOrdersOf(trx, userId)) {
    const closing = failIfUnpaid(order, "abandoned");
    if (!closing) throw unknownResultRefusal(order);
    await applyChange(trx, order, closing, now);
  }
}

/** Records a pending order, which holds no stock. `settled` comes from `settleOpenOrders`. */
export function placeOrder(
  context: Context,
  userId: string,
  input: OrderInput,
  settled: SettledOrder[],
): Promise<Order> {
  const { method, recipient, phone, addressId } = input;
  return asBuyer(context, userId, async (trx) => {
    await closeOpenOrders(trx, userId, settled, context.now());
    if (input.fromCart) await checkCart(trx, userId, input);
    const address = method === "delivery" && (await ownAddress(trx, userId, addressId!));
    const createdAt = toIso(context.now());
    const order = {
      ...(await quote(context, trx, input)),
      id: randomUUID(),
      userId,
      method,
      recipient,
      phone,
      addressSnapshot: address ? placeSchema.parse(address) : null,
      status: "pending" as const,
      failure: null,
      timeline: [{ status: "pending" as const, at: createdAt }],
      paymentRef: null,
      paymentReturn: null,
      payment: "none" as const,
      refundFailures: 0,
      test: false,
      followUpAt: toIso(expiryOf({ createdAt })),
      createdAt,
    };
    if (input.expectedTerms) checkTerms(order, input.expectedTerms);
    await insertOrder(trx, order);
    return order;
  });
}
