import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../../components/layout/FactRow";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { AppText } from "../../../components/text/AppText";
import libraries from "./licences.json";

export function Licences(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <AppText>{t("shell.licencesBody")}</AppText>
      <RowGroup>
        {libraries.map(({ name, installedVersion, licenseType }) => (
          <FactRow key={name} label={`${name} ${installedVersion}`} value={licenseType} />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}
