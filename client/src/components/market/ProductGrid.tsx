import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import { isOnSale } from "@local-courses/core/rules/orderability";
import type { Product } from "@local-courses/core/schemas/product";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { PullToRefresh } from "../../hooks/usePullToRefresh";
import { useSaleClock } from "../../hooks/useSaleClock";
import { textScale } from "../../services/textScale";
import { EmptyState } from "../messages/EmptyState";
import { ProductCard } from "./ProductCard";

/** Below this width, counted in normal-sized text, two cards would break words apart. */
const TWO_COLUMNS_FROM = 260;

interface Props extends PullToRefresh {
  products: Product[];
  header: ReactNode;
}

export function ProductGrid({ products, header, ...refresh }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const now = useSaleClock(products.map(({ saleDeadline }) => saleDeadline));
  return (
    <FlashList
      data={products.filter((product) => isOnSale(product, now))}
      numColumns={width / textScale() < TWO_COLUMNS_FROM ? 1 : 2}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: 16 }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View className="gap-2 px-1.5 pb-1.5">{header}</View>}
      ListEmptyComponent={
        <EmptyState icon={Storefront} title={t("market.empty")} body={t("market.emptyBody")} />
      }
      renderItem={({ item }) => (
        <View className="grow p-1.5">
          <ProductCard product={item} now={now} />
        </View>
      )}
      {...refresh}
    />
  );
}
