import { cityStatusSchema } from "@local-courses/core/schemas/city";
import { z } from "zod";
import { cityStatus, sourceHealth } from "../controllers/sources/cityStatus";
import { lastKnown } from "./lastKnown";
import type { FeatureRoutes } from "./routeTypes";

export const cityRoutes: FeatureRoutes = {
  guest(api, context) {
    const knownSources = lastKnown(context, "sources", () => sourceHealth(context));
    api.get(
      "/city",
      {
        schema: {
          summary: "The city, the server's clock and the state of each source",
          querystring: z.object({
            at: z.string().optional().describe("Ignored; it defeats a cache"),
          }),
          response: { 200: cityStatusSchema },
        },
      },
      async () => {
        const { value, isCurrent } = await knownSources();
        const sources = isCurrent ? value : value.map((source) => ({ ...source, stale: true }));
        return cityStatus(context, sources);
      },
    );
  },
};
