import { join } from "node:path";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { fetcherForTest, fetchOnce } from "../../testing/fetcherForTest";
import { folderForTest } from "../../testing/folderForTest";
import { siteForTest } from "../../testing/siteForTest";

test("posts a form with the reader's headers and an honest user agent", async () => {
  const site = await siteForTest(({ form }) => `${form.get("word")} 강좌`);
  const headers = { Referer: site.url, "User-Agent": "Mozilla" };
  const page = await fetchOnce({ url: site.url, form: { word: "코딩" }, headers });
  expect(page.text).toBe("코딩 강좌");
  expect(site.requests).toMatchObject([{ method: "POST", headers: { referer: site.url } }]);
  expect(site.requests[0]?.headers["user-agent"]).toMatch(/^LocalCoursesBot\/\d/);
});

test("decodes by the header's charset, unless the source names its encoding", async () => {
  const site = await siteForTest(({ url }, response) =>
    response
      .setHeader("content-type", `text/html; charset="${url.pathname.slice(1)}"`)
      .end(iconv.encode("똠얌꿍", "cp949")),
  );
  expect((await fetchOnce({ url: `${site.url}/cp949` })).text).toBe("똠얌꿍");
  const fetchPage = fetcherForTest().open({ url: site.url, encoding: "cp949" });
  expect((await fetchPage({ url: `${site.url}/utf-8` })).text).toBe("똠얌꿍");
});

test("a conditional request learns that nothing changed", async () => {
  const validators = { etag: '"v1"', lastModified: "Tue, 05 Jan 2027 00:00:00 GMT" };
  const site = await siteForTest(({ headers }, response) => {
    if (headers["if-none-match"]) return response.writeHead(304).end();
    response.setHeader("etag", validators.etag).setHeader("last-modified", validators.lastModified);
    return "feed";
  });
  expect(await fetchOnce({ url: site.url })).toMatchObject({ notModified: false, validators });
  expect(await fetchOnce({ url: site.url, validators })).toMatchObject({
    notModified: true,
    validators,
  });
  expect(site.requests[1]?.headers["if-modified-since"]).toBe(validators.lastModified);
});

test.each([304, 403, 404])("status %i fails at once, and names no parameter", async (status) => {
  const site = await siteForTest((_request, response) => response.writeHead(status).end());
  const failure = await fetchOnce({ url: `${site.url}/list;jsessionid=A1?key=B2` }).catch((e) => e);
  expect(failure.message).toContain(`${site.url}/list answered ${status}`);
  expect(site.requests).toHaveLength(1);
});

test("cookies last for one read", async () => {
  const site = await siteForTest(({ headers }, response) =>
    headers.cookie
      ? headers.cookie
      : response.writeHead(302, { "set-cookie": ["visit=1", "="], location: "/" }).end(),
  );
  const fetcher = fetcherForTest();
  const fetchPage = fetcher.open(site);
  expect((await fetchPage(site)).text).toBe("visit=1");
  await fetchPage(site);
  await fetcher.open(site)(site);
  const cookies = site.requests.map(({ headers }) => headers.cookie);
  expect(cookies).toEqual([undefined, "visit=1", "visit=1", undefined, "visit=1"]);
});

describe("staying on the source's site", () => {
  test.each([
    [302, "GET"],
    [307, "POST"],
  ])("a %i after a form is followed by %s", async (status, method) => {
    const site = await siteForTest((request, response) =>
      request.url.pathname === "/"
        ? response.writeHead(status, { location: "/new" }).end()
        : request.method,
    );
    const page = await fetchOnce({ url: site.url, form: { page: "1" } });
    expect(page).toMatchObject({ url: `${site.url}/new`, text: method });
  });

  test("neither a redirect nor a link reaches another site", async () => {
    const asked: string[] = [];
    const note = ({ url }: { url: URL }) => String(asked.push(url.href));
    const other = await siteForTest(note, { robots: note });
    const site = await siteForTest((_request, response) =>
      response.writeHead(302, { location: other.url }).end(),
    );
    const fetchPage = fetcherForTest().open(site);
    await expect(fetchPage(site)).rejects.toThrow(`redirects off its site, to ${other.url}`);
    await expect(fetchPage(other)).rejects.toThrow(/off the source's own site/);
    expect(asked).toEqual([]);
  });

  test("a redirect loop ends", async () => {
    const site = await siteForTest((_request, response) =>
      response.writeHead(302, { location: "/" }).end(),
    );
    await expect(fetchOnce(site)).rejects.toThrow(/redirects more than 5 times/);
    expect(site.requests).toHaveLength(6);
  });

  test("a source may be a file, but no page can lead to one", async () => {
    const folder = folderForTest({ "list.csv": "강좌명", "other.txt": "private" });
    const fetcher = fetcherForTest({ folder });
    const fromFile = fetcher.open({ url: "list.csv" });
    expect((await fromFile({ url: "list.csv" })).text).toBe("강좌명");

    const path = join(folder, "other.txt");
    const site = await siteForTest((_request, response) =>
      response.writeHead(302, { location: `file://${path}` }).end(),
    );
    const fromWeb = fetcher.open(site);
    for (const url of ["other.txt", path, `file://${path}`, site.url]) {
      await expect(fromFile({ url })).rejects.toMatchObject({ kind: "offSite" });
      await expect(fromWeb({ url })).rejects.toMatchObject({ kind: "offSite" });
    }
  });
});
