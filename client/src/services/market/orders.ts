import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { Order, OrderInput, OrderPage, PaymentPage } from "@local-courses/core/schemas/order";
import type { UseQueryOptions } from "@tanstack/react-query";
import { api } from "../api";
import { queryClient } from "../queryClient";
import { cartQuery } from "./cart";
import { PRODUCTS_KEY } from "./products";

/** Starts the key of every list of orders. */
export const ORDERS_KEY = "orders";

const pathOf = (id: string): string => `/orders/${encodeURIComponent(id)}`;

export async function fetchOrders(cursor: string | undefined): Promise<OrderPage> {
  return (await api.get<OrderPage>("/orders", { params: { cursor } })).data;
}

/** Keeps asking while the order is pending. */
export const orderQuery = (id: string): UseQueryOptions<Order> => ({
  queryKey: ["order", id],
  queryFn: async () => (await api.get<Order>(pathOf(id))).data,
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

/** Returns a function that places orders. Asking again after a lost reply gets the same order. */
export function orderPlacer(): (input: OrderInput) => Promise<Order> {
  let unanswered: { request: string; idempotencyKey: string } | undefined;
  return async (input) => {
    const request = JSON.stringify(input);
    if (unanswered?.request !== request) {
      unanswered = { request, idempotencyKey: `${Date.now()}-${Math.random()}` };
    }
    const { idempotencyKey } = unanswered;
    const { data } = await api.post<Order>("/orders", { ...input, idempotencyKey });
    unanswered = undefined;
    return data;
  };
}

export async function startPayment(id: string): Promise<PaymentPage> {
  return (await api.post<PaymentPage>(`${pathOf(id)}/pay`)).data;
}

export async function endOrder(id: string, how: "abandon" | "cancel"): Promise<Order> {
  try {
    return (await api.post<Order>(`${pathOf(id)}/${how}`)).data;
  } finally {
    await refreshOrder(id);
  }
}
