import type { Course, CourseStatus } from "../schemas/course";
import { DAY, fromIso } from "./koreaTime";

export type CourseTimes = Pick<
  Course,
  "applyStart" | "applyEnd" | "sourceState" | "closedAt" | "removedAt"
>;

/** How long a closed or removed course stays in the lists. */
export const LINGER = DAY;

const parse = (instant: string | null): number => (instant ? fromIso(instant) : Infinity);

/** Dates decide. The source's own word counts only where a date is missing. */
export function courseStatus(course: CourseTimes, now: number): CourseStatus {
  if (course.removedAt) return "removed";
  if (now > parse(course.applyEnd)) return "closed";
  if (!course.applyEnd && course.sourceState === "closed") return "closed";
  if (course.applyStart) return now < fromIso(course.applyStart) ? "upcoming" : "open";
  return course.sourceState === "upcoming" ? "upcoming" : "open";
}

/** When registration ends or ended: Infinity if no end is known, -Infinity if it was never seen open. */
export function endsAt(course: CourseTimes): number {
  const closedBySource = !course.applyEnd && course.sourceState === "closed";
  if (closedBySource && !course.closedAt) return -Infinity;
  return Math.min(
    parse(closedBySource ? course.closedAt : course.applyEnd),
    parse(course.removedAt),
  );
}

export const isListed = (course: CourseTimes, now: number): boolean =>
  now < endsAt(course) + LINGER;

const ifAfter = (now: number, instant: number): number => (instant > now ? instant : Infinity);

/** The first instant after `now` at which the course changes status or leaves the lists. */
export function nextStatusChange(course: CourseTimes, now: number): number {
  const end = endsAt(course);
  return Math.min(
    ifAfter(now, parse(course.applyStart)),
    ifAfter(now, end + 1),
    ifAfter(now, end + LINGER),
  );
}
