import { buyerMayCancel } from "@local-courses/core/rules/orderSteps";
import type { Order } from "@local-courses/core/schemas/order";
import { dateTime, won } from "@local-courses/core/wording/formats";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Card } from "../../../components/layout/Card";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Loaded } from "../../../components/messages/Loaded";
import { AppText } from "../../../components/text/AppText";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { endOrder, orderQuery, refreshAfterOrderChange } from "../../../services/market/orders";
import { useSaleClock } from "../useSaleClock";
import { CancelOrder } from "./CancelOrder";
import { OrderBadges } from "./OrderBadges";
import { OrderFacts } from "./OrderFacts";

interface Props {
  order: Order;
  /** Its card may have been charged, and no read says otherwise. */
  unknown: boolean;
}

/** Where the order and its money stand, in sentences. */
function OrderHeadline({ order, unknown }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, failure, payment, test } = order;
  const refund = payment === "refundDue" || payment === "refunded";
  const uncharged = failure && (payment === "none" || payment === "declined");
  const headline = failure ? t(`orders.failures.${failure}`) : t(`orders.headlines.${status}`);
  return (
    <Card aria-live="polite" className="gap-2 p-4">
      <OrderBadges order={order} />
      <AppText size={20} bold>
        {unknown ? t("orders.unknown") : headline}
      </AppText>
      {unknown && <AppText>{t("orders.unknownBody")}</AppText>}
      {uncharged && <AppText>{t("orders.uncharged")}</AppText>}
      {refund && (
        <AppText>{t(`orders.refunds.${payment}`, { amount: won(t, order.total) })}</AppText>
      )}
      {test && (
        <AppText size={14} tone="inkSoft">
          {t("orders.testNotice")}
        </AppText>
      )}
    </Card>
  );
}

function BuyerOrder({ order, unknown }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useSaleClock([order.cancelUntil]);
  return (
    <>
      <OrderHeadline order={order} unknown={unknown} />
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

export function OrderResult({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation<StackNavigationProp<ReactNavigation.RootParamList>>();
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useQuery(orderQuery(id));
  const { refreshing, onRefresh } = usePullToRefresh(query.refetch);
  const { status, failure, resultUnknown } = query.data ?? {};
  const unknown =
    status === "pending" && (resultUnknown || query.isError || !query.isFetchedAfterMount);

  useEffect(() => {
    if (status) refreshAfterOrderChange();
  }, [status]);

  function wayOn(): ReactNode {
    if (status === "failed") {
      const cartIsAtFault = ["saleEnded", "outOfStock", "priceChanged"].includes(failure!);
      const [label, screen] = cartIsAtFault
        ? ([t("cart.view"), "Cart"] as const)
        : ([t("common.retry"), "Checkout"] as const);
      return <Button label={label} onPress={() => navigation.popTo(screen)} />;
    }
    if (status !== "pending") return undefined;
    return unknown ? (
      <Button label={t("orders.checkAgain")} busy={refreshing} onPress={onRefresh} />
    ) : (
      <Button label={t("orders.payAgain")} onPress={() => navigation.replace("Payment", { id })} />
    );
  }

  return (
    <Loaded query={query}>
      {(order) => (
        <ScrollPage footer={wayOn()}>
          <BuyerOrder order={order} unknown={unknown} />
        </ScrollPage>
      )}
    </Loaded>
  );
}
