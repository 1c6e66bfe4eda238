import { newsKindSchema } from "@local-courses/core/schemas/news";
import { z } from "zod";
import { siteSourceSchema } from "./siteSource";

export const newsSourceSchema = siteSourceSchema.extend({
  source: newsKindSchema,
  include: z.array(z.string()).optional(),
  exclude: z.array(z.string()).optional(),
});
export type NewsSource = z.infer<typeof newsSourceSchema>;
