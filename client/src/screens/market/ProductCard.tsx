import type { Product } from "@local-courses/core/schemas/product";
import { won } from "@local-courses/core/wording/formats";
import { saleState } from "@local-courses/core/wording/productWording";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/text/AppText";
import { ProductImage } from "./ProductImage";
import { SaleBadge } from "./SaleBadge";

export function ProductCard({ product, now }: { product: Product; now: number }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const price = won(t, product.price);
  return (
    <Card className="grow">
      <Pressable
        role="button"
        aria-label={`${product.name}, ${price}, ${saleState(t, product, now).label}`}
        className="grow rounded-md active:bg-pressed"
        onPress={() => navigate("ProductDetail", { id: product.id })}
      >
        <ProductImage path={product.images[0]} className="w-full rounded-t-md" />
        <View className="grow gap-1 p-3">
          <AppText className="grow">{product.name}</AppText>
          <AppText size={18} bold>
            {price}
          </AppText>
          <SaleBadge product={product} now={now} />
        </View>
      </Pressable>
    </Card>
  );
}
