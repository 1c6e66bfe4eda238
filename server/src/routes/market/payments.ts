import { z } from "zod";
import {
  answerTestPayment,
  endPayment,
  returnPath,
  testPaymentOrder,
} from "../../controllers/market/payOrder";
import type { FeatureRoutes } from "../routeTypes";
import { RETURN_PAGE, testPage } from "./paymentPages";

const params = z.object({ ref: z.string().regex(/^[0-9a-f]{48}$/) });

// The web app shows these pages in a frame, from whichever origin it is served.
const FRAMED_PAGE = {
  exposeHeadRoute: false,
  helmet: {
    frameguard: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
    },
  },
};
const HTML = "text/html; charset=utf-8";

export const paymentRoutes: FeatureRoutes = {
  guest(api, context) {
    api.get(
      "/payments/:ref/test-page",
      {
        ...FRAMED_PAGE,
        schema: {
          summary: "The test payment page; with `result` it settles the order and redirects",
          params,
          querystring: z.object({ result: z.enum(["success", "cancel"]).optional() }),
        },
      },
      async ({ params: { ref }, query: { result } }, reply) => {
        if (!result) return reply.type(HTML).send(testPage(await testPaymentOrder(context, ref)));
        await answerTestPayment(context, ref, result);
        return reply.redirect(returnPath(ref));
      },
    );

    api.get(
      "/payments/:ref/return",
      {
        ...FRAMED_PAGE,
        schema: {
          summary: "Where a payment page ends. The gateway, not the query, tells the outcome",
          params,
          querystring: z.object({}).catchall(z.string()),
        },
      },
      async ({ params: { ref }, query }, reply) => {
        await endPayment(context, ref, query);
        return reply.type(HTML).send(RETURN_PAGE);
      },
    );
  },
};
