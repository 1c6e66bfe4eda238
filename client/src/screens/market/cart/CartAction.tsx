import Warning from "@material-design-icons/svg/filled/warning.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, type ButtonProps } from "../../../components/controls/Button";
import { Notice } from "../../../components/messages/Notice";
import { useConnected } from "../../../stores/connection";
import { lineTrouble } from "./CartLineCard";
import type { PricedCart } from "./useCart";

interface Props extends ButtonProps {
  cart: PricedCart;
  /** The screen's own reason why the button cannot be pressed. */
  obstacle?: string;
}

/** The button that takes a cart onward, or the reason why it cannot. */
export function CartAction({ cart, obstacle, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const connected = useConnected();

  function reason(): string | undefined {
    if (!connected) return t("market.offline");
    const [line] = cart.blocking;
    if (!line) return obstacle;
    return t("cart.blocked", { name: line.product.name, trouble: lineTrouble(t, line, cart.now) });
  }

  const text = reason();
  return (
    <View className="gap-2">
      {text && <Notice icon={Warning} text={text} />}
      <Button {...button} disabled={text !== undefined} />
    </View>
  );
}
