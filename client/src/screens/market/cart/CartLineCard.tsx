import { lineProblem } from "@local-courses/core/rules/orderability";
import type { CartLine } from "@local-courses/core/schemas/cart";
import { won } from "@local-courses/core/wording/formats";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Card } from "../../../components/layout/Card";
import { AppText } from "../../../components/text/AppText";
import { Badge } from "../../../components/text/Badge";
import { setCartQty } from "../../../services/market/cart";
import { showProblem } from "../../../services/problemText";
import { useConnected } from "../../../stores/connection";
import { ProductImage } from "../ProductImage";
import { QuantityStepper } from "../QuantityStepper";

/** What stops the line from being ordered, in a few words. */
export function lineTrouble(
  t: TFunction,
  { product, qty }: CartLine,
  now: number,
): string | undefined {
  const problem = lineProblem(product, qty, now);
  if (problem !== "outOfStock") return problem && t("market.ended");
  return product.stock === 0 ? t("market.soldOut") : t("cart.onlyLeft", { stock: product.stock });
}

export function priceChange(t: TFunction, { product, addedPrice }: CartLine): string | undefined {
  if (product.price === addedPrice) return undefined;
  return t("cart.priceChanged", { from: won(t, addedPrice), to: won(t, product.price) });
}

export function CartLineCard({ line, now }: { line: CartLine; now: number }): ReactNode {
  const { t } = useTranslation();
  const connected = useConnected();
  const { product, qty } = line;
  const trouble = lineTrouble(t, line, now);
  const newPrice = priceChange(t, line);
  const setQty = (next: number): void => void setCartQty(product.id, next).catch(showProblem);
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-start gap-3">
        <ProductImage path={product.images[0]} className="w-16 rounded-sm" />
        <View className="flex-1 items-start gap-1">
          <AppText>{product.name}</AppText>
          <AppText size={18} bold>
            {won(t, product.price * qty)}
          </AppText>
          {trouble && <Badge kind="urgent" label={trouble} />}
          {newPrice && <Badge label={newPrice} />}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        <QuantityStepper
          kind="onCard"
          product={product}
          qty={qty}
          disabled={!connected || lineProblem(product, 1, now) !== undefined}
          onChange={setQty}
        />
        <Button
          kind="onCard"
          label={t("cart.remove")}
          aria-label={t("cart.removeNamed", { name: product.name })}
          disabled={!connected}
          onPress={() => setQty(0)}
        />
      </View>
    </Card>
  );
}
