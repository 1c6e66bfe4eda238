import { onTestFinished } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./testServer";

/** A test server that closes when the running Vitest test ends. */
export async function serverForTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
