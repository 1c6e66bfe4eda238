import type { Course, CourseStatus } from "../schemas/course";
import { courseStatus, type CourseTimes } from "./courseStatus";

export type ShownCourse = CourseTimes & Pick<Course, "applyStartHasTime">;
export type ShownStatus = CourseStatus | "closedEarly" | "cancelled";

/**
 * What a resident is told of a course in its current round. The API's `status` goes by the dates
 * alone; this also heeds the institution where its word is the more exact.
 */
export function shownStatus(course: ShownCourse, now: number): ShownStatus {
  const status = courseStatus(course, now);
  if (status !== "removed" && course.sourceState === "cancelled") return "cancelled";
  if (status !== "open") return status;
  if (course.sourceState === "closed") return "closedEarly";
  // A day with no hour is stored as its midnight, and most sites open in the morning.
  return course.sourceState === "upcoming" && !course.applyStartHasTime ? "upcoming" : "open";
}

export const isOver = (status: ShownStatus): boolean => status !== "open" && status !== "upcoming";
