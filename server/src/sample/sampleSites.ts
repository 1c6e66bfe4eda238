import type { IncomingMessage, RequestListener } from "node:http";
import { readCapped } from "../scraper/fetching/limits";
import { page } from "./sites/layout";
import { markup } from "../markup";
import { foundationSite } from "./sites/platforms/foundation";
import { librarySite } from "./sites/platforms/library";
import { newspaperSite } from "./sites/platforms/newspaper";
import { portalSite } from "./sites/platforms/portal";
import { pressBoardSite } from "./sites/platforms/pressBoard";
import { youthCentreSite } from "./sites/platforms/youthCentre";
import type { SiteReply } from "./sites/site";
import { INSTITUTIONS, PUBLISHERS } from "./sites/sources";

const COURSE_SITES = {
  library: librarySite,
  portal: portalSite,
  foundation: foundationSite,
  youth: youthCentreSite,
};
const NEWS_SITES = { cityPress: pressBoardSite, localPaper: newspaperSite };

const MAX_FORM_BYTES = 8 * 1024;
const ROBOTS = { type: "text/plain", body: "User-agent: *\nAllow: /sample/\nDisallow: /\n" };
const NOT_FOUND = page(
  "한빛시",
  "페이지를 찾을 수 없습니다",
  markup`<p>주소를 다시 확인해 주세요.</p>`,
);

async function answer(incoming: IncomingMessage, now: number): Promise<SiteReply | undefined> {
  const { pathname, searchParams } = new URL(incoming.url ?? "/", "http://localhost");
  if (pathname === "/robots.txt") return ROBOTS;
  const form = new URLSearchParams(String(await readCapped(incoming, "A form", MAX_FORM_BYTES)));
  const [, id, path = ""] = pathname.match(/^\/sample\/([^/]+)\/(.*)$/) ?? [];
  const request = { path, params: new URLSearchParams([...searchParams, ...form]), now };

  const institution = INSTITUTIONS.find((source) => source.id === id);
  if (institution) return COURSE_SITES[institution.kind](institution, request);
  const publisher = PUBLISHERS.find((source) => source.id === id);
  return publisher && NEWS_SITES[publisher.source](publisher, request);
}

/**
 * Serves the sample city's made-up sites, all under /sample/, and their /robots.txt. What they show
 * follows from the clock alone.
 */
export function sampleSites(now: () => number): RequestListener {
  return (request, response) =>
    answer(request, now()).then(
      (reply) => {
        const { type, body } = reply ?? NOT_FOUND;
        response.writeHead(reply ? 200 : 404, {
          "content-type": type,
          "cache-control": "no-store",
          "content-security-policy": "default-src 'none'; style-src 'unsafe-inline'",
          "x-content-type-options": "nosniff",
        });
        response.end(body);
      },
      () => response.writeHead(400).end(),
    );
}
