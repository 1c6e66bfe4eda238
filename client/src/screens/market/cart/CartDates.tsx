import { dateTime, shortDate } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../../components/layout/FactRow";
import { RowGroup } from "../../../components/layout/RowGroup";
import type { PricedCart } from "./useCart";

export function CartDates({ cart }: { cart: PricedCart }): ReactNode {
  const { t } = useTranslation();
  const mixed = cart.lines.some(({ product }) => product.deliveryDate !== cart.deliveryDate);
  return (
    <RowGroup>
      <FactRow
        label={t(`cart.dateOf.${cart.method}`)}
        value={shortDate(t, cart.deliveryDate)}
        note={mixed ? t("cart.together") : undefined}
      />
      <FactRow label={t("cart.cancelUntil")} value={dateTime(t, cart.cancelUntil)} />
    </RowGroup>
  );
}
