import type { AddressInfo } from "node:net";
import { originOf } from "./config/publicOrigin";
import type { Settings } from "./config/settings";
import { SetupError } from "./config/SetupError";
import type { Context } from "./context";
import { startJobs } from "./jobs/startJobs";
import { openContext, type ContextOptions } from "./openContext";
import { buildApp } from "./routes/app";
import type { Api } from "./routes/routeTypes";
import { sampleSites } from "./sample/sampleSites";
import { seedSampleCity } from "./sample/seedSampleCity";

export interface ServerOptions
  extends
    Omit<ContextOptions, "publicOrigin">,
    Pick<Settings, "host" | "port" | "publicUrl" | "trustProxy" | "writesPerMinute"> {}

export interface RunningServer {
  url: string;
  app: Api;
  context: Context;
  startJobs(): void;
  /** Finishes the requests and jobs under way, then closes the database. */
  close(): Promise<void>;
}

function serveSampleSites(app: Api, context: Context): void {
  const listener = sampleSites(context.now);
  // Taken over before Fastify reads the body, which the sites parse themselves.
  app.all("/sample/*", {
    schema: { hide: true },
    onRequest: async (request, reply) => listener(request.raw, reply.hijack().raw),
    handler: () => undefined,
  });
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, publicUrl } = options;
  let url = publicUrl ?? originOf(host, port);
  const context = await openContext({ ...options, publicOrigin: () => url });
  const app = await buildApp(context, options);
  if (context.city.sample) {
    serveSampleSites(app, context);
    await seedSampleCity(context);
  }
  try {
    await app.listen({ host, port });
  } catch (error) {
    await context.close();
    throw new SetupError(`Cannot listen on ${host}:${port}: ${(error as Error).message}`);
  }

  url = publicUrl ?? originOf(host, (app.server.address() as AddressInfo).port);

  let stopJobs: (() => Promise<void>) | undefined;
  return {
    url,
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
