import type { OrderPrice } from "@local-courses/core/rules/orderPrice";
import { won } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../../components/layout/FactRow";
import { RowGroup } from "../../../components/layout/RowGroup";

interface Props {
  price: OrderPrice;
  /** Listed above the sums, where the screen does not show them elsewhere. */
  items?: { productId: string; name: string; price: number; qty: number; note?: string }[];
}

export function PriceSummary({ price, items }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("cart.amount")}>
      {items?.map(({ productId, name, qty, price: each, note }) => (
        <FactRow
          key={productId}
          label={`${name} × ${qty}`}
          value={won(t, each * qty)}
          note={note}
        />
      ))}
      <FactRow label={t("cart.subtotal")} value={won(t, price.subtotal)} />
      <FactRow label={t("cart.fee")} value={won(t, price.shippingFee)} />
      <FactRow label={t("cart.total")} value={won(t, price.total)} />
    </RowGroup>
  );
}
