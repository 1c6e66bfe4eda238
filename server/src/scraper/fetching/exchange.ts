import { once } from "node:events";
import type { IncomingHttpHeaders } from "node:http";
import got, { type PlainResponse, type RequestError } from "got";
import type { CookieJar } from "tough-cookie";
import { VERSION } from "../../config/packageInfo";
import { SourceFailure } from "../SourceFailure";
import { readCapped, type FetchLimits } from "./limits";
import { shortAddress } from "./sameSite";

export const USER_AGENT = `LocalCoursesBot/${VERSION} (lists a city's public courses and news)`;

export interface Outgoing {
  url: URL;
  form?: Record<string, string>;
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

/** A failure that the next attempt may not meet. */
export class PassingFailure extends SourceFailure {
  constructor(message: string) {
    super("unreachable", message);
  }
}

export const isSuccess = (status: number): boolean => status >= 200 && status < 300;

const UNTRUSTED = /CERT|SELF_SIGNED|UNABLE_TO_VERIFY/;
const NETWORK_FAULTS: Record<string, string> = {
  ECONNREFUSED: "the connection was refused",
  ECONNRESET: "the connection was cut",
  ERR_HTTP_CONTENT_LENGTH_MISMATCH: "the reply was cut short",
  ENOTFOUND: "the host name is unknown",
  EAI_AGAIN: "the host name could not be looked up",
};

function explain({ code, message }: RequestError, url: URL, timeoutMs: number): SourceFailure {
  if (UNTRUSTED.test(code)) {
    return new SourceFailure(
      "refused",
      `The certificate of ${url.host} is not trusted (${message}). If it comes from an issuer that you trust, name that issuer's PEM file as the source's "caFile"`,
    );
  }
  const fault =
    code === "ETIMEDOUT"
      ? `no complete reply within ${timeoutMs / 1000} s`
      : (NETWORK_FAULTS[code] ?? message);
  return new PassingFailure(`Cannot read ${shortAddress(url)}: ${fault}`);
}

/** One request and its reply, within the time and size limits. It neither retries nor redirects. */
export async function exchange(
  { url, form, headers }: Outgoing,
  { limits, signal, cookieJar, trusted }: Connection,
): Promise<Reply> {
  signal?.throwIfAborted();
  const stream = got.stream(url, {
    method: form ? "POST" : "GET",
    form,
    headers: { "accept-language": "ko", ...headers, "user-agent": USER_AGENT },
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
    throw explain(error as RequestError, url, limits.timeoutMs);
  } finally {
    // A reply that is dropped half read may still report that it was cut.
    stream.on("error", () => {}).destroy();
  }
}
