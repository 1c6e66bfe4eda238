import { DAY, HOUR, MINUTE, startOfKoreaDay } from "@local-courses/core/rules/koreaTime";
import { closesAt } from "@local-courses/core/rules/rounds";
import type { CourseFacts } from "@local-courses/core/schemas/course";

export const SWEEP_INTERVAL = 6 * HOUR;
const DAYTIME = { from: 7 * HOUR, until: 23 * HOUR };

/** `instant` if it is daytime in Korea, and otherwise the next morning. */
function byDay(instant: number): number {
  const midnight = startOfKoreaDay(instant);
  if (instant > midnight + DAYTIME.until) return midnight + DAY + DAYTIME.from;
  return Math.max(instant, midnight + DAYTIME.from);
}

/** Every round's, since the next read may fall in a later one. */
export const deadlinesOf = (course: CourseFacts): number[] =>
  [course, ...course.rounds].map(closesAt).filter(Number.isFinite);

/** Six hours on, or hourly by day while one of the deadlines is at most 24 hours away. */
export function nextReadAt(lastReadAt: number, deadlines: number[]): number {
  return deadlines.reduce((next, deadline) => {
    const extraRead = byDay(Math.max(lastReadAt + HOUR, deadline - DAY));
    return extraRead <= deadline ? Math.min(next, extraRead) : next;
  }, lastReadAt + SWEEP_INTERVAL);
}

/** From ten minutes up to an hour, so that a source that recovers on a deadline day is read soon. */
export const retryDelay = (failures: number): number =>
  Math.min(10 * MINUTE * 2 ** (failures - 1), HOUR);
