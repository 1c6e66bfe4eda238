import type { SiteSource } from "../../config/siteSource";

export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface PageRequest {
  url: string;
  /** Makes the request a POST of this form. */
  form?: Record<string, string>;
  headers?: Record<string, string>;
  /** Makes the request conditional. */
  validators?: Validators;
}

export interface Page {
  /** The address after redirects. */
  url: string;
  /** Empty when `notModified`. */
  text: string;
  notModified: boolean;
  validators: Validators;
}

/** Fetches from one source's own site, or throws a `SourceFailure`. */
export type FetchPage = (request: PageRequest) => Promise<Page>;

export type Site = Pick<SiteSource, "url" | "encoding" | "caFile">;

export interface Fetcher {
  /** Starts one read of a source. */
  open(site: Site): FetchPage;
}
