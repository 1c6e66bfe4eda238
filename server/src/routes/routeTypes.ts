import type { User } from "@local-courses/core/schemas/user";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Context } from "../context";

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

type Declare = (api: Api, context: Context) => void | Promise<void>;

/** A feature's routes, by who may call them. The group, not the route, carries the check. */
export interface FeatureRoutes {
  /** Under /api, for anyone. */
  guest?: Declare;
  /** Under /api, for a signed-in user, who is `request.user`. */
  resident?: Declare;
  /** Under /api/admin, for staff. */
  staff?: Declare;
}

declare module "fastify" {
  interface FastifyRequest {
    /** Set on resident and staff routes only. */
    user: User;
  }
}
