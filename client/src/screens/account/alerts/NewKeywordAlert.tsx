import { KEYWORD_LENGTH } from "@local-courses/core/rules/accountLimits";
import { AUDIENCES } from "@local-courses/core/rules/courseTags";
import { keywordAlertInputSchema } from "@local-courses/core/schemas/alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { FormField } from "../../../components/forms/FormField";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { useInstitutions } from "../../../hooks/useCity";
import { useServerForm } from "../../../hooks/useServerForm";
import { addKeywordAlert } from "../../../services/alerts/keywordAlerts";

export function NewKeywordAlert(): ReactNode {
  const { t } = useTranslation();
  const institutions = useInstitutions();
  const { control, submit } = useServerForm({
    schema: keywordAlertInputSchema,
    defaults: { keyword: "", audience: null, institutionId: null },
    save: addKeywordAlert,
  });
  return (
    <ScrollPage footer={<Button label={t("common.save")} {...submit} />}>
      <FormField
        control={control}
        name="keyword"
        label={t("alerts.keyword")}
        hint={t("alerts.keywordHint", KEYWORD_LENGTH)}
        autoCapitalize="none"
      />
      <ChoiceField
        control={control}
        name="audience"
        label={t("alerts.audience")}
        choices={[
          { value: null, label: t("alerts.anyAudience") },
          ...AUDIENCES.map((value) => ({ value, label: t(`courses.audiences.${value}`) })),
        ]}
      />
      <ChoiceField
        control={control}
        name="institutionId"
        label={t("alerts.institution")}
        choices={[
          { value: null, label: t("alerts.anyInstitution") },
          ...institutions.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </ScrollPage>
  );
}
