import { once } from "node:events";
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import { createServer as createTlsServer } from "node:https";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

export interface SiteRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
  form: URLSearchParams;
}

/** Returns the page, which is sent as UTF-8 HTML, or nothing after answering through `response`. */
export type SiteHandler = (
  request: SiteRequest,
  response: ServerResponse,
) => unknown | Promise<unknown>;

export interface SiteOptions {
  /** Answers /robots.txt, which is otherwise a 404. */
  robots?: SiteHandler;
  tls?: { key: string; cert: string };
}

export interface LoopbackSite {
  /** The origin, with no slash at its end. */
  url: string;
  /** Every request so far, except those for /robots.txt. */
  requests: SiteRequest[];
  close(): Promise<void>;
}

const noRobots: SiteHandler = (_request, response) => response.writeHead(404).end();

/** A site on a free loopback port. Vitest tests use `siteForTest`, which also closes it. */
export async function startLoopbackSite(
  handler: SiteHandler,
  { robots = noRobots, tls }: SiteOptions = {},
): Promise<LoopbackSite> {
  const requests: SiteRequest[] = [];
  async function listener(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await text(incoming).catch(() => "");
    const request = {
      method: incoming.method ?? "GET",
      url: new URL(incoming.url ?? "/", url),
      headers: incoming.headers,
      body,
      form: new URLSearchParams(body),
    };
    const forRobots = request.url.pathname === "/robots.txt";
    if (!forRobots) requests.push(request);
    const page = await (forRobots ? robots : handler)(request, response);
    if (typeof page !== "string") return;
    if (!response.hasHeader("content-type")) {
      response.setHeader("content-type", "text/html; charset=utf-8");
    }
    response.end(page);
  }

  const server = tls ? createTlsServer(tls, listener) : createServer(listener);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `${tls ? "https" : "http"}://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    requests,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
