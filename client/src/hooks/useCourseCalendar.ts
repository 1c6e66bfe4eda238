import type { Course } from "@local-courses/core/schemas/course";
import { t } from "i18next";
import { addToCalendar } from "../services/calendar/addToCalendar";
import { deadlineEvents, sessionEvents } from "../services/calendar/courseEvents";

export interface CourseCalendar {
  /** One event per class session. With no dates, a toast says why not. */
  addSessions(): void;
  addDeadline(): void;
}

/** Runs in every mounted card, so it does nothing until a button is pressed. */
export function useCourseCalendar(course: Course): CourseCalendar {
  return {
    addSessions: () => void addToCalendar(sessionEvents(course), t("calendar.noSessions")),
    addDeadline: () => void addToCalendar(deadlineEvents(course), t("calendar.noDeadline")),
  };
}
