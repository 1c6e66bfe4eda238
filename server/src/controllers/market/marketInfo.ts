import type { MarketInfo } from "@local-courses/core/schemas/market";
import type { Context } from "../../context";

export function marketInfo({ city, payments }: Context): MarketInfo {
  const { pickup = null, postcodeSearchUrl } = city.market;
  return {
    pickup,
    postcodeSearchUrl,
    payments: payments ? (payments.test ? "test" : "live") : "off",
  };
}
