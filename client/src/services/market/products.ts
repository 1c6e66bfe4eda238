import type { MarketInfo } from "@local-courses/core/schemas/market";
import type { Product } from "@local-courses/core/schemas/product";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { api } from "../api";
import { PUBLIC_LIST } from "../queryClient";
import { SERVER_URL } from "../serverAddress";

/** Starts the key of every query that holds products. */
export const PRODUCTS_KEY = "products";

export const productsQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: [PRODUCTS_KEY],
  queryFn: async () => (await api.get<{ products: Product[] }>("/products")).data.products,
});

export const marketInfoQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: ["marketInfo"],
  queryFn: async () => (await api.get<MarketInfo>("/market")).data,
});

export async function fetchProduct(id: string): Promise<Product> {
  return (await api.get<Product>(`/products/${encodeURIComponent(id)}`)).data;
}

export const productQuery = (id: string): UseQueryOptions<Product> => ({
  queryKey: [PRODUCTS_KEY, id],
  queryFn: () => fetchProduct(id),
  staleTime: 0,
  gcTime: 0,
});

export const imageUrl = (path: string): string => SERVER_URL + path;
