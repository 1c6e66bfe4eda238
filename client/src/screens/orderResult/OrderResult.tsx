import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { BuyerOrder } from "../../components/orders/BuyerOrder";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import type { ScreenProps } from "../../screenParams";
import { orderQuery, refreshAfterOrderChange } from "../../services/market/orders";

export function OrderResult({ route, navigation }: ScreenProps<"OrderResult">): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useQuery(orderQuery(id));
  const { refreshing, onRefresh } = usePullToRefresh(query.refetch);
  const { status, failure } = query.data ?? {};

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
    // The card may have been charged, so paying is offered only after a read that says otherwise.
    return query.isFetchedAfterMount && !query.isError ? (
      <Button label={t("orders.payAgain")} onPress={() => navigation.replace("Payment", { id })} />
    ) : (
      <Button label={t("orders.checkAgain")} busy={refreshing} onPress={onRefresh} />
    );
  }

  return (
    <Loaded query={query}>
      {(order) => (
        <ScrollPage footer={wayOn()}>
          <BuyerOrder order={order} />
        </ScrollPage>
      )}
    </Loaded>
  );
}
