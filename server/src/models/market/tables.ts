import type { Address } from "@local-courses/core/schemas/address";
import type { Order, OrderItem } from "@local-courses/core/schemas/order";
import type { Product } from "@local-courses/core/schemas/product";

export interface ProductRow extends Omit<Product, "images" | "pickupAllowed" | "active"> {
  images: string;
  pickupAllowed: number;
  active: number;
}

export interface StoredOrder extends Order {
  /** When the order's expiry, open payment or refund next needs attention; null when none does. */
  followUpAt: string | null;
  /** The return address's query, kept until the payment ends because a capture may need it. */
  paymentReturn: Record<string, string> | null;
}

export interface OrderRow extends Omit<
  StoredOrder,
  "items" | "addressSnapshot" | "pickup" | "timeline" | "test" | "paymentReturn"
> {
  addressSnapshot: string | null;
  pickup: string | null;
  timeline: string;
  paymentReturn: string | null;
  test: number;
}

export interface TestPaymentRow {
  ref: string;
  amount: number;
  state: "open" | "authorised" | "paid" | "declined" | "refunded";
  expiresAt: string;
}

export interface MarketTables {
  products: ProductRow;
  productImages: {
    path: string;
    /** Null until a product is saved with the image, and after it is taken off. */
    productId: string | null;
    createdAt: string;
    /** A Buffer from PostgreSQL, an ArrayBuffer from SQLite. */
    bytes: Buffer | ArrayBuffer;
  };
  cartLines: {
    userId: string;
    productId: string;
    qty: number;
    addedPrice: number;
    createdAt: string;
  };
  addresses: Omit<Address, "isDefault"> & { userId: string; isDefault: number; createdAt: string };
  orders: OrderRow;
  orderItems: OrderItem & { orderId: string; position: number };
  testPayments: TestPaymentRow;
}
