import { TEXT_SIZES } from "@local-courses/core/look/textSizes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePreferences, type TextSizeName } from "../../stores/preferences";
import { RadioGroup } from "./RadioGroup";

const NAMES = Object.keys(TEXT_SIZES) as TextSizeName[];

/** Sets the size of all text in the app, its own included. */
export function TextSizeChoice(): ReactNode {
  const { t } = useTranslation();
  return (
    <RadioGroup
      title={t("shell.textSize")}
      choices={NAMES.map((value) => ({ value, label: t(`shell.textSizes.${value}`) }))}
      value={usePreferences(({ textSize }) => textSize)}
      onChange={(textSize) => usePreferences.setState({ textSize })}
    />
  );
}
