import { idParamsSchema } from "@local-courses/core/schemas/common";
import {
  passwordChangeSchema,
  pushTokenSchema,
  userSchema,
} from "@local-courses/core/schemas/user";
import { z } from "zod";
import { accountExists, deleteAccount, savePushToken } from "../../controllers/accounts/account";
import { changePassword } from "../../controllers/accounts/passwords";
import { bearerToken } from "../access";
import { NO_CONTENT } from "../noContent";
import type { FeatureRoutes } from "../routeTypes";
import { writeKeyHeaders, writeKeyOf } from "../writeKey";

export const ownAccountRoutes: FeatureRoutes = {
  guest(api, context) {
    // The id is random, and only the account's own devices and the staff have seen it.
    api.get(
      "/accounts/:id",
      {
        schema: {
          summary: "Whether an account still exists, for a device that alerts with no token",
          params: idParamsSchema,
          response: { 200: z.object({ exists: z.boolean() }) },
        },
      },
      async ({ params }) => ({ exists: await accountExists(context, params.id) }),
    );
  },

  resident(api, context) {
    api.get(
      "/account",
      { schema: { summary: "The signed-in user", response: { 200: userSchema } } },
      (request) => request.user,
    );

    api.put(
      "/account/password",
      {
        schema: {
          summary: "Change the password, and sign out everywhere else",
          headers: writeKeyHeaders,
          body: passwordChangeSchema,
          response: NO_CONTENT,
        },
      },
      async (request, reply) => {
        const session = { user: request.user, token: bearerToken(request) };
        await changePassword(context, session, request.body, writeKeyOf(request));
        return reply.code(204).send();
      },
    );

    api.put(
      "/account/push-token",
      {
        schema: {
          summary: "Save the device's push token",
          body: pushTokenSchema,
          response: NO_CONTENT,
        },
      },
      async ({ user, body }, reply) =>
        reply.code(204).send(await savePushToken(context, user, body.pushToken)),
    );

    api.delete(
      "/account",
      {
        schema: {
          summary: "Delete the account; its orders stay, anonymised",
          response: NO_CONTENT,
        },
      },
      async ({ user }, reply) => reply.code(204).send(await deleteAccount(context, user)),
    );
  },
};
