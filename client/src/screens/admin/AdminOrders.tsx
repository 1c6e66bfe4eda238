import { ORDER_STATUSES } from "@local-courses/core/rules/orderSteps";
import type { StaffOrderFilter, StaffOrderPage } from "@local-courses/core/schemas/order";
import Receipt from "@material-design-icons/svg/filled/receipt_long.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { PagedCards } from "../../components/layout/PagedCards";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { Notice } from "../../components/messages/Notice";
import { ORDERS_KEY } from "../../services/market/orders";
import { fetchAllOrders } from "../../services/market/staffMarket";
import { OrderCard } from "../market/orders/OrderCard";

type Filter = NonNullable<StaffOrderFilter> | null;
const FILTERS: Filter[] = [null, ...ORDER_STATUSES, "refundDue"];

export function AdminOrders(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>("paid");

  function cards({ orders, refundsDue }: StaffOrderPage, pageIndex: number): ReactNode[] {
    const list = orders.map((order) => <OrderCard key={order.id} order={order} staff />);
    if (pageIndex > 0 || refundsDue === 0 || filter === "refundDue") return list;
    const show = { label: t("shop.show"), onPress: () => setFilter("refundDue") };
    const text = t("shop.refundsDue", { total: refundsDue });
    return [<Notice key="refunds" icon={Warning} text={text} action={show} />, ...list];
  }

  return (
    <ScrollPage>
      <ChipChoice
        title={t("shop.status")}
        choices={FILTERS.map((value) => ({
          value,
          label: value ? t(`orders.statuses.${value}`) : t("shop.all"),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedCards
        queryKey={[ORDERS_KEY, "byStatus", filter]}
        fetchPage={(cursor) => fetchAllOrders(filter ?? undefined, cursor)}
        cards={cards}
        empty={<EmptyState icon={Receipt} title={t("shop.noOrders")} />}
      />
    </ScrollPage>
  );
}
