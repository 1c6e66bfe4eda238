import Alarm from "@material-design-icons/svg/filled/alarm.svg";
import Bell from "@material-design-icons/svg/filled/notifications.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "../../../components/controls/ChoiceRow";
import { FactRow } from "../../../components/layout/FactRow";
import { Row } from "../../../components/layout/Row";
import { RowGroup } from "../../../components/layout/RowGroup";
import { hasExactAlarmSetting, openExactAlarmSetting } from "../../../services/alerts/exactAlarms";
import { notifier } from "../../../services/alerts/notifier";
import { useAlertSettings } from "../../../stores/alertSettings";
import { usePushPermission } from "../alerts/usePushPermission";

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const { status, allow } = usePushPermission();
  const { earlyReminder } = useAlertSettings();
  return (
    <RowGroup title={t("shell.alerts")}>
      <FactRow
        label={t("alerts.permission")}
        value={status ? t(`alerts.permissions.${status}`) : t("common.loading")}
      />
      {status && status !== "granted" && (
        <Row icon={Bell} label={t("alerts.allow")} onPress={allow} />
      )}
      {hasExactAlarmSetting() && (
        <Row
          icon={Alarm}
          label={t("alerts.exactAlarms")}
          detail={t("alerts.exactDetail")}
          onPress={openExactAlarmSetting}
        />
      )}
      {notifier.schedule && (
        <ChoiceRow
          role="checkbox"
          label={t("alerts.earlyReminder")}
          checked={earlyReminder}
          onPress={() => useAlertSettings.setState({ earlyReminder: !earlyReminder })}
        />
      )}
    </RowGroup>
  );
}
