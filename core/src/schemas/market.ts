import { z } from "zod";

export const pickupPointSchema = z.object({ place: z.string(), time: z.string() });
export type PickupPoint = z.infer<typeof pickupPointSchema>;

export const marketInfoSchema = z.object({
  pickup: pickupPointSchema.nullable(),
  postcodeSearchUrl: z.string(),
  payments: z.enum(["off", "test", "live"]),
});
export type MarketInfo = z.infer<typeof marketInfoSchema>;
