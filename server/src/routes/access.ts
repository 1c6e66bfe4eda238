import type { Role } from "@local-courses/core/schemas/user";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { userOfToken } from "../controllers/accounts/tokens";
import { Refusal } from "../controllers/Refusal";
import type { Api } from "./routeTypes";

export const bearerToken = (request: FastifyRequest): string =>
  request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? "";

/** Checks the bearer token of every route in `scope`, before its body is read or validated. */
export function requireRole(scope: Api, context: Context, role: Role): void {
  scope.decorateRequest("user");
  scope.addHook("onRequest", async (request) => {
    request.user = await userOfToken(context, bearerToken(request));
    if (role === "staff" && request.user.role !== "staff") {
      throw new Refusal(403, "staffOnly", "Only staff may do this");
    }
  });
}
