import type { TFunction } from "i18next";
import type { BadgeKind } from "../look/badges";
import { DAY, koreaDay } from "../rules/koreaTime";
import { isOnSale } from "../rules/orderability";
import { FREE_SHIPPING_FROM, SHIPPING_FEE } from "../rules/orderPrice";
import type { MarketInfo } from "../schemas/market";
import type { Product } from "../schemas/product";
import { dateTime, shortDate, won, type Fact } from "./formats";

export function saleState(
  t: TFunction,
  product: Product,
  now: number,
): { label: string; kind: BadgeKind } {
  if (!isOnSale(product, now)) return { label: t("market.ended"), kind: "plain" };
  if (product.stock === 0) return { label: t("market.soldOut"), kind: "plain" };
  const deadline = Date.parse(product.saleDeadline);
  return {
    label: t("market.until", { date: shortDate(t, koreaDay(deadline)) }),
    kind: deadline - now <= DAY ? "urgent" : "open",
  };
}

export function productFacts(
  t: TFunction,
  product: Product,
  market: Pick<MarketInfo, "pickup"> | undefined,
  now: number,
): Fact[] {
  const pickup = product.pickupAllowed && market?.pickup !== null;
  const stock = { label: t("market.stock"), value: t("market.left", { stock: product.stock }) };
  return [
    { label: t("market.region"), value: product.region },
    { label: t("market.deadline"), value: dateTime(t, product.saleDeadline) },
    { label: t("market.deliveryDate"), value: shortDate(t, product.deliveryDate) },
    ...(isOnSale(product, now) ? [stock] : []),
    {
      label: t("cart.method"),
      value: t(pickup ? "market.deliveryOrPickup" : "market.deliveryOnly"),
      note: t("cart.feeRule", { fee: won(t, SHIPPING_FEE), from: won(t, FREE_SHIPPING_FROM) }),
    },
  ];
}
