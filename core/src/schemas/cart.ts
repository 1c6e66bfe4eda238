import { z } from "zod";
import { MAX_QTY } from "../rules/marketLimits";
import { productSchema, wholeNumber } from "./product";

export const qtySchema = wholeNumber({ min: 1, max: MAX_QTY });

export const cartLineSchema = z.object({
  product: productSchema.describe("As it is now, even if its sale has ended"),
  qty: z.int(),
  addedPrice: z.int().describe("The price when the line was added"),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const cartSchema = z.object({ lines: z.array(cartLineSchema) });
export type Cart = z.infer<typeof cartSchema>;

export const cartLineInputSchema = z.object({ qty: qtySchema });
