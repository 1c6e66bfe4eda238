import Forum from "@material-design-icons/svg/filled/forum.svg";
import History from "@material-design-icons/svg/filled/history.svg";
import Packing from "@material-design-icons/svg/filled/inventory_2.svg";
import Receipt from "@material-design-icons/svg/filled/receipt_long.svg";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import Hide from "@material-design-icons/svg/filled/visibility_off.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";

const ROWS = [
  { screen: "AdminProducts", icon: Storefront, name: "products" },
  { screen: "AdminOrders", icon: Receipt, name: "orders" },
  { screen: "AdminPacking", icon: Packing, name: "packing" },
] as const;

function MarketAdminRows(): ReactNode {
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

export function Admin(): ReactNode {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <MarketAdminRows />
      <RowGroup title={t("admin.content")}>
        <Row
          icon={History}
          label={t("admin.scrapeLog")}
          detail={t("admin.scrapeLogDetail")}
          onPress={() => navigate("AdminScrapeLog")}
        />
        <Row
          icon={Hide}
          label={t("admin.news")}
          detail={t("admin.newsDetail")}
          onPress={() => navigate("AdminNews")}
        />
      </RowGroup>
      <RowGroup title={t("admin.residents")}>
        <Row
          icon={Forum}
          label={t("admin.answers")}
          detail={t("admin.answersDetail")}
          onPress={() => navigate("AdminFeedback")}
        />
      </RowGroup>
    </ScrollPage>
  );
}
