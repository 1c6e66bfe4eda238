import type { PreparedHandler } from "./preparedReply";
import type { Api } from "./routeTypes";

declare module "fastify" {
  interface FastifyInstance {
    /** Exact addresses whose GET is answered before any other hook. Their routes still exist. */
    shortcuts: Map<string, PreparedHandler>;
  }
}

/** Register it first: the hooks that it skips cost as much as sending a prepared list does. */
export function registerShortcuts(app: Api): void {
  const shortcuts = new Map<string, PreparedHandler>();
  app.decorate("shortcuts", shortcuts);
  app.addHook("onRequest", (request, reply, done) => {
    const send = request.method === "GET" && shortcuts.get(request.url);
    if (send) send(request, reply)?.catch(done);
    else done();
  });
}
