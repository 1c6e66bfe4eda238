import { z } from "zod";

export const pickupPointSchema = z.object({ place: z.string(), time: z.string() });
export type PickupPoint = z.infer<typeof pickupPointSchema>;

export const marketInfoSchema = z.object({
  pickup: pickupPointSchema.nullable(),
  postcodeSearchUrl: z.string(),
  payments: z.enum(["off", "test", "live"]),
  inUse: z.boolean().describe("False while nothing is on sale and there is no way to pay"),
});
export type MarketInfo = z.infer<typeof marketInfoSchema>;
