import type { Product } from "@local-courses/core/schemas/product";
import { saleState } from "@local-courses/core/wording/productWording";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/text/Badge";

export function SaleBadge({ product, now }: { product: Product; now: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <Badge {...saleState(t, product, now)} />
    </View>
  );
}
