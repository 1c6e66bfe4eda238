import CartIcon from "@material-design-icons/svg/filled/shopping_cart.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/messages/EmptyState";

/** The props of a button that closes every screen above the Market tab. */
export function useOpenMarket(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return {
    label: t("market.browse"),
    onPress: () => navigate("Tabs", { screen: "Market" }, { pop: true }),
  };
}

export function EmptyCart(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={CartIcon} title={t("cart.empty")} action={useOpenMarket()} />;
}
