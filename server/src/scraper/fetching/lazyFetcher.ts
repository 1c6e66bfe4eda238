import type { FetcherOptions } from "./fetcher";
import type { Fetcher, FetchPage } from "./page";

/** Loads the fetcher's libraries at the first request, which most processes never make. */
export function lazyFetcher(options: FetcherOptions): Fetcher {
  let fetcher: Promise<Fetcher> | undefined;
  return {
    open(site) {
      let opened: FetchPage | undefined;
      return async (request) => {
        fetcher ??= import("./fetcher").then(({ createFetcher }) => createFetcher(options));
        const loaded = await fetcher;
        opened ??= loaded.open(site);
        return opened(request);
      };
    },
  };
}
