import type { Course, CourseNotes } from "@local-courses/core/schemas/course";

/**
 * Status and the current round follow from the clock, so they are never stored. With rounds, the
 * stored dates run from the first opening to the last deadline.
 */
export type StoredCourse = Omit<Course, "status">;

export interface CourseRow extends Omit<
  StoredCourse,
  "audiences" | "birthYears" | "rounds" | "sessions" | "applyStartHasTime" | "applyEndHasTime"
> {
  audiences: string;
  birthYears: string | null;
  rounds: string;
  sessions: string;
  applyStartHasTime: number;
  applyEndHasTime: number;
  /** 0 until keyword alerts have been matched against the course. */
  announced: number;
}

/** What the lists never need: a course's notes, and the record of reading its own page. */
export interface CourseDetailRow extends CourseNotes {
  courseId: string;
  /** A digest of the course's list row when its page was read. */
  rowKey: string | null;
  pageReadAt: string | null;
  /** When the deadline was last read, if that was before the source's last good read. */
  readAt: string | null;
}

export interface CourseTables {
  courses: CourseRow;
  courseDetails: CourseDetailRow;
}
