import type { ReactNode } from "react";
import { LoadedPost } from "../../components/feedback/LoadedPost";
import { PostForm } from "../../components/feedback/PostForm";
import type { ScreenProps } from "../../screenParams";

export function EditFeedback({ route }: ScreenProps<"EditFeedback">): ReactNode {
  return <LoadedPost id={route.params.id}>{(post) => <PostForm post={post} />}</LoadedPost>;
}
