export interface SiteRequest {
  /** The path below the site's own folder, with no slash at its start. */
  path: string;
  /** The query and the form together. */
  params: URLSearchParams;
  now: number;
}

export interface SiteReply {
  type: string;
  body: string | Uint8Array;
}

/** Answers a request to one source's site, or returns nothing where it has no such page. */
export type Platform<Source> = (source: Source, request: SiteRequest) => SiteReply | undefined;

export const json = (value: unknown): SiteReply => ({
  type: "application/json; charset=utf-8",
  body: JSON.stringify(value),
});

/** A whole number from a request, or `fallback` where it is missing or anything else. */
export const numberParam = (params: URLSearchParams, name: string, fallback: number): number =>
  Number(params.get(name)?.match(/^\d{1,6}$/)?.[0] ?? fallback);
