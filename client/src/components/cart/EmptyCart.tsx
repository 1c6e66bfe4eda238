import CartIcon from "@material-design-icons/svg/filled/shopping_cart.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenMarket } from "../../hooks/useOpenMarket";
import { EmptyState } from "../messages/EmptyState";

export function EmptyCart(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={CartIcon} title={t("cart.empty")} action={useOpenMarket()} />;
}
