import type { AddressInfo } from "node:net";
import { originOf } from "./config/publicOrigin";
import type { Settings } from "./config/settings";
import { SetupError } from "./config/SetupError";
import type { Context } from "./context";
import { startJobs } from "./jobs/startJobs";
import type { OpenContext } from "./openContext";
import { buildApp } from "./routes/app";
import type { Api } from "./routes/routeTypes";

export interface ServerOptions extends Pick<
  Settings,
  "host" | "port" | "trustProxy" | "writesPerMinute" | "phoneApp"
> {
  /** Declares routes beside the server's own. */
  addRoutes?(app: Api): void;
}

export interface RunningServer {
  url: string;
  app: Api;
  context: Context;
  startJobs(): void;
  /** Finishes the requests and jobs under way, then closes the database. */
  close(): Promise<void>;
}

/** Serves `context`, and closes it when the server closes. */
export async function startServer(
  context: OpenContext,
  options: ServerOptions,
): Promise<RunningServer> {
  const { host, port } = options;
  const app = await buildApp(context, options);
  options.addRoutes?.(app);
  try {
    await app.listen({ host, port });
  } catch (error) {
    await context.close();
    throw new SetupError(`Cannot listen on ${host}:${port}: ${(error as Error).message}`);
  }

  let stopJobs: (() => Promise<void>) | undefined;
  return {
    url: context.publicUrl ?? originOf(host, (app.server.address() as AddressInfo).port),
    app,
    context,
    startJobs() {
      stopJobs ??= startJobs(context);
    },
    async close() {
      context.stop();
      // A connection that was busy at the close would otherwise be kept alive for over a minute.
      const hangUp = setInterval(() => app.server.closeIdleConnections(), 100);
      await Promise.all([app.close(), stopJobs?.()]).finally(() => clearInterval(hangUp));
      await context.close();
    },
  };
}
