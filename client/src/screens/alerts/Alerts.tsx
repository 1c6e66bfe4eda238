import BellOff from "@material-design-icons/svg/filled/notifications_off.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FollowedCourses } from "../../components/alerts/FollowedCourses";
import { Inbox } from "../../components/alerts/Inbox";
import { KeywordAlerts } from "../../components/alerts/KeywordAlerts";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Notice } from "../../components/messages/Notice";
import { usePushPermission } from "../../hooks/usePushPermission";

export function Alerts(): ReactNode {
  const { t } = useTranslation();
  const { status, allow } = usePushPermission();
  return (
    <ScrollPage>
      {status && status !== "granted" && (
        <Notice
          icon={BellOff}
          text={t("alerts.permissionOff")}
          action={{ label: t("alerts.allow"), onPress: allow }}
        />
      )}
      <Inbox />
      <KeywordAlerts />
      <FollowedCourses />
    </ScrollPage>
  );
}
