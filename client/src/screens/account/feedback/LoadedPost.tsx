import type { Feedback } from "@local-courses/core/schemas/feedback";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Loaded } from "../../../components/messages/Loaded";
import { useFirstLoaded } from "../../../hooks/useFirstLoaded";
import { fetchPost } from "../../../services/feedback";

/** Fetches a post afresh and then holds it, so that a form on it outlives an expired token. */
export function LoadedPost({
  id,
  children,
}: {
  id: string;
  children(post: Feedback): ReactNode;
}): ReactNode {
  const query = useQuery({
    queryKey: ["feedbackPost", id],
    queryFn: () => fetchPost(id),
    gcTime: 0,
  });
  return <Loaded query={useFirstLoaded(query)}>{children}</Loaded>;
}
