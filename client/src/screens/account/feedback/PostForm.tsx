import { FEEDBACK_LENGTH } from "@local-courses/core/rules/accountLimits";
import {
  FEEDBACK_CATEGORIES,
  feedbackInputSchema,
  type Feedback,
} from "@local-courses/core/schemas/feedback";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { FormField } from "../../../components/forms/FormField";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Loaded } from "../../../components/messages/Loaded";
import { AppText } from "../../../components/text/AppText";
import { useFirstLoaded } from "../../../hooks/useFirstLoaded";
import { useServerForm } from "../../../hooks/useServerForm";
import { fetchCourse } from "../../../services/courses";
import { savePost } from "../../../services/feedback";
import { showToast } from "../../../services/toast";
import { LoadedPost } from "./LoadedPost";

interface Props {
  post?: Feedback;
  course?: Feedback["course"];
}

function PostForm({ post, course = post?.course }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, submit } = useServerForm({
    schema: feedbackInputSchema,
    defaults: { category: post?.category ?? "bug", body: post?.body ?? "" },
    save: (input) => savePost({ ...input, courseId: course?.id }, post?.id),
    // Where it began on a course, the form goes back there and not to the board.
    onSaved() {
      if (course && !post) showToast(t("corrections.reported"));
      navigation.goBack();
    },
  });
  return (
    <ScrollPage footer={<Button label={t(post ? "common.save" : "feedback.post")} {...submit} />}>
      {course && (
        <AppText size={18} bold>
          {t("corrections.about", { title: course.title })}
        </AppText>
      )}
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

export function ReportCourse({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const query = useQuery({ queryKey: ["course", id], queryFn: () => fetchCourse(id) });
  return <Loaded query={useFirstLoaded(query)}>{(course) => <PostForm course={course} />}</Loaded>;
}

export function EditFeedback({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <LoadedPost id={route.params.id}>{(post) => <PostForm post={post} />}</LoadedPost>;
}
