import { z } from "zod";

export const marketSettingsSchema = z.strictObject({
  pickup: z.strictObject({ place: z.string(), time: z.string() }).optional(),
  postcodeSearchUrl: z.url({ protocol: /^https?$/ }).optional(),
  testPayments: z.boolean().default(false),
});
