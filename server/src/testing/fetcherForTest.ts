import { createFetcher, type FetcherOptions } from "../scraper/fetching/fetcher";
import type { Fetcher, Page, PageRequest } from "../scraper/fetching/page";

/** The real fetcher, with no gap between requests and hardly a wait before a retry. */
export const fetcherForTest = ({ limits, ...options }: Partial<FetcherOptions> = {}): Fetcher =>
  createFetcher({
    requestGapMs: 0,
    folder: ".",
    ...options,
    limits: { retryDelayMs: 1, ...limits },
  });

export const fetchOnce = (request: PageRequest, limits?: FetcherOptions["limits"]): Promise<Page> =>
  fetcherForTest({ limits }).open({ url: request.url })(request);
