import { z } from "zod";
import { koreaDay, toIso } from "../rules/koreaTime";
import {
  DESCRIPTION_LENGTH,
  MAX_PRODUCT_IMAGES,
  PRICE,
  PRODUCT_NAME_LENGTH,
  REGION_LENGTH,
  STOCK,
} from "../rules/marketLimits";
import { daySchema, instantSchema } from "./common";
import { fault, typedText } from "./typedText";

export const productSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  description: z.string(),
  region: z.string().describe("Where it is produced"),
  images: z.array(z.string()).describe("Paths on this server; the first is the cover"),
  price: z.int(),
  stock: z.int(),
  saleDeadline: instantSchema,
  deliveryDate: daySchema,
  pickupAllowed: z.boolean(),
  active: z.boolean(),
  createdAt: instantSchema,
});
export type Product = z.infer<typeof productSchema>;

export const productListSchema = z.object({ products: z.array(productSchema) });

export const productPageSchema = productListSchema.extend({ nextCursor: z.string().nullable() });
export type ProductPage = z.infer<typeof productPageSchema>;

export const wholeNumber = ({ min, max }: { min: number; max: number }): z.ZodInt =>
  z.int(fault("badNumber")).min(min, fault("tooSmall")).max(max, fault("tooBig"));

export const productInputSchema = z
  .object({
    name: typedText(PRODUCT_NAME_LENGTH),
    description: typedText(DESCRIPTION_LENGTH).default(""),
    region: typedText(REGION_LENGTH),
    images: z
      .array(typedText({ max: 100 }))
      .max(MAX_PRODUCT_IMAGES, "tooManyImages")
      .overwrite((paths) => [...new Set(paths)])
      .default([]),
    price: wholeNumber(PRICE),
    stock: wholeNumber(STOCK),
    saleDeadline: z.iso
      .datetime({ offset: true, ...fault("badDate") })
      .regex(/^2/, fault("badDate"))
      .overwrite((text) => toIso(Date.parse(text))),
    deliveryDate: z.iso.date(fault("badDate")),
    pickupAllowed: z.boolean().default(true),
    active: z.boolean().default(true),
  })
  .refine(({ deliveryDate, saleDeadline }) => deliveryDate >= koreaDay(Date.parse(saleDeadline)), {
    path: ["deliveryDate"],
    error: "beforeDeadline",
  });
export type ProductInput = z.infer<typeof productInputSchema>;

export const productEditSchema = productInputSchema.safeExtend({
  stockSeen: z.int().describe("The stock that the editor was shown, so that no sale is undone"),
  seen: productSchema
    .omit({ id: true, createdAt: true, stock: true })
    .optional()
    .describe("The other fields as the editor was shown them. Only what differs is saved"),
});
export type ProductEdit = z.infer<typeof productEditSchema>;

export const uploadedImageSchema = z.object({ path: z.string() });
