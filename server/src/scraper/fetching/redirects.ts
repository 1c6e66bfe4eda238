import { SourceFailure } from "../SourceFailure";
import type { Outgoing, Reply } from "./exchange";
import { shortAddress, siteOf, webUrl } from "./sameSite";

const KEEPS_BODY = [307, 308];
const REDIRECTS = [301, 302, 303, ...KEEPS_BODY];

/** A redirect that leaves the site or never ends. */
export class BadRedirect extends SourceFailure {
  constructor(from: URL, fault: string) {
    super("offSite", `${shortAddress(from)} redirects ${fault}`);
  }
}

/** Sends `first`, and then each redirect that stays on its site. */
export async function followRedirects(
  first: Outgoing,
  send: (request: Outgoing) => Promise<Reply>,
  maxRedirects: number,
): Promise<Reply> {
  let request = first;
  // Counted, not compared: a site may redirect to the same address once, to set a cookie.
  for (let redirects = 0; redirects <= maxRedirects; redirects++) {
    const reply = await send(request);
    const { location } = reply.headers;
    if (!REDIRECTS.includes(reply.status) || !location) return reply;
    // Node reads header bytes as Latin-1, and sites send Korean paths as UTF-8.
    const url = webUrl(Buffer.from(location, "latin1").toString(), request.url);
    if (!url || siteOf(url) !== siteOf(first.url)) {
      throw new BadRedirect(first.url, `off its site${url ? `, to ${shortAddress(url)}` : ""}`);
    }
    request = {
      ...request,
      url,
      body: KEEPS_BODY.includes(reply.status) ? request.body : undefined,
    };
  }
  throw new BadRedirect(first.url, `more than ${maxRedirects} times`);
}
