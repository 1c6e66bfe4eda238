import { setMaxListeners } from "node:events";
import { STATUS_CODES } from "node:http";
import { resolve } from "node:path";
import { CookieJar } from "tough-cookie";
import { SourceFailure } from "../SourceFailure";
import { decodePage } from "./decode";
import { exchange, isSuccess, type Connection, type Outgoing, type Reply } from "./exchange";
import { hostTurns } from "./hostTurns";
import { FETCH_LIMITS, type FetchLimits } from "./limits";
import type { Fetcher, FetchPage, Page, PageRequest, Site } from "./page";
import { followRedirects } from "./redirects";
import { formBody } from "./requestBody";
import { withRetries } from "./retries";
import { robotsKeeper } from "./robots";
import { shortAddress, siteOf, webUrl } from "./sameSite";
import { readSavedPage } from "./savedPage";
import { trustedCertificates } from "./trustedCertificates";

export interface FetcherOptions {
  requestGapMs: number;
  /** The folder against which a source's files resolve. */
  folder: string;
  /** Ends every request and wait at shutdown. */
  signal?: AbortSignal;
  limits?: Partial<FetchLimits>;
}

const GONE = [404, 410];

function toPage(reply: Reply, { validators = {} }: PageRequest, { encoding }: Site): Page {
  const { status, headers, body } = reply;
  const url = reply.url.href;
  if (status === 304 && (validators.etag || validators.lastModified)) {
    return { url, text: "", notModified: true, validators };
  }
  if (!isSuccess(status)) {
    const answer = `${status} ${STATUS_CODES[status] ?? ""}`.trim();
    const kind = status >= 500 ? "serverError" : GONE.includes(status) ? "notFound" : "refused";
    throw new SourceFailure(kind, `${shortAddress(reply.url)} answered ${answer}`);
  }
  const charset = headers["content-type"]?.match(/charset=["']?([\w-]+)/i)?.[1];
  return {
    url,
    ...decodePage(body, { charset, encoding }),
    notModified: false,
    validators: { etag: headers.etag, lastModified: headers["last-modified"] },
  };
}

function offSite(address: string): SourceFailure {
  const url = webUrl(address);
  const link = url ? shortAddress(url) : "A link that is not a web address";
  return new SourceFailure("offSite", `${link} is off the source's own site, so it is not read`);
}

/** The one way out to the sources. Gaps and robots.txt are shared by every read that it opens. */
export function createFetcher(options: FetcherOptions): Fetcher {
  const { requestGapMs, folder, signal } = options;
  const limits = { ...FETCH_LIMITS, ...options.limits };
  // Every request and wait under way listens to it.
  if (signal) setMaxListeners(0, signal);
  const takeTurn = hostTurns(signal);
  const askRobots = robotsKeeper(limits.robotsKeptMs);

  const send = (request: Outgoing, connection: Connection, gapMs = requestGapMs): Promise<Reply> =>
    withRetries(async () => {
      await takeTurn(request.url, gapMs);
      return exchange(request, connection);
    }, connection);

  async function sendIfAllowed(request: Outgoing, connection: Connection): Promise<Reply> {
    const { crawlDelayMs } = await askRobots(request.url, (url) =>
      followRedirects({ url }, (hop) => send(hop, connection), limits.maxRedirects),
    );
    const gapMs = Math.max(requestGapMs, Math.min(crawlDelayMs, limits.maxWaitMs));
    return send(request, connection, gapMs);
  }

  function openWebSite(site: Site, home: URL): FetchPage {
    const cookieJar = new CookieJar();
    let trusted: Promise<string[]> | undefined;
    let pages = 0;

    function onSite(address: string, base?: URL): URL {
      const url = webUrl(address, base);
      if (!url || siteOf(url) !== siteOf(home)) throw offSite(address);
      return url;
    }

    return async (request) => {
      const url = onSite(request.url);
      if (++pages > limits.maxPages) {
        throw new SourceFailure("tooLarge", `One read needs more than ${limits.maxPages} pages`);
      }
      if (site.caFile) trusted ??= trustedCertificates(resolve(folder, site.caFile));
      const connection = { limits, signal, cookieJar, trusted: await trusted };
      const headers = {
        ...request.headers,
        "if-none-match": request.validators?.etag,
        "if-modified-since": request.validators?.lastModified,
      };
      const follow = (first: Outgoing): Promise<Reply> =>
        followRedirects(first, (hop) => sendIfAllowed(hop, connection), limits.maxRedirects);
      if (request.entrance) await follow({ url: onSite(request.entrance, url) });
      const body = request.form ? formBody(Object.entries(request.form)) : request.body;
      return toPage(await follow({ url, body, headers }), request, site);
    };
  }

  /** Only the city file can name a file: no page's link leads to one. */
  function openFile({ url, encoding }: Site): FetchPage {
    return async (request) => {
      if (request.url !== url) throw offSite(request.url);
      return readSavedPage(resolve(folder, url), { url, encoding, maxBytes: limits.maxFileBytes });
    };
  }

  return {
    open(site) {
      const home = webUrl(site.url);
      return home ? openWebSite(site, home) : openFile(site);
    },
  };
}
