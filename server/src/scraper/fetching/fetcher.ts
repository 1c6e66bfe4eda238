import { decodeBuffer } from "encoding-sniffer";
import got from "got";
import type { Fetcher } from "./page";

export interface FetcherOptions {
  requestGapMs: number;
  /** The folder against which a source's files resolve. */
  folder: string;
  /** Ends every request and wait at shutdown. */
  signal?: AbortSignal;
}

export function createFetcher({ signal }: FetcherOptions): Fetcher {
  return {
    open:
      () =>
      async ({ url, form, headers }) => {
        const reply = await got(url, { method: form ? "POST" : "GET", form, headers, signal });
        const text = decodeBuffer(Buffer.from(reply.rawBody), { defaultEncoding: "utf-8" });
        return { url: reply.url, text, notModified: false, validators: {} };
      },
  };
}
