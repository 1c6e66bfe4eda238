import Forum from "@material-design-icons/svg/filled/forum.svg";
import History from "@material-design-icons/svg/filled/history.svg";
import Hide from "@material-design-icons/svg/filled/visibility_off.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { MarketAdminRows } from "../../components/staffMarket/MarketAdminRows";
import type { ScreenProps } from "../../screenParams";

export function Admin({ navigation: { navigate } }: ScreenProps<"Admin">): ReactNode {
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
