import { tz } from "@date-fns/tz";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import type { Course } from "../schemas/course";
import { DAY, KOREA_OFFSET } from "./koreaTime";

/** Monday 00:00 up to, but not including, the next Monday 00:00, in Korea. */
export interface Week {
  start: number;
  end: number;
}

export function weekOf(now: number): Week {
  const start = startOfISOWeek(now, { in: tz(KOREA_OFFSET) }).getTime();
  return { start, end: start + 7 * DAY };
}

/** The rule of "Closing this week". `week` is `weekOf(now)`. */
export function closesThisWeek(
  course: Pick<Course, "applyEnd" | "removedAt">,
  now: number,
  week: Week,
): boolean {
  if (!course.applyEnd || course.removedAt) return false;
  const deadline = Date.parse(course.applyEnd);
  return now <= deadline && deadline < week.end;
}
