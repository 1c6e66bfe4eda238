import type { SiteSource } from "../../config/siteSource";
import type { RequestBody } from "./requestBody";

export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface PageRequest {
  url: string;
  /** Makes the request a POST of this form. */
  form?: Record<string, string>;
  /** Makes the request a POST of this body. */
  body?: RequestBody;
  headers?: Record<string, string>;
  /** A page to open first, relative to `url`, for the session that it starts. */
  entrance?: string;
  /** Makes the request conditional. */
  validators?: Validators;
}

export interface Page {
  /** The address after redirects. */
  url: string;
  /** Empty when `notModified`. */
  text: string;
  /** What the text was decoded from, and so what its forms are sent in. */
  encoding?: string;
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
