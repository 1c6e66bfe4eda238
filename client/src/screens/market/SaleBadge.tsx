import { DAY, koreaDay } from "@local-courses/core/rules/koreaTime";
import { isOnSale } from "@local-courses/core/rules/orderability";
import type { Product } from "@local-courses/core/schemas/product";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, type BadgeKind } from "../../components/text/Badge";
import { shortDate } from "../../translations/formats";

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

export function SaleBadge({ product, now }: { product: Product; now: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <Badge {...saleState(t, product, now)} />
    </View>
  );
}
