import type { Product } from "@local-courses/core/schemas/product";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { call } from "../call";
import { PUBLIC_LIST } from "../queryClient";
import { SERVER_URL } from "../serverAddress";

/** Starts the key of every query that holds products. */
export const PRODUCTS_KEY = "products";

export const productsQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: [PRODUCTS_KEY],
  queryFn: async () => (await call("GET /products")).products,
});

export const marketInfoQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: ["marketInfo"],
  queryFn: () => call("GET /market"),
});

export const fetchProduct = (id: string): Promise<Product> =>
  call("GET /products/{id}", { path: { id } });

export const productQuery = (id: string): UseQueryOptions<Product> => ({
  queryKey: [PRODUCTS_KEY, id],
  queryFn: () => fetchProduct(id),
  staleTime: 0,
  gcTime: 0,
});

export const imageUrl = (path: string): string => SERVER_URL + path;
