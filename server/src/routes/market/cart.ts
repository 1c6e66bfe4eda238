import { cartLineInputSchema, cartSchema } from "@local-courses/core/schemas/cart";
import { idParamsSchema } from "@local-courses/core/schemas/common";
import { getCart, removeCartLine, setCartLine } from "../../controllers/market/cart";
import type { FeatureRoutes } from "../routeTypes";

const response = { 200: cartSchema };

export const cartRoutes: FeatureRoutes = {
  resident(api, context) {
    api.get("/cart", { schema: { summary: "My cart", response } }, (request) =>
      getCart(context, request.user.id),
    );

    api.put(
      "/cart/:id",
      {
        schema: {
          summary: "Set a product's quantity in my cart",
          params: idParamsSchema,
          body: cartLineInputSchema,
          response,
        },
      },
      ({ user, params, body }) => setCartLine(context, user.id, { productId: params.id, ...body }),
    );

    api.delete(
      "/cart/:id",
      { schema: { summary: "Take a product out of my cart", params: idParamsSchema, response } },
      ({ user, params }) => removeCartLine(context, user.id, params.id),
    );
  },
};
