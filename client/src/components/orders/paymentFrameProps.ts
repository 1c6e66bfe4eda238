import type { PaymentPage } from "@local-courses/core/schemas/order";

export interface PaymentFrameProps {
  page: PaymentPage;
  onShown(): void;
  /** The page has reached its return address. That says nothing about the outcome. */
  onReturn(): void;
  onFailure(): void;
}
