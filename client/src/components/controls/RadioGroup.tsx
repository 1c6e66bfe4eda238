import type { ReactNode } from "react";
import { RowGroup } from "../layout/RowGroup";
import { ChoiceRow } from "./ChoiceRow";

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
}

interface Props<Value extends string> {
  title: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function RadioGroup<Value extends string>({
  title,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <RowGroup title={title} role="radiogroup">
      {choices.map(({ value: own, ...choice }) => (
        <ChoiceRow
          key={own}
          role="radio"
          checked={own === value}
          onPress={() => onChange(own)}
          {...choice}
        />
      ))}
    </RowGroup>
  );
}
