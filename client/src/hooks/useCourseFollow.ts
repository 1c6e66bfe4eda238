import type { Course } from "@local-courses/core/schemas/course";
import { setFollowing } from "../services/alerts/follows";
import { useConnected } from "../stores/connection";
import { useFollows } from "../stores/follows";

export interface CourseFollow {
  following: boolean;
  disabled: boolean;
  toggle(): void;
}

/** Runs in every mounted card, so it only subscribes to stores. */
export function useCourseFollow({ id }: Course): CourseFollow {
  const following = useFollows(({ courseIds }) => courseIds.includes(id));
  return { following, disabled: !useConnected(), toggle: () => setFollowing(id, !following) };
}
