import { resolve } from "node:path";
import { koreaInstant } from "@local-courses/core/rules/koreaTime";
import { daySchema } from "@local-courses/core/schemas/common";
import { SetupError } from "../../config/SetupError";
import { siteSourceSchema } from "../../config/siteSource";
import { createFetcher } from "../../scraper/fetching/fetcher";
import type { Fetcher, FetchPage, Page, Site } from "../../scraper/fetching/page";
import { readSavedPage } from "../../scraper/fetching/savedPage";
import { SourceFailure } from "../../scraper/SourceFailure";

const REQUEST_GAP_MS = 250;
/** Stands in for the address of a saved page that was given none. */
const UNKNOWN_ORIGIN = "https://unknown.invalid/";

export interface PreviewRequest {
  /** The path of a saved page, or the address of a live one. A source's own by default. */
  location?: string;
  /** The address that a saved page came from. */
  url?: string;
  encoding?: string;
  /** The Korean day on which to read the page, `YYYY-MM-DD`. */
  asOf?: string;
}

export type PreviewSite = { url: string; now: number } & (
  { saved: Page; fetchPage?: undefined } | { saved?: undefined; fetchPage: FetchPage }
);

/** A source of the city file, with the fetcher that knows its certificates and files. */
export interface KnownSite {
  site: Site;
  fetcher: Fetcher;
}

async function openSite(request: PreviewRequest, known?: KnownSite): Promise<PreviewSite> {
  const { location, asOf, url = known?.site.url, encoding = known?.site.encoding } = request;
  if (asOf !== undefined && !daySchema.safeParse(asOf).success) {
    throw new SetupError(`--as-of is "${asOf}"; give a day such as 2027-03-01.`);
  }
  const now = asOf ? koreaInstant(asOf, "12:00") : Date.now();
  const isLive = /^https?:\/\//i.test(location ?? "");
  const address = isLive ? location : request.url;
  if (address !== undefined && !siteSourceSchema.shape.url.safeParse(address).success) {
    throw new SetupError(`"${address}" is not an http or https address.`);
  }
  if (isLive || location === undefined) {
    const live = location ?? known?.site.url;
    if (live === undefined) throw new SetupError("Give a saved page, an address, or --source.");
    const fetcher =
      known?.fetcher ?? createFetcher({ requestGapMs: REQUEST_GAP_MS, folder: process.cwd() });
    return { url: live, now, fetchPage: fetcher.open({ ...known?.site, url: live, encoding }) };
  }
  // `npm run` changes to the package's folder, and keeps the caller's in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? "", location);
  const saved = await readSavedPage(path, { url: url ?? UNKNOWN_ORIGIN, encoding });
  return { url: saved.url, now, saved };
}

/** Gives `read` the saved page or the live site, and turns its failure into a plain message. */
export async function withPreviewSite<Result>(
  request: PreviewRequest,
  read: (site: PreviewSite) => Promise<Result> | Result,
  known?: KnownSite,
): Promise<Result> {
  try {
    return await read(await openSite(request, known));
  } catch (error) {
    throw error instanceof SourceFailure ? new SetupError(error.message) : error;
  }
}
