import { HIDDEN } from "@local-courses/core/rules/hiddenCourse";
import {
  endOfKoreaDay,
  koreaClock,
  koreaDay,
  koreaInstant,
  toIso,
} from "@local-courses/core/rules/koreaTime";
import { opensAt } from "@local-courses/core/rules/rounds";
import type { Correction, CourseValues, Period } from "@local-courses/core/schemas/correction";
import type { Round } from "@local-courses/core/schemas/course";
import type { StoredCourse } from "../../models/courses/tables";
import { periodOf } from "../../scraper/fields/applyPeriod";

function wallClock(instant: string | null, hasTime: boolean): [string | null, string | null] {
  if (!instant) return [null, null];
  return [koreaDay(Date.parse(instant)), hasTime ? koreaClock(Date.parse(instant)) : null];
}

function periodOfRound(round: Round): Period {
  const [startDay, startTime] = wallClock(round.applyStart, round.applyStartHasTime);
  const [endDay, endTime] = wallClock(round.applyEnd, round.applyEndHasTime);
  return { label: round.label, startDay, startTime, endDay, endTime };
}

function deadline(day: string, time: string | null): number {
  if (!time) return endOfKoreaDay(koreaInstant(day));
  // A deadline at midnight belongs to the day that ends then.
  return koreaInstant(day, time) - Number(time === "00:00");
}

const roundOfPeriod = ({ label, startDay, startTime, endDay, endTime }: Period): Round => ({
  label: label || null,
  applyStart: startDay && toIso(koreaInstant(startDay, startTime ?? undefined)),
  applyStartHasTime: startTime !== null,
  applyEnd: endDay && toIso(deadline(endDay, endTime)),
  applyEndHasTime: endTime !== null,
  previousApplyEnd: null,
});

function datesOf(periods: Period[]): Partial<StoredCourse> {
  const rounds = periods.map(roundOfPeriod).sort((a, b) => opensAt(a) - opensAt(b) || 0);
  return { ...periodOf(rounds), previousApplyEnd: null, applyText: null };
}

/** The course as staff see and edit it. */
export function valuesOf(course: StoredCourse): CourseValues {
  const rounds = course.rounds.length > 0 ? course.rounds : [{ ...course, label: null }];
  return { title: course.title, applyUrl: course.applyUrl, periods: rounds.map(periodOfRound) };
}

/** The columns that a correction replaces. */
export const coverOf = ({
  title,
  applyUrl,
  periods,
  hidden,
}: Correction): Partial<StoredCourse> => ({
  ...(title && { title }),
  ...(applyUrl && { applyUrl }),
  ...(periods && datesOf(periods)),
  ...(hidden && HIDDEN),
});
