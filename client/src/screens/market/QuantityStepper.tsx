import { MAX_QTY } from "@local-courses/core/rules/marketLimits";
import type { Product } from "@local-courses/core/schemas/product";
import Plus from "@material-design-icons/svg/filled/add.svg";
import Minus from "@material-design-icons/svg/filled/remove.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, type ButtonProps } from "../../components/controls/Button";
import { AppText } from "../../components/text/AppText";

interface Props extends Pick<ButtonProps, "kind" | "disabled"> {
  product: Product;
  qty: number;
  onChange(qty: number): void;
}

export function QuantityStepper({ product, qty, onChange, kind, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, stock } = product;
  const most = Math.min(stock, MAX_QTY);
  return (
    <View className="flex-row items-center">
      <Button
        kind={kind}
        iconOnly
        icon={Minus}
        label={t("market.fewer", { name })}
        disabled={disabled || qty <= 1}
        // One tap mends a line that asks for more than is left.
        onPress={() => onChange(Math.min(qty - 1, most))}
      />
      <AppText size={18} bold aria-live="polite" className="min-w-10 px-1 text-center">
        {qty}
      </AppText>
      <Button
        kind={kind}
        iconOnly
        icon={Plus}
        label={t("market.more", { name })}
        disabled={disabled || qty >= most}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}
