import type { ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { View } from "react-native";
import { FieldMistake } from "../../components/forms/FormField";
import { AppText } from "../../components/text/AppText";
import { DatePicker, type DatePickerProps } from "./DatePicker";

interface Props<Input extends FieldValues, Output> extends Pick<DatePickerProps, "label" | "mode"> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A day or a time of a `useServerForm`, chosen in the platform's picker. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  ...picker
}: Props<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View className="gap-1">
      <AppText bold>{picker.label}</AppText>
      <DatePicker value={field.value} onChange={field.onChange} {...picker} />
      <FieldMistake error={fieldState.error} />
    </View>
  );
}
