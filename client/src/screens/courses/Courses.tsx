import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabPage } from "../../components/layout/TabPage";

export function Courses(): ReactNode {
  const { t } = useTranslation();
  return <TabPage title={t("shell.tabs.Courses")}>{null}</TabPage>;
}
