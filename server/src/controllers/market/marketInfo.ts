import type { MarketInfo } from "@local-courses/core/schemas/market";
import type { Context } from "../../context";
import { productsOnSale } from "../../models/market/products";

export async function marketInfo({ db, now, city, payments }: Context): Promise<MarketInfo> {
  const { pickup = null, postcodeSearchUrl } = city.market;
  return {
    pickup,
    postcodeSearchUrl,
    payments: payments ? (payments.test ? "test" : "live") : "off",
    inUse: payments !== undefined || (await productsOnSale(db, now())).length > 0,
  };
}
