import { FEEDBACK_LENGTH } from "@local-courses/core/rules/accountLimits";
import {
  FEEDBACK_CATEGORIES,
  feedbackInputSchema,
  type Feedback,
} from "@local-courses/core/schemas/feedback";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServerForm } from "../../hooks/useServerForm";
import { savePost } from "../../services/feedback";
import { Button } from "../controls/Button";
import { ChoiceField } from "../forms/ChoiceField";
import { FormField } from "../forms/FormField";
import { ScrollPage } from "../layout/ScrollPage";

export function PostForm({ post }: { post?: Feedback }): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useServerForm({
    schema: feedbackInputSchema,
    defaults: { category: post?.category ?? "bug", body: post?.body ?? "" },
    save: (input) => savePost(input, post?.id),
  });
  return (
    <ScrollPage footer={<Button label={t(post ? "common.save" : "feedback.post")} {...submit} />}>
      <ChoiceField
        control={control}
        name="category"
        label={t("feedback.category")}
        choices={FEEDBACK_CATEGORIES.map((value) => ({
          value,
          label: t(`feedback.categories.${value}`),
        }))}
      />
      <FormField
        control={control}
        name="body"
        label={t("feedback.body")}
        hint={t("feedback.bodyHint", FEEDBACK_LENGTH)}
        multiline
      />
    </ScrollPage>
  );
}
