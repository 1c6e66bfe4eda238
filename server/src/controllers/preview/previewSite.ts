import { resolve } from "node:path";
import { koreaInstant } from "@local-courses/core/rules/koreaTime";
import { daySchema } from "@local-courses/core/schemas/common";
import { SetupError } from "../../config/SetupError";
import { siteSourceSchema } from "../../config/siteSource";
import { createFetcher } from "../../scraper/fetching/fetcher";
import type { FetchPage, Page } from "../../scraper/fetching/page";
import { readSavedPage } from "../../scraper/fetching/savedPage";
import { SourceFailure } from "../../scraper/SourceFailure";

const REQUEST_GAP_MS = 250;
/** Stands in for the address of a saved page that was given none. */
const UNKNOWN_ORIGIN = "https://unknown.invalid/";

export interface PreviewRequest {
  /** The path of a saved page, or the address of a live one. */
  location: string;
  /** The address that a saved page came from. */
  url?: string;
  encoding?: string;
  /** The Korean day on which to read the page, `YYYY-MM-DD`. */
  asOf?: string;
}

export type PreviewSite = { url: string; now: number } & (
  { saved: Page; fetchPage?: undefined } | { saved?: undefined; fetchPage: FetchPage }
);

async function openSite({ location, url, encoding, asOf }: PreviewRequest): Promise<PreviewSite> {
  if (asOf !== undefined && !daySchema.safeParse(asOf).success) {
    throw new SetupError(`--as-of is "${asOf}"; give a day such as 2027-03-01.`);
  }
  const now = asOf ? koreaInstant(asOf, "12:00") : Date.now();
  const isLive = /^https?:\/\//i.test(location);
  const address = isLive ? location : url;
  if (address !== undefined && !siteSourceSchema.shape.url.safeParse(address).success) {
    throw new SetupError(`"${address}" is not an http or https address.`);
  }
  if (isLive) {
    const fetcher = createFetcher({ requestGapMs: REQUEST_GAP_MS, folder: process.cwd() });
    return { url: location, now, fetchPage: fetcher.open({ url: location, encoding }) };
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
): Promise<Result> {
  try {
    return await read(await openSite(request));
  } catch (error) {
    throw error instanceof SourceFailure ? new SetupError(error.message) : error;
  }
}
