import { newsKindSchema } from "@local-courses/core/schemas/news";
import { z } from "zod";
import { siteSourceSchema } from "./siteSource";

const text = z.string().trim().min(1);

export const newsSourceSchema = siteSourceSchema.extend({
  source: newsKindSchema,
  /** Keeps only the stories whose headline or description has one of these words. */
  include: z.array(text).optional(),
  /** Drops the stories that have one of these words. */
  exclude: z.array(text).optional(),
  everyMinutes: z.int().min(5).max(1440).optional(),
  /** A story's page, with `{1}`, `{2}`… for a script link's arguments, or `{id}`. */
  linkTemplate: text.regex(/\{(\d+|id)\}/, "Mark the story's place with {id} or {1}").optional(),
  pageParameter: text.optional(),
  /** CSS selectors: `item` for each story of a board, and the others within it. */
  selectors: z
    .partialRecord(z.enum(["item", "headline", "link", "date", "summary"]), text)
    .optional(),
});
export type NewsSource = z.infer<typeof newsSourceSchema>;
