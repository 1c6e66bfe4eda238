import { Readable } from "node:stream";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test, vi } from "vitest";
import { tableOf } from "../../testing/cannedSource";
import { fetcherForTest, fetchOnce } from "../../testing/fetcherForTest";
import { readLive } from "../../testing/liveSource";
import { siteForTest } from "../../testing/siteForTest";

const MEGABYTE = Buffer.alloc(1024 * 1024, "a");
const IMPATIENT = { timeoutMs: 500, retries: 0 };

test("a site that never answers times out", async () => {
  const site = await siteForTest(() => {});
  await expect(fetchOnce(site, IMPATIENT)).rejects.toThrow("no complete reply within 0.5 s");
});

test("a reply that drips for ever times out", async () => {
  const site = await siteForTest((_request, response) => {
    const drip = setInterval(() => response.write("."), 10);
    response.on("close", () => clearInterval(drip));
  });
  await expect(fetchOnce(site, IMPATIENT)).rejects.toThrow("no complete reply within 0.5 s");
});

test("a reply of 100 MB is dropped at the limit, and not asked for again", async () => {
  let sent = 0;
  function* megabytes() {
    for (; sent < 100; sent++) yield MEGABYTE;
  }
  const site = await siteForTest((_request, response) =>
    Readable.from(megabytes(), { objectMode: false }).pipe(response),
  );
  await expect(fetchOnce(site)).rejects.toThrow("is larger than 8 MB");
  expect(sent).toBeLessThan(50);
  expect(site.requests).toHaveLength(1);
});

test.each([
  ["a picture in its markup", `<img src="data:image/png;base64,${"QUJD".repeat(2_000_000)}">`],
  ["very many elements", `<p>${"<i></i>".repeat(150_000)}</p>`],
])("a page under the limit is read, with %s", { timeout: 60_000 }, async (_what, bulk) => {
  const list = tableOf(["강좌명", "접수기간"], ["도예", "2027-01-04 ~ 2027-01-08"]);
  const site = await siteForTest(() => list + bulk);
  expect((await readLive(site.url)).courses).toMatchObject([{ title: "도예" }]);
});

test("the size limit counts the bytes after decompression", async () => {
  const member = gzipSync(MEGABYTE);
  const site = await siteForTest(({ url }, response) =>
    response
      .writeHead(200, { "content-encoding": "gzip" })
      .end(Buffer.concat(Array(Number(url.pathname.slice(1))).fill(member))),
  );
  expect((await fetchOnce({ url: `${site.url}/8` })).text).toHaveLength(8 * MEGABYTE.length);
  await expect(fetchOnce({ url: `${site.url}/4000` })).rejects.toMatchObject({ kind: "tooLarge" });
});

test.each([
  ["a stated length", { "content-length": 1000 }, Buffer.from("<table>")],
  ["chunks", {}, Buffer.from("<table>")],
  ["gzip", { "content-encoding": "gzip" }, gzipSync("<table>").subarray(0, 15)],
])("half a reply in %s is a failure, not a shorter page", async (_name, headers, half) => {
  const site = await siteForTest((_request, response) =>
    response.writeHead(200, headers).write(half, () => response.destroy()),
  );
  await expect(fetchOnce(site, { timeoutMs: 2000 })).rejects.toMatchObject({ kind: "unreachable" });
});

test("a site that is down is named", async () => {
  const site = await siteForTest(() => "");
  await site.close();
  await expect(fetchOnce(site)).rejects.toThrow(/127\.0\.0\.1.*the connection was refused/);
});

test("one read has a limit on pages", async () => {
  const site = await siteForTest(() => "page");
  const fetcher = fetcherForTest({ limits: { maxPages: 2 } });
  const fetchPage = fetcher.open(site);
  await Promise.all([fetchPage(site), fetchPage(site)]);
  await expect(fetchPage(site)).rejects.toThrow("more than 2 pages");
  expect((await fetcher.open(site)(site)).text).toBe("page");
});

test("shutdown ends every request and wait, with no warning about listeners", async () => {
  const warned = vi.fn();
  process.on("warning", warned);
  onTestFinished(() => void process.off("warning", warned));
  const site = await siteForTest(({ url }, response) => {
    if (url.search) response.writeHead(503, { "retry-after": 600 }).end();
  });
  const shutdown = new AbortController();
  const limits = { timeoutMs: 600_000, maxWaitMs: 600_000 };
  const fetchPage = fetcherForTest({ signal: shutdown.signal, limits }).open(site);
  const outcomes = Promise.allSettled(
    Array.from({ length: 30 }, (_, n) => fetchPage({ url: `${site.url}/${n % 2 ? "?busy" : ""}` })),
  );
  await expect.poll(() => site.requests.length, { timeout: 20_000 }).toBe(30);
  shutdown.abort();
  expect((await outcomes).map(({ status }) => status)).toEqual(Array(30).fill("rejected"));
  expect(warned).not.toHaveBeenCalled();
});
