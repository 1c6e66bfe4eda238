import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { WriteKey } from "../controllers/writeOnce";

/** The headers of a route that passes `writeKeyOf(request)` to `writeOnce`. */
export const writeKeyHeaders = z.looseObject({
  "idempotency-key": z
    .string()
    .min(16)
    .max(100)
    .optional()
    .describe("A random UUID. A repeat with the same key and body returns the first result"),
});

export function writeKeyOf(
  { user, headers, routeOptions, body }: FastifyRequest,
  key = headers["idempotency-key"],
): WriteKey | undefined {
  return key
    ? { name: `${user?.id ?? "guest"} ${routeOptions.url} ${key}`, input: body }
    : undefined;
}
