import { applicationSchema, followListSchema } from "@local-courses/core/schemas/alert";
import { idParamsSchema } from "@local-courses/core/schemas/common";
import { follow, listFollows, recordApplication, unfollow } from "../../controllers/alerts/follows";
import type { FeatureRoutes } from "../routeTypes";
import { NO_CONTENT } from "../noContent";

export const followRoutes: FeatureRoutes = {
  resident(api, context) {
    api.get(
      "/follows",
      { schema: { summary: "The courses that you follow", response: { 200: followListSchema } } },
      async ({ user }) => ({ follows: await listFollows(context, user.id) }),
    );

    api.put(
      "/courses/:id/follow",
      { schema: { summary: "Follow a course", params: idParamsSchema, response: NO_CONTENT } },
      async ({ user, params }, reply) =>
        reply.code(204).send(await follow(context, user.id, params.id)),
    );

    api.put(
      "/courses/:id/follow/application",
      {
        schema: {
          summary: "Say whether you have applied for a course that you follow",
          params: idParamsSchema,
          body: applicationSchema,
          response: NO_CONTENT,
        },
      },
      async ({ user, params, body }, reply) =>
        reply
          .code(204)
          .send(await recordApplication(context, user.id, params.id, body.application)),
    );

    api.delete(
      "/courses/:id/follow",
      { schema: { summary: "Stop following", params: idParamsSchema, response: NO_CONTENT } },
      async ({ user, params }, reply) =>
        reply.code(204).send(await unfollow(context, user.id, params.id)),
    );
  },
};
