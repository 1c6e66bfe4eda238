import Receipt from "@material-design-icons/svg/filled/receipt_long.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedCards } from "../../../components/layout/PagedCards";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { EmptyState } from "../../../components/messages/EmptyState";
import { fetchOrders, ORDERS_KEY } from "../../../services/market/orders";
import { useOpenMarket } from "../cart/EmptyCart";
import { OrderCard } from "./OrderCard";

export function Orders(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <PagedCards
        queryKey={[ORDERS_KEY, "mine"]}
        fetchPage={fetchOrders}
        cards={({ orders }) => orders.map((order) => <OrderCard key={order.id} order={order} />)}
        empty={<EmptyState icon={Receipt} title={t("orders.empty")} action={useOpenMarket()} />}
      />
    </ScrollPage>
  );
}
