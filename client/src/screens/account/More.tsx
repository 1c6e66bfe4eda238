import AdminIcon from "@material-design-icons/svg/filled/admin_panel_settings.svg";
import Description from "@material-design-icons/svg/filled/description.svg";
import Forum from "@material-design-icons/svg/filled/forum.svg";
import Info from "@material-design-icons/svg/filled/info.svg";
import Bell from "@material-design-icons/svg/filled/notifications.svg";
import Place from "@material-design-icons/svg/filled/place.svg";
import Receipt from "@material-design-icons/svg/filled/receipt_long.svg";
import Gear from "@material-design-icons/svg/filled/settings.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { TabPage } from "../../components/layout/TabPage";
import { AppText } from "../../components/text/AppText";
import { useCity } from "../../hooks/useCity";
import { APP_VERSION } from "../../services/appVersion";
import { askToSignIn, signInFirst } from "../../services/signInFlow";
import { useUser } from "../../stores/session";
import { useMarketRows } from "../market/useMarketInUse";

function AdminRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const total = useCity()?.sources.filter(({ stale }) => stale).length;
  return (
    <Row
      icon={AdminIcon}
      label={t("shell.admin")}
      detail={total ? t("sources.failing", { total }) : undefined}
      onPress={() => navigate("Admin")}
    />
  );
}

export function More(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const marketRows = useMarketRows();
  const openOwn = (screen: "Alerts" | "Orders" | "Addresses" | "Feedback") => () =>
    signInFirst(() => navigate(screen));

  return (
    <TabPage
      title={t("shell.tabs.More")}
      actions={
        !user && <Button kind="bare" label={t("common.signIn")} onPress={() => askToSignIn()} />
      }
    >
      <ScrollPage>
        {user?.role === "staff" && (
          <RowGroup title={t("shell.staff")}>
            <AdminRow />
          </RowGroup>
        )}
        <RowGroup title={t("shell.myActivity")}>
          <Row icon={Bell} label={t("shell.alerts")} onPress={openOwn("Alerts")} />
          {marketRows.orders && (
            <Row icon={Receipt} label={t("shell.orders")} onPress={openOwn("Orders")} />
          )}
          {marketRows.addresses && (
            <Row icon={Place} label={t("shell.addresses")} onPress={openOwn("Addresses")} />
          )}
        </RowGroup>
        <RowGroup title={t("shell.together")}>
          <Row icon={Forum} label={t("shell.feedback")} onPress={openOwn("Feedback")} />
        </RowGroup>
        <RowGroup title={t("shell.app")}>
          <Row icon={Gear} label={t("shell.settings")} onPress={() => navigate("Settings")} />
          <Row icon={Info} label={t("shell.about")} onPress={() => navigate("About")} />
          <Row
            icon={Description}
            label={t("shell.licences")}
            onPress={() => navigate("Licences")}
          />
        </RowGroup>
        <AppText size={14} tone="inkSoft" className="text-center">
          {t("shell.version", { version: APP_VERSION })}
        </AppText>
      </ScrollPage>
    </TabPage>
  );
}
