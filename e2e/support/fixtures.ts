import { test as base, type Page } from "@playwright/test";
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from "../../server/src/testing/testServer";

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server, serving the built app, on an empty database with a clock of its own. */
  server: TestServer;
}

/** Waits until the app has replaced the page that the server prepared, if there was one. */
export const appHasTakenOver = (page: Page): Promise<void> =>
  page.locator("#prepared").waitFor({ state: "detached" });

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, use) {
    const server = await startTestServer(serverOptions);
    await use(server);
    server.app.server.closeAllConnections();
    await server.close();
  },
  // The prepared page has the app's words, so a test would take the one for the other.
  async page({ page }, use) {
    const [goto, reload] = [page.goto.bind(page), page.reload.bind(page)];
    const intoApp = <Reply>(reply: Reply) => appHasTakenOver(page).then(() => reply);
    page.goto = (...args) => goto(...args).then(intoApp);
    page.reload = (...args) => reload(...args).then(intoApp);
    await use(page);
  },
  baseURL: ({ server }, use) => use(server.url),
});

export { expect } from "@playwright/test";
