import Bell from "@material-design-icons/svg/filled/notifications.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RadioGroup } from "../../../components/controls/RadioGroup";
import { FactRow } from "../../../components/layout/FactRow";
import { Row } from "../../../components/layout/Row";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { usePreferences } from "../../../stores/preferences";
import { usePushPermission } from "../alerts/usePushPermission";
import { AccountSettings } from "./AccountSettings";

const THEMES = ["system", "light", "dark"] as const;
const LANGUAGES = ["system", "ko", "en"] as const;

function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <>
      <RadioGroup
        title={t("shell.theme")}
        choices={THEMES.map((value) => ({ value, label: t(`shell.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
      <RadioGroup
        title={t("shell.language")}
        choices={LANGUAGES.map((value) => ({ value, label: t(`shell.languages.${value}`) }))}
        value={preferences.language}
        onChange={(language) => usePreferences.setState({ language })}
      />
    </>
  );
}

function PermissionSettings(): ReactNode {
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

export function Settings(): ReactNode {
  return (
    <ScrollPage>
      <AccountSettings />
      <PermissionSettings />
      <DisplaySettings />
    </ScrollPage>
  );
}
