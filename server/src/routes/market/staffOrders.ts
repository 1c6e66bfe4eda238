import { daySchema } from "@local-courses/core/schemas/common";
import {
  orderStepSchema,
  packingDaysSchema,
  packingListSchema,
  staffOrderPageSchema,
  staffOrderQuerySchema,
} from "@local-courses/core/schemas/order";
import { pageQuerySchema } from "@local-courses/core/schemas/page";
import { z } from "zod";
import {
  getOrder,
  getPackingList,
  listOrders,
  listPackingDays,
  stepOrder,
} from "../../controllers/market/staffOrders";
import type { FeatureRoutes } from "../routeTypes";
import { ONE_ORDER } from "./orders";

export const staffOrderRoutes: FeatureRoutes = {
  staff(api, context) {
    api.get(
      "/orders",
      {
        schema: {
          summary: "Orders by status, newest first",
          querystring: staffOrderQuerySchema,
          response: { 200: staffOrderPageSchema },
        },
      },
      ({ query }) => listOrders(context, query),
    );

    api.get("/orders/:id", { schema: { summary: "Any order", ...ONE_ORDER } }, ({ params }) =>
      getOrder(context, params.id),
    );

    api.patch(
      "/orders/:id",
      {
        schema: {
          summary: "Move an order to its next step, or cancel it",
          body: orderStepSchema,
          ...ONE_ORDER,
        },
      },
      ({ params, body }) => stepOrder(context, params.id, body.status),
    );

    api.get(
      "/packing",
      {
        schema: {
          summary: "The delivery dates that have orders under way",
          response: { 200: packingDaysSchema },
        },
      },
      async () => ({ days: await listPackingDays(context) }),
    );

    api.get(
      "/packing/:date",
      {
        schema: {
          summary: "One delivery date's totals per product, and its orders",
          params: z.object({ date: daySchema }),
          querystring: pageQuerySchema,
          response: { 200: packingListSchema },
        },
      },
      ({ params, query }) => getPackingList(context, params.date, query.cursor),
    );
  },
};
