import { HOUR, SECOND } from "@local-courses/core/rules/koreaTime";
import { SourceFailure } from "../SourceFailure";

const MEGABYTE = 1024 * 1024;

export const FETCH_LIMITS = {
  /** From sending a request to the last byte of its reply. */
  timeoutMs: 20 * SECOND,
  /** For a page, after decompression. */
  maxBytes: 8 * MEGABYTE,
  /** For a file on this machine, such as the national data set. */
  maxFileBytes: 32 * MEGABYTE,
  /** The pages that one read of a source may ask for. */
  maxPages: 1000,
  maxRedirects: 5,
  retries: 2,
  /** Doubles with each retry. */
  retryDelayMs: 1 * SECOND,
  /** A site that asks for a longer wait is left for the source's next run. */
  maxWaitMs: 30 * SECOND,
  robotsKeptMs: 6 * HOUR,
};
export type FetchLimits = typeof FETCH_LIMITS;

export const tooLarge = (what: string, maxBytes: number): SourceFailure =>
  new SourceFailure("tooLarge", `${what} is larger than ${+(maxBytes / MEGABYTE).toFixed(2)} MB`);

/** Collects a stream, and ends it as soon as it passes `maxBytes`. */
export async function readCapped(
  chunks: AsyncIterable<Uint8Array>,
  what: string,
  maxBytes: number,
): Promise<Buffer> {
  const kept: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge(what, maxBytes);
    kept.push(chunk);
  }
  return Buffer.concat(kept);
}
