import Packing from "@material-design-icons/svg/filled/inventory_2.svg";
import type { PackingDay, PackingList } from "@local-courses/core/schemas/order";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { PagedCards } from "../../components/layout/PagedCards";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded } from "../../components/messages/Loaded";
import { OrderCard } from "../../components/orders/OrderCard";
import { PackingTotals } from "../../components/staffMarket/PackingTotals";
import { ORDERS_KEY } from "../../services/market/orders";
import { fetchPackingList, packingDaysQuery } from "../../services/market/staffMarket";
import { shortDate } from "../../translations/formats";

function cards({ totals, orders }: PackingList, pageIndex: number): ReactNode[] {
  const list = orders.map((order) => <OrderCard key={order.id} order={order} staff />);
  const opens = pageIndex === 0 && totals.length > 0;
  return opens ? [<PackingTotals key="totals" totals={totals} />, ...list] : list;
}

export function AdminPacking(): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string>();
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
        />
      </ScrollPage>
    );
  }

  return <Loaded query={useQuery(packingDaysQuery)}>{page}</Loaded>;
}
