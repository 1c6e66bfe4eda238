import { UNDER_WAY } from "@local-courses/core/rules/orderSteps";
import type { Order } from "@local-courses/core/schemas/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../../components/text/Badge";

export function OrderBadges({ order: { status, payment, test } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const kind = status === "failed" ? "urgent" : UNDER_WAY.includes(status) ? "open" : "plain";
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        kind={kind}
        label={t(`orders.statuses.${payment === "capturing" ? payment : status}`)}
      />
      {payment === "refundDue" && <Badge kind="urgent" label={t("orders.statuses.refundDue")} />}
      {payment === "refunded" && <Badge label={t("orders.refunded")} />}
      {test && <Badge kind="soon" label={t("orders.test")} />}
    </View>
  );
}
