import type { OpenContext } from "../openContext";
import type { Api } from "../routes/routeTypes";
import { startServer, type RunningServer, type ServerOptions } from "../startServer";
import { seedSampleAccounts } from "./sampleAccounts";
import { SAMPLE_ORIGIN, swapOrigin } from "./sampleOrigin";
import { sampleSites } from "./sampleSites";

/** The real server, with the public logins and the made-up sites that its links lead to. */
export async function startSampleServer(
  context: OpenContext,
  options: ServerOptions,
): Promise<RunningServer> {
  const listener = sampleSites(context.now);
  function addRoutes(app: Api): void {
    // Taken over before Fastify reads the body, which the sites parse themselves.
    app.all("/sample/*", {
      schema: { hide: true },
      onRequest: async (request, reply) => listener(request.raw, reply.hijack().raw),
      handler: () => undefined,
    });
  }

  await seedSampleAccounts(context);
  const server = await startServer(context, { ...options, addRoutes });
  context.publicLink = (url) => swapOrigin(url, SAMPLE_ORIGIN, server.url);
  return server;
}
