import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { QueryClient, type Query } from "@tanstack/react-query";
import { useSession } from "../stores/session";

/**
 * Spread into the options of a list that anyone may read. Only these are kept on the device, and
 * they outlive a sign-out.
 */
export const PUBLIC_LIST = { meta: { public: true }, gcTime: Infinity } as const;

/** The same for one item's page, which outlives a sign-out but is not kept. */
export const PUBLIC_PAGE = { meta: { publicPage: true } } as const;

export const isPublic = (query: Query): boolean => query.meta?.public === true;

const isPersonal = (query: Query): boolean => !isPublic(query) && !query.meta?.publicPage;

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" makes an offline call fail and say so, where the default would wait in silence.
    queries: {
      networkMode: "always",
      refetchOnReconnect: "always",
      retry: false,
      staleTime: MINUTE,
    },
    mutations: { networkMode: "always", gcTime: 0 },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

useSession.subscribe(({ session }, before) => {
  if (!before.session || session?.user.id === before.session.user.id) return;
  for (const query of queryClient.getQueryCache().findAll({ predicate: isPersonal })) {
    // A screen that is still mounted holds on to a removed query, so its data is wiped as well.
    query.reset();
    if (query.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
  }
});
