import Edit from "@material-design-icons/svg/filled/edit.svg";
import Forum from "@material-design-icons/svg/filled/forum.svg";
import History from "@material-design-icons/svg/filled/history.svg";
import Packing from "@material-design-icons/svg/filled/inventory_2.svg";
import Receipt from "@material-design-icons/svg/filled/receipt_long.svg";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import Hide from "@material-design-icons/svg/filled/visibility_off.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { Notice } from "../../components/messages/Notice";
import { overviewQuery } from "../../services/admin";
import { isPublic, queryClient } from "../../services/queryClient";
import { SourceRows } from "./SourceRows";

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
  const query = useQuery({ ...overviewQuery, subscribed: useIsFocused() });
  const { sources, missing = [], correctionsToReview: total } = query.data ?? {};
  const lastReads = sources?.map(({ lastFetchedAt, stale }) => `${lastFetchedAt} ${stale}`).join();
  // The lists, and the count of failures in More, follow what a read has changed.
  useEffect(() => {
    if (lastReads) void queryClient.invalidateQueries({ predicate: isPublic });
  }, [lastReads]);

  return (
    <ScrollPage>
      {missing.length > 0 && (
        <Notice
          icon={Warning}
          text={t("operator.missing")}
          detail={missing.map((part) => t(`operator.parts.${part}`)).join(", ")}
        />
      )}
      <Loaded query={query}>{(overview) => <SourceRows sources={overview.sources} />}</Loaded>
      <MarketAdminRows />
      <RowGroup title={t("admin.content")}>
        <Row
          icon={Edit}
          label={t("corrections.title")}
          detail={total ? t("corrections.toReview", { total }) : t("corrections.detail")}
          onPress={() => navigate("AdminCourses")}
        />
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
