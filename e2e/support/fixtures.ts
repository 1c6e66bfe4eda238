import { test as base } from "@playwright/test";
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

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, use) {
    const server = await startTestServer(serverOptions);
    await use(server);
    server.app.server.closeAllConnections();
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
});

export { expect } from "@playwright/test";
