import Packing from "@material-design-icons/svg/filled/inventory_2.svg";
import Receipt from "@material-design-icons/svg/filled/receipt_long.svg";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../layout/Row";
import { RowGroup } from "../layout/RowGroup";

const ROWS = [
  { screen: "AdminProducts", icon: Storefront, name: "products" },
  { screen: "AdminOrders", icon: Receipt, name: "orders" },
  { screen: "AdminPacking", icon: Packing, name: "packing" },
] as const;

export function MarketAdminRows(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <RowGroup title={t("shell.tabs.Market")}>
      {ROWS.map(({ screen, icon, name }) => (
        <Row
          key={screen}
          icon={icon}
          label={t(`shop.${name}`)}
          detail={t(`shop.${name}Detail`)}
          onPress={() => navigate(screen)}
        />
      ))}
    </RowGroup>
  );
}
