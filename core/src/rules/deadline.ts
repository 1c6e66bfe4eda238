import type { Course } from "../schemas/course";
import { DAY, endOfKoreaDay, MINUTE, startOfKoreaDay } from "./koreaTime";

type Deadline = Pick<Course, "applyEnd" | "applyEndHasTime">;

/** `days` counts Korean calendar days, so 0 is today. */
export type TimeLeft = { days: number } | { minutes: number };

/** Minutes in the last 24 hours of a stated time, rounded down so that they never overpromise. */
export function timeLeft({ applyEnd, applyEndHasTime }: Deadline, now: number): TimeLeft | null {
  const deadline = applyEnd ? Date.parse(applyEnd) : -Infinity;
  if (deadline < now) return null;
  if (applyEndHasTime && deadline - now < DAY)
    return { minutes: Math.floor((deadline - now) / MINUTE) };
  return { days: (startOfKoreaDay(deadline) - startOfKoreaDay(now)) / DAY };
}

/** The next instant at which `timeLeft` gives another answer. */
export function nextTimeLeftChange({ applyEnd, applyEndHasTime }: Deadline, now: number): number {
  const midnight = endOfKoreaDay(now) + 1;
  const left = applyEnd && applyEndHasTime ? Date.parse(applyEnd) - now : -1;
  if (left < 0) return midnight;
  return left < DAY ? now + (left % MINUTE) + 1 : Math.min(midnight, now + left - DAY + 1);
}

export function deadlineMove({
  applyEnd,
  previousApplyEnd,
}: Pick<Course, "applyEnd" | "previousApplyEnd">): "extended" | "earlier" | null {
  if (!applyEnd || !previousApplyEnd || applyEnd === previousApplyEnd) return null;
  return applyEnd > previousApplyEnd ? "extended" : "earlier";
}
