import { RECIPIENT_LENGTH } from "@local-courses/core/rules/marketLimits";
import type { Contact } from "@local-courses/core/schemas/address";
import type { ReactNode } from "react";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/forms/FormField";

export function ContactFields<Input extends Contact, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name={"recipient" as Path<Input>}
        label={t("addresses.recipient")}
        autoComplete="name"
        maxLength={RECIPIENT_LENGTH.max}
      />
      <FormField
        control={control}
        name={"phone" as Path<Input>}
        label={t("addresses.phone")}
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
