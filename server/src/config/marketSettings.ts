import { z } from "zod";

const text = z.string().trim().min(1);

export const marketSettingsSchema = z.strictObject({
  /** Without it, every order is delivered. */
  pickup: z.strictObject({ place: text, time: text }).optional(),
  postcodeSearchUrl: z.url({ protocol: /^https?$/ }).default("https://www.juso.go.kr/"),
  /** Lets anyone "pay" on the test page, where no money moves. */
  testPayments: z.boolean().default(false),
});
