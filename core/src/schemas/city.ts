import { z } from "zod";
import { instantSchema } from "./common";

export const sourceHealthSchema = z.object({
  id: z.string(),
  topic: z.enum(["courses", "news"]),
  name: z.string(),
  url: z.string(),
  lastFetchedAt: instantSchema.nullable().describe("The last read that succeeded"),
  lastStatus: z.enum(["ok", "failed"]),
  stale: z
    .boolean()
    .describe("The last read failed, two runs were missed, or the database is down"),
});
export type SourceHealth = z.infer<typeof sourceHealthSchema>;
export type SourceTopic = SourceHealth["topic"];

export const cityStatusSchema = z.object({
  name: z.string(),
  sample: z.boolean(),
  now: instantSchema.describe("The server's clock; this reply is never cached"),
  sources: z.array(sourceHealthSchema),
});
export type CityStatus = z.infer<typeof cityStatusSchema>;
