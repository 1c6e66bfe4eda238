import type { Correction, CourseValues } from "@local-courses/core/schemas/correction";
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
  /** A `StoredCorrection`. The other columns then hold the corrected values. */
  correction: string | null;
}

export interface StoredCorrection {
  values: Correction;
  /** The source's own values of the columns that the correction covers. */
  covered: Partial<StoredCourse>;
  /** What the source said when staff last saved the correction. */
  sourceThen: CourseValues;
}

export interface CorrectableCourse {
  /** As the source has it. */
  scraped: StoredCourse;
  correction: Omit<StoredCorrection, "covered"> | null;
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
