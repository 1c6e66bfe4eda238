import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { negotiate } from "@fastify/accept-negotiator";
import staticFiles from "@fastify/static";
import { WEB_APP_DIR } from "../config/packageInfo";
import type { Context } from "../context";
import { notFound } from "../controllers/Refusal";
import { registerPages } from "./pages";
import type { Api } from "./routeTypes";

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;
const FOR_GOOD = "public, max-age=31536000, immutable";
const BUNDLE = /^\/_expo\/static\/(?:css|js\/web)\/[\w-]+\.(css|js)$/;

/** Every first visit asks for the same few bundles, and reading them from disk was most of its cost. */
function serveBundlesFromMemory(app: Api): void {
  const kept = new Map<string, Buffer>();
  app.get("/_expo/*", { schema: { hide: true } }, async ({ url, headers }, reply) => {
    const kind = BUNDLE.exec(url)?.[1];
    const takesBrotli = negotiate(headers["accept-encoding"] ?? "", ["br"]) === "br";
    const body =
      kind &&
      takesBrotli &&
      (kept.get(url) ?? (await readFile(join(WEB_APP_DIR, `${url}.br`)).catch(() => null)));
    if (!body) return reply.sendFile(url.split("?")[0]!);
    kept.set(url, body);
    return reply
      .type(`text/${kind === "js" ? "javascript" : "css"}; charset=utf-8`)
      .headers({ "content-encoding": "br", vary: "accept-encoding", "cache-control": FOR_GOOD })
      .send(body);
  });
}

export async function registerWebApp(app: Api, context: Context): Promise<void> {
  await app.register(staticFiles, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const hashed = HASHED_FILE.test(path.slice(WEB_APP_DIR.length));
      reply.header("cache-control", hashed ? FOR_GOOD : "no-cache");
    },
  });

  serveBundlesFromMemory(app);
  registerPages(app, context);

  // Any other page that a browser asks for is a deep link into the app.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (!wantsPage || request.url.startsWith("/api/")) throw notFound("route");
    return reply.sendFile("index.html");
  });
}
