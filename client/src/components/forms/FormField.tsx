import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldError,
  type FieldValues,
  type Path,
} from "react-hook-form";
import { View } from "react-native";
import { fieldProblemText } from "../../services/problemText";
import { AppText } from "../text/AppText";
import { InputBox, type InputBoxProps } from "./InputBox";

export function FieldMistake({ error }: { error: FieldError | undefined }): ReactNode {
  return (
    error && (
      <AppText role="alert" size={14} bold tone="accent">
        {fieldProblemText(error.message ?? "")}
      </AppText>
    )
  );
}

interface Props<Input extends FieldValues, Output> extends InputBoxProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

/** A labelled text input of a `useServerForm`, with its mistake beneath it. It sits on the canvas. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...input
}: Props<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View className="gap-1">
      <AppText bold>{label}</AppText>
      <InputBox
        ref={ref}
        aria-label={label}
        value={String(value ?? "")}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
      <FieldMistake error={error} />
      {hint && (
        <AppText size={14} tone="inkSoft">
          {hint}
        </AppText>
      )}
    </View>
  );
}
