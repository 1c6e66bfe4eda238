import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TabPage } from "../../components/layout/TabPage";
import { CartButton } from "../../components/market/CartButton";
import { ProductGrid } from "../../components/market/ProductGrid";
import { ListNotices } from "../../components/messages/ListNotices";
import { Loaded } from "../../components/messages/Loaded";
import { LastUpdated } from "../../components/refresh/LastUpdated";
import { RefreshBar } from "../../components/refresh/RefreshBar";
import { AppText } from "../../components/text/AppText";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { productsQuery } from "../../services/market/products";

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
    <TabPage title={t("shell.tabs.Market")} actions={<CartButton kind="bare" />}>
      <RefreshBar active={query.isFetching} />
      <Loaded query={query}>
        {(products) => <ProductGrid products={products} header={header} {...refresh} />}
      </Loaded>
    </TabPage>
  );
}
