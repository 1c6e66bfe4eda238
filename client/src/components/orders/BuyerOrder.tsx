import { buyerMayCancel } from "@local-courses/core/rules/orderSteps";
import type { Order } from "@local-courses/core/schemas/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSaleClock } from "../../hooks/useSaleClock";
import { endOrder } from "../../services/market/orders";
import { dateTime } from "../../translations/formats";
import { AppText } from "../text/AppText";
import { CancelOrder } from "./CancelOrder";
import { OrderFacts } from "./OrderFacts";
import { OrderHeadline } from "./OrderHeadline";

export function BuyerOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const now = useSaleClock([order.cancelUntil]);
  return (
    <>
      <OrderHeadline order={order} />
      <OrderFacts order={order} />
      {buyerMayCancel(order, now) && (
        <View className="gap-2">
          <CancelOrder order={order} cancel={() => endOrder(order.id, "cancel")} />
          <AppText size={14} tone="inkSoft">
            {t("orders.cancelHint", { until: dateTime(t, order.cancelUntil) })}
          </AppText>
        </View>
      )}
    </>
  );
}
