import { nextSteps, type OrderStatus } from "@local-courses/core/rules/orderSteps";
import type { Order } from "@local-courses/core/schemas/order";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import { type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Card } from "../../components/layout/Card";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { Notice } from "../../components/messages/Notice";
import { useKeptFresh } from "../../hooks/useKeptFresh";
import { useWrite } from "../../hooks/useWrite";
import { staffOrderQuery, stepOrder } from "../../services/market/staffMarket";
import { CancelOrder } from "../market/orders/CancelOrder";
import { OrderBadges } from "../market/orders/OrderBadges";
import { OrderFacts } from "../market/orders/OrderFacts";

/** Asks first, because a step cannot be undone and a double tap would take two. */
function StepButton({ id, status }: { id: string; status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  const title = t("shop.markAs", { status: t(`orders.statuses.${status}`) });
  const question = { title, body: t("shop.stepBody"), action: t("shop.confirmStep") };
  return <Button label={title} {...useWrite(() => stepOrder(id, status), question)} />;
}

function StaffOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const steps = nextSteps(order);
  const next = steps.find((status) => status !== "cancelled");
  return (
    <ScrollPage footer={next && <StepButton id={order.id} status={next} />}>
      <Card className="p-3">
        <OrderBadges order={order} />
      </Card>
      {order.payment === "refundDue" && (
        <Notice icon={Warning} text={t("shop.refundFailed", { tries: order.refundFailures })} />
      )}
      <OrderFacts order={order} />
      {steps.includes("cancelled") && (
        <CancelOrder order={order} cancel={() => stepOrder(order.id, "cancelled")} />
      )}
    </ScrollPage>
  );
}

export function AdminOrder({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useQuery({ ...staffOrderQuery(route.params.id), ...useKeptFresh() });
  return <Loaded query={query}>{(order) => <StaffOrder order={order} />}</Loaded>;
}
