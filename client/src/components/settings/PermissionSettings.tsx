import Bell from "@material-design-icons/svg/filled/notifications.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePushPermission } from "../../hooks/usePushPermission";
import { FactRow } from "../layout/FactRow";
import { Row } from "../layout/Row";
import { RowGroup } from "../layout/RowGroup";

export function PermissionSettings(): ReactNode {
  const { t } = useTranslation();
  const { status, allow } = usePushPermission();
  return (
    <RowGroup title={t("shell.alerts")}>
      <FactRow
        label={t("alerts.permission")}
        value={status ? t(`alerts.permissions.${status}`) : t("common.loading")}
      />
      {status && status !== "granted" && (
        <Row icon={Bell} label={t("alerts.allow")} onPress={allow} />
      )}
    </RowGroup>
  );
}
