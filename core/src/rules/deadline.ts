import type { Course } from "../schemas/course";
import { DAY, fromIso, MINUTE } from "./koreaTime";
import type { ShownStatus } from "./shownStatus";

export interface CountdownTarget {
  to: "opening" | "deadline";
  moment: number;
}

/** What an open or upcoming course counts down to. A day with no stated time has no countdown. */
export function countdownTarget(course: Course, status: ShownStatus): CountdownTarget | null {
  const [to, moment] =
    status === "upcoming"
      ? (["opening", course.applyStartHasTime && course.applyStart] as const)
      : (["deadline", course.applyEndHasTime && course.applyEnd] as const);
  return moment ? { to, moment: fromIso(moment) } : null;
}

/** The countdown of the last 24 hours before `moment`, rounded down so that it never overpromises. */
export function minutesUntil(moment: number, now: number): number | null {
  const left = moment - now;
  return left >= 0 && left < DAY ? Math.floor(left / MINUTE) : null;
}

/** The next instant at which `minutesUntil` gives another answer. */
export function nextCountdownChange(moment: number, now: number): number {
  const left = moment - now;
  if (left < 0) return Infinity;
  return left < DAY ? now + (left % MINUTE) + 1 : moment - DAY + 1;
}

export function deadlineMove({
  applyEnd,
  previousApplyEnd,
}: Pick<Course, "applyEnd" | "previousApplyEnd">): "extended" | "earlier" | null {
  if (!applyEnd || !previousApplyEnd || applyEnd === previousApplyEnd) return null;
  return applyEnd > previousApplyEnd ? "extended" : "earlier";
}
