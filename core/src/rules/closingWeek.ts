import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import type { Course } from "../schemas/course";
import { DAY, fromIso, koreaDay, startOfKoreaDay } from "./koreaTime";

/** Monday 00:00 up to, but not including, the next Monday 00:00, in Korea. */
export interface Week {
  start: number;
  end: number;
}

export function weekOf(now: number): Week {
  // A calendar date has the same weekday in every zone, so the device's own never enters.
  const daysSinceMonday = getISODay(parseISO(koreaDay(now))) - 1;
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
