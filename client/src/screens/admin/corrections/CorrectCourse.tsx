import type { CourseValues, StaffCourse } from "@local-courses/core/schemas/correction";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import Undo from "@material-design-icons/svg/filled/undo.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { CheckField } from "../../../components/forms/ChoiceField";
import { FormField } from "../../../components/forms/FormField";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Loaded } from "../../../components/messages/Loaded";
import { Notice } from "../../../components/messages/Notice";
import { useFirstLoaded } from "../../../hooks/useFirstLoaded";
import { useServerForm } from "../../../hooks/useServerForm";
import { correctCourse, fetchStaffCourse } from "../../../services/admin";
import { openInBrowser } from "../../../services/browser";
import { draftSchemaFor, isSame } from "./correctionDraft";
import { PeriodFields } from "./PeriodFields";
import { periodsText } from "./periodsText";

function CorrectionForm({ course }: { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const { id, source, corrected, hidden, changedAtSource } = course;
  const { form, control, submit } = useServerForm({
    schema: draftSchemaFor(source),
    defaults: { ...source, ...corrected, hidden },
    save: (correction) => correctCourse(id, correction),
  });
  const draft = useWatch({ control });

  /** Under a value that differs from the source's: that one, and the way back to it. */
  function sourceValue(name: keyof CourseValues, text: string): ReactNode {
    if (isSame(draft[name], source[name])) return null;
    const flagged = changedAtSource.includes(name);
    return (
      <Notice
        icon={flagged ? Warning : Undo}
        text={t(flagged ? "corrections.changed" : "corrections.sourceSays")}
        detail={text}
        action={{
          label: t("corrections.useSource"),
          onPress: () => form.setValue(name, source[name], { shouldDirty: true }),
        }}
      />
    );
  }

  return (
    <ScrollPage footer={<Button label={t("common.save")} {...submit} />}>
      <Button
        kind="outlined"
        role="link"
        endIcon={OpenInNew}
        label={t("corrections.openSource")}
        onPress={() => openInBrowser(source.applyUrl)}
      />
      <FormField control={control} name="title" label={t("corrections.courseTitle")} />
      {sourceValue("title", source.title)}
      <FormField
        control={control}
        name="applyUrl"
        label={t("corrections.applyUrl")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {sourceValue("applyUrl", source.applyUrl)}
      <PeriodFields control={control} />
      {sourceValue("periods", periodsText(t, source.periods))}
      <RowGroup>
        <CheckField
          control={control}
          name="hidden"
          label={t("corrections.hide")}
          detail={t("corrections.hideDetail")}
        />
      </RowGroup>
    </ScrollPage>
  );
}

export function CorrectCourse({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const query = useQuery({
    queryKey: ["staffCourse", id],
    queryFn: () => fetchStaffCourse(id),
    gcTime: 0,
  });
  return (
    <Loaded query={useFirstLoaded(query)}>{(course) => <CorrectionForm course={course} />}</Loaded>
  );
}
