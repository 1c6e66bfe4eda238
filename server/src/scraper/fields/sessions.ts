import { DAY, weekdayOf } from "@local-courses/core/rules/koreaTime";
import type { ClassSession } from "@local-courses/core/schemas/course";
import type { ClassDays } from "./classPeriod";
import type { Timetable } from "./timetable";

/** A longer period is a standing offer, and only this much of it is dated. */
const MAX_DAYS = 400;

function inChosenWeek(date: Date, weeksOfMonth: number[]): boolean {
  const isLast = new Date(date.getTime() + 7 * DAY).getUTCMonth() !== date.getUTCMonth();
  return weeksOfMonth.some((week) =>
    week < 0 ? isLast : week === Math.ceil(date.getUTCDate() / 7),
  );
}

function meetingDays({ classStart, classEnd, listed }: ClassDays, timetable: Timetable): string[] {
  if (listed) return listed;
  if (!classStart || !classEnd) return [];
  if (classStart === classEnd) return [classStart];
  if (timetable.irregular) return [];

  const { weekdays, hours, weeksOfMonth, fortnightly } = timetable;
  const firstWeekday = weekdayOf(classStart);
  // With hours but no weekday, a period that starts and ends on one weekday is weekly.
  const weekly = weekdays.size === 0 && hours !== null && firstWeekday === weekdayOf(classEnd);
  const start = Date.parse(classStart);
  const length = Math.min((Date.parse(classEnd) - start) / DAY + 1, MAX_DAYS);
  const days: string[] = [];
  for (let offset = 0; offset < length; offset += 1) {
    const weekday = (firstWeekday + offset) % 7;
    if (!(weekly ? weekday === firstWeekday : weekdays.has(weekday))) continue;
    if (fortnightly && offset % 14 >= 7) continue;
    const date = new Date(start + offset * DAY);
    if (weeksOfMonth.length > 0 && !inChosenWeek(date, weeksOfMonth)) continue;
    days.push(date.toISOString().slice(0, 10));
  }
  return days;
}

/** The dated classes of a course; none where the source does not say which days they are. */
export function classSessions(days: ClassDays, timetable: Timetable): ClassSession[] {
  return meetingDays(days, timetable)
    .filter((date) => !days.skipped?.includes(date))
    .map((date) => {
      const hours = timetable.weekdays.get(weekdayOf(date)) ?? timetable.hours;
      return { date, start: hours?.start ?? null, end: hours?.end ?? null };
    });
}
