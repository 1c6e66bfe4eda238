import type { Order } from "@local-courses/core/schemas/order";
import { shortDate } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../../components/layout/FactRow";
import { RowGroup } from "../../../components/layout/RowGroup";
import { orderNumber } from "../../../translations/orderWording";
import { placeText } from "../addresses/addressText";
import { PriceSummary } from "../cart/PriceSummary";
import { buyerText, isStillComing } from "./orderText";
import { OrderTimeline } from "./OrderTimeline";

/** What buyer and staff both see of an order. */
export function OrderFacts({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { method, pickup, addressSnapshot } = order;
  return (
    <>
      <OrderTimeline order={order} />
      <RowGroup title={t(`cart.methods.${method}`)}>
        {isStillComing(order) && (
          <FactRow label={t(`cart.dateOf.${method}`)} value={shortDate(t, order.deliveryDate)} />
        )}
        {pickup && (
          <FactRow label={t("orders.pickupPoint")} value={pickup.place} note={pickup.time} />
        )}
        {addressSnapshot && (
          <FactRow label={t("checkout.address")} value={placeText(addressSnapshot)} />
        )}
        <FactRow
          label={t("addresses.recipient")}
          value={buyerText(order) ?? t("orders.buyerLeft")}
        />
        <FactRow label={t("orders.number")} value={orderNumber(order.id)} />
      </RowGroup>
      <PriceSummary price={order} items={order.items} />
    </>
  );
}
