import type { PackingDay, PackingList } from "@local-courses/core/schemas/order";
import { shortDate } from "@local-courses/core/wording/formats";
import Packing from "@material-design-icons/svg/filled/inventory_2.svg";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { FactRow } from "../../components/layout/FactRow";
import { PagedCards } from "../../components/layout/PagedCards";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded } from "../../components/messages/Loaded";
import { SectionTitle } from "../../components/text/Titles";
import { useKeptFresh } from "../../hooks/useKeptFresh";
import { ORDERS_KEY } from "../../services/market/orders";
import { fetchPackingList, packingDaysQuery } from "../../services/market/staffMarket";
import { OrderCard } from "../market/orders/OrderCard";

function PackingTotals({ totals }: Pick<PackingList, "totals">): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-5">
      <RowGroup title={t("shop.totals")}>
        {totals.map(({ productId, name, qty, testQty }) => (
          <FactRow
            key={productId}
            label={name}
            value={`× ${qty}`}
            note={testQty > 0 ? t("shop.ofWhichTest", { qty: testQty }) : undefined}
          />
        ))}
      </RowGroup>
      <SectionTitle>{t("shop.eachOrder")}</SectionTitle>
    </View>
  );
}

function cards({ totals, orders }: PackingList, pageIndex: number): ReactNode[] {
  const list = orders.map((order) => <OrderCard key={order.id} order={order} staff />);
  const opens = pageIndex === 0 && totals.length > 0;
  return opens ? [<PackingTotals key="totals" totals={totals} />, ...list] : list;
}

export function AdminPacking(): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string>();
  const query = useQuery({ ...packingDaysQuery, ...useKeptFresh() });
  const empty = <EmptyState icon={Packing} title={t("shop.nothingToPack")} />;

  function page(days: PackingDay[]): ReactNode {
    const shown = (days.find(({ date }) => date === chosen) ?? days[0])?.date;
    if (!shown) return empty;
    return (
      <ScrollPage>
        <ChipChoice
          title={t("shop.day")}
          choices={days.map(({ date, orders }) => ({
            value: date,
            label: t("shop.packingDay", { date: shortDate(t, date), count: orders }),
          }))}
          value={shown}
          onChange={setChosen}
        />
        <PagedCards
          key={shown}
          queryKey={[ORDERS_KEY, "packing", shown]}
          fetchPage={(cursor) => fetchPackingList(shown, cursor)}
          cards={cards}
          empty={empty}
          onRefresh={query.refetch}
        />
      </ScrollPage>
    );
  }

  return <Loaded query={query}>{page}</Loaded>;
}
