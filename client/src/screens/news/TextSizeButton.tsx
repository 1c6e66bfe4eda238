import FormatSize from "@material-design-icons/svg/filled/format_size.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { Sheet } from "../../components/layout/Sheet";
import { AppText } from "../../components/text/AppText";
import { useNewsSettings, type NewsTextSize } from "./newsReader";
import { TEXT_SIZES } from "./textSizes";

const STEPS = Object.keys(TEXT_SIZES) as NewsTextSize[];

export function TextSizeButton(): ReactNode {
  const { t } = useTranslation();
  const chosen = useNewsSettings(({ textSize }) => textSize);
  const [open, setOpen] = useState(false);
  const title = t("news.textSize");
  return (
    <>
      <Button kind="bare" iconOnly icon={FormatSize} label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <AppText size={TEXT_SIZES[chosen].summary}>{t("news.textSample")}</AppText>
          <ChipChoice
            hideTitle
            title={title}
            choices={STEPS.map((value) => ({ value, label: t(`news.textSizes.${value}`) }))}
            value={chosen}
            onChange={(textSize) => useNewsSettings.setState({ textSize })}
          />
        </Sheet>
      )}
    </>
  );
}
