import type { ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { ChoiceRow } from "../controls/ChoiceRow";

interface Props<Input extends FieldValues, Output> {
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
}: Props<Input, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoiceRow role="checkbox" checked={value} onPress={() => onChange(!value)} {...row} />;
}
