import FormatSize from "@material-design-icons/svg/filled/format_size.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { TextSizeChoice } from "../../components/controls/TextSizeChoice";
import { Sheet } from "../../components/layout/Sheet";

export function TextSizeButton(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t("shell.textSize");
  return (
    <>
      <Button kind="bare" iconOnly icon={FormatSize} label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <TextSizeChoice />
        </Sheet>
      )}
    </>
  );
}
