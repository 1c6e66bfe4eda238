import { z } from "zod";
import { isKnownEncoding } from "./encodingLabels";

/** The keys that every source in a city file has, whatever is read from it. */
export const siteSourceSchema = z.strictObject({
  id: z
    .string()
    .regex(/^[\w.-]{1,64}$/, "Use up to 64 letters, digits, dots, hyphens or underscores"),
  name: z.string().trim().min(1),
  url: z.url({ protocol: /^https?$/ }),
  /** For a site that declares no encoding, or the wrong one. */
  encoding: z
    .string()
    .refine(isKnownEncoding, "Not a known encoding; try utf-8 or cp949")
    .optional(),
  /** A PEM file of extra certificates to trust, relative to the city file. */
  caFile: z.string().optional(),
});
export type SiteSource = z.infer<typeof siteSourceSchema>;
