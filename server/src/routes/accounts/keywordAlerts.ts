import {
  keywordAlertInputSchema,
  keywordAlertListSchema,
  keywordAlertSchema,
} from "@local-courses/core/schemas/alert";
import { idParamsSchema } from "@local-courses/core/schemas/common";
import {
  addKeywordAlert,
  listKeywordAlerts,
  removeKeywordAlert,
} from "../../controllers/alerts/keywordAlerts";
import { writeOnce } from "../../controllers/writeOnce";
import type { FeatureRoutes } from "../routeTypes";
import { writeKeyHeaders, writeKeyOf } from "../writeKey";
import { NO_CONTENT } from "../noContent";

export const keywordAlertRoutes: FeatureRoutes = {
  resident(api, context) {
    api.get(
      "/keyword-alerts",
      { schema: { summary: "Your keyword alerts", response: { 200: keywordAlertListSchema } } },
      async ({ user }) => ({ alerts: await listKeywordAlerts(context, user.id) }),
    );

    api.post(
      "/keyword-alerts",
      {
        schema: {
          summary: "Add a keyword alert",
          headers: writeKeyHeaders,
          body: keywordAlertInputSchema,
          response: { 201: keywordAlertSchema },
        },
      },
      async (request, reply) => {
        const alert = await writeOnce(context, writeKeyOf(request), (inside) =>
          addKeywordAlert(inside, request.user.id, request.body),
        );
        return reply.code(201).send(alert);
      },
    );

    api.delete(
      "/keyword-alerts/:id",
      {
        schema: { summary: "Delete a keyword alert", params: idParamsSchema, response: NO_CONTENT },
      },
      async ({ user, params }, reply) =>
        reply.code(204).send(await removeKeywordAlert(context, user.id, params.id)),
    );
  },
};
