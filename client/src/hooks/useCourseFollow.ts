import type { Course } from "@local-courses/core/schemas/course";
import { useConnected } from "../stores/connection";

export interface CourseFollow {
  following: boolean;
  disabled: boolean;
  toggle(): void;
}

/** Runs in every mounted card, so it only subscribes to stores. */
export function useCourseFollow(_course: Course): CourseFollow {
  return { following: false, disabled: !useConnected(), toggle: () => {} };
}
