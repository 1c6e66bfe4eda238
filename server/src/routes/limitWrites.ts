import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { MINUTE } from "@local-courses/core/rules/koreaTime";
import type { FastifyContextConfig } from "fastify";
import { digestOf } from "../controllers/accounts/tokens";
import type { Api } from "./routeTypes";

/** For sign-in, which a whole city does at once: only the very same request, repeated, is limited. */
export const LIMIT_BY_BODY: FastifyContextConfig = {
  rateLimit: { hook: "preHandler", keyGenerator: ({ body }) => digestOf(JSON.stringify(body)) },
};

/**
 * Limits the writes of the routes declared after it. A mobile carrier puts many people behind one
 * address, so an address counts only where there is no user, and for each route apart.
 */
export async function limitWrites(app: Api, writesPerMinute: number): Promise<void> {
  await app.register(rateLimit, {
    max: writesPerMinute,
    timeWindow: MINUTE,
    // A whole city may read from a few addresses.
    allowList: ({ method }) => method === "GET" || method === "HEAD",
    // After the token is checked, and before the body is read.
    hook: "preParsing",
    keyGenerator: ({ user, ip, routeOptions }) =>
      user?.id ?? `${routeOptions.url} ${normalizeIP(ip)}`,
  });
}
