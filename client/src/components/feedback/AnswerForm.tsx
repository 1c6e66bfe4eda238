import {
  FEEDBACK_STATUSES,
  feedbackAnswerSchema,
  type Feedback,
} from "@local-courses/core/schemas/feedback";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServerForm } from "../../hooks/useServerForm";
import { answerPost } from "../../services/feedback";
import { Button } from "../controls/Button";
import { ChoiceField } from "../forms/ChoiceField";
import { FormField } from "../forms/FormField";
import { ScrollPage } from "../layout/ScrollPage";
import { PostCard } from "./PostCard";

export function AnswerForm({ post }: { post: Feedback }): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useServerForm({
    schema: feedbackAnswerSchema,
    defaults: { status: post.status, reply: post.reply ?? "" },
    save: (answer) => answerPost(post.id, answer),
  });
  return (
    <ScrollPage footer={<Button label={t("common.save")} {...submit} />}>
      <PostCard post={{ ...post, reply: null }} />
      <ChoiceField
        control={control}
        name="status"
        label={t("feedback.status")}
        choices={FEEDBACK_STATUSES.map((value) => ({
          value,
          label: t(`feedback.statuses.${value}`),
        }))}
      />
      <FormField control={control} name="reply" label={t("feedback.reply")} multiline />
    </ScrollPage>
  );
}
