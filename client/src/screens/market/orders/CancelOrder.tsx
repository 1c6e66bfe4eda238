import type { Order } from "@local-courses/core/schemas/order";
import { won } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { useWrite } from "../../../hooks/useWrite";

export function CancelOrder({
  order,
  cancel,
}: {
  order: Order;
  cancel(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const question = {
    title: t("orders.cancelQuestion"),
    body: t("orders.cancelBody", { amount: won(t, order.total) }),
    action: t("orders.cancelAndRefund"),
    refusal: t("orders.keep"),
  };
  return <Button kind="outlined" label={t("orders.cancel")} {...useWrite(cancel, question)} />;
}
