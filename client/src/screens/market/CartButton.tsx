import CartIcon from "@material-design-icons/svg/filled/shopping_cart.svg";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../components/controls/Button";
import { cartQuery } from "../../services/market/cart";
import { signInFirst } from "../../services/signInFlow";
import { useCartStore } from "../../stores/cart";
import { useUser } from "../../stores/session";

export function CartButton(look: Pick<ButtonProps, "kind" | "className">): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  useQuery({ ...cartQuery, enabled: useUser() !== undefined });
  const total = useCartStore(({ lines }) => lines?.length);
  return (
    <Button
      icon={CartIcon}
      label={total ? t("cart.withCount", { total }) : t("cart.title")}
      onPress={() => signInFirst(() => navigate("Cart"))}
      {...look}
    />
  );
}
