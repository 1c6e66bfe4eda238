import { idParamsSchema } from "@local-courses/core/schemas/common";
import {
  orderInputSchema,
  orderPageSchema,
  orderSchema,
  paymentPageSchema,
  settledOrderSchema,
} from "@local-courses/core/schemas/order";
import { pageQuerySchema } from "@local-courses/core/schemas/page";
import {
  abandonOwnOrder,
  cancelOwnOrder,
  getOwnOrder,
  listOwnOrders,
} from "../../controllers/market/buyerOrders";
import { startPayment } from "../../controllers/market/payOrder";
import { placeOrder, settleOpenOrders } from "../../controllers/market/placeOrder";
import { writeOnce } from "../../controllers/writeOnce";
import type { FeatureRoutes } from "../routeTypes";
import { writeKeyHeaders, writeKeyOf } from "../writeKey";

export const ONE_ORDER = { params: idParamsSchema, response: { 200: orderSchema } };
const ONE_SETTLED_ORDER = { params: idParamsSchema, response: { 200: settledOrderSchema } };

export const orderRoutes: FeatureRoutes = {
  resident(api, context) {
    api.get(
      "/orders",
      {
        schema: {
          summary: "My orders, newest first",
          querystring: pageQuerySchema,
          response: { 200: orderPageSchema },
        },
      },
      ({ user, query }) => listOwnOrders(context, user.id, query.cursor),
    );

    api.post(
      "/orders",
      {
        schema: {
          summary: "Place an order, priced by the server, and close my unpaid ones",
          headers: writeKeyHeaders,
          body: orderInputSchema,
          response: { 201: orderSchema },
        },
      },
      async (request, reply) => {
        const { user, body } = request;
        const settled = await settleOpenOrders(context, user.id);
        const { id } = await writeOnce(
          context,
          writeKeyOf(request, body.idempotencyKey),
          (inside) => placeOrder(inside, user.id, body, settled),
        );
        // Read afresh, because a repeat may come after the order was paid.
        return reply.code(201).send(await getOwnOrder(context, { id, userId: user.id }));
      },
    );

    api.get(
      "/orders/:id",
      { schema: { summary: "One of my orders", ...ONE_SETTLED_ORDER } },
      ({ user, params }) => getOwnOrder(context, { ...params, userId: user.id }),
    );

    api.post(
      "/orders/:id/pay",
      {
        schema: {
          summary: "Check stock, price and dates again, and open the payment page",
          params: idParamsSchema,
          response: { 200: paymentPageSchema },
        },
      },
      ({ user, params, protocol, host }) => {
        const origin = context.publicUrl ?? `${protocol}://${host}`;
        return startPayment(context, { ...params, userId: user.id }, origin);
      },
    );

    api.post(
      "/orders/:id/abandon",
      { schema: { summary: "Give up paying for a pending order", ...ONE_SETTLED_ORDER } },
      ({ user, params }) => abandonOwnOrder(context, { ...params, userId: user.id }),
    );

    api.post(
      "/orders/:id/cancel",
      { schema: { summary: "Cancel a paid order before its deadline", ...ONE_ORDER } },
      ({ user, params }) => cancelOwnOrder(context, { ...params, userId: user.id }),
    );
  },
};
