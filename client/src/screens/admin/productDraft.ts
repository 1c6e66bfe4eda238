import {
  addDays,
  KOREA_OFFSET,
  koreaClock,
  koreaDay,
  MINUTE,
} from "@local-courses/core/rules/koreaTime";
import {
  productInputSchema,
  type Product,
  type ProductInput,
} from "@local-courses/core/schemas/product";
import { z } from "zod";

/** A product as the form holds it. `saleDeadline` is the day, so that its mistakes show there. */
export interface ProductDraft extends Omit<Product, "id" | "createdAt" | "price" | "stock"> {
  price: string;
  stock: string;
  closingTime: string;
}

/** Reads "12,000" and full-width digits. Anything else is left for the schema to refuse. */
function typedNumber(text: string): number {
  const digits = text.normalize("NFKC").replace(/[\s,]/g, "");
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const productDraftSchema = z
  .custom<ProductDraft>()
  .transform(
    ({ price, stock, saleDeadline, closingTime, ...rest }): z.input<typeof productInputSchema> => ({
      ...rest,
      price: typedNumber(price),
      stock: typedNumber(stock),
      saleDeadline: `${saleDeadline}T${closingTime}:00${KOREA_OFFSET}`,
    }),
  )
  .pipe(productInputSchema);

export function draftOf(product: Product): ProductDraft {
  const deadline = Date.parse(product.saleDeadline);
  return {
    ...product,
    price: String(product.price),
    stock: String(product.stock),
    saleDeadline: koreaDay(deadline),
    closingTime: koreaClock(deadline),
  };
}

/** The form shows whole minutes, which must not count as an edit of a deadline that has seconds. */
export function keepExactDeadline(typed: ProductInput, seen?: Product): ProductInput {
  const minuteOf = ({ saleDeadline }: ProductInput): number =>
    Math.floor(Date.parse(saleDeadline) / MINUTE);
  return seen && minuteOf(seen) === minuteOf(typed)
    ? { ...typed, saleDeadline: seen.saleDeadline }
    : typed;
}

export const blankDraft = (today: string): ProductDraft => ({
  name: "",
  description: "",
  region: "",
  images: [],
  price: "",
  stock: "",
  saleDeadline: addDays(today, 7),
  closingTime: "20:00",
  deliveryDate: addDays(today, 9),
  pickupAllowed: true,
  active: true,
});
