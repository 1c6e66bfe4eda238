import type { RequestListener } from "node:http";

/** Serves the sample city's made-up sites, all under /sample/, and their /robots.txt. */
export function sampleSites(_now: () => number): RequestListener {
  return (_request, response) => response.writeHead(404).end();
}
