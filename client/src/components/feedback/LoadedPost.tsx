import type { Feedback } from "@local-courses/core/schemas/feedback";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { fetchPost } from "../../services/feedback";
import { Loaded } from "../messages/Loaded";

/** Fetches a post afresh and then holds it, so that a form on it outlives an expired token. */
export function LoadedPost({
  id,
  children,
}: {
  id: string;
  children(post: Feedback): ReactNode;
}): ReactNode {
  const { data, error, refetch } = useQuery({
    queryKey: ["feedbackPost", id],
    queryFn: () => fetchPost(id),
    gcTime: 0,
  });
  const [held, setHeld] = useState(data);
  if (data && !held) setHeld(data);
  return <Loaded query={{ data: held, error, refetch }}>{children}</Loaded>;
}
