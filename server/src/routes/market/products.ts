import { idParamsSchema } from "@local-courses/core/schemas/common";
import { marketInfoSchema } from "@local-courses/core/schemas/market";
import { pageQuerySchema } from "@local-courses/core/schemas/page";
import {
  productEditSchema,
  productInputSchema,
  productListSchema,
  productPageSchema,
  productSchema,
} from "@local-courses/core/schemas/product";
import { marketInfo } from "../../controllers/market/marketInfo";
import {
  createProduct,
  editProduct,
  getProduct,
  listAllProducts,
  listProducts,
} from "../../controllers/market/products";
import { writeOnce } from "../../controllers/writeOnce";
import type { FeatureRoutes } from "../routeTypes";
import { writeKeyHeaders, writeKeyOf } from "../writeKey";

export const productRoutes: FeatureRoutes = {
  guest(api, context) {
    api.get(
      "/market",
      {
        schema: {
          summary:
            "Whether the market is in use and takes cards, its pickup point and postcode search",
          response: { 200: marketInfoSchema },
        },
      },
      () => marketInfo(context),
    );

    api.get(
      "/products",
      {
        schema: {
          summary: "The products on sale, soonest deadline first",
          response: { 200: productListSchema },
        },
      },
      async () => ({ products: await listProducts(context) }),
    );

    api.get(
      "/products/:id",
      {
        schema: {
          summary: "One product, also after its sale has ended",
          params: idParamsSchema,
          response: { 200: productSchema },
        },
      },
      (request) => getProduct(context, request.params.id),
    );
  },

  staff(api, context) {
    api.get(
      "/products",
      {
        schema: {
          summary: "Every product, newest first",
          querystring: pageQuerySchema,
          response: { 200: productPageSchema },
        },
      },
      (request) => listAllProducts(context, request.query.cursor),
    );

    api.post(
      "/products",
      {
        schema: {
          summary: "Create a product",
          headers: writeKeyHeaders,
          body: productInputSchema,
          response: { 201: productSchema },
        },
      },
      async (request, reply) => {
        const product = await writeOnce(context, writeKeyOf(request), (inside) =>
          createProduct(inside, request.body),
        );
        return reply.code(201).send(product);
      },
    );

    api.put(
      "/products/:id",
      {
        schema: {
          summary: "Edit a product",
          params: idParamsSchema,
          body: productEditSchema,
          response: { 200: productSchema },
        },
      },
      (request) => editProduct(context, request.params.id, request.body),
    );
  },
};
