import { z } from "zod";

/** ISO 8601 in UTC with milliseconds, so instants also compare correctly as strings. */
export const instantSchema = z.iso.datetime();

/** A Korean calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

/** A Korean wall-clock time, `HH:mm`. */
export const clockSchema = z.string().regex(/^\d\d:\d\d$/);

export const idParamsSchema = z.object({ id: z.uuid() });

/** The body of every refusal. `fields` maps an input's path to what is wrong with it. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
