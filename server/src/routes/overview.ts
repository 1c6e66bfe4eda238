import { overviewSchema } from "@local-courses/core/schemas/overview";
import { overview } from "../controllers/overview";
import type { FeatureRoutes } from "./routeTypes";

export const overviewRoutes: FeatureRoutes = {
  staff(api, context) {
    api.get(
      "/overview",
      {
        schema: {
          summary: "Each source's state, and what else needs the operator",
          response: { 200: overviewSchema },
        },
      },
      () => overview(context),
    );
  },
};
