import type { ReactNode } from "react";
import type { FieldError } from "react-hook-form";
import { fieldProblemText } from "../../services/problemText";
import { AppText } from "../text/AppText";

export function FieldMistake({ error }: { error: FieldError | undefined }): ReactNode {
  return (
    error && (
      <AppText role="alert" size={14} bold tone="accent">
        {fieldProblemText(error.message ?? "")}
      </AppText>
    )
  );
}
