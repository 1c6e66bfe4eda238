import {
  addressInputSchema,
  addressListSchema,
  addressSchema,
} from "@local-courses/core/schemas/address";
import { idParamsSchema } from "@local-courses/core/schemas/common";
import { listAddresses, removeAddress, saveAddress } from "../../controllers/market/addresses";
import { writeOnce } from "../../controllers/writeOnce";
import { NO_CONTENT } from "../noContent";
import type { FeatureRoutes } from "../routeTypes";
import { writeKeyHeaders, writeKeyOf } from "../writeKey";

export const addressRoutes: FeatureRoutes = {
  resident(api, context) {
    api.get(
      "/addresses",
      { schema: { summary: "My addresses, default first", response: { 200: addressListSchema } } },
      async ({ user }) => ({ addresses: await listAddresses(context, user.id) }),
    );

    api.post(
      "/addresses",
      {
        schema: {
          summary: "Add an address",
          headers: writeKeyHeaders,
          body: addressInputSchema,
          response: { 201: addressSchema },
        },
      },
      async (request, reply) => {
        const address = await writeOnce(context, writeKeyOf(request), (inside) =>
          saveAddress(inside, request.user.id, request.body),
        );
        return reply.code(201).send(address);
      },
    );

    api.put(
      "/addresses/:id",
      {
        schema: {
          summary: "Edit an address",
          params: idParamsSchema,
          body: addressInputSchema,
          response: { 200: addressSchema },
        },
      },
      ({ user, params, body }) => saveAddress(context, user.id, body, params.id),
    );

    api.delete(
      "/addresses/:id",
      { schema: { summary: "Delete an address", params: idParamsSchema, response: NO_CONTENT } },
      async ({ user, params }, reply) =>
        reply.code(204).send(await removeAddress(context, user.id, params.id)),
    );
  },
};
