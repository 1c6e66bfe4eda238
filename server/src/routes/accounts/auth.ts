import { signedInSchema, signInSchema, signUpSchema } from "@local-courses/core/schemas/user";
import { signIn, signOut, signUp } from "../../controllers/accounts/signIn";
import { bearerToken } from "../access";
import type { FeatureRoutes } from "../routeTypes";
import { NO_CONTENT } from "../noContent";

export const authRoutes: FeatureRoutes = {
  guest(api, context) {
    api.post(
      "/auth/sign-up",
      {
        schema: {
          summary: "Create a resident's account and sign in",
          body: signUpSchema,
          response: { 201: signedInSchema },
        },
      },
      async (request, reply) => reply.code(201).send(await signUp(context, request.body)),
    );

    api.post(
      "/auth/sign-in",
      { schema: { summary: "Sign in", body: signInSchema, response: { 200: signedInSchema } } },
      (request) => signIn(context, request.body),
    );
  },

  resident(api, context) {
    api.post(
      "/auth/sign-out",
      { schema: { summary: "Void this token", response: NO_CONTENT } },
      async (request, reply) =>
        reply.code(204).send(await signOut(context, request.user, bearerToken(request))),
    );
  },
};
