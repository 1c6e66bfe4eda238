import { keywordMatchesSchema } from "@local-courses/core/schemas/alert";
import { idParamsSchema } from "@local-courses/core/schemas/common";
import { deliveredSchema, inboxSchema } from "@local-courses/core/schemas/notification";
import { claimDelivery, keywordMatches, readInbox } from "../../controllers/alerts/inbox";
import type { FeatureRoutes } from "../routeTypes";

export const inboxRoutes: FeatureRoutes = {
  resident(api, context) {
    api.get(
      "/notifications",
      { schema: { summary: "Your inbox, newest first", response: { 200: inboxSchema } } },
      async ({ user }) => ({ notifications: await readInbox(context, user.id) }),
    );

    api.post(
      "/notifications/delivered",
      {
        schema: {
          summary: "Mark notifications as delivered; answers with those that were not yet",
          body: deliveredSchema,
          response: { 200: deliveredSchema },
        },
      },
      async ({ user, body }) => ({ ids: await claimDelivery(context, user.id, body.ids) }),
    );

    api.get(
      "/notifications/:id/courses",
      {
        schema: {
          summary: "The courses that a keyword notification found",
          params: idParamsSchema,
          response: { 200: keywordMatchesSchema },
        },
      },
      ({ user, params }) => keywordMatches(context, user.id, params.id),
    );
  },
};
