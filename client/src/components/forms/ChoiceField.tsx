import type { ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { ChipChoice } from "../controls/ChipChoice";
import { ChoiceRow } from "../controls/ChoiceRow";

interface ChoiceFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  choices: { value: string | null; label: string }[];
}

/** A choice of a `useServerForm`. It starts with a valid value, so it has no mistake to show. */
export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  choices,
}: ChoiceFieldProps<Input, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ChipChoice title={label} choices={choices} value={value} onChange={onChange} />;
}

interface CheckFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  detail?: string;
}

/** A yes-or-no input of a `useServerForm`, as a row of a `RowGroup`. */
export function CheckField<Input extends FieldValues, Output>({
  control,
  name,
  ...row
}: CheckFieldProps<Input, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoiceRow role="checkbox" checked={value} onPress={() => onChange(!value)} {...row} />;
}
