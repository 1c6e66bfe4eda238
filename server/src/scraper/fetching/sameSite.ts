/** One name for a site's www, mobile and bare hosts, over http or https. Another port is not it. */
export const siteOf = (url: URL): string => url.host.replace(/^(www|m)\./, "");

/** The address as a URL if it is a web address, and null for a file path or any other scheme. */
export function webUrl(address: string, base?: URL): URL | null {
  const url = URL.canParse(address, base?.href) ? new URL(address, base) : null;
  return url && ["http:", "https:"].includes(url.protocol) ? url : null;
}

/** An address for the scrape log, without the keys and session ids that parameters may hold. */
export const shortAddress = (url: URL): string => url.origin + url.pathname.split(";")[0];
