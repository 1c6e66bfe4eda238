import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { VERSION } from "../config/packageInfo";
import type { Context } from "../context";
import { requireRole } from "./access";
import { accountRoutes } from "./accounts";
import { cityRoutes } from "./city";
import { correctionRoutes } from "./corrections";
import { courseRoutes } from "./courses";
import { feedbackRoutes } from "./feedback";
import { healthRoutes } from "./health";
import { marketRoutes } from "./market";
import { newsRoutes } from "./news";
import { overviewRoutes } from "./overview";
import type { Api, FeatureRoutes } from "./routeTypes";
import { sourceRoutes } from "./sources";

const FEATURES: FeatureRoutes[] = [
  healthRoutes,
  cityRoutes,
  courseRoutes,
  newsRoutes,
  sourceRoutes,
  overviewRoutes,
  correctionRoutes,
  ...accountRoutes,
  feedbackRoutes,
  ...marketRoutes,
];

const PREFIXES = { guest: "/api", resident: "/api", staff: "/api/admin" };

export async function registerApi(app: Api, context: Context): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: "Local Courses", version: VERSION },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get("/api/openapi.json", { schema: { hide: true } }, () => app.swagger());

  for (const access of ["guest", "resident", "staff"] as const) {
    const declareRoutes = async (scope: Api): Promise<void> => {
      scope.addHook("onSend", (_request, reply, _payload, done) => {
        if (!reply.hasHeader("cache-control")) reply.header("cache-control", "no-store");
        done();
      });
      if (access !== "guest") {
        requireRole(scope, context, access);
        scope.addHook("onRoute", (route) => {
          route.schema = { ...route.schema, security: [{ bearer: [] }] };
        });
      }
      for (const feature of FEATURES) await feature[access]?.(scope, context);
    };
    await app.register(declareRoutes, { prefix: PREFIXES[access] });
  }
}
