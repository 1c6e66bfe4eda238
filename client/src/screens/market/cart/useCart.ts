import { lineProblem, orderTerms, type OrderTerms } from "@local-courses/core/rules/orderability";
import { priceOrder, type OrderPrice } from "@local-courses/core/rules/orderPrice";
import type { CartLine } from "@local-courses/core/schemas/cart";
import type { MarketInfo } from "@local-courses/core/schemas/market";
import type { OrderMethod } from "@local-courses/core/schemas/order";
import { useQuery } from "@tanstack/react-query";
import { cartQuery } from "../../../services/market/cart";
import { marketInfoQuery } from "../../../services/market/products";
import { useCartStore } from "../../../stores/cart";
import { useUser } from "../../../stores/session";
import { useSaleClock } from "../useSaleClock";

export interface PricedCart extends OrderTerms {
  lines: CartLine[];
  /** The lines that stop a checkout. */
  blocking: CartLine[];
  /** The chosen method, or delivery where pickup is not possible. */
  method: OrderMethod;
  price: OrderPrice;
  market: MarketInfo;
  now: number;
}

export interface CartQuery {
  /** Null for an empty cart. */
  data: PricedCart | null | undefined;
  error: unknown;
  refetch(): unknown;
}

export function useCart(): CartQuery {
  const cart = useQuery({ ...cartQuery, enabled: useUser() !== undefined });
  const { data: market, ...info } = useQuery(marketInfoQuery);
  const { lines, method: chosen } = useCartStore();
  const now = useSaleClock(lines?.map(({ product }) => product.saleDeadline) ?? []);

  function priced(): CartQuery["data"] {
    if (!lines || !market) return undefined;
    if (lines.length === 0) return null;
    const terms = orderTerms(lines.map(({ product }) => product));
    const method = terms.pickupAllowed && market.pickup ? chosen : "delivery";
    const amounts = lines.map(({ product, qty }) => ({ price: product.price, qty }));
    const blocking = lines.filter(({ product, qty }) => lineProblem(product, qty, now));
    return { ...terms, lines, blocking, method, price: priceOrder(amounts, method), market, now };
  }

  return {
    data: priced(),
    error: cart.error ?? info.error,
    refetch: () => Promise.all([cart.refetch(), info.refetch()]),
  };
}
