import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import type { InfiniteData } from "@tanstack/react-query";
import { isPublic, queryClient } from "../queryClient";
import { SERVER_URL } from "../serverAddress";
import { deserializeCache, serializeCache } from "./cacheFormat";
import { chunkedStorage } from "./chunkedStorage";

const PAGES_KEPT = 5;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pageParams" in data;

const firstPages = (data: unknown): unknown =>
  isPaged(data)
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;

/** Restores the public lists, then keeps them saved. */
export async function openOfflineCache(): Promise<void> {
  const cache = {
    queryClient,
    buster: `1 ${SERVER_URL}`,
    persister: createAsyncStoragePersister({
      key: "publicLists",
      storage: chunkedStorage(),
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
  };
  // An unreadable cache is dropped by the library, and the lists are fetched again.
  await persistQueryClientRestore({ ...cache, maxAge: Infinity }).catch(() => {});
  // However young the saved lists are, a start asks for newer ones.
  await queryClient.invalidateQueries({ refetchType: "none" });
  persistQueryClientSubscribe({
    ...cache,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isPublic(query) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: firstPages,
    },
  });
}
