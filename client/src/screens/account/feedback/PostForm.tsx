import { FEEDBACK_LENGTH } from "@local-courses/core/rules/accountLimits";
import {
  FEEDBACK_CATEGORIES,
  feedbackInputSchema,
  type Feedback,
} from "@local-courses/core/schemas/feedback";
import { type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { FormField } from "../../../components/forms/FormField";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { useServerForm } from "../../../hooks/useServerForm";
import { savePost } from "../../../services/feedback";
import { LoadedPost } from "./LoadedPost";

function PostForm({ post }: { post?: Feedback }): ReactNode {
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

export const WriteFeedback = (): ReactNode => <PostForm />;

export function EditFeedback({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <LoadedPost id={route.params.id}>{(post) => <PostForm post={post} />}</LoadedPost>;
}
