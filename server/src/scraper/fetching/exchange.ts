import { once } from "node:events";
import type { IncomingHttpHeaders } from "node:http";
import got, { type PlainResponse, type RequestError } from "got";
import type { CookieJar } from "tough-cookie";
import { VERSION } from "../../config/packageInfo";
import { SourceFailure } from "../SourceFailure";
import { readCapped, type FetchLimits } from "./limits";
import { explainFault } from "./networkFaults";
import type { RequestBody } from "./requestBody";
import { shortAddress } from "./sameSite";

export const USER_AGENT = `LocalCoursesBot/${VERSION} (lists a city's public courses and news)`;

export interface Outgoing {
  url: URL;
  body?: RequestBody;
  headers?: Record<string, string | undefined>;
}

export interface Reply {
  url: URL;
  status: number;
  headers: IncomingHttpHeaders;
  /** Empty unless the status is a success. */
  body: Buffer;
}

export interface Connection {
  limits: FetchLimits;
  signal?: AbortSignal;
  cookieJar?: CookieJar;
  /** Every certificate to trust, where that is more than the default ones. */
  trusted?: string[];
}

export const isSuccess = (status: number): boolean => status >= 200 && status < 300;

/** One request and its reply, within the time and size limits. It neither retries nor redirects. */
export async function exchange(
  { url, body: sent, headers }: Outgoing,
  { limits, signal, cookieJar, trusted }: Connection,
): Promise<Reply> {
  signal?.throwIfAborted();
  const stream = got.stream(url, {
    method: sent ? "POST" : "GET",
    body: sent?.text,
    headers: {
      "accept-language": "ko",
      "content-type": sent?.type,
      ...headers,
      "user-agent": USER_AGENT,
    },
    cookieJar,
    ignoreInvalidCookies: true,
    followRedirect: false,
    throwHttpErrors: false,
    retry: { limit: 0 },
    timeout: { request: limits.timeoutMs },
    https: { certificateAuthority: trusted, rejectUnauthorized: true },
    signal,
  });
  try {
    const [response] = (await once(stream, "response")) as [PlainResponse];
    const body = isSuccess(response.statusCode)
      ? await readCapped(stream, shortAddress(url), limits.maxBytes)
      : Buffer.alloc(0);
    return { url, status: response.statusCode, headers: response.headers, body };
  } catch (error) {
    signal?.throwIfAborted();
    if (error instanceof SourceFailure) throw error;
    throw explainFault(error as RequestError, url, limits.timeoutMs);
  } finally {
    // A reply that is dropped half read may still report that it was cut.
    stream.on("error", () => {}).destroy();
  }
}
