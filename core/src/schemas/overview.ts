import { z } from "zod";
import { sourceHealthSchema } from "./city";
import { scrapeRunSchema } from "./scrapeLog";

export const sourceReportSchema = sourceHealthSchema.extend({
  ...scrapeRunSchema.pick({ failureKind: true, reason: true }).shape,
  courses: z.int().nullable().describe("How many its last good read found; null for news"),
  reading: z.boolean().describe("It is being read, or is about to be"),
});
export type SourceReport = z.infer<typeof sourceReportSchema>;

/** Keys of the city file's `operator` block. */
export const operatorPartSchema = z.enum([
  "name",
  "contact",
  "seller",
  "privacyNotice",
  "terms",
  "refundPolicy",
]);
export type OperatorPart = z.infer<typeof operatorPartSchema>;

export const overviewSchema = z.object({
  sources: z.array(sourceReportSchema).describe("Those that are out of date come first"),
  correctionsToReview: z.int(),
  missing: z.array(operatorPartSchema).describe("Left out, or still marked for review"),
});
export type Overview = z.infer<typeof overviewSchema>;
