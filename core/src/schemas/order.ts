import { z } from "zod";
import { MAX_CART_LINES } from "../rules/marketLimits";
import { ORDER_METHODS, ORDER_STATUSES } from "../rules/orderSteps";
import { contactSchema, placeSchema } from "./address";
import { qtySchema } from "./cart";
import { daySchema, instantSchema } from "./common";
import { pickupPointSchema } from "./market";
import { pageQuerySchema } from "./page";
import { typedText } from "./typedText";

const methodSchema = z.enum(ORDER_METHODS);
export type OrderMethod = z.infer<typeof methodSchema>;

const statusSchema = z.enum(ORDER_STATUSES);

const itemSchema = z.object({
  productId: z.uuid(),
  name: z.string(),
  price: z.int(),
  qty: z.int(),
});
export type OrderItem = z.infer<typeof itemSchema>;

export const orderSchema = z.object({
  id: z.uuid(),
  userId: z.uuid().nullable().describe("Null, like the contact and address, once the buyer left"),
  items: z.array(itemSchema),
  method: methodSchema,
  recipient: z.string().nullable(),
  phone: z.string().nullable(),
  addressSnapshot: placeSchema.nullable(),
  pickup: pickupPointSchema.nullable(),
  subtotal: z.int(),
  shippingFee: z.int(),
  total: z.int(),
  deliveryDate: daySchema,
  cancelUntil: instantSchema,
  status: statusSchema,
  failure: z
    .enum([
      "declined",
      "abandoned",
      "expired",
      "saleEnded",
      "outOfStock",
      "priceChanged",
      "termsChanged",
    ])
    .nullable(),
  timeline: z.array(z.object({ status: statusSchema, at: instantSchema })),
  paymentRef: z.string().nullable(),
  payment: z
    .enum(["none", "open", "capturing", "declined", "charged", "refundDue", "refunded"])
    .describe("`capturing`: the goods are set aside and the card is being charged"),
  refundFailures: z.int(),
  test: z.boolean().describe("Its payment went through the test page, so no money moved"),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;
export type OrderFailure = NonNullable<Order["failure"]>;

export const settledOrderSchema = orderSchema.extend({
  resultUnknown: z.boolean().describe("The card service has not said whether it is paid"),
});
export type SettledOrder = z.infer<typeof settledOrderSchema>;

/** All that Checkout shows of an order, apart from what the buyer types. */
export const shownTermsSchema = orderSchema.pick({
  items: true,
  shippingFee: true,
  deliveryDate: true,
  cancelUntil: true,
  pickup: true,
  addressSnapshot: true,
});
export type ShownTerms = z.infer<typeof shownTermsSchema>;

export const orderInputSchema = contactSchema
  .extend({
    items: z
      .array(z.object({ productId: z.uuid(), qty: qtySchema }))
      .min(1, "required")
      .max(MAX_CART_LINES, "tooBig")
      .refine((items) => new Set(items.map((item) => item.productId)).size === items.length, {
        error: "repeatedProduct",
      }),
    method: methodSchema,
    addressId: z.uuid().nullish(),
    expectedTotal: z.int().optional().describe("The total shown; any other total is refused"),
    expectedTerms: shownTermsSchema.optional().describe("The terms shown; any others are refused"),
    fromCart: z.boolean().optional().describe("Refuses items that the cart no longer holds"),
    idempotencyKey: typedText({ max: 100 }).optional().describe("A repeat returns the same order"),
  })
  .refine(({ method, addressId }) => method === "pickup" || Boolean(addressId), {
    path: ["addressId"],
    error: "required",
  });
export type OrderInput = z.infer<typeof orderInputSchema>;

export const paymentPageSchema = z.object({
  url: z.string(),
  returnUrl: z.string().describe("Reaching it ends the page; only the order tells the outcome"),
});
export type PaymentPage = z.infer<typeof paymentPageSchema>;

export const orderPageSchema = z.object({
  orders: z.array(orderSchema),
  nextCursor: z.string().nullable(),
});
export type OrderPage = z.infer<typeof orderPageSchema>;

export const staffOrderQuerySchema = pageQuerySchema.extend({
  status: z.enum([...ORDER_STATUSES, "refundDue"]).optional(),
});
export type StaffOrderFilter = z.infer<typeof staffOrderQuerySchema>["status"];

export const staffOrderPageSchema = orderPageSchema.extend({ refundsDue: z.int() });
export type StaffOrderPage = z.infer<typeof staffOrderPageSchema>;

export const orderStepSchema = z.object({ status: statusSchema });

export const packingDaysSchema = z.object({
  days: z.array(z.object({ date: daySchema, orders: z.int() })),
});
export type PackingDay = z.infer<typeof packingDaysSchema>["days"][number];

export const packingListSchema = orderPageSchema.extend({
  totals: z
    .array(z.object({ productId: z.uuid(), name: z.string(), qty: z.int(), testQty: z.int() }))
    .describe(
      "Over the day's orders that are not yet shipped; `testQty` is the part of `qty` in test orders",
    ),
});
export type PackingList = z.infer<typeof packingListSchema>;
