import type { Order } from "@local-courses/core/schemas/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { won } from "../../translations/formats";
import { Card } from "../layout/Card";
import { AppText } from "../text/AppText";
import { OrderBadges } from "./OrderBadges";

/** Where the order and its money stand, in sentences. */
export function OrderHeadline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { status, failure, payment, test } = order;
  const refund = payment === "refundDue" || payment === "refunded";
  return (
    <Card aria-live="polite" className="gap-2 p-4">
      <OrderBadges order={order} />
      <AppText size={20} bold>
        {failure ? t(`orders.failures.${failure}`) : t(`orders.headlines.${status}`)}
      </AppText>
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
