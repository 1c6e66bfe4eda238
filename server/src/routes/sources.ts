import {
  heldRemovalSchema,
  scrapeLogQuerySchema,
  scrapeLogSchema,
} from "@local-courses/core/schemas/scrapeLog";
import { z } from "zod";
import type { ReadRequest } from "../context";
import { confirmRemoval } from "../controllers/courses/heldRemovals";
import { scrapeLog } from "../controllers/sources/scrapeLog";
import type { FeatureRoutes } from "./routeTypes";

const STARTED = { 202: z.void().describe("Started") };

export const sourceRoutes: FeatureRoutes = {
  staff(api, context) {
    let running: Promise<unknown> | undefined;
    api.addHook("onClose", async () => running);
    function startReading(request: ReadRequest): void {
      running ??= context
        .readSources(request)
        .catch((error) => context.log.error(error, "Run now"))
        .finally(() => (running = undefined));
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
