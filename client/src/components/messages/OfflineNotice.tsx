import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useConnected } from "../../stores/connection";
import { Notice } from "./Notice";

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return !useConnected() && <Notice icon={CloudOff} text={t("common.offline")} />;
}
