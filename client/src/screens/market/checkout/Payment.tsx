import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { PaymentPage } from "@local-courses/core/schemas/order";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import { useQuery } from "@tanstack/react-query";
import { t } from "i18next";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { Loading } from "../../../components/messages/Loaded";
import { endOrder, orderQuery, startPayment } from "../../../services/market/orders";
import { navigationRef } from "../../../services/navigation";
import { problemText } from "../../../services/problemText";
import { showToast } from "../../../services/toast";
import { PaymentFrame } from "./PaymentFrame";

export const PAGE_TIMEOUT = 20 * SECOND;

/** Runs an order's payment page. However it ends, the order as the server has it is shown next. */
export function Payment({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const navigation = useNavigation<StackNavigationProp<ReactNavigation.RootParamList>>();
  const [page, setPage] = useState<PaymentPage>();
  const [shown, setShown] = useState(false);
  const ended = useRef(false);
  const { data: order, refetch } = useQuery(orderQuery(id));

  const end = useCallback(
    async (trouble?: string) => {
      if (ended.current) return;
      ended.current = true;
      if (trouble) showToast(trouble);
      const { data } = await refetch();
      if (data?.status !== "paid") return navigation.replace("OrderResult", { id });
      // The cart and checkout beneath are finished with.
      navigation.popToTop();
      navigationRef.navigate("OrderResult", { id });
    },
    [id, navigation, refetch],
  );

  useEffect(() => {
    startPayment(id).then(setPage, (error: unknown) => end(problemText(error)));
  }, [id, end]);

  useEffect(() => {
    if (order && order.status !== "pending") void end();
  }, [order, end]);

  useEffect(() => {
    if (!page || shown) return;
    const timer = setTimeout(() => end(t("checkout.pageFailed")), PAGE_TIMEOUT);
    return () => clearTimeout(timer);
  }, [page, shown, end]);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", async () => {
        if (ended.current) return;
        ended.current = true;
        const left = await endOrder(id, "abandon").catch(() => undefined);
        if (left?.status === "failed") showToast(t("checkout.left"));
        else navigationRef.navigate("OrderResult", { id });
      }),
    [id, navigation],
  );

  if (!page) return <Loading />;
  return (
    <PaymentFrame
      page={page}
      onShown={() => setShown(true)}
      onReturn={() => end()}
      onFailure={() => end(t("checkout.pageFailed"))}
    />
  );
}
