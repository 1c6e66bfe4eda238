import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabPage } from "../../components/layout/TabPage";

export function Market(): ReactNode {
  const { t } = useTranslation();
  return <TabPage title={t("shell.tabs.Market")}>{null}</TabPage>;
}
