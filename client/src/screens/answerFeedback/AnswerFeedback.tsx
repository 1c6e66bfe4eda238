import type { ReactNode } from "react";
import { AnswerForm } from "../../components/feedback/AnswerForm";
import { LoadedPost } from "../../components/feedback/LoadedPost";
import type { ScreenProps } from "../../screenParams";

export function AnswerFeedback({ route }: ScreenProps<"AnswerFeedback">): ReactNode {
  return <LoadedPost id={route.params.id}>{(post) => <AnswerForm post={post} />}</LoadedPost>;
}
