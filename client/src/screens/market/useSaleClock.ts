import type { Product } from "@local-courses/core/schemas/product";
import { useCallback } from "react";
import { useNow } from "../../hooks/useNow";

/** The time, renewed whenever one of the deadlines passes. */
export function useSaleClock(deadlines: Product["saleDeadline"][]): number {
  const joined = deadlines.join();
  const nextDeadline = useCallback(
    (now: number) =>
      Math.min(
        ...joined
          .split(",")
          .map(Date.parse)
          .filter((at) => at > now),
      ),
    [joined],
  );
  return useNow(nextDeadline);
}
