import { sourceHealthSchema } from "@local-courses/core/schemas/city";
import { problemSchema } from "@local-courses/core/schemas/common";
import { z } from "zod";
import { checkStorage } from "../controllers/checkStorage";
import { sourceHealth } from "../controllers/sources/cityStatus";
import type { FeatureRoutes } from "./routeTypes";

const OK = { status: "ok" } as const;
const okSchema = z.object({ status: z.literal("ok") });
/** Anyone may ask, so the outcome of one trial write answers for this many rechecks. */
const OUTCOME_KEPT = 20;

export const healthRoutes: FeatureRoutes = {
  guest(api, context) {
    let check: Promise<void> | undefined;
    let keptUntil = Infinity;
    api.get(
      "/health",
      {
        schema: {
          summary: "Whether the server answers and its database can be written",
          response: { 200: okSchema, 503: problemSchema },
        },
      },
      async () => {
        if (!check || performance.now() >= keptUntil) {
          keptUntil = Infinity;
          check = checkStorage(context).finally(() => {
            keptUntil = performance.now() + OUTCOME_KEPT * context.recheckMs;
          });
        }
        await check;
        return OK;
      },
    );

    api.get(
      "/health/sources",
      {
        schema: {
          summary: "Whether every source is up to date",
          response: {
            200: okSchema,
            503: problemSchema.extend({ sources: z.array(sourceHealthSchema).optional() }),
          },
        },
      },
      async (_request, reply) => {
        const sources = (await sourceHealth(context)).filter(({ stale }) => stale);
        if (sources.length === 0) return OK;
        const message = `Out of date: ${sources.map(({ name }) => name).join(", ")}`;
        return reply.code(503).send({ code: "staleSources", message, sources });
      },
    );
  },
};
