import type { Course, Round } from "../schemas/course";
import { fromIso } from "./koreaTime";

type InRounds = Pick<Course, "rounds" | "sourceState"> & Partial<Pick<Course, "closedAt">>;

export const opensAt = ({ applyStart }: Pick<Round, "applyStart">): number =>
  applyStart ? fromIso(applyStart) : -Infinity;

export const closesAt = ({ applyEnd }: Pick<Round, "applyEnd">): number =>
  applyEnd ? fromIso(applyEnd) : Infinity;

/**
 * The round in progress, else the next to open, else the last to have closed. Of two in progress
 * it is the one that closes first, since that deadline is the one to be missed.
 */
export function currentRound(rounds: readonly Round[], now: number): Round | undefined {
  const byEnd = [...rounds].sort((a, b) => closesAt(a) - closesAt(b) || 0);
  const left = byEnd.filter((round) => now <= closesAt(round));
  const firstOpening = Math.max(now, Math.min(...left.map(opensAt)));
  return left.find((round) => opensAt(round) <= firstOpening) ?? byEnd.at(-1);
}

/** The course with the dates of its current round. Without rounds it is the same object. */
export function inCurrentRound<Subject extends InRounds>(course: Subject, now: number): Subject {
  if (course.rounds.length === 0) return course;
  const { label: _label, ...dates } = currentRound(course.rounds, now)!;
  // A "closed" that was seen before this round opened spoke of an earlier one.
  const seenClosedAt = course.closedAt ? fromIso(course.closedAt) : now;
  const reopens = course.sourceState === "closed" && seenClosedAt < opensAt(dates);
  return { ...course, ...dates, ...(reopens && { sourceState: null, closedAt: null }) };
}
