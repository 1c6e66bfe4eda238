import staticFiles from "@fastify/static";
import { WEB_APP_DIR } from "../config/packageInfo";
import type { Context } from "../context";
import { notFound } from "../controllers/Refusal";
import { registerPages } from "./pages";
import type { Api } from "./routeTypes";

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

export async function registerWebApp(app: Api, context: Context): Promise<void> {
  await app.register(staticFiles, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const hashed = HASHED_FILE.test(path.slice(WEB_APP_DIR.length));
      reply.header("cache-control", hashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  registerPages(app, context);

  // Any other page that a browser asks for is a deep link into the app.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (!wantsPage || request.url.startsWith("/api/")) throw notFound("route");
    return reply.sendFile("index.html");
  });
}
