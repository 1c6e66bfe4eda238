import type { Course } from "../schemas/course";
import { DAY, fromIso, koreaDay, startOfKoreaDay, weekdayOf } from "./koreaTime";

/** Monday 00:00 up to, but not including, the next Monday 00:00, in Korea. */
export interface Week {
  start: number;
  end: number;
}

export function weekOf(now: number): Week {
  const daysSinceMonday = (weekdayOf(koreaDay(now)) + 6) % 7;
  const start = startOfKoreaDay(now) - daysSinceMonday * DAY;
  return { start, end: start + 7 * DAY };
}

/** The rule of "Closing this week". `course` is in its current round; `week` is `weekOf(now)`. */
export function closesThisWeek(
  course: Pick<Course, "applyEnd" | "removedAt">,
  now: number,
  week: Week,
): boolean {
  if (!course.applyEnd || course.removedAt) return false;
  const deadline = fromIso(course.applyEnd);
  return now <= deadline && deadline < week.end;
}
