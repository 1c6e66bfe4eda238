import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Fetcher } from "../scraper/fetching/page";
import { sampleSites } from "./sampleSites";

/**
 * The origin that sample links are stored under. It never resolves: it is swapped for a loopback
 * listener when read and for the server's address when shown, so stored links outlive any port.
 */
export const SAMPLE_ORIGIN = "http://sample.invalid";

export const swapOrigin = (url: string, from: string, to: string): string =>
  url.startsWith(from) ? to + url.slice(from.length) : url;

/** Serves the sample sites on a loopback port of their own, and points `fetcher` at it. */
export async function fetchFromSampleSites(
  fetcher: Fetcher,
  now: () => number,
  stopping: AbortSignal,
): Promise<Fetcher> {
  const server = createServer(sampleSites(now)).listen({
    host: "127.0.0.1",
    port: 0,
    signal: stopping,
  });
  await once(server, "listening");
  const loopback = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const toLoopback = (url: string): string => swapOrigin(url, SAMPLE_ORIGIN, loopback);

  return {
    open(site) {
      const fetchPage = fetcher.open({ ...site, url: toLoopback(site.url) });
      return async (request) => {
        const page = await fetchPage({ ...request, url: toLoopback(request.url) });
        return { ...page, url: swapOrigin(page.url, loopback, SAMPLE_ORIGIN) };
      };
    },
  };
}
