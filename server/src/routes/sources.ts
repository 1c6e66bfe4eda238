import { sourceHealthSchema } from "@local-courses/core/schemas/city";
import {
  heldRemovalSchema,
  scrapeLogQuerySchema,
  scrapeLogSchema,
} from "@local-courses/core/schemas/scrapeLog";
import { z } from "zod";
import type { ReadRequest } from "../context";
import { confirmRemoval } from "../controllers/courses/heldRemovals";
import { readSoon } from "../controllers/sources/schedule";
import { scrapeLog } from "../controllers/sources/scrapeLog";
import type { FeatureRoutes } from "./routeTypes";

const STARTED = { 202: z.void().describe("Started") };

export const sourceRoutes: FeatureRoutes = {
  staff(api, context) {
    const running = new Map<ReadRequest, Promise<unknown>>();
    api.addHook("onClose", () => Promise.all(running.values()));
    function startReading(request: ReadRequest): void {
      if ([...running.keys()].some(({ force }) => force && request.force)) return;
      const reading = context
        .readSources(request)
        .catch((error) => context.log.error(error, "Run now"))
        .finally(() => running.delete(request));
      running.set(request, reading);
    }

    api.get(
      "/scrape-runs",
      {
        schema: {
          summary: "The latest reads of the sources",
          querystring: scrapeLogQuerySchema,
          response: { 200: scrapeLogSchema },
        },
      },
      (request) => scrapeLog(context, request.query.status),
    );

    api.post(
      "/scrape-runs",
      {
        schema: {
          summary: "Start reading every source; a second request joins the first",
          response: STARTED,
        },
      },
      async (_request, reply) => {
        startReading({ force: true });
        return reply.code(202).send();
      },
    );

    api.post(
      "/sources/:topic/:id/reads",
      {
        schema: {
          summary: "Start reading one source",
          params: sourceHealthSchema.pick({ topic: true, id: true }),
          response: STARTED,
        },
      },
      async ({ params }, reply) => {
        await readSoon(context, params);
        startReading({});
        return reply.code(202).send();
      },
    );

    api.post(
      "/confirmed-removals",
      {
        schema: {
          summary: "Agree to a mass removal that the log holds back, and read its source again",
          body: heldRemovalSchema.pick({ sourceId: true, count: true }),
          response: STARTED,
        },
      },
      async ({ body }, reply) => {
        await confirmRemoval(context, body.sourceId, body.count);
        startReading({});
        return reply.code(202).send();
      },
    );
  },
};
