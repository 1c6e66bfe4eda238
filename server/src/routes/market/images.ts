import multipart from "@fastify/multipart";
import { MAX_IMAGE_MEGABYTES } from "@local-courses/core/rules/marketLimits";
import { idParamsSchema } from "@local-courses/core/schemas/common";
import { uploadedImageSchema } from "@local-courses/core/schemas/product";
import { getImage, storeImage } from "../../controllers/market/images";
import { Refusal } from "../../controllers/Refusal";
import type { FeatureRoutes } from "../routeTypes";

const LIMITS = { fileSize: MAX_IMAGE_MEGABYTES * 1024 * 1024, files: 1, fields: 0 };

export const imageRoutes: FeatureRoutes = {
  guest(api, context) {
    api.get(
      "/images/:id",
      { schema: { summary: "A product picture, as WebP", params: idParamsSchema } },
      async (request, reply) => {
        const bytes = await getImage(context, request.params.id);
        reply.header("cache-control", "public, max-age=31536000, immutable");
        return reply.type("image/webp").send(bytes);
      },
    );
  },

  async staff(api, context) {
    await api.register(multipart, { limits: LIMITS });
    api.post(
      "/images",
      {
        schema: {
          summary: "Upload one JPEG, PNG or WebP file for a product",
          consumes: ["multipart/form-data"],
          response: { 201: uploadedImageSchema },
        },
      },
      async (request, reply) => {
        const file = request.isMultipart() && (await request.file());
        if (!file) throw new Refusal(400, "badImage", "Send one file as multipart/form-data");
        const bytes = await file.toBuffer();
        // toBuffer misses a limit that is passed at the very end of a chunk.
        if (file.file.truncated) throw new api.multipartErrors.RequestFileTooLargeError();
        return reply.code(201).send({ path: await storeImage(context, bytes) });
      },
    );
  },
};
