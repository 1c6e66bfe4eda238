import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { trimFeed } from "../news";
import { upgradeCachedNews } from "../newsVersion1";
import { isPublic, queryClient } from "../queryClient";
import { SERVER_URL } from "../serverAddress";
import { deserializeCache, serializeCache } from "./cacheFormat";
import { chunkedStorage } from "./chunkedStorage";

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
  upgradeCachedNews();
  // However young the saved lists are, a start asks for newer ones.
  await queryClient.invalidateQueries({ refetchType: "none" });
  persistQueryClientSubscribe({
    ...cache,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isPublic(query) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: trimFeed,
    },
  });
}
