import { consentSchema, type Consent, type Credentials } from "@local-courses/core/schemas/user";
import type { ReactNode } from "react";
import { useFormState, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OperatorLinks } from "../../../components/controls/OperatorLinks";
import { CheckField } from "../../../components/forms/ChoiceField";
import { FieldMistake } from "../../../components/forms/FormField";
import { RowGroup } from "../../../components/layout/RowGroup";

export type CredentialsDraft = Credentials & { consent?: Consent };

const ITEMS = consentSchema.keyof().options;
export const NO_CONSENT: Consent = { atLeast14: false, terms: false, privacy: false };

export function ConsentFields({ control }: { control: Control<CredentialsDraft> }): ReactNode {
  const { t } = useTranslation();
  const mistakes = useFormState({ control }).errors.consent;
  return (
    <View className="gap-1">
      <RowGroup>
        {ITEMS.map((item) => (
          <CheckField
            key={item}
            control={control}
            name={`consent.${item}`}
            label={t(`operator.consent.${item}`)}
            detail={item === "privacy" ? t("operator.privacySummary") : undefined}
          />
        ))}
      </RowGroup>
      <FieldMistake error={ITEMS.map((item) => mistakes?.[item]).find(Boolean)} />
      <OperatorLinks pages={["terms", "privacyNotice"]} />
    </View>
  );
}
