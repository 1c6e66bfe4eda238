import type { Course, CourseStatus } from "../schemas/course";
import { DAY, fromIso } from "./koreaTime";
import { closesAt, inCurrentRound, opensAt } from "./rounds";

export type CourseTimes = Pick<
  Course,
  "applyStart" | "applyEnd" | "rounds" | "sourceState" | "closedAt" | "removedAt"
>;

/** How long a closed or removed course stays in the lists. */
export const LINGER = DAY;

const parse = (instant: string | null): number => (instant ? fromIso(instant) : Infinity);

/** The institution itself says that it takes no applications, whatever the dates say. */
export const isEndedBySource = ({ sourceState }: Pick<Course, "sourceState">): boolean =>
  sourceState === "closed" || sourceState === "cancelled";

/** The current round's dates decide. The source's own word counts only where a date is missing. */
export function courseStatus(times: CourseTimes, now: number): CourseStatus {
  const course = inCurrentRound(times, now);
  if (course.removedAt) return "removed";
  if (now > closesAt(course)) return "closed";
  if (!course.applyEnd && isEndedBySource(course)) return "closed";
  if (course.applyStart) return now < opensAt(course) ? "upcoming" : "open";
  return course.sourceState === "upcoming" ? "upcoming" : "open";
}

/** Open or upcoming: a resident can still apply, now or later. */
export function isCurrent(course: CourseTimes, now: number): boolean {
  const status = courseStatus(course, now);
  return status === "open" || status === "upcoming";
}

/** When registration ends or ended: Infinity if no end is known, -Infinity if it was never seen open. */
export function endsAt(course: CourseTimes): number {
  const closedBySource = !course.applyEnd && isEndedBySource(course);
  if (closedBySource && !course.closedAt) return -Infinity;
  return Math.min(
    parse(closedBySource ? course.closedAt : course.applyEnd),
    parse(course.removedAt),
  );
}

export const isListed = (course: CourseTimes, now: number): boolean =>
  now < endsAt(inCurrentRound(course, now)) + LINGER;

const ifAfter = (now: number, instant: number): number => (instant > now ? instant : Infinity);

/** The first instant after `now` at which the course changes status or round, or leaves the lists. */
export function nextStatusChange(times: CourseTimes, now: number): number {
  const course = inCurrentRound(times, now);
  const end = endsAt(course);
  return course.rounds.reduce(
    (next, round) => Math.min(next, ifAfter(now, opensAt(round))),
    Math.min(ifAfter(now, opensAt(course)), ifAfter(now, end + 1), ifAfter(now, end + LINGER)),
  );
}
