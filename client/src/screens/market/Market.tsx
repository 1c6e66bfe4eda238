import { isOnSale } from "@local-courses/core/rules/orderability";
import type { Product } from "@local-courses/core/schemas/product";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { LastUpdated } from "../../components/layout/LastUpdated";
import { TabPage } from "../../components/layout/TabPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded } from "../../components/messages/Loaded";
import { ListNotices } from "../../components/messages/Notices";
import { AppText } from "../../components/text/AppText";
import { usePullToRefresh, type PullToRefresh } from "../../hooks/usePullToRefresh";
import { productsQuery } from "../../services/market/products";
import { useTextScale } from "../../services/textScale";
import { CartButton } from "./CartButton";
import { ProductCard } from "./ProductCard";
import { useSaleClock } from "./useSaleClock";

/** Below this width, counted in normal-sized text, two cards would break words apart. */
const TWO_COLUMNS_FROM = 260;

interface Props extends PullToRefresh {
  products: Product[];
  header: ReactNode;
}

function ProductGrid({ products, header, ...refresh }: Props): ReactNode {
  const { t } = useTranslation();
  const width = useWindowDimensions().width / useTextScale();
  const now = useSaleClock(products.map(({ saleDeadline }) => saleDeadline));
  return (
    <FlashList
      data={products.filter((product) => isOnSale(product, now))}
      numColumns={width < TWO_COLUMNS_FROM ? 1 : 2}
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

export function Market(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(productsQuery);
  const refresh = usePullToRefresh(query.refetch);
  const header = (
    <>
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        <AppText tone="inkSoft">{t("market.intro")}</AppText>
        <LastUpdated dataUpdatedAt={query.dataUpdatedAt} onRefresh={refresh.onRefresh} />
      </View>
      <ListNotices />
    </>
  );
  return (
    <TabPage
      title={t("shell.tabs.Market")}
      fetching={query.isFetching}
      actions={<CartButton kind="bare" />}
    >
      <Loaded query={query}>
        {(products) => <ProductGrid products={products} header={header} {...refresh} />}
      </Loaded>
    </TabPage>
  );
}
