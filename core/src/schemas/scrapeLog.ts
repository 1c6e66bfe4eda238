import { z } from "zod";
import { FAILURE_KINDS } from "../rules/failureKinds";
import { sourceHealthSchema } from "./city";
import { instantSchema } from "./common";

export const scrapeRunSchema = z.object({
  id: z.uuid(),
  topic: sourceHealthSchema.shape.topic,
  sourceId: z.string(),
  sourceName: z.string(),
  startedAt: instantSchema,
  finishedAt: instantSchema,
  status: sourceHealthSchema.shape.lastStatus,
  failureKind: z.enum(FAILURE_KINDS).nullable(),
  reason: z.string().nullable().describe("The failure in detail, in English"),
  warnings: z.array(z.string()),
  found: z.int(),
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
});
export type ScrapeRun = z.infer<typeof scrapeRunSchema>;
export type ScrapeCounts = Pick<ScrapeRun, "found" | "added" | "changed" | "removed">;

export const scrapeLogQuerySchema = z.object({ status: scrapeRunSchema.shape.status.optional() });

export const heldRemovalSchema = z.object({
  sourceId: z.string(),
  sourceName: z.string(),
  count: z.int().describe("How many of its current courses the source no longer lists"),
});
export type HeldRemoval = z.infer<typeof heldRemovalSchema>;

export const scrapeLogSchema = z.object({
  runs: z.array(scrapeRunSchema),
  reading: z.int().describe("How many sources are being read now"),
  heldRemovals: z.array(heldRemovalSchema),
});
export type ScrapeLog = z.infer<typeof scrapeLogSchema>;
