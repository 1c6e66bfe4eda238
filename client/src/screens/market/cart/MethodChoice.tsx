import { FREE_SHIPPING_FROM, SHIPPING_FEE } from "@local-courses/core/rules/orderPrice";
import { joinFacts, won } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RadioGroup } from "../../../components/controls/RadioGroup";
import { useCartStore } from "../../../stores/cart";
import type { PricedCart } from "./useCart";

export function MethodChoice({ cart }: { cart: PricedCart }): ReactNode {
  const { t } = useTranslation();
  const { pickup } = cart.market;
  const names = cart.lines
    .filter(({ product }) => !product.pickupAllowed)
    .map(({ product }) => product.name)
    .join(", ");
  const delivery = {
    value: "delivery" as const,
    label: t("cart.methods.delivery"),
    detail: t("cart.feeRule", { fee: won(t, SHIPPING_FEE), from: won(t, FREE_SHIPPING_FROM) }),
  };
  const collection = pickup && {
    value: "pickup" as const,
    label: t("cart.methods.pickup"),
    detail: cart.pickupAllowed
      ? joinFacts(pickup.place, pickup.time)
      : t("cart.noPickup", { names }),
    disabled: !cart.pickupAllowed,
  };
  return (
    <RadioGroup
      title={t("cart.method")}
      choices={collection ? [delivery, collection] : [delivery]}
      value={cart.method}
      onChange={(method) => useCartStore.setState({ method })}
    />
  );
}
