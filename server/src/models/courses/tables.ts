import type { Course } from "@local-courses/core/schemas/course";

/** Status follows from the clock, so it is never stored. */
export type StoredCourse = Omit<Course, "status">;

export interface CourseRow extends Omit<
  StoredCourse,
  "audiences" | "sessions" | "applyStartHasTime" | "applyEndHasTime"
> {
  audiences: string;
  sessions: string;
  applyStartHasTime: number;
  applyEndHasTime: number;
  /** 0 until keyword alerts have been matched against the course. */
  announced: number;
}

export interface CourseTables {
  courses: CourseRow;
}
