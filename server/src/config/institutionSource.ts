import { institutionSchema } from "@local-courses/core/schemas/course";
import { z } from "zod";
import { siteSourceSchema } from "./siteSource";

export const institutionSourceSchema = siteSourceSchema.extend({
  kind: institutionSchema.shape.kind,
  reader: z
    .enum(["course-list", "gseek", "hdream", "hnyouth", "standard-csv"])
    .default("course-list"),
});
export type InstitutionSource = z.infer<typeof institutionSourceSchema>;
