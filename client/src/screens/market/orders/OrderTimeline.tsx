import { stepsAhead, type OrderStatus } from "@local-courses/core/rules/orderSteps";
import type { Order } from "@local-courses/core/schemas/order";
import { dateTime } from "@local-courses/core/wording/formats";
import Stopped from "@material-design-icons/svg/filled/cancel.svg";
import Reached from "@material-design-icons/svg/filled/check_circle.svg";
import Ahead from "@material-design-icons/svg/filled/radio_button_unchecked.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowGroup } from "../../../components/layout/RowGroup";
import { AppText } from "../../../components/text/AppText";
import { Icon } from "../../../components/text/Icon";

function Step({ status, at }: { status: OrderStatus; at?: string }): ReactNode {
  const { t } = useTranslation();
  const tone = at ? "ink" : "inkSoft";
  const stopped = status === "failed" || status === "cancelled";
  return (
    <View accessible role="listitem" className="flex-row items-center gap-3 px-4 py-3">
      <Icon glyph={stopped ? Stopped : at ? Reached : Ahead} size={22} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText bold={Boolean(at)} tone={tone}>
          {status === "pending" ? t("orders.placed") : t(`orders.statuses.${status}`)}
        </AppText>
        <AppText size={14} tone="inkSoft">
          {at ? dateTime(t, at) : t("orders.toCome")}
        </AppText>
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const steps = [...order.timeline, ...stepsAhead(order).map((status) => ({ status }))];
  return (
    <RowGroup title={t("orders.progress")} role="list">
      {steps.map((step) => (
        <Step key={step.status} {...step} />
      ))}
    </RowGroup>
  );
}
