import type { ReactNode } from "react";
import { PostForm } from "../../components/feedback/PostForm";

export function WriteFeedback(): ReactNode {
  return <PostForm />;
}
