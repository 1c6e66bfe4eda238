import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { MAX_IMAGE_MEGABYTES } from "@local-courses/core/rules/marketLimits";
import type { OrderStatus } from "@local-courses/core/rules/orderSteps";
import type {
  Order,
  PackingList,
  StaffOrderFilter,
  StaffOrderPage,
} from "@local-courses/core/schemas/order";
import type { Product, ProductInput, ProductPage } from "@local-courses/core/schemas/product";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { t } from "i18next";
import { call } from "../call";
import { queryClient } from "../queryClient";
import { showToast } from "../toast";
import { ORDERS_KEY, refreshAfterOrderChange } from "./orders";
import { marketInfoQuery, PRODUCTS_KEY } from "./products";

export const fetchAllProducts = (cursor?: string): Promise<ProductPage> =>
  call("GET /admin/products", { query: { cursor } });

/** Creates a product, or saves whatever differs from the `seen` one. */
export async function saveProduct(input: ProductInput, seen?: Product): Promise<void> {
  await (seen
    ? call("PUT /admin/products/{id}", {
        path: { id: seen.id },
        body: { ...input, seen, stockSeen: seen.stock },
      })
    : call("POST /admin/products", { body: input }));
  for (const queryKey of [[PRODUCTS_KEY], [ORDERS_KEY], marketInfoQuery.queryKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Lets the operator choose a photo, uploads it and returns its path. */
export async function uploadChosenImage(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    quality: 0.8,
    // Otherwise an iPhone hands over HEIC, which the server does not read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  if ((asset.fileSize ?? 0) > MAX_IMAGE_MEGABYTES * 1024 * 1024) {
    showToast(t("problems.imageTooLarge"));
    return undefined;
  }
  const form = new FormData();
  // A browser gives a File; React Native's FormData takes a description of one.
  const described = { uri: asset.uri, name: "photo", type: asset.mimeType ?? "image/jpeg" };
  form.append("file", asset.file ?? (described as unknown as Blob));
  const headers = { "Content-Type": "multipart/form-data" };
  return (await call("POST /admin/images", { body: form, headers, timeout: MINUTE })).path;
}

export const fetchAllOrders = (
  status: StaffOrderFilter,
  cursor?: string,
): Promise<StaffOrderPage> => call("GET /admin/orders", { query: { status, cursor } });

export const staffOrderQuery = (id: string): UseQueryOptions<Order> => ({
  queryKey: [ORDERS_KEY, "staff", id],
  queryFn: () => call("GET /admin/orders/{id}", { path: { id } }),
  staleTime: 0,
});

export async function stepOrder(id: string, status: OrderStatus): Promise<void> {
  try {
    const order = await call("PATCH /admin/orders/{id}", { path: { id }, body: { status } });
    queryClient.setQueryData(staffOrderQuery(id).queryKey, order);
  } finally {
    refreshAfterOrderChange();
  }
}

export const packingDaysQuery = queryOptions({
  queryKey: [ORDERS_KEY, "packingDays"],
  queryFn: async () => (await call("GET /admin/packing")).days,
  staleTime: 0,
});

export const fetchPackingList = (date: string, cursor?: string): Promise<PackingList> =>
  call("GET /admin/packing/{date}", { path: { date }, query: { cursor } });
