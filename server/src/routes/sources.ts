import { scrapeLogQuerySchema, scrapeLogSchema } from "@local-courses/core/schemas/scrapeLog";
import { z } from "zod";
import { scrapeLog } from "../controllers/sources/scrapeLog";
import type { FeatureRoutes } from "./routeTypes";

export const sourceRoutes: FeatureRoutes = {
  staff(api, context) {
    let running: Promise<unknown> | undefined;
    api.addHook("onClose", async () => running);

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
          response: { 202: z.void().describe("Started") },
        },
      },
      async (_request, reply) => {
        running ??= context
          .readSources({ force: true })
          .catch((error) => context.log.error(error, "Run now"))
          .finally(() => (running = undefined));
        return reply.code(202).send();
      },
    );
  },
};
