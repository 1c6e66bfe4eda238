import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import fastify from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type { Settings } from "../config/settings";
import type { Context } from "../context";
import { registerApi } from "./api";
import { registerAppLinks } from "./appLinks";
import { limitWrites } from "./limitWrites";
import { registerOperatorPages } from "./operatorPages";
import { BOOT_SCRIPT_SOURCE } from "./pages/bootScript";
import { sendProblem } from "./problems";
import type { Api } from "./routeTypes";
import { registerShortcuts } from "./shortcuts";
import { registerWebApp } from "./webApp";

const BODY_LIMIT = 64 * 1024;

export async function buildApp(
  context: Context,
  {
    trustProxy,
    writesPerMinute,
    phoneApp,
  }: Pick<Settings, "trustProxy" | "writesPerMinute" | "phoneApp"> = {},
): Promise<Api> {
  const app = fastify({ bodyLimit: BODY_LIMIT, requestTimeout: 60_000, trustProxy })
    .withTypeProvider<ZodTypeProvider>()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(sendProblem(context));

  registerShortcuts(app);
  // Any origin may call: the API reads no cookies, so a foreign page gains nothing.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: "cross-origin" },
    contentSecurityPolicy: {
      directives: {
        // HTTPS is the proxy's job; upgrading would break the app on a LAN address.
        upgradeInsecureRequests: null,
        scriptSrc: ["'self'", BOOT_SCRIPT_SOURCE],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        frameSrc: ["'self'", "https:"],
      },
    },
  });
  if (writesPerMinute) await limitWrites(app, writesPerMinute);
  await registerApi(app, context);
  registerAppLinks(app, phoneApp);
  registerOperatorPages(app, context.city);
  await registerWebApp(app, context);
  return app;
}
