import { expect, test, vi } from "vitest";
import { fetcherForTest, fetchOnce } from "../../testing/fetcherForTest";
import { siteForTest } from "../../testing/siteForTest";

test("the rules for this bot hold, also after a redirect, and are fetched once", async () => {
  const robots = vi.fn(
    () => "User-agent: *\nDisallow: /\n\nUser-agent: localcoursesbot\nDisallow: /members",
  );
  const site = await siteForTest(
    ({ url }, response) =>
      url.pathname === "/moved" ? response.writeHead(301, { location: "/members" }).end() : "list",
    { robots },
  );
  const fetcher = fetcherForTest();
  const read = (path: string) => fetcher.open(site)({ url: site.url + path });
  await Promise.all([read("/a"), read("/a")]);
  await expect(read("/members")).rejects.toThrow(/robots.txt forbids .*\/members/);
  await expect(read("/moved")).rejects.toThrow(/robots.txt forbids .*\/members/);
  expect(site.requests.map(({ url }) => url.pathname)).toEqual(["/a", "/a", "/moved"]);
  expect(robots).toHaveBeenCalledOnce();
});

test.each([
  ["forbidden", 403, {}],
  ["a redirect loop", 302, { location: "/robots.txt" }],
])("a robots.txt that is %s allows everything", async (_name, status, headers) => {
  const site = await siteForTest(() => "list", {
    robots: (_request, response) => response.writeHead(status, headers).end("Disallow: /"),
  });
  expect((await fetchOnce(site)).text).toBe("list");
});

test("a robots.txt that fails allows nothing, until it is back", async () => {
  let status = 500;
  const site = await siteForTest(() => "list", {
    robots: (_request, response) => response.writeHead(status).end(),
  });
  const fetchPage = fetcherForTest().open(site);
  await expect(fetchPage(site)).rejects.toThrow("robots.txt answered 500");
  expect(site.requests).toEqual([]);
  status = 200;
  expect((await fetchPage(site)).text).toBe("list");
});

test("changed rules take effect once the kept ones expire", async () => {
  let rules = "";
  const site = await siteForTest(() => "list", { robots: () => rules });
  const fetchPage = fetcherForTest({ limits: { robotsKeptMs: 1 } }).open(site);
  await fetchPage(site);
  rules = "User-agent: *\nDisallow: /";
  await expect.poll(() => fetchPage(site).catch(({ kind }) => kind)).toBe("robots");
});
