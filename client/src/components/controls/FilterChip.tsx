import Expand from "@material-design-icons/svg/filled/expand_more.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowGroup } from "../layout/RowGroup";
import { Sheet } from "../layout/Sheet";
import { Button } from "./Button";
import { Chip } from "./Chip";
import { ChoiceRow } from "./ChoiceRow";
import type { Choice } from "./RadioGroup";

interface Props<Value extends string> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value[];
  onChange(chosen: Value[]): void;
}

/** A chip that names what is chosen, and opens a sheet to choose any number of values. */
export function FilterChip<Value extends string>({
  title,
  choices,
  chosen,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const labels = choices.filter(({ value }) => chosen.includes(value)).map(({ label }) => label);
  const others = labels.length > 1 ? ` +${labels.length - 1}` : "";
  const toggle = (value: Value): void =>
    onChange(chosen.includes(value) ? chosen.filter((one) => one !== value) : [...chosen, value]);

  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="outlined"
        label={t("common.clear")}
        className="grow"
        onPress={() => onChange([])}
      />
      <Button label={t("common.done")} className="grow" onPress={close} />
    </View>
  );
  return (
    <>
      <Chip
        label={(labels[0] ?? title) + others}
        aria-label={labels.length > 0 ? `${title}: ${labels.join(", ")}` : title}
        aria-expanded={open}
        selected={labels.length > 0}
        endIcon={Expand}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={close} footer={actions}>
          <RowGroup>
            {choices.map(({ value, ...choice }) => (
              <ChoiceRow
                key={value}
                role="checkbox"
                checked={chosen.includes(value)}
                onPress={() => toggle(value)}
                {...choice}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
