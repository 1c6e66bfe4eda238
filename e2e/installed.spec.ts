import { createServer } from "node:http";
import { once } from "node:events";
import { addProduct, shopper } from "../server/src/testing/marketRecords";
import { courseCard, expectSaved } from "./support/courses";
import { expect, test as base } from "./support/fixtures";

/** A proxy before the server, which can fail, or pass the build off as the next release. */
const test = base.extend({
  async front({ server }, use) {
    const front = { state: "up", nextRelease: false };
    async function relay({ url, headers }, outgoing) {
      if (front.state === "silent") return;
      if (front.state === "unreachable") return outgoing.destroy();
      if (front.state === "failing") return outgoing.writeHead(502).end();
      const { accept = "*/*", authorization = "" } = headers;
      const reply = await fetch(server.url + url.replace("/next-", "/index-"), {
        headers: { accept, authorization },
      });
      let body = Buffer.from(await reply.arrayBuffer());
      if (front.nextRelease && /html|javascript/.test(reply.headers.get("content-type"))) {
        const renamed = String(body)
          .replaceAll("web/index-", "web/next-")
          .replaceAll('revision:"', 'revision:"next');
        body = url.includes("/next-") ? `window.release = "next";${renamed}` : renamed;
      }
      const kept = [...reply.headers].filter(([name]) =>
        /^(content-(type|security)|cache)/.test(name),
      );
      outgoing.writeHead(reply.status, kept).end(body);
    }
    const listener = createServer((incoming, outgoing) =>
      relay(incoming, outgoing).catch(() => outgoing.destroy()),
    );
    await once(listener.listen(0, "127.0.0.1"), "listening");
    await use(Object.assign(front, { url: `http://127.0.0.1:${listener.address().port}` }));
    listener.close().closeAllConnections();
  },
  baseURL: ({ front }, use) => use(front.url),
});

test.use({ serviceWorkers: "allow" });

async function install(page, server) {
  await server.addCourses({ title: "도예" });
  await page.goto("/");
  await expectSaved(page, "도예");
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}

/** So that only the worker can supply the app. */
async function emptyBrowserCache(page) {
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
}

const keptPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

for (const state of ["unreachable", "failing", "silent"]) {
  test(`opens its saved list and a later screen when the server is ${state}`, async ({
    page,
    server,
    front,
  }) => {
    await install(page, server);
    await emptyBrowserCache(page);
    front.state = state;
    await page.reload();
    await expect(courseCard(page, "도예")).toBeVisible();
    await page.goto("/settings");
    await expect(page.getByText("Text size")).toBeVisible();
  });
}

test("a new release runs at the next start, and offline from then on", async ({
  page,
  server,
  front,
}) => {
  await install(page, server);
  front.nextRelease = true;
  await page.reload();
  expect(await page.evaluate("window.release")).toBe("next");

  await expect.poll(async () => (await keptPaths(page)).join()).not.toContain("web/index-");
  await emptyBrowserCache(page);
  front.state = "unreachable";
  await page.reload();
  await expect(courseCard(page, "도예")).toBeVisible();
  expect(await page.evaluate("window.release")).toBe("next");
});

test("keeps only the build: no page, private reply or payment", async ({ page, server, front }) => {
  await install(page, server);
  await server.addCourses({ title: "새 강좌" });
  expect(await (await page.reload()).text()).toContain("새 강좌");

  const buyer = await shopper(server);
  const { url } = await buyer.checkOut([[await addProduct(server), 1]]);
  const orders = (token) =>
    fetch("/api/orders", { headers: { authorization: `Bearer ${token}` } }).then(
      ({ status }) => status,
    );
  expect(await page.evaluate(orders, buyer.token)).toBe(200);
  const payment = await page.goto(new URL(url, front.url).pathname);
  expect([payment.status(), payment.fromServiceWorker()]).toEqual([200, false]);
  expect((await page.goto("/legal/privacy")).fromServiceWorker()).toBe(false);
  expect((await keptPaths(page)).filter((path) => !path.startsWith("/_expo/")).sort()).toEqual([
    "/favicon.ico",
    "/index.html",
  ]);
});

test("has a manifest whose icons load", async ({ page, request }) => {
  await page.goto("/");
  const address = await page.locator("link[rel=manifest]").getAttribute("href");
  const { display, icons } = await (await request.get(address)).json();
  expect([display, icons.length]).toEqual(["standalone", 2]);
  for (const { src, type } of icons)
    expect((await request.get(src)).headers()["content-type"]).toBe(type);
});
