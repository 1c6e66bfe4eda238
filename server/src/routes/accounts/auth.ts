import { normalizeIP } from "@fastify/rate-limit";
import {
  consentSchema,
  deviceSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
} from "@local-courses/core/schemas/user";
import type { Guest } from "../../controllers/accounts/guessLimits";
import { signIn, signOut, signUp } from "../../controllers/accounts/signIn";
import { bearerToken } from "../access";
import { LIMIT_BY_BODY } from "../limitWrites";
import { NO_CONTENT } from "../noContent";
import type { FeatureRoutes } from "../routeTypes";
import { writeKeyHeaders, writeKeyOf } from "../writeKey";

const guestOf = ({ ip, body }: { ip: string; body: { deviceId?: string } }): Guest => ({
  address: normalizeIP(ip),
  deviceId: body.deviceId,
});

export const authRoutes: FeatureRoutes = {
  guest(api, context) {
    api.post(
      "/auth/sign-up",
      {
        schema: {
          summary: "Create a resident's account and sign in",
          headers: writeKeyHeaders,
          body: signUpSchema.extend({
            ...deviceSchema.shape,
            consent: consentSchema
              .optional()
              .describe("Its time is recorded. A caller that leaves it out must have asked for it"),
          }),
          response: { 201: signedInSchema },
        },
      },
      async (request, reply) => {
        const session = await signUp(context, request.body, guestOf(request), writeKeyOf(request));
        return reply.code(201).send(session);
      },
    );

    api.post(
      "/auth/sign-in",
      {
        config: LIMIT_BY_BODY,
        schema: {
          summary: "Sign in",
          body: signInSchema.extend(deviceSchema.shape),
          response: { 200: signedInSchema },
        },
      },
      (request) => signIn(context, request.body, guestOf(request)),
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
