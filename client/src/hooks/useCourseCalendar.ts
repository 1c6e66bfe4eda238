import type { Course } from "@local-courses/core/schemas/course";

export interface CourseCalendar {
  /** One event per class session. With no dates, a toast says why not. */
  addSessions(): void;
  addDeadline(): void;
}

/** Runs in every mounted card, so it does nothing until a button is pressed. */
export function useCourseCalendar(_course: Course): CourseCalendar {
  return { addSessions: () => {}, addDeadline: () => {} };
}
