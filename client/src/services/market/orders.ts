import { SECOND } from "@local-courses/core/rules/koreaTime";
import type {
  Order,
  OrderInput,
  OrderPage,
  PaymentPage,
  SettledOrder,
} from "@local-courses/core/schemas/order";
import type { UseQueryOptions } from "@tanstack/react-query";
import { problemOf } from "../api";
import { call } from "../call";
import { queryClient } from "../queryClient";
import { cartQuery } from "./cart";
import { PRODUCTS_KEY } from "./products";

/** Starts the key of every list of orders. */
export const ORDERS_KEY = "orders";

export const fetchOrders = (cursor: string | undefined): Promise<OrderPage> =>
  call("GET /orders", { query: { cursor } });

/** Keeps asking while the order is pending. */
export const orderQuery = (id: string): UseQueryOptions<SettledOrder> => ({
  queryKey: ["order", id],
  queryFn: () => call("GET /orders/{id}", { path: { id } }),
  refetchInterval: ({ state }) => state.data?.status === "pending" && 2 * SECOND,
  staleTime: 0,
});

/** A change to an order moves stock, and may empty the cart. */
export function refreshAfterOrderChange(): void {
  for (const queryKey of [[ORDERS_KEY], [PRODUCTS_KEY], cartQuery.queryKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function refreshOrder(id: string): Promise<void> {
  refreshAfterOrderChange();
  return queryClient.invalidateQueries({ queryKey: orderQuery(id).queryKey });
}

export async function placeOrder(body: OrderInput): Promise<Order> {
  try {
    return await call("POST /orders", { body });
  } catch (error) {
    // An earlier try with other details was saved. It is unpaid, and this one replaces it.
    if (problemOf(error).code === "keyReused") return call("POST /orders", { body });
    throw error;
  }
}

export const startPayment = (id: string): Promise<PaymentPage> =>
  call("POST /orders/{id}/pay", { path: { id } });

export async function endOrder(id: string, how: "abandon" | "cancel"): Promise<Order> {
  try {
    return await call(`POST /orders/{id}/${how}`, { path: { id } });
  } finally {
    await refreshOrder(id);
  }
}
