import { useQuery } from "@tanstack/react-query";
import { addressesQuery } from "../../services/market/addresses";
import { fetchOrders, ORDERS_KEY } from "../../services/market/orders";
import { marketInfoQuery } from "../../services/market/products";
import { useUser } from "../../stores/session";

/** True until the server says otherwise, so that a slow reply never hides a market. */
export const useMarketInUse = (): boolean => useQuery(marketInfoQuery).data?.inUse !== false;

/** Whether More offers each row. What a resident has stays in reach after the market closes. */
export function useMarketRows(): { orders: boolean; addresses: boolean } {
  const inUse = useMarketInUse();
  const enabled = useUser() !== undefined && !inUse;
  const addresses = useQuery({ ...addressesQuery, enabled });
  const hasOrders = useQuery({
    queryKey: [ORDERS_KEY, "any"],
    queryFn: async () => (await fetchOrders(undefined)).orders.length > 0,
    enabled,
  });
  return {
    orders: inUse || hasOrders.data === true,
    addresses: inUse || Boolean(addresses.data?.length),
  };
}
