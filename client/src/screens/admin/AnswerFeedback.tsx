import {
  FEEDBACK_STATUSES,
  feedbackAnswerSchema,
  type Feedback,
} from "@local-courses/core/schemas/feedback";
import { type StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { FormField } from "../../components/forms/FormField";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { useServerForm } from "../../hooks/useServerForm";
import { problemOf } from "../../services/api";
import { answerPost, fetchPost } from "../../services/feedback";
import { LoadedPost } from "../account/feedback/LoadedPost";
import { PostCard } from "../account/feedback/PostCard";

function AnswerForm({ opened }: { opened: Feedback }): ReactNode {
  const { t } = useTranslation();
  const [post, setPost] = useState(opened);
  const { control, submit } = useServerForm({
    schema: feedbackAnswerSchema,
    defaults: { status: post.status, reply: post.reply ?? "" },
    save: (answer) =>
      answerPost(post.id, { ...answer, bodySeen: post.body }).catch(async (error) => {
        if (problemOf(error).code === "postChanged") setPost(await fetchPost(post.id));
        throw error;
      }),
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

export function AnswerFeedback({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <LoadedPost id={route.params.id}>{(post) => <AnswerForm opened={post} />}</LoadedPost>;
}
