import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RadioGroup } from "../../../components/controls/RadioGroup";
import { TextSizeChoice } from "../../../components/controls/TextSizeChoice";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { usePreferences } from "../../../stores/preferences";
import { AccountSettings } from "./AccountSettings";
import { AlertSettings } from "./AlertSettings";

const THEMES = ["system", "light", "dark"] as const;
const LANGUAGES = ["system", "ko", "en"] as const;

function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <>
      <TextSizeChoice />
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

export function Settings(): ReactNode {
  return (
    <ScrollPage>
      <AccountSettings />
      <AlertSettings />
      <DisplaySettings />
    </ScrollPage>
  );
}
